import { confirmDelete } from '../../services';
import { appStore } from '../../store';

export async function askToDeleteTeam(teamId: string, name: string): Promise<void> {
  const loss = 'Its players, matches, training sessions and reviews go with it.';
  if (await confirmDelete(name, loss)) appStore.deleteTeam(teamId);
}
