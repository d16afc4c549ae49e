import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { files, onLeavingForeground } from '../services';
import { club, useClub } from '../store';
import { useShippedFonts } from '../theme';

void preventAutoHideAsync();

/** Loads the data and fonts behind the splash, and keeps saves flushed. True once ready. */
export function useStartUp(): boolean {
  const hasFonts = useShippedFonts();
  const isReady = useClub(({ isLoaded }) => isLoaded) && hasFonts;

  useEffect(() => {
    void club.load().then(files.sweep);
    return onLeavingForeground(club.flush);
  }, []);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return isReady;
}
