import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, IconAction, layout, Touchable, AppText } from '../../../components/common';
import { Crest } from '../../../components/game';
import { useAppStore } from '../../../hooks';
import { palette, space, useLargeText } from '../../../theme';
import { askToDeleteTeam } from '../deleteTeam';
import { teamDetail, teamLabel } from '../teamLabel';

interface TeamCardProps {
  teamId: string;
  onOpen(teamId: string): void;
}

export function TeamCard({ teamId, onOpen }: TeamCardProps): ReactElement | null {
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const teams = useAppStore((state) => state.teams);
  const document = teams.find((one) => one.team.id === teamId);
  if (!document) return null;
  const { team } = document;
  const name = teamLabel(document, teams);
  const detail = teamDetail(document);
  return (
    <View style={[layout.card, styles.card]}>
      <View
        style={[
          styles.stripe,
          { backgroundColor: team.primaryColour, borderColor: team.secondaryColour },
        ]}
      />
      <Touchable
        label={`${name}, ${detail}`}
        onPress={() => onOpen(teamId)}
        style={[!isLarge && layout.row, styles.opener]}
      >
        <Crest team={team} size={56} />
        <View style={!isLarge && layout.fill}>
          <AppText kind="title">{name}</AppText>
          <AppText kind="detail">{detail}</AppText>
        </View>
        {!isLarge && <AppIcon name="chevron-right" />}
      </Touchable>
      <View style={styles.foot}>
        <AppText kind="detail" style={layout.fill}>
          {team.clubName}
        </AppText>
        <IconAction
          label={`Edit ${name}`}
          icon="pencil-outline"
          onPress={() => navigation.navigate('TeamSetup', { teamId })}
        />
        <IconAction
          label={`Delete ${name}`}
          icon="trash-can-outline"
          onPress={() => askToDeleteTeam(teamId, name, detail)}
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
