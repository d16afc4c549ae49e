import * as v from 'valibot';
import {
  DATA_VERSION,
  MAX_TEAMS,
  momentSchema,
  RECORD_KINDS,
  recordsSchema,
  teamSchema,
  type TeamDocument,
} from '../types';
import { Refusal, repeats } from '../utils';
import { inconsistencyIn } from './consistency';
import { parseOr } from './issues';
import { isFromNewerApp, upgrade } from './migrations';
import { MOST_BYTES, storedBytes } from './storedTeam';

const FORMAT = 'squad-backup';
const MOST_BACKUP_BYTES = 10 * 1024 * 1024;

const labelSchema = v.object({ format: v.literal(FORMAT) });

const backupSchema = v.object({
  version: v.literal(DATA_VERSION, `must be from 1 to ${DATA_VERSION}`),
  exportedAt: momentSchema,
  teams: v.array(teamSchema, 'must be a list'),
  ...recordsSchema.entries,
});

export interface Backup {
  exportedAt: string;
  teams: TeamDocument[];
}

const notABackup = (cause: string): Refusal => new Refusal('Not a backup file', cause);

export function writeBackup(teams: readonly TeamDocument[], now: Date): string {
  return JSON.stringify({
    format: FORMAT,
    version: DATA_VERSION,
    exportedAt: now.toISOString(),
    teams: teams.map(({ team }) => team),
    ...Object.fromEntries(
      RECORD_KINDS.map((kind) => [kind, teams.flatMap((document): object[] => document[kind])]),
    ),
  });
}

/** Checks the whole file, and throws "Not a backup file" with the first fault as its cause. */
export function readBackup(text: string): Backup {
  // Trimming also drops the byte order mark that some editors add.
  const json = parseOr(v.pipe(v.string(), v.trim(), v.parseJson()), text, () =>
    notABackup(
      text.includes(FORMAT)
        ? 'The file is cut short or damaged. Make the backup again.'
        : 'This file was not made by Back up in this app.',
    ),
  );
  parseOr(labelSchema, json, () => notABackup('This file was not made by Back up in this app.'));
  if (isFromNewerApp(json)) {
    throw notABackup('It was made by a newer version of the app. Update the app, then try again.');
  }

  const file = parseOr(backupSchema, upgrade(json), notABackup);
  const teamIds = file.teams.map(({ id }) => id);
  if (teamIds.length > MAX_TEAMS) {
    throw notABackup(`It holds ${teamIds.length} teams, and a phone holds two.`);
  }
  if (repeats(teamIds).length > 0) throw notABackup('Two teams have the same id.');
  const stray = RECORD_KINDS.find((kind) =>
    file[kind].some(({ teamId }) => !teamIds.includes(teamId)),
  );
  if (stray) throw notABackup(`Some ${stray} belong to a team that is not in the file.`);

  const teams = file.teams.map((team): TeamDocument => {
    const isTheirs = ({ teamId }: { teamId: string }): boolean => teamId === team.id;
    const document = {
      team,
      players: file.players.filter(isTheirs),
      matches: file.matches.filter(isTheirs),
      sessions: file.sessions.filter(isTheirs),
      reviews: file.reviews.filter(isTheirs),
    };
    const fault = inconsistencyIn(document);
    if (fault) throw notABackup(fault);
    if (storedBytes(document) > MOST_BYTES) {
      throw notABackup(`${team.name} holds more than a phone can store.`);
    }
    return document;
  });
  return { exportedAt: file.exportedAt, teams };
}

/** A file past the limit is refused unread. */
export async function readBackupFile(file: {
  size: number;
  text(): Promise<string>;
}): Promise<Backup> {
  if (file.size > MOST_BACKUP_BYTES)
    throw notABackup('It is over 10 MB, and no backup is that large.');
  const text = await file.text().catch(() => {
    throw notABackup('It could not be read as text.');
  });
  return readBackup(text);
}
