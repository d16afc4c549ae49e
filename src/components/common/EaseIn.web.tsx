import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { prefersReducedMotion } from '../../services';
import { EASE_IN_MS, FADE_RISE, type EaseInProps } from './EaseIn.types';

/** A browser has no native driver, so CSS does the moving. */
export function EaseIn({ motion, style, ...view }: EaseInProps): ReactElement {
  return <View {...view} style={[style, !prefersReducedMotion() && motions[motion]]} />;
}

const arrivingFrom = (from: object): ViewStyle =>
  ({
    animationKeyframes: [{ from }],
    animationDuration: `${EASE_IN_MS}ms`,
    animationTimingFunction: 'ease-out',
  }) as ViewStyle;

const motions = StyleSheet.create({
  slide: arrivingFrom({ transform: 'translateY(100%)' }),
  fade: arrivingFrom({ opacity: 0, transform: `translateY(${FADE_RISE}px)` }),
});
