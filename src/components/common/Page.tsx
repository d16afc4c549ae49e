import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, metrics, space } from '../../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ToastHost } from './ToastHost';

export interface PageProps extends Omit<ScreenHeaderProps, 'back'> {
  /** Null on Home, which has nowhere to go back to. */
  back?: ScreenHeaderProps['back'] | null;
  /** False where the content is a list, which scrolls itself. */
  scrolls?: boolean;
  /** True above the tab bar, which already clears the home bar. */
  inHub?: boolean;
  /** The main actions, kept within reach of the thumb. */
  pinned?: ReactNode;
  children: ReactNode;
}

export function Page({
  back,
  scrolls = true,
  inHub,
  pinned,
  children,
  ...header
}: PageProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const goBack = { label: 'Back', icon: 'arrow-left', onPress: () => navigation.goBack() } as const;
  return (
    // Android is edge to edge, so it needs the padding as much as iOS does. The keyboard may cover
    // the strip that clears the home bar, which would otherwise sit above it as a blank band.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={inHub ? 0 : -insets.bottom}
      style={styles.page}
    >
      <ScreenHeader {...header} back={back === null ? undefined : (back ?? goBack)} />
      <View style={styles.column}>
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            tabIndex={0}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      <ToastHost />
      {Boolean(pinned) && (
        <ScrollView
          style={styles.pinned}
          contentContainerStyle={styles.actions}
          keyboardShouldPersistTaps="always"
          bounces={false}
        >
          {pinned}
        </ScrollView>
      )}
      {!inHub && (
        <View
          style={{ height: insets.bottom, backgroundColor: pinned ? palette.card : palette.page }}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const centredColumn = { width: '100%', maxWidth: metrics.widestPage, alignSelf: 'center' } as const;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  column: { flex: 1, ...centredColumn },
  content: { flexGrow: 1, padding: space.l, gap: space.m },
  // With very large text the actions scroll, so that they never push the content off the screen.
  pinned: {
    flexGrow: 0,
    maxHeight: '45%',
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
  actions: { ...centredColumn, paddingHorizontal: space.s, paddingVertical: 6, gap: space.xs },
});
