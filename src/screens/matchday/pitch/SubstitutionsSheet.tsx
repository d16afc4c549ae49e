import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, BottomSheet } from '../../../components/common';
import { space } from '../../../theme';
import { withIds } from '../../../utils';
import type { OpenPitch } from './openPitch';
import { substitutionWords } from './pitchWords';
import { closeSheet } from './teamGestures';

export function SubstitutionsSheet({ pitch }: { pitch: OpenPitch }): ReactElement {
  const made = pitch.match.play?.substitutions ?? [];
  return (
    <BottomSheet title={`Subs made: ${made.length}`} onClose={closeSheet}>
      {made.length === 0 && <AppText>None yet. Tap a sub, then who comes off.</AppText>}
      {made.map(([on, off], order) => (
        <View key={order} style={styles.row}>
          <AppText kind="strong">{substitutionWords(pitch, [on, off])}</AppText>
          <AppText kind="detail">
            {withIds(pitch.players, [on, off ?? ''])
              .map(pitch.name)
              .join(' for ')}
          </AppText>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.s } });
