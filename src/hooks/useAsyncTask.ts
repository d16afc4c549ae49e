import { useRef, useState } from 'react';
import { causeOf, Refusal, type Fault } from '../utils';

export interface AsyncTask {
  /** The `failure` of the work that is running, which tells a screen's buttons apart. */
  running: string | null;
  fault: Fault | null;
  /** Runs one piece of work at a time. `failure` heads the message if it throws. */
  run(failure: string, work: () => Promise<unknown>): void;
}

export function useAsyncTask(): AsyncTask {
  const [running, setRunning] = useState<string | null>(null);
  const [fault, setFault] = useState<Fault | null>(null);
  const isBusy = useRef(false);

  async function run(failure: string, work: () => Promise<unknown>): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setRunning(failure);
    setFault(null);
    try {
      // Lets the busy state paint before the work holds the thread.
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      await work();
    } catch (error) {
      setFault({
        headline: error instanceof Refusal ? error.message : failure,
        detail: causeOf(error),
      });
    } finally {
      isBusy.current = false;
      setRunning(null);
    }
  }

  return { running, fault, run };
}
