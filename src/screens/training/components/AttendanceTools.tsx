import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, layout, useAnnounce } from '../../../components/common';
import { isAvailable, isSplit, keepsGoal } from '../../../rules';
import { appStore, type SessionTarget } from '../../../store';
import { space } from '../../../theme';
import { counted, dotted, withIds } from '../../../utils';
import { useFromSession, useIsPast } from '../useSession';
import { SideCountTool, useSideCount } from './SideCountTool';

function HeadCount({ target }: { target: SessionTarget }): ReactElement {
  const isPast = useIsPast(target);
  const words = useFromSession(target, ({ present }, players) => {
    const here = withIds(players, present);
    const unavailable = isPast ? 0 : here.length - here.filter(isAvailable).length;
    return dotted(
      `${here.length} present`,
      counted(here.filter(keepsGoal).length, 'keeper'),
      unavailable > 0 && `${unavailable} injured or out`,
    );
  });
  useAnnounce(words);
  return (
    <AppText kind="label" role="status" centred>
      {words}
    </AppText>
  );
}

/** The count of who is here, and the way on to the sides. */
export function AttendanceTools({ target }: { target: SessionTarget }): ReactElement {
  const count = useSideCount(target);
  const hasSides = useFromSession(target, isSplit);
  const hasEnough = useFromSession(target, ({ present }) => present.length >= count);

  return (
    <>
      <HeadCount target={target} />
      {hasSides ? (
        <ActionButton
          label="Back to the teams"
          onPress={() => appStore.setAmending(target, false)}
        />
      ) : (
        <View style={styles.row}>
          <View style={styles.count}>
            <SideCountTool target={target} />
          </View>
          <View style={layout.fill}>
            <ActionButton
              label={
                hasEnough ? `Split into ${count} teams` : `Tick at least ${count} players to split`
              }
              disabled={!hasEnough}
              onPress={() => appStore.split(target)}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s },
  count: { minWidth: 72 },
});
