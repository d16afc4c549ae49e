import type { TrainingRoutes, ScreensFor } from '../../types';
import { PastSessionScreen } from './PastSessionScreen';
import { SessionListScreen } from './SessionListScreen';
import { SidesImageScreen } from './SidesImageScreen';

export const trainingScreens: ScreensFor<TrainingRoutes> = {
  SessionList: SessionListScreen,
  PastSession: PastSessionScreen,
  SidesImage: SidesImageScreen,
};
