import { startTransition, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Whether a scroll view has left its top, and the props that let it say so. */
export function useScrolled(): [boolean, ScrollViewProps] {
  const [isScrolled, setScrolled] = useState(false);
  return [
    isScrolled,
    {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        const hasLeftTop = nativeEvent.contentOffset.y > 0;
        if (hasLeftTop !== isScrolled) startTransition(() => setScrolled(hasLeftTop));
      },
    },
  ];
}
