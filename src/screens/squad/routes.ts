import type { SquadRoutes, ScreensFor } from '../../types';
import { CoverScreen } from './CoverScreen';
import { ImportScreen } from './ImportScreen';
import { LeaversScreen } from './LeaversScreen';
import { NewSeasonScreen } from './NewSeasonScreen';
import { PlayerEditScreen } from './PlayerEditScreen';
import { PlayerPageScreen } from './PlayerPageScreen';
import { QuickSetupScreen } from './QuickSetupScreen';
import { SeasonTableScreen } from './SeasonTableScreen';

export const squadScreens: ScreensFor<SquadRoutes> = {
  PlayerPage: PlayerPageScreen,
  PlayerEdit: PlayerEditScreen,
  QuickSetup: QuickSetupScreen,
  Leavers: LeaversScreen,
  SeasonTable: SeasonTableScreen,
  NewSeason: NewSeasonScreen,
  Cover: CoverScreen,
  Import: ImportScreen,
};
