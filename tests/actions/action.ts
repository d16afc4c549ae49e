import type { Launched } from '../launch';

/** The things that a manager could do next in one area, given the open team as it is drawn now. */
export type Choices = (app: Launched, random: () => number) => (() => unknown)[];
