import { useEffect } from 'react';
import { announce } from '../../services';

/** Has a screen reader say these words when they appear, and whenever they change. */
export function useAnnounce(words: string | null | undefined): void {
  useEffect(() => {
    if (words) announce(words);
  }, [words]);
}
