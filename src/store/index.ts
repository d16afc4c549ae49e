import { nanoid } from 'nanoid/non-secure';
import { useStore } from 'zustand';
import { phoneStorage } from '../services';
import { createClub } from './club';
import type { ClubState } from './state';

export const club = createClub(phoneStorage, {
  now: () => new Date(),
  random: Math.random,
  // Eight characters keep ten seasons inside one stored value.
  newId: () => nanoid(8),
});

export const useClub = <Selected>(select: (state: ClubState) => Selected): Selected =>
  useStore(club.store, select);

export { threeUpTicks, type FitOffer } from './matchActions';
export { findTeam, lacksCrest, openTeamOf, type ClubState, type Fault } from './state';
export { hasRoomForTeam } from './teamActions';
export { blankSession, NEW_SESSION, shownSession } from './trainingActions';
