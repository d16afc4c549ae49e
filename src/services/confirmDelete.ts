import type { Question } from './ask.types';
import { dialogs } from './dialogs';

/** The question before a deletion, which says what else is lost by it. */
export const deleteQuestion = (subject: string, ...losses: (string | false)[]): Question => ({
  title: `Delete ${subject}?`,
  message: [...losses.filter(Boolean), 'This cannot be undone.'].join(' '),
  yes: 'Delete',
});

export const confirmDelete = (subject: string, ...losses: (string | false)[]): Promise<boolean> =>
  dialogs.confirm(deleteQuestion(subject, ...losses));
