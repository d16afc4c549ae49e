import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, palette, metrics, space } from '../../theme';
import { IconAction } from './IconAction';
import { layout } from './layout';
import { Touchable } from './Touchable';
import { ToastHost } from './ToastHost';
import { AppText } from './AppText';

interface BottomSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is rendered. System dialogs are never opened from one: iOS can hang. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.veil, { paddingTop: top }]}>
        <Touchable label={`Dismiss ${title}`} onPress={onClose} style={styles.outside} />
        <View style={styles.sheet}>
          <View style={[layout.row, styles.head]}>
            <AppText kind="title" role="heading" style={layout.fill}>
              {title}
            </AppText>
            <IconAction label="Close" icon="close" onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + space.l }]}>
            {children}
          </ScrollView>
        </View>
        <ToastHost />
      </View>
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
  content: { paddingHorizontal: space.l, paddingTop: space.s },
});
