import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, layout, Tag, WrapRow } from '../../../components/common';
import { useClubColours } from '../../../contexts';
import type { SkillProgress } from '../../../rules';
import { palette, radii, space, useLargeText } from '../../../theme';
import { SCALE } from '../../../types';
import { spoken } from '../../../utils';
import { ScoreLine } from './ScoreLine';

interface SkillProgressRowProps extends SkillProgress {
  squadAverage: string;
  /** Which of the player's reviews is showing, counted from her first. */
  at: number;
}

function spellChange(change: number): string {
  if (change === 0) return 'no change';
  return `${change > 0 ? 'up' : 'down'} ${Math.abs(change)}`;
}

function Change({ change }: Pick<SkillProgress, 'change'>): ReactElement {
  if (change === null) return <Tag tone="caution" words="New skill" />;
  if (change === 0) return <AppText kind="detail">{spellChange(change)}</AppText>;
  return (
    <AppText kind="label" colour={change > 0 ? palette.good : palette.bad}>
      {`${change > 0 ? '▲' : '▼'} ${spellChange(change)}`}
    </AppText>
  );
}

/** One skill of one player: a line across her reviews, or a bar while there is only one. */
export function SkillProgressRow({
  skill,
  score,
  change,
  line,
  squadAverage,
  at,
}: SkillProgressRowProps): ReactElement {
  const { accent } = useClubColours();
  const isLarge = useLargeText();
  const width = isLarge ? 200 : 96;
  const scores = line.filter((one) => one !== null);
  return (
    <View
      accessible
      role="img"
      aria-label={spoken(
        `${skill}: ${score}`,
        `squad average ${squadAverage}`,
        at > 0 && (change === null ? 'new skill' : spellChange(change)),
        scores.length > 2 && `from the first review ${scores.join(' ')}`,
      )}
      style={[styles.skill, !isLarge && layout.row]}
    >
      <View style={!isLarge && layout.fill}>
        <AppText kind="strong">{skill}</AppText>
        <WrapRow style={styles.figures}>
          <AppText kind="detail">{`Squad ${squadAverage}`}</AppText>
          {at > 0 && <Change change={change} />}
        </WrapRow>
      </View>
      <View style={[layout.row, styles.picture]}>
        {line.length > 1 ? (
          <ScoreLine scores={line} marked={at} width={width} />
        ) : (
          <View style={[styles.bar, { width }]}>
            <View
              style={[
                styles.bar,
                { width: (width * score) / SCALE.length, backgroundColor: accent },
              ]}
            />
          </View>
        )}
        <AppText kind="title" style={styles.score}>
          {score}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  skill: { paddingVertical: 6, borderTopWidth: 1, borderColor: palette.line },
  figures: { rowGap: 0 },
  picture: { justifyContent: 'space-between', gap: space.s },
  bar: { height: 8, borderRadius: radii.round, backgroundColor: palette.field },
  score: { fontVariant: ['tabular-nums'] },
});
