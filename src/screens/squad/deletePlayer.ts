import { hasScores, isNamed, REMOVED } from '../../rules';
import { confirmDelete } from '../../services';
import { appStore, findTeam } from '../../store';
import type { Player } from '../../types';
import { counted, listed } from '../../utils';

/** Says what will change, asks, then deletes. True if the player is gone. */
export async function askToDeletePlayer({ id, teamId, nameEn }: Player): Promise<boolean> {
  const {
    matches = [],
    sessions = [],
    reviews = [],
  } = findTeam(appStore.store.getState(), teamId) ?? {};
  const named = matches.filter((match) => isNamed(match, id)).length;
  const attended = sessions.filter(({ present }) => present.includes(id)).length;
  const scored = reviews.filter((review) => hasScores(review, id)).length;
  const leaves = [
    'the squad',
    named > 0 && counted(named, 'match', 'matches'),
    attended > 0 && counted(attended, 'training session'),
  ];
  const agreed = await confirmDelete(
    nameEn,
    `They will be removed from ${listed(leaves.filter((place) => place !== false))}.`,
    scored > 0 && `Their scores stay in ${counted(scored, 'review')}, shown as "${REMOVED}".`,
  );
  if (agreed) appStore.deletePlayer(id);
  return agreed;
}
