import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type StackRoutes = {
  TeamSwitcher: undefined;
  TeamSetup: { teamId?: string };
  TeamHub: undefined;
  PlayerPage: { playerId: string };
  PlayerEdit: { playerId?: string };
  Cover: undefined;
  Import: undefined;
  MatchSetup: { matchId?: string };
  Pitch: { matchId: string };
  PitchImage: { matchId: string };
  TeamSheet: { matchId: string };
  SessionList: undefined;
  SidesImage: { sessionId: string };
  ReviewSetup: { reviewId: string };
  ReviewScoring: { reviewId: string };
  ReviewReport: { reviewId: string };
};

export type HubRoutes = {
  Squad: undefined;
  MatchDay: undefined;
  Training: undefined;
  Review: undefined;
  More: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's type
    interface RootParamList extends StackRoutes {}
  }
}
