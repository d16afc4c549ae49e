import { listed } from '../../utils';

const MOST_NAMED = 4;

/** What could not be read of a team, as one short list. */
export const lossWords = (losses: readonly string[]): string =>
  listed(
    losses.length > MOST_NAMED
      ? [...losses.slice(0, MOST_NAMED - 1), `${losses.length - MOST_NAMED + 1} more`]
      : losses,
  );
