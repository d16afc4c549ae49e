import { palette } from './tokens';

/** A training side's bibs, in the order of the sides. */
export const BIBS = [
  { name: 'orange', fill: '#B93E06', ink: palette.onDark },
  { name: 'blue', fill: '#1B4BC4', ink: palette.onDark },
  { name: 'yellow', fill: '#F2C200', ink: palette.ink },
  { name: 'green', fill: '#17733A', ink: palette.onDark },
] as const;
