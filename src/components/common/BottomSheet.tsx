import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, paint, reach, space } from '../../theme';
import { IconAction } from './IconAction';
import { layout } from './layout';
import { Tap } from './Tap';
import { ToastHost } from './ToastHost';
import { Words } from './Words';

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
        <Tap label={`Dismiss ${title}`} onPress={onClose} style={styles.outside} />
        <View style={styles.sheet}>
          <View style={[layout.row, styles.head]}>
            <Words kind="title" role="heading" style={layout.fill}>
              {title}
            </Words>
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
  veil: { flex: 1, backgroundColor: paint.veil },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: reach.widestPage,
    alignSelf: 'center',
    backgroundColor: paint.card,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  head: { padding: space.s, paddingLeft: space.l, borderBottomWidth: 1, borderColor: paint.line },
  content: { paddingHorizontal: space.l, paddingTop: space.s },
});
