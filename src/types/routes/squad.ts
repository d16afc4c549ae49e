export type SquadRoutes = {
  PlayerPage: { playerId: string };
  PlayerEdit: { playerId?: string };
  Cover: undefined;
  Import: undefined;
};
