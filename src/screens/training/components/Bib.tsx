import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../../components/common';
import { BIBS, metrics, palette, space, TONES, type Tone } from '../../../theme';

interface BibProps {
  side: number;
  title: string;
  detail?: string;
  /** The colour of the detail. */
  tone?: Tone;
  /** Sets it apart from the players, as something that needs seeing to. */
  isWarning?: boolean;
  /** In one of three or four columns. */
  isNarrow?: boolean;
  /** What a screen reader says of it as a button. */
  label?: string;
  /** Left out in a record that is only read. */
  onPress?(): void;
}

/** One row of a side, edged with the side's colour. */
export function Bib({
  side,
  title,
  detail,
  tone = 'plain',
  isWarning,
  isNarrow,
  label = title,
  onPress,
}: BibProps): ReactElement {
  const style = [styles.bib, { borderLeftColor: BIBS[side]!.fill }, isWarning && styles.warning];
  const words = (
    <>
      <AppText kind="plate" style={!isNarrow && styles.roomy}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText kind="tag" colour={TONES[tone].ink}>
          {detail}
        </AppText>
      )}
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={style}>
      {words}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {words}
    </View>
  );
}

const styles = StyleSheet.create({
  bib: {
    minHeight: metrics.target,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: space.hair,
    borderLeftWidth: 4,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
    backgroundColor: palette.card,
  },
  roomy: { fontSize: 16 },
  warning: { backgroundColor: palette.cautionWash },
});
