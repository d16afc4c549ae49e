import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, AppText, layout, Touchable } from '../../../components/common';
import { STATUS_TAGS } from '../../../components/game';
import { useClubColours } from '../../../contexts';
import { keepsGoal } from '../../../rules';
import { appStore, type SessionTarget } from '../../../store';
import { palette, space, TONES } from '../../../theme';
import type { Player } from '../../../types';
import { dotted, spoken } from '../../../utils';
import { useFromSession } from '../useSession';

interface AttendanceRowProps {
  target: SessionTarget;
  player: Player;
  name: string;
  showsStatus: boolean;
}

/** It reads its own tick, so a tap redraws no other row. */
export function AttendanceRow({
  target,
  player,
  name,
  showsStatus,
}: AttendanceRowProps): ReactElement {
  const { accent } = useClubColours();
  const isHere = useFromSession(target, ({ present }) => present.includes(player.id));
  const status = showsStatus && player.status !== 'available' ? STATUS_TAGS[player.status] : null;
  const detail = dotted(keepsGoal(player) && 'Keeper', status?.words);
  return (
    <Touchable
      role="checkbox"
      label={spoken(name, detail)}
      chosen={isHere}
      onPress={() =>
        appStore.setTicks(target, [player.id], !isHere, `${name} ${isHere ? 'left' : 'arrived'}`)
      }
      style={styles.row}
    >
      <AppIcon
        name={isHere ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        colour={isHere ? accent : palette.outline}
      />
      <View style={layout.fill}>
        <AppText kind="plate" style={styles.name}>
          {name}
        </AppText>
        {detail !== '' && (
          <AppText kind="tag" colour={TONES[status?.tone ?? 'plain'].ink}>
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.hair,
    paddingRight: space.xs,
  },
  name: { fontSize: 16 },
});
