import { dialogs } from './dialogs';

/** Asks before a deletion, saying what else is lost by it. */
export const confirmDelete = (subject: string, ...losses: (string | false)[]): Promise<boolean> =>
  dialogs.confirm({
    title: `Delete ${subject}?`,
    message: [...losses.filter(Boolean), 'This cannot be undone.'].join(' '),
    yes: 'Delete',
  });
