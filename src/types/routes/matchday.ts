export type MatchDayRoutes = {
  MatchSetup: { matchId?: string };
  Pitch: { matchId: string };
  PitchImage: { matchId: string };
  TeamSheet: { matchId: string };
};
