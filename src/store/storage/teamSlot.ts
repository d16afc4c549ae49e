import { writeStoredTeam } from '../../formats';
import type { KeyValueStorage } from '../../services';
import type { TeamDocument } from '../../types';
import { crestKeyPrefix, isUnder, originalKeyPrefix, teamKey } from './keys';
import type { StoredTeam } from './readStorage';

/**
 * The keys of one team, and what they are known to hold. A write that reports failure may still
 * have landed, so it is known to hold nothing from the start of a write until its success.
 */
export class TeamSlot {
  /** True once the team's key is known to exist. */
  isStored = false;
  private document: TeamDocument | null = null;
  /** With no `uri`, it is stored and could not be read. */
  private crest: { key: string; uri: string | null; isStored: boolean } | null = null;
  /** Text that the team's key still holds, and that must be copied before it is written over. */
  private original: { key: string; text: string } | null = null;
  private hasOriginals = false;
  private needsTidying = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly edition: number,
    private readonly teamId: string,
    private readonly newId: () => string,
  ) {}

  /** Takes in what was read from the team's keys. */
  hold({ document, crestKey, damagedText, losses }: StoredTeam): void {
    const key = originalKeyPrefix(this.edition, this.teamId) + this.newId();
    this.document = document;
    this.crest = crestKey ? { key: crestKey, uri: document.team.crestUri, isStored: true } : null;
    this.original = damagedText === null ? null : { key, text: damagedText };
    this.hasOriginals = losses.length > 0;
  }

  /** Takes in the crest of a later reading, and says whether it is the one that could not be read. */
  recoverCrest({ document, crestKey }: StoredTeam): boolean {
    if (this.crest?.uri !== null || this.crest.key !== crestKey) return false;
    this.crest.uri = document.team.crestUri;
    return this.crest.uri !== null;
  }

  /** False for another team's key, and for a crest that the stored team is known not to name. */
  needs(key: string): boolean {
    if (isUnder(key, crestKeyPrefix(this.edition, this.teamId)))
      return key === this.crest?.key || this.document === null || this.original !== null;
    return (
      key === teamKey(this.edition, this.teamId) ||
      isUnder(key, originalKeyPrefix(this.edition, this.teamId))
    );
  }

  /** Writes what differs, and says whether a crest may have been left without a team to name it. */
  async save(document: TeamDocument, keepsOriginals: boolean): Promise<boolean> {
    if (this.original && !keepsOriginals) [this.original, this.document] = [null, null];
    if (document !== this.document) {
      this.document = null;
      if (this.original) await this.storage.setItem(this.original.key, this.original.text);
      this.original = null;
      await this.saveCrest(document.team.crestUri);
      const text = writeStoredTeam(document, this.crest?.key ?? null);
      await this.storage.setItem(teamKey(this.edition, this.teamId), text);
      [this.document, this.isStored] = [document, true];
    }
    if (this.hasOriginals && !keepsOriginals) await this.removeOriginals();
    const { needsTidying } = this;
    this.needsTidying = false;
    return needsTidying;
  }

  /** A new crest gets a new key, so that the stored team never names a crest that is not its own. */
  private async saveCrest(uri: string | null): Promise<void> {
    if (uri !== (this.crest?.uri ?? null)) {
      const key = crestKeyPrefix(this.edition, this.teamId) + this.newId();
      this.needsTidying ||= this.crest !== null;
      this.crest = uri === null ? null : { key, uri, isStored: false };
    }
    if (!this.crest?.uri || this.crest.isStored) return;
    await this.storage.setItem(this.crest.key, this.crest.uri);
    this.crest.isStored = true;
  }

  private async removeOriginals(): Promise<void> {
    for (const key of await this.storage.getAllKeys())
      if (isUnder(key, originalKeyPrefix(this.edition, this.teamId)))
        await this.storage.removeItem(key);
    this.hasOriginals = false;
  }
}
