import type { TrainingSession } from '../src/types';
import { daysFromNow, TEAM_ID } from './builders';

/** Tonight's session, split into these sides. With none, give `present`. */
export const aSession = (
  sides: string[][],
  details: Partial<TrainingSession> = {},
): TrainingSession => ({
  id: 'session1',
  teamId: TEAM_ID,
  date: daysFromNow(0),
  present: sides.flat(),
  sides,
  standInKeepers: [],
  ...details,
});
