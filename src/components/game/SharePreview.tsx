import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useClubColours } from '../../contexts';
import { useAsyncTask, useTeam } from '../../hooks';
import { files, snapshot } from '../../services';
import { elevation, palette, space } from '../../theme';
import { fileName } from '../../utils';
import { ActionButton, layout, Notice, Page, AppText } from '../common';
import { Crest } from './Crest';

/** At three pixels to the point, the image is 1,080 wide. */
export const CARD_WIDTH = 360;

interface SharePreviewProps {
  /** What the image is of, under the team's name. */
  headline: string;
  detail: string;
  /** Follows the team's name in the file's name. */
  nameParts: string[];
  /** Worth knowing before the image is sent. It is not part of it. */
  caution?: string;
  children: ReactNode;
}

/** Shows a card exactly as it will be sent. Its size and text ignore the phone's settings. */
export function SharePreview({
  headline,
  detail,
  nameParts,
  caution,
  children,
}: SharePreviewProps): ReactElement {
  const team = useTeam((document) => document.team);
  const { primary, onPrimary, secondary } = useClubColours();
  const task = useAsyncTask();
  const card = useRef<View>(null);
  const [height, setHeight] = useState(0);
  const [hasCrest, setHasCrest] = useState(team.crestUri === null);
  const scale = Math.min(1, (useWindowDimensions().width - 2 * space.s) / CARD_WIDTH);

  const share = (): void =>
    task.run("Couldn't share the image", async () => {
      if (!card.current) return;
      const base64 = await snapshot.take(card.current, { width: CARD_WIDTH, height });
      await files.share({
        name: fileName([team.name, ...nameParts], 'png'),
        type: 'image/png',
        content: { base64 },
      });
    });

  return (
    <Page
      title="Preview"
      pinned={
        <>
          {task.fault && <Notice tone="bad" {...task.fault} />}
          <ActionButton
            label="Share image"
            icon="share-variant"
            busy={task.running !== null || !hasCrest}
            disabled={height === 0}
            onPress={share}
          />
        </>
      }
    >
      {caution !== undefined && <Notice tone="caution" headline={caution} />}
      {/* Only the frame shrinks to fit a narrow screen, so the card is captured at its full size. */}
      <View style={[styles.frame, { transform: [{ scale }], marginBottom: height * (scale - 1) }]}>
        <View
          ref={card}
          collapsable={false}
          testID="share-card"
          style={styles.card}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          <View
            style={[layout.row, styles.head, { backgroundColor: primary, borderColor: secondary }]}
          >
            <Crest team={team} size={56} onSettled={() => setHasCrest(true)} />
            <View style={layout.fill}>
              <AppText kind="title" colour={onPrimary} maxScale={1}>
                {team.name}
              </AppText>
              <AppText kind="title" colour={onPrimary} maxScale={1}>
                {headline}
              </AppText>
              {detail !== '' && (
                <AppText kind="label" colour={onPrimary} maxScale={1}>
                  {detail}
                </AppText>
              )}
            </View>
          </View>
          {children}
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  frame: { width: CARD_WIDTH, alignSelf: 'center', transformOrigin: 'top', ...elevation.card },
  card: { width: CARD_WIDTH, backgroundColor: palette.card },
  head: { padding: space.m, borderBottomWidth: 4 },
});
