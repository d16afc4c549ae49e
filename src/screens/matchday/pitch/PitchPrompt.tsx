import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Tool, useAnnounce, WrapRow } from '../../../components/common';
import { useToday } from '../../../hooks';
import { isNamed } from '../../../rules';
import { appStore } from '../../../store';
import { metrics, palette, space, useLargeText } from '../../../theme';
import { usePitchParts } from './openPitch';
import { promptFor } from './prompts';

/** A line on what is selected or was just done, beside the next step worth offering. */
export function PitchPrompt({ matchId }: { matchId: string }): ReactElement {
  const { pitch, shown } = usePitchParts(matchId, (pitch, shown) => ({ pitch, shown }));
  const { lead, detail, caution, offers } = promptFor(pitch, shown, useToday());
  const { playerId } = shown;
  useAnnounce([lead, detail, caution].filter(Boolean).join('. '));

  return (
    <WrapRow style={styles.prompt}>
      <View role="status" style={[styles.words, useLargeText() && styles.wholeLine]}>
        <AppText kind="label">{lead}</AppText>
        {detail !== '' && <AppText kind="detail">{detail}</AppText>}
        {Boolean(caution) && (
          <AppText kind="label" colour={palette.bad}>
            {caution}
          </AppText>
        )}
      </View>
      {offers?.map(({ label, onPress }) => (
        <ActionButton key={label} compact kind="outlined" label={label} onPress={onPress} />
      ))}
      {playerId !== null && isNamed(pitch.match, playerId) && (
        <Tool
          label="More"
          icon="dots-horizontal"
          onPress={() => appStore.showOnPitch({ playerId, sheet: 'jersey' })}
        />
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: metrics.target, alignContent: 'center', paddingLeft: space.xs },
  // The words take the spare width, and not the tool beside them.
  words: { flexGrow: 100, flexShrink: 1, flexBasis: 140 },
  wholeLine: { flexBasis: 220 },
});
