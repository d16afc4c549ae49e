import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppText,
  IconAction,
  layout,
  Notice,
  Surface,
} from '../../../components/common';
import { useNotify } from '../../../contexts';
import { usePlayers, useRecord, useShowsRatings, useTeam } from '../../../hooks';
import {
  averageWriter,
  nameOf,
  progressIn,
  reviewsOfPlayer,
  squadAverages,
  starOffer,
  type StarOffer,
} from '../../../rules';
import { appStore } from '../../../store';
import { useLargeText } from '../../../theme';
import type { Review } from '../../../types';
import { counted, dotted, spellDay } from '../../../utils';
import { SkillProgressRow } from './SkillProgressRow';

function OfferedStars({ player, review, rating }: StarOffer): ReactElement {
  const players = usePlayers();
  const notify = useNotify();
  const stars = counted(rating, 'star');

  function apply(): void {
    const headline = `${nameOf(player, players)} set to ${stars}`;
    if (appStore.editPlayers(new Map([[player.id, { rating }]]), headline))
      notify({ headline, offersUndo: true });
  }

  return (
    <Notice
      icon="star-outline"
      headline={`${review.title} points to ${stars}`}
      detail="Auto-fill and the training split go by the stars."
    >
      <ActionButton compact kind="outlined" label={`Set to ${stars}`} onPress={apply} />
    </Notice>
  );
}

/** Her latest review, and a way back through the others. `hers` is newest first. */
function Scores({ hers, playerId }: { hers: Review[]; playerId: string }): ReactElement {
  const players = usePlayers();
  const isLarge = useLargeText();
  const [stepsBack, setStepsBack] = useState(0);
  const back = Math.min(stepsBack, hers.length - 1);
  const review = hers[back]!;
  const at = hers.length - 1 - back;
  const averages = squadAverages(review, players);
  const write = averageWriter(averages);

  return (
    <Surface>
      {/* The arrows come first, so that a longer title does not move them from under the thumb. */}
      <View style={!isLarge && styles.head}>
        {hers.length > 1 && (
          <View style={styles.arrows}>
            <IconAction
              label="Earlier review"
              icon="chevron-left"
              disabled={at === 0}
              onPress={() => setStepsBack(back + 1)}
            />
            <IconAction
              label="Later review"
              icon="chevron-right"
              disabled={back === 0}
              onPress={() => setStepsBack(back - 1)}
            />
          </View>
        )}
        <View style={!isLarge && layout.fill}>
          <AppText kind="strong" role="heading">
            {review.title}
          </AppText>
          <AppText kind="detail">
            {dotted(
              spellDay(review.createdAt),
              review.status === 'draft' && 'Draft',
              hers.length > 1 && `${at + 1}\u00A0of\u00A0${hers.length}`,
            )}
          </AppText>
        </View>
      </View>
      <View>
        {progressIn(review, hers, playerId).map((progress, row) => (
          <SkillProgressRow
            key={progress.skill}
            {...progress}
            squadAverage={write(averages[row]!)}
            at={at}
          />
        ))}
      </View>
    </Surface>
  );
}

/** A player's scores across reviews, and the stars that they point to. */
export function PlayerProgress({ playerId }: { playerId: string }): ReactElement | null {
  const player = useRecord('players', playerId);
  const reviews = useTeam((document) => document.reviews);
  const showsRatings = useShowsRatings();
  if (!player || !showsRatings) return null;

  const hers = reviewsOfPlayer(reviews, playerId);
  if (hers.length === 0)
    return (
      <Notice
        headline="No scores yet"
        detail="Score the squad on the Review tab, and their progress shows here."
      />
    );

  const offer = starOffer(reviews, player);
  return (
    <>
      {offer && <OfferedStars {...offer} />}
      <Scores hers={hers} playerId={playerId} />
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row-reverse', alignItems: 'flex-start' },
  arrows: { flexDirection: 'row' },
});
