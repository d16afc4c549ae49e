import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WrapRow, layout, Surface, AppText } from '../../../components/common';
import { useClubColours } from '../../../contexts';
import { progressIn } from '../../../rules';
import { radii, palette, space } from '../../../theme';
import type { Player, Review } from '../../../types';
import { dotted, spellDay, spoken } from '../../../utils';

interface ReviewBarsProps {
  review: Review;
  /** The player's review before this one. */
  before: Review | undefined;
  playerId: string;
  players: Player[];
}

const spellChange = (change: number | null): string =>
  change === null
    ? ''
    : change === 0
      ? 'no change'
      : `${change > 0 ? 'up' : 'down'} ${Math.abs(change)}`;

/** A player's scores in one review, each over a thinner bar for the squad's average. */
export const ReviewBars = memo(function ReviewBars({
  review,
  before,
  playerId,
  players,
}: ReviewBarsProps): ReactElement {
  const { accent } = useClubColours();
  return (
    <Surface heading={review.title}>
      <AppText kind="detail">
        {dotted(
          spellDay(review.createdAt),
          review.status === 'draft' && 'Draft',
          before && `Changes since ${before.title}`,
        )}
      </AppText>
      {progressIn(review, before, playerId, players).map(
        ({ skill, score, squadAverage, change }) => (
          <View
            key={skill}
            accessible
            role="img"
            aria-label={spoken(
              `${skill}: ${score}`,
              `squad average ${squadAverage.toFixed(1)}`,
              spellChange(change),
            )}
            style={styles.skill}
          >
            <WrapRow style={styles.figures}>
              <AppText kind="label">{`${skill} ${score}`}</AppText>
              {Boolean(change) && (
                <AppText kind="label" colour={Number(change) > 0 ? palette.good : palette.bad}>
                  {`${Number(change) > 0 ? '▲' : '▼'} ${spellChange(change)}`}
                </AppText>
              )}
              <View style={layout.fill} />
              <AppText kind="detail">{`Squad ${squadAverage.toFixed(1)}`}</AppText>
            </WrapRow>
            <View style={[styles.bar, { width: `${score * 20}%`, backgroundColor: accent }]} />
            <View style={[styles.bar, styles.squad, { width: `${squadAverage * 20}%` }]} />
          </View>
        ),
      )}
    </Surface>
  );
});

const styles = StyleSheet.create({
  skill: { gap: space.hair },
  figures: { rowGap: 0 },
  bar: { height: 8, borderRadius: radii.round },
  squad: { height: 4, backgroundColor: palette.outline },
});
