import type { MatchDayRoutes, ScreensFor } from '../../types';
import { MatchSetupScreen } from './MatchSetupScreen';
import { PitchScreen } from './PitchScreen';
import { PitchImageScreen } from './PitchImageScreen';
import { TeamSheetScreen } from './TeamSheetScreen';

export const matchDayScreens: ScreensFor<MatchDayRoutes> = {
  MatchSetup: MatchSetupScreen,
  Pitch: PitchScreen,
  PitchImage: PitchImageScreen,
  TeamSheet: TeamSheetScreen,
};
