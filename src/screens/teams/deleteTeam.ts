import { dialogs } from '../../services';
import { club } from '../../store';

/** Asks, then deletes. True if the team is gone. */
export async function askToDeleteTeam(teamId: string, name: string): Promise<boolean> {
  const agreed = await dialogs.confirm({
    title: `Delete ${name}?`,
    message:
      'Its players, matches, training sessions and reviews go with it. This cannot be undone.',
    yes: 'Delete',
  });
  if (agreed) club.deleteTeam(teamId);
  return agreed;
}
