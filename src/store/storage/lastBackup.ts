import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import * as v from 'valibot';
import { daySchema, type TeamDocument } from '../../types';
import { dateOf } from '../../utils';

const QUIET_DAYS = 30;

export const lastBackupSchema = v.object({
  madeOn: daySchema,
  /** True once a team has changed since. */
  isBehind: v.boolean(),
});

export type LastBackup = v.InferOutput<typeof lastBackupSchema>;

/** True once there are changes and no backup file for 30 days. With none, they count from the first team. */
export function isBackupDue(state: {
  lastBackup: LastBackup | null;
  teams: TeamDocument[];
  today: string;
}): boolean {
  const { lastBackup, teams, today } = state;
  const isLongAgo = (day: string): boolean =>
    differenceInCalendarDays(dateOf(today), dateOf(day)) >= QUIET_DAYS;
  return lastBackup
    ? teams.length > 0 && lastBackup.isBehind && isLongAgo(lastBackup.madeOn)
    : teams.some(({ team }) => isLongAgo(team.createdAt));
}
