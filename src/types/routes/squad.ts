export type SquadRoutes = {
  PlayerPage: { playerId: string };
  PlayerEdit: { playerId?: string };
  /** Without ids: those who have no position, or else the whole panel. */
  QuickSetup: { playerIds?: string[] };
  /** The player, if given, starts ticked. */
  Leavers: { playerId?: string };
  SeasonTable: undefined;
  NewSeason: undefined;
  Cover: undefined;
  Import: undefined;
};
