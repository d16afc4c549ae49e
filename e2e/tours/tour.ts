import type { Manager } from '../support/manager';

/** Visits every screen and sheet of one area, and calls `look` at each. */
export type Tour = (guide: {
  manager: Manager;
  look(name: string): Promise<void>;
  /** Taps these buttons, then looks. */
  visit(name: string, ...taps: (string | RegExp)[]): Promise<void>;
}) => Promise<void>;
