import { memo, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Touchable } from '../../../components/common';
import { radii, palette } from '../../../theme';
import { JerseyWithName, type JerseyWithNameProps } from '../../../components/game';

interface PlayerTileProps<Target> extends JerseyWithNameProps {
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
    <Touchable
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
      <JerseyWithName {...figure} />
    </Touchable>
  );
}

export const PlayerTile = memo(Tile) as typeof Tile;

const styles = StyleSheet.create({
  // Android keeps a dashed border unless it is told "solid".
  tile: {
    justifyContent: 'flex-start',
    paddingHorizontal: 1,
    borderRadius: radii.card,
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: 'transparent',
  },
  lit: { backgroundColor: palette.chalkWash, borderColor: palette.onDark },
  guessed: { borderStyle: 'dashed', borderColor: palette.spotlight },
  selected: { backgroundColor: palette.spotlight, borderColor: palette.ink },
});
