import type { SquadRoutes, ScreensFor } from '../../types';
import { CoverScreen } from './CoverScreen';
import { ImportScreen } from './ImportScreen';
import { PlayerEditScreen } from './PlayerEditScreen';
import { PlayerPageScreen } from './PlayerPageScreen';

export const squadScreens: ScreensFor<SquadRoutes> = {
  PlayerPage: PlayerPageScreen,
  PlayerEdit: PlayerEditScreen,
  Cover: CoverScreen,
  Import: ImportScreen,
};
