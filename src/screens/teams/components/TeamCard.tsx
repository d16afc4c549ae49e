import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, IconAction, layout, Touchable, AppText } from '../../../components/common';
import { CODE_NAMES, Crest } from '../../../components/game';
import { useAppStore } from '../../../hooks';
import { findTeam } from '../../../store';
import { palette, space, useLargeText } from '../../../theme';
import { counted, dotted } from '../../../utils';
import { askToDeleteTeam } from '../deleteTeam';

interface TeamCardProps {
  teamId: string;
  onOpen(teamId: string): void;
}

export function TeamCard({ teamId, onOpen }: TeamCardProps): ReactElement | null {
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const team = useAppStore((state) => findTeam(state, teamId)?.team);
  const squadSize = useAppStore((state) => findTeam(state, teamId)?.players.length ?? 0);
  if (!team) return null;
  const detail = dotted(CODE_NAMES[team.code], counted(squadSize, 'player'));
  return (
    <View style={[layout.card, styles.card]}>
      <View
        style={[
          styles.stripe,
          { backgroundColor: team.primaryColour, borderColor: team.secondaryColour },
        ]}
      />
      <Touchable
        label={`${team.name}, ${detail}`}
        onPress={() => onOpen(teamId)}
        style={[!isLarge && layout.row, styles.opener]}
      >
        <Crest team={team} size={56} />
        <View style={!isLarge && layout.fill}>
          <AppText kind="title">{team.name}</AppText>
          <AppText kind="detail">{detail}</AppText>
        </View>
        {!isLarge && <AppIcon name="chevron-right" />}
      </Touchable>
      <View style={styles.foot}>
        <AppText kind="detail" style={layout.fill}>
          {team.clubName}
        </AppText>
        <IconAction
          label={`Edit ${team.name}`}
          icon="pencil-outline"
          onPress={() => navigation.navigate('TeamSetup', { teamId })}
        />
        <IconAction
          label={`Delete ${team.name}`}
          icon="trash-can-outline"
          onPress={() => askToDeleteTeam(teamId, team.name)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  stripe: { height: 14, borderBottomWidth: 4 },
  opener: { padding: space.l },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
});
