import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, useWindowDimensions } from 'react-native';
import { prefersReducedMotion } from '../../services';
import { EASE_IN_MS, FADE_RISE, type EaseInProps } from './EaseIn.types';

/** A view that arrives in motion, off the script's thread, unless reduced motion is set. */
export function EaseIn({ motion, style, ...view }: EaseInProps): ReactElement {
  const { height } = useWindowDimensions();
  const [arrival] = useState(() => new Animated.Value(prefersReducedMotion() ? 1 : 0));

  useEffect(() => {
    if (prefersReducedMotion()) return;
    const animation = Animated.timing(arrival, {
      toValue: 1,
      duration: EASE_IN_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [arrival]);

  const translateY = arrival.interpolate({
    inputRange: [0, 1],
    outputRange: [motion === 'slide' ? height : FADE_RISE, 0],
  });
  return (
    <Animated.View
      {...view}
      style={[style, { transform: [{ translateY }] }, motion === 'fade' && { opacity: arrival }]}
    />
  );
}
