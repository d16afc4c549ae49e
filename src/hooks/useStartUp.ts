import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { files, onEnteringForeground, onLeavingForeground, watchReducedMotion } from '../services';
import { appStore } from '../store';
import { useAppFonts } from '../theme';
import { useAppStore } from './useAppStore';

/** A timer set for midnight would miss a change of clock or time zone. */
const DAY_CHECK_INTERVAL = 15_000;

void preventAutoHideAsync();

/** Loads the data and fonts behind the splash, and keeps saves flushed and the day current. True once ready. */
export function useStartUp(): boolean {
  const hasFonts = useAppFonts();
  const isReady = useAppStore(({ isLoaded }) => isLoaded) && hasFonts;

  useEffect(() => {
    void appStore.load().then(files.sweep);
    const dayCheck = setInterval(appStore.refreshToday, DAY_CHECK_INTERVAL);
    const stops = [
      watchReducedMotion(),
      onLeavingForeground(appStore.flush),
      onEnteringForeground(appStore.refreshToday),
    ];
    return () => {
      clearInterval(dayCheck);
      stops.forEach((stop) => stop());
    };
  }, []);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return isReady;
}
