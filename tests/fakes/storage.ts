const MOST_READABLE = 2 * 1024 * 1024;
const MOST_IN_ALL = 6 * 1024 * 1024;

type Call = 'getItem' | 'setItem' | 'removeItem' | 'getAllKeys';

/** AsyncStorage in memory, with Android's default limits. Any call can be made to fail. */
export class FakeStorage {
  values: Map<string, string>;
  calls: [Call, string][] = [];
  /** True fails the call. 'after' lets it take effect first. */
  fails: (call: Call, key: string) => boolean | 'after' = () => false;
  /** A call takes until what this gives has resolved. */
  waits: (call: Call, key: string) => Promise<void> | undefined = () => undefined;

  constructor(entries: Iterable<[string, string]> = []) {
    this.values = new Map(entries);
  }

  private async attempt<Result>(call: Call, key: string, work: () => Result): Promise<Result> {
    await this.waits(call, key);
    this.calls.push([call, key]);
    const failure = this.fails(call, key);
    if (failure === 'after') work();
    if (failure) throw new Error('The disk refused.');
    return work();
  }

  getItem = (key: string): Promise<string | null> =>
    this.attempt('getItem', key, () => {
      const value = this.values.get(key) ?? null;
      if (Buffer.byteLength(value ?? '') > MOST_READABLE)
        throw new Error('Row too big to fit into CursorWindow');
      return value;
    });

  setItem = (key: string, value: string): Promise<void> =>
    this.attempt('setItem', key, () => {
      const after = new Map(this.values).set(key, value);
      const total = [...after.values()].reduce((sum, one) => sum + Buffer.byteLength(one), 0);
      if (total > MOST_IN_ALL) throw new Error('database or disk is full');
      this.values = after;
    });

  removeItem = (key: string): Promise<void> =>
    this.attempt('removeItem', key, () => void this.values.delete(key));

  getAllKeys = (): Promise<string[]> =>
    this.attempt('getAllKeys', '', () => [...this.values.keys()]);

  get writes(): [Call, string][] {
    return this.calls.filter(([call]) => call === 'setItem' || call === 'removeItem');
  }
}
