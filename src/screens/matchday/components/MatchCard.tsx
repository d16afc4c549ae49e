import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon, AppText, IconAction, layout, Tag, Touchable } from '../../../components/common';
import { useClubColours } from '../../../contexts';
import { useAppStore } from '../../../hooks';
import { sizeOf, startersOf } from '../../../rules';
import { palette, space, type Tone } from '../../../theme';
import type { Match } from '../../../types';
import { dotted, spoken } from '../../../utils';
import { fixtureGrade, fixtureTitle, fixtureWhen, fixtureWhere } from '../fixtureWords';

function progressOf(match: Match): { words: string; tone: Tone } {
  const [named, size] = [startersOf(match).length, sizeOf(match)];
  return named === size
    ? { words: 'Team named', tone: 'good' }
    : { words: `${named} of ${size} named`, tone: 'plain' };
}

function AwayLink({ match }: { match: Match }): ReactElement {
  const navigation = useNavigation();
  const { accent } = useClubColours();
  const count = match.away?.length ?? 0;
  const words = count > 0 ? `${count} can't make it` : "Who can't make it";
  return (
    <Touchable
      label={spoken(words, fixtureTitle(match))}
      onPress={() => navigation.navigate('WhoIsAway', { matchId: match.id })}
      style={styles.away}
    >
      <AppIcon name="account-off-outline" size={20} colour={accent} />
      <AppText kind="label" colour={accent}>
        {words}
      </AppText>
    </Touchable>
  );
}

/** A match in the list. One that is still to come also leads to who can't make it. */
export function MatchCard({ match }: { match: Match }): ReactElement {
  const navigation = useNavigation();
  const isComing = useAppStore(({ today }) => match.date >= today) && !match.play;
  const [title, when] = [fixtureTitle(match), fixtureWhen(match)];
  const detail = dotted(fixtureGrade(match), fixtureWhere(match));
  const progress = progressOf(match);
  return (
    <View style={layout.card}>
      <View style={styles.top}>
        <Touchable
          label={spoken(title, when, detail, match.note, progress.words)}
          onPress={() => navigation.navigate('Pitch', { matchId: match.id })}
          style={styles.opener}
        >
          <AppText kind="strong">{title}</AppText>
          <AppText kind="label">{when}</AppText>
          <AppText kind="detail">{match.note ? `${detail}\n${match.note}` : detail}</AppText>
          <Tag {...progress} />
        </Touchable>
        <IconAction
          label={`Edit match against ${match.opponent}`}
          icon="pencil-outline"
          onPress={() => navigation.navigate('MatchSetup', { matchId: match.id })}
        />
      </View>
      {isComing && <AwayLink match={match} />}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  opener: { flex: 1, gap: space.xs, paddingVertical: space.m, paddingLeft: space.l },
  away: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.s,
    paddingHorizontal: space.l,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
});
