import { memo, useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import type { PitchLayout } from '../../../components/game';
import { radii, palette } from '../../../theme';
import { SLOTS, type Lineup, type Slot } from '../../../types';
import { useAnimates } from '../useAnimates';

interface ArrivalsProps {
  slots: Lineup['slots'];
  places: PitchLayout['places'];
}

/** A glow that fades beneath whoever has just moved. One animation serves the whole pitch. */
export const Arrivals = memo(function Arrivals({
  slots,
  places,
}: ArrivalsProps): ReactElement | null {
  const animates = useAnimates();
  const [opacity] = useState(() => new Animated.Value(0));
  const [last, setLast] = useState({ slots, filled: [] as Slot[] });
  if (last.slots !== slots) {
    const filled = SLOTS.filter((slot) => slots[slot] && slots[slot] !== last.slots[slot]);
    setLast({ slots, filled });
  }
  const glows = animates && last.filled.length > 0;

  useEffect(() => {
    if (!glows) return;
    opacity.setValue(0.8);
    const useNativeDriver = Platform.OS !== 'web';
    const fade = Animated.timing(opacity, { toValue: 0, duration: 280, useNativeDriver });
    fade.start();
    return fade.stop;
  }, [glows, last, opacity]);

  return glows ? (
    <Animated.View testID="arrivals" style={[styles.layer, { opacity }]}>
      {last.filled.map((slot) => (
        <View key={slot} style={[places[slot], styles.glow]} />
      ))}
    </Animated.View>
  ) : null;
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  glow: { borderRadius: radii.card, backgroundColor: palette.spotlight },
});
