import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph, IconAction, layout, Tap, Words } from '../../../components/common';
import { CODE_NAMES, Crest } from '../../../components/game';
import { findTeam, useClub } from '../../../store';
import { paint, space, useLargeText } from '../../../theme';
import { counted, dotted } from '../../../utils';
import { askToDeleteTeam } from '../deleteTeam';

interface TeamCardProps {
  teamId: string;
  onOpen(teamId: string): void;
}

export function TeamCard({ teamId, onOpen }: TeamCardProps): ReactElement | null {
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const team = useClub((state) => findTeam(state, teamId)?.team);
  const squadSize = useClub((state) => findTeam(state, teamId)?.players.length ?? 0);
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
      <Tap
        label={`${team.name}, ${detail}`}
        onPress={() => onOpen(teamId)}
        style={[!isLarge && layout.row, styles.opener]}
      >
        <Crest team={team} size={56} />
        <View style={!isLarge && layout.fill}>
          <Words kind="title">{team.name}</Words>
          <Words kind="detail">{detail}</Words>
        </View>
        {!isLarge && <Glyph name="chevron-right" />}
      </Tap>
      <View style={styles.foot}>
        <Words kind="detail" style={layout.fill}>
          {team.clubName}
        </Words>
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
    borderColor: paint.line,
  },
});
