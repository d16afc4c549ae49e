import type { KeyValueStorage } from '../../services';
import type { TeamDocument } from '../../types';
import { INDEX_KEY, parseKeys, restoringKey, teamKey, writeIndex, type KeyParts } from './keys';
import type { LastBackup } from './lastBackup';
import { fetchIndex, type StorageSnapshot } from './readStorage';
import type { StorageState } from './storageState';
import { TeamSlot } from './teamSlot';

export type StoredState = Pick<StorageState, 'unreadable' | 'damaged' | 'lastBackup'> & {
  teams: TeamDocument[];
};

/** The writing side of storage. It knows what is stored, and writes only what differs. */
export class TeamStorage {
  /** Null until a reading has shown which edition is the real one. */
  private edition: number | null = null;
  /** By team id: every team that is stored or may be, readable or not. */
  private slots = new Map<string, TeamSlot>();
  /** What the index is known to hold. One that could not be read is left alone. */
  private index: { text: string } | 'leftAlone' | 'unknown' = 'unknown';
  /** True while the index may name the edition of a restore that failed. */
  isInDoubt = false;
  /** False while there may be stored teams that have not been seen. */
  isComplete = false;
  private needsTidying = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly newId: () => string,
  ) {}

  slotOf(teamId: string): TeamSlot | undefined {
    return this.slots.get(teamId);
  }

  addSlot(teamId: string, isStored: boolean): TeamSlot {
    const slot = new TeamSlot(this.storage, this.edition!, teamId, this.newId);
    slot.isStored = isStored;
    this.slots.set(teamId, slot);
    return slot;
  }

  /** Takes in a reading's edition and index. False if it is not of the edition that is in use. */
  follow({ edition, index, keys }: StorageSnapshot): boolean {
    if (edition === null || (this.edition !== null && edition !== this.edition)) return false;
    if (this.edition === null || this.index === 'leftAlone') {
      this.isInDoubt = false;
      if (typeof index === 'object') this.index = { text: writeIndex(index) };
      // Beside no teams, an index that is left alone could later disown a new one.
      else this.index = index === 'absent' || keys?.length === 0 ? 'unknown' : 'leftAlone';
    }
    this.edition = edition;
    this.isComplete ||= keys !== null;
    return true;
  }

  /** Brings storage up to date. If it throws, calling it again carries on from where it stopped. */
  async save({ teams, unreadable, damaged, lastBackup }: StoredState): Promise<void> {
    const { edition } = this;
    if (edition === null) return;
    const wanted = [...teams.map(({ team }) => team.id), ...unreadable.map(({ id }) => id)];
    // The index never names a team that is not stored, and a key that it omits is still found.
    const updateIndex = (): Promise<void> =>
      this.putIndex(
        edition,
        wanted.filter((id) => this.slots.get(id)?.isStored),
        lastBackup,
      );
    if (this.isInDoubt) await updateIndex();
    for (const id of [...this.slots.keys()].filter((one) => !wanted.includes(one))) {
      await updateIndex();
      await this.storage.removeItem(teamKey(edition, id));
      this.slots.delete(id);
      this.needsTidying = true;
    }
    for (const document of teams) {
      const { id } = document.team;
      const slot = this.slots.get(id) ?? this.addSlot(id, false);
      const keepsOriginals = damaged.some((one) => one.id === id);
      if (await slot.save(document, keepsOriginals)) this.needsTidying = true;
    }
    if (this.index !== 'leftAlone' && this.slots.size > 0) await updateIndex();
    if (this.needsTidying) await this.tidy(unreadable.length > 0);
  }

  /** Replaces everything. If it throws or the app dies first, the old data stands whole. */
  async replace(teams: TeamDocument[], lastBackup: LastBackup | null): Promise<void> {
    const keys = parseKeys(await this.storage.getAllKeys());
    const next = Math.max(this.edition ?? 0, ...keys.map(({ edition }) => edition)) + 1;
    const slots = new Map<string, TeamSlot>();
    this.needsTidying = true;
    await this.storage.setItem(restoringKey(next), 'true');
    for (const document of teams) {
      const slot = new TeamSlot(this.storage, next, document.team.id, this.newId);
      await slot.save(document, false);
      slots.set(document.team.id, slot);
    }
    await this.switchTo(next, [...slots.keys()], lastBackup);
    [this.edition, this.slots, this.isComplete] = [next, slots, true];
    await this.tidy(false);
  }

  /** The one write that decides a restore. If it reports failure, the index says what happened. */
  private async switchTo(
    edition: number,
    teamIds: string[],
    lastBackup: LastBackup | null,
  ): Promise<void> {
    try {
      await this.putIndex(edition, teamIds, lastBackup);
    } catch (error) {
      const index = await fetchIndex(this.storage);
      this.isInDoubt = typeof index !== 'object' || index.edition !== this.edition;
      if (typeof index !== 'object' || index.edition !== edition) throw error;
      this.isInDoubt = false;
    }
  }

  private async putIndex(
    edition: number,
    teamIds: string[],
    lastBackup: LastBackup | null,
  ): Promise<void> {
    const text = writeIndex({ edition, teamIds, lastBackup });
    if (typeof this.index === 'object' && this.index.text === text) return;
    this.index = 'unknown';
    await this.storage.setItem(INDEX_KEY, text);
    [this.index, this.isInDoubt] = [{ text }, false];
  }

  /**
   * Removes the keys that nothing refers to. It never throws, since one that stays behind does no
   * harm, and the next save or launch tries again.
   */
  async tidy(hasUnreadable: boolean, listed?: KeyParts[] | null): Promise<void> {
    if (!this.isComplete || this.isInDoubt) return;
    this.needsTidying = true;
    try {
      const keys = listed ?? parseKeys(await this.storage.getAllKeys());
      for (const key of this.leftovers(keys, hasUnreadable)) await this.storage.removeItem(key);
      this.needsTidying = false;
    } catch {
      // Tried again later.
    }
  }

  /** In an order that leaves, at any step, no half of an edition that could pass for a whole one. */
  private leftovers(keys: KeyParts[], hasUnreadable: boolean): string[] {
    const marks = keys.filter(({ kind }) => kind === 'restoring');
    const slots = [...this.slots.values()];
    // With no index to go by, or a team missing, another edition may be the only good copy.
    const isSure = typeof this.index === 'object' && !hasUnreadable;
    const unwanted = keys.filter(({ key, kind, edition }) => {
      if (kind === 'restoring') return false;
      if (edition === this.edition) return !slots.some((slot) => slot.needs(key));
      return isSure || marks.some((mark) => mark.edition === edition);
    });
    return [
      ...marks.filter(({ edition }) => edition === this.edition),
      ...unwanted,
      ...marks.filter(({ edition }) => edition !== this.edition),
    ].map(({ key }) => key);
  }
}
