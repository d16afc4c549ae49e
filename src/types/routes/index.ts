import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { MatchDayRoutes } from './matchday';
import type { ReviewRoutes } from './review';
import type { SquadRoutes } from './squad';
import type { TrainingRoutes } from './training';

export type { MatchDayRoutes, ReviewRoutes, SquadRoutes, TrainingRoutes };

export type StackRoutes = {
  TeamSwitcher: undefined;
  TeamSetup: { teamId?: string };
  TeamHub: undefined;
} & SquadRoutes &
  MatchDayRoutes &
  TrainingRoutes &
  ReviewRoutes;

export type HubRoutes = {
  Squad: undefined;
  MatchDay: undefined;
  Training: undefined;
  Review: undefined;
  More: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** A screen for each of an area's routes. */
export type ScreensFor<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]: ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's type
    interface RootParamList extends StackRoutes {}
  }
}
