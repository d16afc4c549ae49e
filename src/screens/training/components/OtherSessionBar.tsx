import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip, layout } from '../../../components/common';
import { useTeam } from '../../../hooks';
import { appStore, storedSession, type SessionTarget } from '../../../store';
import { palette, space } from '../../../theme';
import { spellDay } from '../../../utils';
import { useFromSession } from '../useSession';

/** Says so whenever the tab shows a session other than tonight's, and leads back. */
export function OtherSessionBar({ target }: { target: SessionTarget }): ReactElement | null {
  const date = useFromSession(target, (session) => session.date);
  const isTonight = useTeam(
    (document) =>
      storedSession(document, target) === storedSession(document, { id: null, day: target.day }),
  );
  if (isTonight) return null;
  return (
    <View style={[layout.cluster, styles.bar]}>
      <AppText kind="label" colour={palette.caution}>
        {date === target.day ? 'Another session today' : `Editing ${spellDay(date)}`}
      </AppText>
      <Chip label="Back to tonight" onPress={() => appStore.openSession(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'space-between',
    rowGap: 0,
    paddingHorizontal: space.m,
    backgroundColor: palette.cautionWash,
  },
});
