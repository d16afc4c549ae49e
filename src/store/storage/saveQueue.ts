/** Long enough to join a run of taps into one write. */
const SAVE_DELAY = 300;
const RETRY_DELAYS = [1000, 3000, 10_000];

export interface SaveQueue {
  /** Saves shortly, off the tap's path. */
  schedule(): void;
  /** Saves now. It resolves once that is done or has been reported as failed. */
  flush(): Promise<void>;
  /** Runs other work on storage, never at the same time as a save. */
  inTurn<Result>(work: () => Promise<Result>): Promise<Result>;
}

export function createSaveQueue(
  save: () => Promise<void>,
  report: (outcome: { error: unknown } | null) => void,
): SaveQueue {
  let last: Promise<unknown> = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | null = null;
  let failures = 0;

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  }

  function saveAfter(delay: number): void {
    timer ??= setTimeout(flush, delay);
  }

  function flush(): Promise<void> {
    if (timer) clearTimeout(timer);
    timer = null;
    return inTurn(save).then(
      () => {
        failures = 0;
        report(null);
      },
      (error: unknown) => {
        report({ error });
        saveAfter(RETRY_DELAYS[Math.min(failures++, RETRY_DELAYS.length - 1)]!);
      },
    );
  }

  return { schedule: () => saveAfter(SAVE_DELAY), flush, inTurn };
}
