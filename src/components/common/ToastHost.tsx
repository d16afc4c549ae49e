import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNotify, useShownToast } from '../../contexts';
import { radii, elevation, palette, metrics, space } from '../../theme';
import { IconAction } from './IconAction';
import { layout } from './layout';
import { Touchable } from './Touchable';
import { AppText } from './AppText';

/** Clears the tab bar together with the add button or a pinned bar. */
const ABOVE_CONTROLS = 144;

/** Draws the toast. A native modal covers the app's host, so each sheet has its own. */
export function ToastHost(): ReactElement | null {
  const toast = useShownToast();
  const notify = useNotify();
  const { bottom } = useSafeAreaInsets();
  if (!toast) return null;
  const { headline, detail, action, stays } = toast;
  return (
    <View style={[styles.host, { bottom: bottom + ABOVE_CONTROLS }]}>
      <View role="alert" style={[styles.toast, !action && !stays && styles.untouchable]}>
        <View style={[layout.fill, styles.text]}>
          <AppText kind="strong" colour={palette.onDark}>
            {headline}
          </AppText>
          {detail !== undefined && (
            <AppText kind="detail" colour={palette.onDark}>
              {detail}
            </AppText>
          )}
        </View>
        {action && (
          <Touchable
            label={action.label}
            style={styles.action}
            onPress={() => {
              notify(null);
              action.onPress();
            }}
          >
            <AppText kind="strong" colour={palette.spotlight}>
              {action.label}
            </AppText>
          </Touchable>
        )}
        {stays && (
          <IconAction
            label="Dismiss"
            icon="close"
            colour={palette.onDark}
            onPress={() => notify(null)}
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
    maxWidth: metrics.widestPage,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: palette.ink,
    ...elevation.floating,
  },
  untouchable: { pointerEvents: 'none' },
  text: { paddingVertical: space.m, paddingHorizontal: space.l },
  action: { paddingHorizontal: space.l },
});
