import { nanoid } from 'nanoid/non-secure';
import { phoneStorage } from '../services';
import { createAppStore } from './appStore';

export const appStore = createAppStore(phoneStorage, {
  now: () => new Date(),
  random: Math.random,
  // Eight characters keep ten seasons inside one stored value.
  newId: () => nanoid(8),
});

export type * from './fixtureActions';
export * from './pitchActions';
export * from './pitchState';
export type * from './playerChanges';
export type * from './reviewActions';
export type * from './squadActions';
export { findTeam, openTeamOf, type AppStoreState } from './state';
export * from './storage';
export * from './teamActions';
export * from './trainingActions';
export * from './trainingState';
