import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMessages, useNotify, type Toast } from '../../contexts';
import { appStore } from '../../store';
import { metrics, palette, radii, space } from '../../theme';
import { AppText } from './AppText';
import { EaseIn } from './EaseIn';
import { IconAction } from './IconAction';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface MessageProps extends Pick<Toast, 'headline' | 'detail'> {
  ground: string;
  children?: ReactNode;
}

function Message({ headline, detail, ground, children }: MessageProps): ReactElement {
  return (
    <EaseIn motion="fade" role="alert" style={[styles.message, { backgroundColor: ground }]}>
      <View style={[layout.fill, styles.text]}>
        <AppText kind="label" colour={palette.onDark}>
          {headline}
        </AppText>
        {detail !== undefined && (
          <AppText kind="detail" colour={palette.onDark}>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </EaseIn>
  );
}

function PassingToast({ headline, detail, offersUndo, stays }: Toast): ReactElement {
  const notify = useNotify();
  return (
    <Message headline={headline} detail={detail} ground={palette.ink}>
      {offersUndo && (
        <Touchable label="Undo" style={styles.action} onPress={appStore.undo}>
          <AppText kind="strong" colour={palette.spotlight}>
            Undo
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
    </Message>
  );
}

/**
 * Draws the toast and any failed save. They take room in the layout and float over nothing, so they
 * cannot hide a control or take its tap. Each page and sheet has a host, and the one on top draws.
 */
export function ToastHost({ inSheet = false }: { inSheet?: boolean }): ReactElement | null {
  const { toast, saveFault, isSheetOpen } = useMessages();
  const isFocused = useIsFocused();
  if (!isFocused || inSheet !== isSheetOpen || !(toast || saveFault)) return null;
  return (
    <ScrollView
      style={styles.host}
      contentContainerStyle={styles.messages}
      keyboardShouldPersistTaps="always"
      bounces={false}
      tabIndex={0}
    >
      {saveFault && <Message {...saveFault} ground={palette.bad} />}
      {toast && <PassingToast {...toast} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With very large text the messages scroll, so that they leave room for the page.
  host: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
  messages: {
    width: '100%',
    maxWidth: metrics.widestPage,
    alignSelf: 'center',
    padding: 6,
    gap: space.xs,
  },
  message: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.card },
  text: { paddingVertical: 10, paddingHorizontal: space.m },
  action: { paddingHorizontal: space.l },
});
