import type { ReviewRoutes, ScreensFor } from '../../types';
import { ReviewReportScreen } from './ReviewReportScreen';
import { ReviewScoringScreen } from './ReviewScoringScreen';
import { ReviewSetupScreen } from './ReviewSetupScreen';

export const reviewScreens: ScreensFor<ReviewRoutes> = {
  ReviewSetup: ReviewSetupScreen,
  ReviewScoring: ReviewScoringScreen,
  ReviewReport: ReviewReportScreen,
};
