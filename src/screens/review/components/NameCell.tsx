import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, AppText, Touchable } from '../../../components/common';
import { palette, space } from '../../../theme';
import { isLocked, toggleConfirmed, useStanding, type PlayerProps } from '../useScore';

interface NameCellProps extends PlayerProps {
  top: number;
  minHeight: number;
  onMeasure(height: number): void;
}

/** A name in the grid. In a draft it is ticked once she is scored, and a tap confirms her 3s. */
export function NameCell({
  reviewId,
  player,
  isFinal,
  top,
  minHeight,
  onMeasure,
}: NameCellProps): ReactElement {
  const standing = useStanding(reviewId, player.id);
  const isScored = standing !== 'untouched';
  const name = <AppText kind="plate">{player.name}</AppText>;
  return (
    <View
      testID="name-cell"
      onLayout={({ nativeEvent }) => onMeasure(nativeEvent.layout.height)}
      style={[styles.cell, { top, minHeight }, isScored && !isFinal && styles.scored]}
    >
      {isLocked(player, isFinal) ? (
        <View style={styles.name}>{name}</View>
      ) : (
        <Touchable
          role="checkbox"
          label={`${player.name} scored`}
          chosen={isScored}
          disabled={standing === 'changed'}
          onPress={() => toggleConfirmed(reviewId, player, !isScored)}
          style={styles.name}
        >
          <AppIcon
            name={isScored ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={18}
            colour={isScored ? palette.ink : palette.outline}
          />
          {name}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    width: '100%',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.page,
  },
  scored: { backgroundColor: palette.cautionWash },
  // A name is never dimmed, since it is there to be read whether or not it takes a tap.
  name: {
    opacity: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    padding: space.xs,
    paddingLeft: 6,
  },
});
