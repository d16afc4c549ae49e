import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common';
import { SharePreview } from '../../components/game';
import { useClubColours } from '../../contexts';
import { usePlayers, useRecord, useTeam } from '../../hooks';
import { everyoneNamed, nameOf, nameTeam, type Jerseyed } from '../../rules';
import { palette, radii, space } from '../../theme';
import type { Match, ScreenProps } from '../../types';
import { spellDay, upperFirst } from '../../utils';
import { ImagePitch } from './components/ImagePitch';
import { fixtureGrade, fixtureTitle, gapWords } from './fixtureWords';

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <AppText kind="tag" colour={palette.quiet} maxScale={1}>
        {label}
      </AppText>
      <AppText kind="strong" maxScale={1}>
        {value}
      </AppText>
    </View>
  );
}

/** When and where, and the manager's note. */
function Arrangements({ match }: { match: Match }): ReactElement {
  const { date, time, venue, ground, note } = match;
  const { accent } = useClubColours();
  return (
    <View style={styles.section}>
      <View style={styles.facts}>
        <Fact label="Date" value={spellDay(date)} />
        {time !== undefined && <Fact label="Throw-in" value={time} />}
        <Fact
          label={ground ? `${upperFirst(venue)} venue` : 'Venue'}
          value={ground || upperFirst(venue)}
        />
      </View>
      {Boolean(note) && (
        <AppText kind="strong" maxScale={1} style={[styles.note, { borderColor: accent }]}>
          {note}
        </AppText>
      )}
    </View>
  );
}

function Subs({ subs }: { subs: Jerseyed[] }): ReactElement {
  const squad = usePlayers();
  const { fill, onFill } = useClubColours();
  const half = Math.ceil(subs.length / 2);
  return (
    <>
      <AppText kind="strong" maxScale={1}>
        Subs
      </AppText>
      <View style={styles.columns}>
        {[subs.slice(0, half), subs.slice(half)].map((column, at) => (
          <View key={at} style={styles.column}>
            {column.map(({ player, number }) => (
              <View key={player.id} style={styles.sub}>
                <AppText
                  kind="label"
                  centred
                  colour={onFill}
                  maxScale={1}
                  style={[styles.number, { backgroundColor: fill }]}
                >
                  {number ?? '–'}
                </AppText>
                <AppText kind="plate" maxScale={1}>
                  {nameOf(player, squad)}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

/** The starting team, by name and number only: no guesses, gaps, ratings, injuries or absences. */
export function PitchImageScreen({ route }: ScreenProps<'PitchImage'>): ReactElement | null {
  const match = useRecord('matches', route.params.matchId);
  const numbering = useTeam(({ team }) => team.numbering);
  const players = usePlayers();
  if (!match) return null;
  const named = nameTeam(match, players, numbering);
  const captain = everyoneNamed(named).find(({ player }) => player.id === match.captain)?.player;
  const key = [
    captain && `Captain: ${nameOf(captain, players)}`,
    match.threeUp.length > 0 && 'Arrows mark the three who stay up.',
  ].filter(Boolean);

  return (
    <SharePreview
      headline={fixtureTitle(match)}
      detail={fixtureGrade(match)}
      nameParts={['v', match.opponent, match.date]}
      caution={gapWords(named)}
    >
      <Arrangements match={match} />
      <ImagePitch lineup={match} starters={named.starters} />
      {(named.subs.length > 0 || key.length > 0) && (
        <View style={styles.section}>
          {named.subs.length > 0 && <Subs subs={named.subs} />}
          {key.length > 0 && (
            <AppText kind="label" colour={palette.quiet} maxScale={1}>
              {key.join('\n')}
            </AppText>
          )}
        </View>
      )}
    </SharePreview>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s, padding: space.m },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, columnGap: space.xl },
  fact: { maxWidth: '100%' },
  note: {
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderLeftWidth: 4,
    backgroundColor: palette.page,
  },
  columns: { flexDirection: 'row', gap: space.s },
  column: { flex: 1, gap: space.xs },
  sub: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  number: { width: 26, flexShrink: 0, lineHeight: 20, overflow: 'hidden', borderRadius: radii.tag },
});
