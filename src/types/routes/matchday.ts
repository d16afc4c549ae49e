export type MatchDayRoutes = {
  MatchSetup: { matchId?: string };
  /** The game that the new one follows. */
  AnotherGame: { matchId: string };
  WhoIsAway: { matchId: string };
  Pitch: { matchId: string };
  PitchImage: { matchId: string };
  TeamSheet: { matchId: string };
  IrishNames: { playerIds: string[] };
};
