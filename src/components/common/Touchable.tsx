import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { metrics } from '../../theme';

export interface TouchableProps {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
  /** Pressed, checked or current, as suits the role. */
  chosen?: boolean;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Everything that can be tapped is one of these, so it has a label, a state and a full target. */
export function Touchable({
  label,
  role = 'button',
  chosen,
  disabled,
  busy,
  style,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      aria-busy={busy}
      aria-checked={role === 'checkbox' || role === 'radio' ? chosen : undefined}
      aria-selected={role === 'tab' ? chosen : undefined}
      // A chosen button is "pressed" to a browser and "selected" to a phone.
      aria-pressed={role === 'button' ? chosen : undefined}
      accessibilityState={role === 'button' ? { selected: chosen } : undefined}
      disabled={disabled || busy}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: metrics.target, minHeight: metrics.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
