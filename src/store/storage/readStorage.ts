import * as v from 'valibot';
import { readStoredTeam } from '../../formats';
import type { KeyValueStorage } from '../../services';
import { crestSchema, type TeamDocument } from '../../types';
import { causeOf, groupedBy } from '../../utils';
import { INDEX_KEY, parseKeys, readIndex, teamKey, type Index, type KeyParts } from './keys';

export interface StoredTeam {
  document: TeamDocument;
  /** With a key but no `crestUri`, the crest is stored and could not be read. */
  crestKey: string | null;
}

export interface UnreadableTeam {
  id: string;
  cause: string;
}

/** What storage held at launch. */
export interface StorageSnapshot {
  edition: number;
  /** The index's text, null if there is none, or undefined if it failed to read. */
  indexText: string | null | undefined;
  teams: StoredTeam[];
  unreadable: UnreadableTeam[];
  /** False if storage would not list its keys, so that there may be teams we cannot see. */
  isComplete: boolean;
  /** Keys left behind by a restore that was interrupted. */
  leftovers: string[];
}

/** On iOS a key that failed once can then read as null, so a known key that reads null has failed. */
async function readKnown(storage: KeyValueStorage, key: string): Promise<string> {
  const text = await storage.getItem(key);
  if (text === null) throw new Error('The phone did not return its data.');
  return text;
}

async function readTeam(storage: KeyValueStorage, key: string): Promise<StoredTeam> {
  const { document, crestKey } = readStoredTeam(await readKnown(storage, key));
  if (crestKey) {
    document.team.crestUri = await readKnown(storage, crestKey)
      .then((text) => v.parse(crestSchema, text))
      .catch(() => null);
  }
  return { document, crestKey };
}

/** With no index to say, the edition with the most teams, and of those the newest. */
function likeliestEdition(keys: KeyParts[]): number {
  const editions = [
    ...groupedBy(
      keys.filter(({ teamId }) => teamId),
      ({ edition }) => edition,
    ),
  ];
  editions.sort(([one, ones], [other, others]) => others.length - ones.length || other - one);
  return editions[0]?.[0] ?? 1;
}

/** Reads all that can be read. It writes nothing and never throws. */
export async function readStorage(storage: KeyValueStorage): Promise<StorageSnapshot> {
  const listing = await storage.getAllKeys().catch(() => null);
  let indexText: StorageSnapshot['indexText'] = null;
  let index: Index | null = null;
  try {
    if (listing?.includes(INDEX_KEY) ?? true) {
      indexText = await readKnown(storage, INDEX_KEY);
      index = readIndex(indexText);
    }
  } catch {
    indexText = undefined;
  }

  const keys = parseKeys(listing ?? []);
  const edition = index?.edition ?? likeliestEdition(keys);
  const found = keys.flatMap((key) => (key.edition === edition && key.teamId) || []);
  const teams: StoredTeam[] = [];
  const unreadable: UnreadableTeam[] = [];
  for (const id of new Set([...(index?.teamIds ?? []), ...found])) {
    try {
      teams.push(await readTeam(storage, teamKey(edition, id)));
    } catch (error) {
      unreadable.push({ id, cause: causeOf(error) });
    }
  }
  const leftovers =
    index && unreadable.length === 0
      ? keys.filter((key) => key.edition !== edition).map(({ key }) => key)
      : [];
  return { edition, indexText, teams, unreadable, isComplete: listing !== null, leftovers };
}
