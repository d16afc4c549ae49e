import { startersOf, startsOutfield } from '../rules';
import {
  RECORD_KINDS,
  type Match,
  type Review,
  type TeamDocument,
  type TrainingSession,
} from '../types';
import { hasRepeats } from '../utils';

type IsKnown = (id: string) => boolean;

function matchFault(match: Match, isKnown: IsKnown): string | null {
  const named = [...startersOf(match), ...match.subs, ...match.leftOut];
  if (!named.every(isKnown)) return 'names a player who is not in the squad';
  if (hasRepeats(named)) return 'names a player twice';
  if (hasRepeats(match.threeUp) || !match.threeUp.every((id) => startsOutfield(match, id))) {
    return 'has a three-up that is not three outfield starters';
  }
  return null;
}

function sessionFault(session: TrainingSession, isKnown: IsKnown): string | null {
  const present = new Set(session.present);
  const playing = [...session.teamA, ...session.teamB];
  if (!session.present.every(isKnown)) return 'names a player who is not in the squad';
  if (present.size < session.present.length || hasRepeats(playing)) return 'names a player twice';
  if (
    playing.length > 0 &&
    (playing.length < present.size || !playing.every((id) => present.has(id)))
  ) {
    return 'has sides that do not match who was present';
  }
  return session.standInKeepers.every((id) => playing.includes(id))
    ? null
    : 'has a stand-in keeper who is on neither side';
}

const scoresUnlistedSkill = ({ scores, skills }: Review): boolean =>
  Object.values(scores).some((row) => Object.keys(row).some((skill) => !skills.includes(skill)));

/** The first way in which a team's records contradict each other, or null. */
export function inconsistencyIn(document: TeamDocument): string | null {
  const doubled = RECORD_KINDS.find((kind) => hasRepeats(document[kind].map(({ id }) => id)));
  if (doubled) return `Two ${doubled} have the same id.`;

  const player = document.players.find(({ positions }) => hasRepeats(positions));
  if (player) return `${player.nameEn} has a position listed twice.`;

  const squad = new Set(document.players.map(({ id }) => id));
  const isKnown: IsKnown = (id) => squad.has(id);
  for (const match of document.matches) {
    const fault = matchFault(match, isKnown);
    if (fault) return `The match against ${match.opponent} ${fault}.`;
  }
  for (const session of document.sessions) {
    const fault = sessionFault(session, isKnown);
    if (fault) return `The session on ${session.date} ${fault}.`;
  }
  const review = document.reviews.find(scoresUnlistedSkill);
  return review ? `The review "${review.title}" scores a skill that it does not list.` : null;
}
