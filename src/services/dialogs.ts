import { ask } from './ask';
import type { Question } from './ask.types';

export const dialogs = {
  ask,
  /** Asks before something that cannot be undone. */
  confirm: async (question: Omit<Question, 'alternative'>): Promise<boolean> =>
    (await ask(question)) === 'yes',
};
