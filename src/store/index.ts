import { nanoid } from 'nanoid/non-secure';
import { useStore } from 'zustand';
import { phoneStorage } from '../services';
import { createAppStore } from './appStore';
import type { AppStoreState } from './state';

export const appStore = createAppStore(phoneStorage, {
  now: () => new Date(),
  random: Math.random,
  // Eight characters keep ten seasons inside one stored value.
  newId: () => nanoid(8),
});

export const useAppStore = <Selected>(select: (state: AppStoreState) => Selected): Selected =>
  useStore(appStore.store, select);

export { threeUpTicks, type FitOffer } from './matchActions';
export { findTeam, lacksCrest, openTeamOf, type AppStoreState, type Fault } from './state';
export { hasRoomForTeam } from './teamActions';
export { blankSession, NEW_SESSION, shownSession } from './trainingActions';
