import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import { Tap } from '../../../components/common';
import { corner, paint } from '../../../theme';
import { Figure, type FigureProps } from './Figure';

interface PlayerTileProps<Target> extends FigureProps {
  label: string;
  target: Target;
  onTap(target: Target): void;
  isSelected: boolean;
  /** A slot that the selected player prefers. */
  isLit?: boolean;
  animates: boolean;
  disabled?: boolean;
}

/** A newcomer to a place settles into it. */
function useSettling(occupant: string, animates: boolean): Animated.Value {
  const [scale] = useState(() => new Animated.Value(1));
  const last = useRef(occupant);
  useEffect(() => {
    if (last.current === occupant) return;
    last.current = occupant;
    if (!animates) return;
    scale.setValue(0.7);
    Animated.timing(scale, {
      toValue: 1,
      duration: 160,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [occupant, animates, scale]);
  return scale;
}

function Tile<Target>({
  label,
  target,
  onTap,
  isSelected,
  isLit,
  animates,
  disabled,
  ...figure
}: PlayerTileProps<Target>): ReactElement {
  const scale = useSettling(figure.plate, animates);
  return (
    <Tap
      label={label}
      chosen={isSelected}
      disabled={disabled}
      onPress={() => onTap(target)}
      style={[
        styles.tile,
        isLit && styles.lit,
        figure.badge === 'guess' && styles.guessed,
        isSelected && styles.selected,
      ]}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <Figure {...figure} />
      </Animated.View>
    </Tap>
  );
}

export const PlayerTile = memo(Tile) as typeof Tile;

const styles = StyleSheet.create({
  // Android keeps a dashed border unless it is told "solid".
  tile: {
    margin: 1,
    paddingHorizontal: 1,
    borderRadius: corner.card,
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: 'transparent',
  },
  lit: { backgroundColor: paint.chalkWash, borderColor: paint.onDark },
  guessed: { borderStyle: 'dashed', borderColor: paint.spotlight },
  selected: { backgroundColor: paint.spotlight, borderColor: paint.ink },
});
