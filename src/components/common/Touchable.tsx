import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { metrics } from '../../theme';
import { pressCounts } from '../../utils';

export interface TouchableProps {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
  /** Pressed, checked or current, as suits the role. */
  chosen?: boolean;
  /** For a stepper whose label holds its value: quick taps all count, though each relabels it. */
  repeats?: boolean;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/**
 * Everything that can be tapped is one of these, so it has a label, a state and a full target, and
 * ignores the stray half of a double tap.
 */
export function Touchable({
  label,
  role = 'button',
  chosen,
  repeats,
  onPress,
  disabled,
  busy,
  style,
  children,
}: TouchableProps): ReactElement {
  const ref = useRef<View>(null);
  // Read at the press, so that a new handler alone redraws nothing.
  const latest = useRef(onPress);
  useLayoutEffect(() => {
    latest.current = onPress;
  }, [onPress]);

  function press(event?: GestureResponderEvent): void {
    const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
    const control = ref.current;
    // A keyboard or a screen reader presses at no place, and always means it.
    if (!event || !x || !y || !control) return latest.current();
    const time = timestamp ?? event.timeStamp;
    const bounds = control.getBoundingClientRect();
    if (pressCounts({ time, x, y, control, meaning: repeats ? '' : label, bounds }))
      latest.current();
  }

  return (
    <Pressable
      ref={ref}
      onPress={press}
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
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: metrics.target, minHeight: metrics.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
