import { confirmDelete } from '../../services';
import { appStore } from '../../store';

/** `detail` tells the team from another of its name. */
export async function askToDeleteTeam(
  teamId: string,
  name: string,
  detail?: string,
): Promise<void> {
  const loss = 'Its players, matches, training sessions and reviews go with it.';
  if (await confirmDelete(name, detail !== undefined && `${detail}.`, loss))
    appStore.deleteTeam(teamId);
}
