import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useClubColours } from '../../contexts';
import { radii, palette, metrics, space } from '../../theme';
import { AppIcon, type IconName } from './AppIcon';
import { Touchable, type TouchableProps } from './Touchable';
import { AppText } from './AppText';

interface ActionButtonProps extends Pick<
  TouchableProps,
  'label' | 'onPress' | 'disabled' | 'busy'
> {
  kind?: 'filled' | 'outlined' | 'danger';
  icon?: IconName;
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
  const ink = { filled: onFill, outlined: accent, danger: palette.bad }[kind];
  const ground =
    kind === 'filled' ? { backgroundColor: fill, borderColor: fill } : { borderColor: ink };
  return (
    <Touchable
      {...tap}
      style={[styles.button, compact && styles.compact, grows && styles.grows, ground]}
    >
      {tap.busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <AppIcon name={icon} size={22} colour={ink} />
      )}
      <AppText kind={compact ? 'label' : 'strong'} colour={ink} centred>
        {tap.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: metrics.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    borderWidth: 2,
  },
  compact: { minHeight: metrics.target, paddingHorizontal: space.m },
  grows: { flexGrow: 1 },
});
