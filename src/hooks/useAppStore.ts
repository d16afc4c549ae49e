import { NavigationContext } from '@react-navigation/native';
import { useContext, useSyncExternalStore, type ContextType } from 'react';
import { appStore, type AppStoreState } from '../store';
import { memoizeWeak } from '../utils';

type Subscribe = (redraw: () => void) => () => void;

/** One for each screen, since asking whether a screen has focus walks the navigation state. */
const whileFocused = memoizeWeak(
  (navigation: NonNullable<ContextType<typeof NavigationContext>>): Subscribe => {
    const views = new Set<() => void>();
    let stops: (() => void)[] = [];
    const redrawAll = (): void => views.forEach((redraw) => redraw());
    return (redraw) => {
      if (views.size === 0) {
        stops = [
          navigation.addListener('focus', redrawAll),
          appStore.store.subscribe(() => navigation.isFocused() && redrawAll()),
        ];
      }
      views.add(redraw);
      return () => {
        views.delete(redraw);
        if (views.size === 0) stops.forEach((stop) => stop());
      };
    };
  },
);

/**
 * The one way to read the store. Select the value that is shown, and the view redraws only when
 * that changes, so a selector must not build a new object. A screen that is covered does not
 * redraw, and catches up when it comes back.
 */
export function useAppStore<Selected>(select: (state: AppStoreState) => Selected): Selected {
  const navigation = useContext(NavigationContext);
  const subscribe = navigation ? whileFocused(navigation) : appStore.store.subscribe;
  return useSyncExternalStore(subscribe, () => select(appStore.store.getState()));
}

/** The local day. It changes while the app is open, and a phone can keep it in memory for weeks. */
export const useToday = (): string => useAppStore(({ today }) => today);
