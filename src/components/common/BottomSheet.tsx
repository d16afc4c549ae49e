import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetPresence } from '../../contexts';
import { metrics, palette, radii, space, useLargeText } from '../../theme';
import { EaseIn } from './EaseIn';
import { IconAction } from './IconAction';
import { layout } from './layout';
import { Touchable } from './Touchable';
import { ToastHost } from './ToastHost';
import { AppText } from './AppText';

interface BottomSheetProps {
  title: string;
  onClose(): void;
  /** The main action, which stays in view under a long list. */
  pinned?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered. System dialogs are never opened from one: iOS can hang. */
export function BottomSheet({ title, onClose, pinned, children }: BottomSheetProps): ReactElement {
  useSheetPresence();
  // The sheet would never hear of a keyboard that was up before it.
  useEffect(() => Keyboard.dismiss(), []);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.veil, { paddingTop: top }]}
      >
        <ToastHost inSheet />
        <Touchable label={`Dismiss ${title}`} onPress={onClose} style={styles.outside} />
        <EaseIn
          motion="slide"
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: bottom }]}
        >
          <View style={[layout.row, styles.head]}>
            <AppText kind={useLargeText() ? 'strong' : 'title'} role="heading" style={layout.fill}>
              {title}
            </AppText>
            <IconAction label="Close" icon="close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            tabIndex={0}
          >
            {children}
          </ScrollView>
          {Boolean(pinned) && <View style={styles.pinned}>{pinned}</View>}
        </EaseIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  veil: { flex: 1, backgroundColor: palette.veil },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: metrics.widestPage,
    alignSelf: 'center',
    backgroundColor: palette.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  head: { padding: space.s, paddingLeft: space.l, borderBottomWidth: 1, borderColor: palette.line },
  content: { paddingHorizontal: space.l, paddingTop: space.s, paddingBottom: space.l },
  pinned: { padding: space.s, gap: space.xs, borderTopWidth: 1, borderColor: palette.line },
});
