import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { announce } from '../../services';

/** Has a screen reader say these words when they appear or change, unless their screen is covered. */
export function useAnnounce(words: string | null | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (words && navigation?.isFocused() !== false) announce(words);
  }, [words, navigation]);
}
