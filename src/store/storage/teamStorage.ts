import { writeStoredTeam } from '../../formats';
import type { KeyValueStorage } from '../../services';
import type { TeamDocument } from '../../types';
import { crestKeyPrefix, INDEX_KEY, parseKeys, teamKey, writeIndex } from './keys';
import type { StorageSnapshot, StoredTeam, UnreadableTeam } from './readStorage';

export interface StoredState {
  teams: TeamDocument[];
  unreadable: UnreadableTeam[];
}

/** The writing side of storage. It knows what is stored, and writes only what differs. */
export interface TeamStorage {
  /** Brings storage up to date. If it throws, calling it again carries on from where it stopped. */
  save(state: StoredState): Promise<void>;
  /** Replaces everything. If it throws, or the app dies first, the old data stands whole. */
  replace(teams: TeamDocument[]): Promise<void>;
}

export function openTeamStorage(
  storage: KeyValueStorage,
  reading: StorageSnapshot,
  newId: () => string,
): TeamStorage {
  let { edition, indexText } = reading;
  /** By team id. Null for a team that is stored but could not be read. */
  let stored = new Map<string, StoredTeam | null>([
    ...reading.teams.map((team) => [team.document.team.id, team] as const),
    ...reading.unreadable.map(({ id }) => [id, null] as const),
  ]);

  /** For keys that nothing refers to any more. One that stays behind does no harm. */
  async function discard(keys: string[]): Promise<void> {
    for (const key of keys) await storage.removeItem(key).catch(() => undefined);
  }

  async function putIndex(forEdition: number, teamIds: string[]): Promise<void> {
    const text = writeIndex(forEdition, teamIds);
    if (text === indexText) return;
    // A write that reports failure may still have landed, so the next one is never skipped.
    indexText = null;
    await storage.setItem(INDEX_KEY, text);
    indexText = text;
  }

  async function putTeam(
    into: number,
    document: TeamDocument,
    before?: StoredTeam | null,
  ): Promise<StoredTeam> {
    const { id, crestUri } = document.team;
    const crestChanged = crestUri !== (before?.document.team.crestUri ?? null);
    const newKey = crestChanged && crestUri ? crestKeyPrefix(into, id) + newId() : null;
    const crestKey = crestChanged ? newKey : (before?.crestKey ?? null);
    try {
      if (newKey && crestUri) await storage.setItem(newKey, crestUri);
      await storage.setItem(teamKey(into, id), writeStoredTeam(document, crestKey));
    } catch (error) {
      if (newKey) await discard([newKey]);
      throw error;
    }
    if (crestChanged && before?.crestKey && before.document.team.crestUri)
      await discard([before.crestKey]);
    return { document, crestKey };
  }

  async function removeTeam(id: string): Promise<void> {
    const keys = await storage.getAllKeys();
    await storage.removeItem(teamKey(edition, id));
    stored.delete(id);
    await discard(keys.filter((key) => key.startsWith(crestKeyPrefix(edition, id))));
  }

  const swept = discard(reading.leftovers);

  return {
    async save({ teams, unreadable }) {
      const wanted = [...teams.map(({ team }) => team.id), ...unreadable.map(({ id }) => id)];
      // The index never names a team that is not stored, and a key it omits is still found.
      const updateIndex = (): Promise<void> =>
        putIndex(
          edition,
          wanted.filter((id) => stored.has(id)),
        );
      for (const id of [...stored.keys()].filter((one) => !wanted.includes(one))) {
        await updateIndex();
        await removeTeam(id);
      }
      for (const document of teams) {
        const before = stored.get(document.team.id);
        if (before?.document === document) continue;
        stored.set(document.team.id, await putTeam(edition, document, before));
      }
      if (indexText !== undefined && stored.size > 0) await updateIndex();
    },

    async replace(teams) {
      await swept;
      const oldKeys = parseKeys(await storage.getAllKeys());
      const next = Math.max(edition, ...oldKeys.map((key) => key.edition)) + 1;
      // Without an index, a half-written edition could be taken for the real one.
      const pointAtOld = (): Promise<void> => putIndex(edition, [...stored.keys()]);
      await pointAtOld();
      const written = new Map<string, StoredTeam | null>();
      try {
        for (const document of teams) written.set(document.team.id, await putTeam(next, document));
        await putIndex(next, [...written.keys()]);
      } catch (error) {
        await pointAtOld();
        const keys = parseKeys(await storage.getAllKeys().catch(() => []));
        await discard(keys.filter((key) => key.edition === next).map(({ key }) => key));
        throw error;
      }
      [edition, stored] = [next, written];
      await discard(oldKeys.map(({ key }) => key));
    },
  };
}
