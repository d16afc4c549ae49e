import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useClubColours } from '../../contexts';
import { corner, paint, reach, space } from '../../theme';
import { Glyph, type GlyphName } from './Glyph';
import { Tap, type TapProps } from './Tap';
import { Words } from './Words';

interface ActionButtonProps extends Pick<TapProps, 'label' | 'onPress' | 'disabled' | 'busy'> {
  kind?: 'filled' | 'outlined' | 'danger';
  icon?: GlyphName;
  /** Smaller, to sit beside text. */
  compact?: boolean;
  /** Shares the width of a row. */
  grows?: boolean;
}

export function ActionButton({
  kind = 'filled',
  icon,
  compact,
  grows,
  ...tap
}: ActionButtonProps): ReactElement {
  const { fill, onFill, accent } = useClubColours();
  const ink = { filled: onFill, outlined: accent, danger: paint.bad }[kind];
  const ground =
    kind === 'filled' ? { backgroundColor: fill, borderColor: fill } : { borderColor: ink };
  return (
    <Tap {...tap} style={[styles.button, compact && styles.compact, grows && styles.grows, ground]}>
      {tap.busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Glyph name={icon} size={22} colour={ink} />
      )}
      <Words kind={compact ? 'label' : 'strong'} colour={ink} centred>
        {tap.label}
      </Words>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: reach.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: corner.card,
    borderWidth: 2,
  },
  compact: { minHeight: reach.target, paddingHorizontal: space.m },
  grows: { flexGrow: 1 },
});
