type Json = Record<string, unknown>;

function shareOut([teamA, teamB]: unknown[], present: unknown): boolean {
  if (!Array.isArray(present) || !Array.isArray(teamA) || !Array.isArray(teamB)) return false;
  const placed = new Set(teamA.concat(teamB));
  const playing = teamA.length + teamB.length;
  return playing > 0 && playing === present.length && present.every((id) => placed.delete(id));
}

/**
 * A version 1 session, which may be damaged in any way, as version 2 stores it: never larger.
 * Version 1 could store sides that left out players who were present. Such a session is unsplit.
 */
export function sessionToVersion2(session: Json): Json {
  const { teamA, teamB, ...rest } = session;
  const sides = [teamA, teamB];
  if (!sides.some(Array.isArray)) return session;
  if (shareOut(sides, rest.present)) return { ...rest, sides };
  return Array.isArray(rest.standInKeepers)
    ? { ...rest, sides: [], standInKeepers: [] }
    : { ...rest, sides: [] };
}
