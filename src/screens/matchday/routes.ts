import type { MatchDayRoutes, ScreensFor } from '../../types';
import { AnotherGameScreen } from './AnotherGameScreen';
import { IrishNamesScreen } from './IrishNamesScreen';
import { MatchSetupScreen } from './MatchSetupScreen';
import { PitchScreen } from './PitchScreen';
import { PitchImageScreen } from './PitchImageScreen';
import { TeamSheetScreen } from './TeamSheetScreen';
import { WhoIsAwayScreen } from './WhoIsAwayScreen';

export const matchDayScreens: ScreensFor<MatchDayRoutes> = {
  MatchSetup: MatchSetupScreen,
  AnotherGame: AnotherGameScreen,
  WhoIsAway: WhoIsAwayScreen,
  Pitch: PitchScreen,
  PitchImage: PitchImageScreen,
  TeamSheet: TeamSheetScreen,
  IrishNames: IrishNamesScreen,
};
