import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

export const contrast = (one: string, other: string): number => colord(one).contrast(other);

/** Black or white, whichever reads better. One of them always reaches 4.5:1. */
export const inkOn = (ground: string): string =>
  contrast('#FFFFFF', ground) >= 4.5 ? '#FFFFFF' : '#000000';
