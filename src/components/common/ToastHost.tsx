import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSay, useShownToast } from '../../contexts';
import { corner, lift, paint, reach, space } from '../../theme';
import { IconAction } from './IconAction';
import { layout } from './layout';
import { Tap } from './Tap';
import { Words } from './Words';

/** Clears the tab bar together with the add button or a pinned bar. */
const ABOVE_CONTROLS = 144;

/** Draws the toast. A native modal covers the app's host, so each sheet has its own. */
export function ToastHost(): ReactElement | null {
  const toast = useShownToast();
  const say = useSay();
  const { bottom } = useSafeAreaInsets();
  if (!toast) return null;
  const { headline, detail, action, stays } = toast;
  return (
    <View style={[styles.host, { bottom: bottom + ABOVE_CONTROLS }]}>
      <View role="alert" style={[styles.toast, !action && !stays && styles.untouchable]}>
        <View style={[layout.fill, styles.text]}>
          <Words kind="strong" colour={paint.onDark}>
            {headline}
          </Words>
          {detail !== undefined && (
            <Words kind="detail" colour={paint.onDark}>
              {detail}
            </Words>
          )}
        </View>
        {action && (
          <Tap
            label={action.label}
            style={styles.action}
            onPress={() => {
              say(null);
              action.onPress();
            }}
          >
            <Words kind="strong" colour={paint.spotlight}>
              {action.label}
            </Words>
          </Tap>
        )}
        {stays && (
          <IconAction
            label="Dismiss"
            icon="close"
            colour={paint.onDark}
            onPress={() => say(null)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.m,
    right: space.m,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: reach.widestPage,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.card,
    backgroundColor: paint.ink,
    ...lift.floating,
  },
  untouchable: { pointerEvents: 'none' },
  text: { paddingVertical: space.m, paddingHorizontal: space.l },
  action: { paddingHorizontal: space.l },
});
