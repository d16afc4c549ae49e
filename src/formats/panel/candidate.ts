import { byName, nameOf, panelOf, preferredPositions } from '../../rules';
import type { Player } from '../../types';

export type ImportedPlayer = Pick<Player, 'nameEn' | 'nameGa' | 'number' | 'positions'> &
  Partial<Pick<Player, 'rating'>>;

/** A player as the source gives her, before she is compared with the squad. */
export interface Candidate {
  row: number;
  player: ImportedPlayer;
  /** What could not be read, and was left out. */
  flags: string[];
  /** Why she is not added unless the manager says so. */
  doubt: string | null;
  /** True where any positions come from a heading such as "Backs". */
  hasLineOnly?: boolean;
  /** True for a title or a heading, which is not counted as skipped. */
  isTitle?: boolean;
  /** Her name in the squad that she comes from, with its mark if she is a namesake there. */
  shownAs?: string;
}

export type Correction = Pick<Player, 'nameEn' | 'nameGa'>;

/** The manager's own spelling settles whatever was doubted about the reading. */
export const corrected = (candidate: Candidate, { nameEn, nameGa }: Correction): Candidate => ({
  ...candidate,
  player: { ...candidate.player, nameEn, nameGa },
  doubt: null,
  isTitle: false,
  shownAs: undefined,
});

/** Another team's players. A number belongs to its team, so it stays behind. */
export const squadCandidates = (squad: readonly Player[]): Candidate[] =>
  [...panelOf(squad)].sort(byName).map((player, at) => ({
    row: at + 1,
    player: {
      nameEn: player.nameEn,
      nameGa: player.nameGa,
      number: null,
      positions: preferredPositions(player),
      rating: player.rating,
    },
    flags: [],
    doubt: null,
    shownAs: nameOf(player, squad),
  }));
