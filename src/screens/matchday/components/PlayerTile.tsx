import { memo, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Tap } from '../../../components/common';
import { corner, paint } from '../../../theme';
import { Figure, type FigureProps } from './Figure';

interface PlayerTileProps<Target> extends FigureProps {
  label: string;
  target: Target;
  onTap(target: Target): void;
  /** Where it stands, and how wide. */
  place: ViewStyle;
  isSelected: boolean;
  /** A slot that the selected player prefers. */
  isLit?: boolean;
  disabled?: boolean;
}

function Tile<Target>({
  label,
  target,
  onTap,
  place,
  isSelected,
  isLit,
  disabled,
  ...figure
}: PlayerTileProps<Target>): ReactElement {
  return (
    <Tap
      label={label}
      chosen={isSelected}
      disabled={disabled}
      onPress={() => onTap(target)}
      style={[
        styles.tile,
        place,
        isLit && styles.lit,
        figure.badge === 'guess' && styles.guessed,
        isSelected && styles.selected,
      ]}
    >
      <Figure {...figure} />
    </Tap>
  );
}

export const PlayerTile = memo(Tile) as typeof Tile;

const styles = StyleSheet.create({
  // Android keeps a dashed border unless it is told "solid".
  tile: {
    justifyContent: 'flex-start',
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
