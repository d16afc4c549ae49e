type Json = Record<string, unknown>;

function holdExactly(sides: unknown[], present: unknown): boolean {
  if (!Array.isArray(present) || !sides.every(Array.isArray)) return false;
  const playing = sides.flat();
  const placed = new Set(playing);
  return playing.length === present.length && present.every((id) => placed.delete(id));
}

/**
 * A version 1 session, which may be damaged in any way, as version 2 stores it: never larger.
 * Version 1 could store sides that left out players who were present. Such a session is unsplit.
 */
export function sessionToVersion2(session: Json): Json {
  const { teamA, teamB, ...rest } = session;
  const sides = [teamA, teamB];
  if (!sides.some(Array.isArray)) return session;
  if (sides.flat().length > 0 && holdExactly(sides, rest.present)) return { ...rest, sides };
  return Array.isArray(rest.standInKeepers)
    ? { ...rest, sides: [], standInKeepers: [] }
    : { ...rest, sides: [] };
}
