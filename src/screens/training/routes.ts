import type { TrainingRoutes, ScreensFor } from '../../types';
import { SessionListScreen } from './SessionListScreen';
import { SidesImageScreen } from './SidesImageScreen';

export const trainingScreens: ScreensFor<TrainingRoutes> = {
  SessionList: SessionListScreen,
  SidesImage: SidesImageScreen,
};
