import { useNotify } from '../../contexts';
import { takenOff, usePlayers } from '../../hooks';
import { hasLeft, hasScores, isNamed, nameOf, REMOVED } from '../../rules';
import { deleteQuestion, dialogs } from '../../services';
import { appStore, openTeamOf, type SquadEdit } from '../../store';
import type { Player } from '../../types';
import { counted, idsOf, listed, upperFirst } from '../../utils';

interface Leaving {
  /** Each says what it did, with Undo, and is false if it was refused. */
  markLeft(players: readonly Player[]): boolean;
  bringBack(players: readonly Player[]): boolean;
  /** Says what would be lost, and asks. They may be marked as left instead. */
  askToDelete(players: readonly Player[]): Promise<'deleted' | 'left' | null>;
}

/** A line that names the coming teams that lost a leaver, if any did. */
export const teamsChanged = (edit: SquadEdit): string | undefined =>
  edit.dropped.length > 0 ? `${upperFirst(takenOff(edit))}.` : undefined;

function lossesByDeleting(ids: readonly string[]): string {
  const { matches = [], sessions = [], reviews = [] } = openTeamOf(appStore.store.getState()) ?? {};
  const named = matches.filter((match) => ids.some((id) => isNamed(match, id))).length;
  const attended = sessions.filter(({ present }) => ids.some((id) => present.includes(id))).length;
  const scored = reviews.filter((review) => ids.some((id) => hasScores(review, id))).length;
  const places = [
    'the squad',
    named > 0 && counted(named, 'match', 'matches'),
    attended > 0 && counted(attended, 'training session'),
  ].filter((place) => place !== false);
  const scores = ` Their scores stay in ${counted(scored, 'review')}, shown as "${REMOVED}".`;
  return `They will be removed from ${listed(places)}.${scored > 0 ? scores : ''}`;
}

/** The ways off the panel, and the way back. */
export function useLeaving(): Leaving {
  const notify = useNotify();
  const squad = usePlayers();
  const who = (players: readonly Player[]): string =>
    players.length === 1 ? nameOf(players[0]!, squad) : `${players.length} players`;

  function markLeft(players: readonly Player[]): boolean {
    const edit = appStore.markLeft(idsOf(players));
    if (!edit) return false;
    notify({
      headline: `${who(players)} left the panel`,
      detail: teamsChanged(edit),
      offersUndo: true,
    });
    return true;
  }

  function bringBack(players: readonly Player[]): boolean {
    if (!appStore.bringBack(idsOf(players))) return false;
    notify({ headline: `${who(players)} brought back`, offersUndo: true });
    return true;
  }

  async function askToDelete(players: readonly Player[]): Promise<'deleted' | 'left' | null> {
    const ids = idsOf(players);
    const question = deleteQuestion(who(players), lossesByDeleting(ids));
    const answer = await dialogs.ask(
      players.some(hasLeft)
        ? question
        : {
            ...question,
            message: `${question.message}\n\nMark them as left instead, and they stay in past teams.`,
            alternative: 'Mark as left',
          },
    );
    if (answer === 'no') return null;
    if (answer === 'alternative') return markLeft(players) ? 'left' : null;
    appStore.deletePlayer(...ids);
    return 'deleted';
  }

  return { markLeft, bringBack, askToDelete };
}
