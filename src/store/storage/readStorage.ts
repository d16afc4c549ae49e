import * as v from 'valibot';
import { readStoredTeam } from '../../formats';
import type { KeyValueStorage } from '../../services';
import { crestSchema, type TeamDocument } from '../../types';
import { causeOf, groupedBy } from '../../utils';
import {
  INDEX_KEY,
  isUnder,
  originalKeyPrefix,
  parseKeys,
  readIndex,
  teamKey,
  type Index,
  type KeyParts,
} from './keys';

export interface StoredTeam {
  document: TeamDocument;
  /** With a key but no `crestUri`, the crest is stored and could not be read. */
  crestKey: string | null;
  /** The text under the team's key, if only part of it could be read. */
  damagedText: string | null;
  /** What could not be read, now or in an original that is still kept. */
  losses: string[];
}

export interface UnreadableTeam {
  id: string;
  cause: string;
}

/** What storage held when it was read. */
export interface StorageSnapshot {
  /** Null if there is no telling which edition is the real one. Nothing is then shown. */
  edition: number | null;
  index: Index | 'absent' | 'damaged' | 'unread';
  /** Null if storage would not list its keys, so that there may be teams we cannot see. */
  keys: KeyParts[] | null;
  teams: StoredTeam[];
  unreadable: UnreadableTeam[];
}

/** On iOS a key that failed once can then read as null, so a known key that reads null has failed. */
async function readKnown(storage: KeyValueStorage, key: string): Promise<string> {
  const text = await storage.getItem(key);
  if (text === null) throw new Error('The phone did not return its data.');
  return text;
}

/** So much hangs on the index that it gets a second try. */
export const fetchIndex = (storage: KeyValueStorage): Promise<Index | 'damaged' | 'unread'> =>
  readKnown(storage, INDEX_KEY)
    .catch(() => readKnown(storage, INDEX_KEY))
    .then(
      (text) => readIndex(text) ?? 'damaged',
      () => 'unread',
    );

async function readTeam(
  storage: KeyValueStorage,
  edition: number,
  id: string,
  keys: KeyParts[],
): Promise<StoredTeam> {
  const text = await readKnown(storage, teamKey(edition, id));
  const { document, crestKey, losses } = readStoredTeam(text, id);
  if (crestKey) {
    document.team.crestUri = await readKnown(storage, crestKey)
      .then((crest) => v.parse(crestSchema, crest))
      .catch(() => null);
  }
  const earlierLosses = await Promise.all(
    keys
      .filter(({ key }) => isUnder(key, originalKeyPrefix(edition, id)))
      .map(({ key }) =>
        readKnown(storage, key)
          .then((original) => readStoredTeam(original, id).losses)
          .catch(() => ['some records']),
      ),
  );
  return {
    document,
    crestKey,
    damagedText: losses.length > 0 ? text : null,
    losses: [...new Set([...losses, ...earlierLosses.flat()])],
  };
}

function editionWithoutIndex(keys: KeyParts[], isIndexUnread: boolean): number | null {
  const editions = [...groupedBy(keys, ({ edition }) => edition)];
  const whole = editions.filter(([, own]) => !own.some(({ kind }) => kind === 'restoring'));
  // An index that may read next time could name any of them, and edits to another would be lost.
  if (isIndexUnread && (editions.length > 1 || whole.length < editions.length)) return null;
  const teamsIn = (own: KeyParts[]): number => own.filter(({ kind }) => kind === 'team').length;
  whole.sort(([one, ones], [other, others]) => teamsIn(others) - teamsIn(ones) || other - one);
  return whole[0]?.[0] ?? Math.max(0, ...editions.map(([edition]) => edition)) + 1;
}

/** Reads all that can be read. It writes nothing and never throws. */
export async function readStorage(storage: KeyValueStorage): Promise<StorageSnapshot> {
  const listing = await storage.getAllKeys().catch(() => null);
  const keys = listing && parseKeys(listing);
  const index = listing?.includes(INDEX_KEY) === false ? 'absent' : await fetchIndex(storage);
  const hasIndex = typeof index === 'object';
  const edition = hasIndex ? index.edition : keys && editionWithoutIndex(keys, index === 'unread');
  const snapshot: StorageSnapshot = { edition, index, keys, teams: [], unreadable: [] };
  if (edition === null) return snapshot;

  const own = (keys ?? []).filter((key) => key.edition === edition);
  const found = own.flatMap(({ kind, rest }) => (kind === 'team' ? [rest] : []));
  for (const id of new Set([...(hasIndex ? index.teamIds : []), ...found])) {
    try {
      snapshot.teams.push(await readTeam(storage, edition, id, own));
    } catch (error) {
      snapshot.unreadable.push({ id, cause: causeOf(error) });
    }
  }
  return snapshot;
}
