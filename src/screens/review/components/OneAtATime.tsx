import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import {
  AppIcon,
  AppText,
  BottomSheet,
  ChoiceRow,
  layout,
  TickRow,
  Touchable,
} from '../../../components/common';
import { useTeam } from '../../../hooks';
import { lastScore, reviewsBefore, skillKey } from '../../../rules';
import { palette, space, useLargeText } from '../../../theme';
import { MAX_SKILLS } from '../../../types';
import {
  isLocked,
  toggleConfirmed,
  useReview,
  useStanding,
  type PlayerProps,
  type ScoringProps,
} from '../useScore';
import { ScoreRow } from './ScoreRow';

interface OneAtATimeProps extends ScoringProps {
  by: 'player' | 'skill';
  /** Which player or skill is showing. */
  at: number;
  onGoTo(at: number): void;
  /** When the text is large they scroll away with the scores, to leave those room. */
  switches: ReactNode;
}

/** Below this width a surname does not fit beside five full-sized targets. */
const NARROW = 350;

interface Choice {
  title: string;
  chosen: boolean;
  onPress(): void;
}

function PlayerChoice({ reviewId, player, isFinal, ...row }: PlayerProps & Choice): ReactElement {
  const detail = useStanding(reviewId, player.id) === 'untouched' ? 'Not scored' : 'Scored';
  return <ChoiceRow {...row} detail={isFinal ? undefined : detail} />;
}

/** It keeps its place once she is scored, so that no row moves under the thumb. */
function ScoredTick({ reviewId, player }: Omit<PlayerProps, 'isFinal'>): ReactElement {
  const standing = useStanding(reviewId, player.id);
  return (
    <View style={styles.tick}>
      <TickRow
        title="Scored"
        detail="Tick if the 3s are meant"
        ticked={standing !== 'untouched'}
        disabled={standing === 'changed'}
        onPress={() => toggleConfirmed(reviewId, player, standing === 'untouched')}
      />
    </View>
  );
}

/** All the skills of one player, or all the players in one skill. */
export function OneAtATime({
  reviewId,
  roster,
  skills,
  isFinal,
  by,
  at,
  onGoTo,
  switches,
}: OneAtATimeProps): ReactElement {
  const [isChoosing, setChoosing] = useState(false);
  const isLarge = useLargeText();
  const isNarrow = useWindowDimensions().width < NARROW;
  const earlier = useTeam(useShallow(({ reviews }) => reviewsBefore(reviews, reviewId)));
  const skillKeys = useReview(reviewId, (review) => review.skillKeys);
  const list = useRef<FlatList>(null);

  // A new subject starts at the top of its list.
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [by, at]);

  const subjects = by === 'player' ? roster.map(({ name }) => name) : skills;
  const scores =
    by === 'player'
      ? skills.map((skill) => ({ title: skill, skill, player: roster[at]! }))
      : roster.map((player) => ({ title: player.name, skill: skills[at]!, player }));
  const place = `${at + 1} of ${subjects.length}`;
  const confirmable = by === 'player' && !isLocked(roster[at]!, isFinal) && roster[at];

  const choice = (index: number): Choice => ({
    title: subjects[index]!,
    chosen: index === at,
    onPress: () => {
      onGoTo(index);
      setChoosing(false);
    },
  });

  return (
    <View style={styles.form}>
      {!isLarge && switches}
      <Touchable
        label={`${subjects[at]}, ${place}. Choose a ${by}`}
        onPress={() => setChoosing(true)}
        style={styles.subject}
      >
        <AppText kind={isLarge ? 'plate' : 'title'}>{subjects[at]}</AppText>
        <AppIcon name="menu-down" />
        <View style={layout.fill} />
        {!isLarge && (
          <AppText kind="detail" style={styles.place}>
            {place}
          </AppText>
        )}
      </Touchable>
      <FlatList
        ref={list}
        windowSize={2}
        tabIndex={0}
        data={scores}
        initialNumToRender={MAX_SKILLS}
        // The rows outlast a change of subject, which is quicker than drawing them afresh.
        keyExtractor={({ player, skill }) => (by === 'player' ? skill : player.id)}
        renderItem={({ item }) => (
          <ScoreRow
            {...item}
            reviewId={reviewId}
            isFinal={isFinal}
            isStacked={isLarge || isNarrow}
            last={lastScore(earlier, item.player.id, skillKey({ skillKeys }, item.skill))}
          />
        )}
        ListHeaderComponent={isLarge ? <>{switches}</> : null}
        ListFooterComponent={
          confirmable ? <ScoredTick reviewId={reviewId} player={confirmable} /> : null
        }
      />
      {isChoosing && (
        <BottomSheet title={`Choose a ${by}`} onClose={() => setChoosing(false)}>
          {by === 'player'
            ? roster.map((player, index) => (
                <PlayerChoice
                  key={player.id}
                  reviewId={reviewId}
                  player={player}
                  isFinal={isFinal}
                  {...choice(index)}
                />
              ))
            : skills.map((skill, index) => <ChoiceRow key={skill} {...choice(index)} />)}
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, backgroundColor: palette.card },
  subject: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: space.hair,
    backgroundColor: palette.field,
  },
  place: { flexShrink: 0 },
  tick: { paddingHorizontal: space.s },
});
