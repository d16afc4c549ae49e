import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { files, onLeavingForeground } from '../services';
import { appStore, useAppStore } from '../store';
import { useAppFonts } from '../theme';

void preventAutoHideAsync();

/** Loads the data and fonts behind the splash, and keeps saves flushed. True once ready. */
export function useStartUp(): boolean {
  const hasFonts = useAppFonts();
  const isReady = useAppStore(({ isLoaded }) => isLoaded) && hasFonts;

  useEffect(() => {
    void appStore.load().then(files.sweep);
    return onLeavingForeground(appStore.flush);
  }, []);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return isReady;
}
