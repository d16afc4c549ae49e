import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BottomSheet,
  ChoiceRow,
  AppIcon,
  layout,
  AppList,
  Touchable,
  AppText,
} from '../../../components/common';
import { palette, space } from '../../../theme';
import { useIsChanged } from '../useScore';
import type { ScoringProps } from './ScoreGrid';
import { ScoreRow } from './ScoreRow';

interface OneAtATimeProps extends ScoringProps {
  by: 'player' | 'skill';
  /** Which player or skill is showing. */
  at: number;
  onGoTo(at: number): void;
  /** Scrolls away with the scores, to leave them room when the text is large. */
  switches: ReactNode;
}

function PlayerChoice({
  reviewId,
  playerId,
  ...row
}: {
  reviewId: string;
  playerId: string;
  title: string;
  chosen: boolean;
  onPress(): void;
}): ReactElement {
  return <ChoiceRow {...row} detail={useIsChanged(reviewId, playerId) ? 'Changed' : undefined} />;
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
  const subjects = by === 'player' ? roster.map(({ name }) => name) : skills;
  const scores =
    by === 'player'
      ? skills.map((skill) => ({
          title: skill,
          skill,
          playerId: roster[at]!.id,
          name: roster[at]!.name,
        }))
      : roster.map(({ id, name }) => ({ title: name, skill: skills[at]!, playerId: id, name }));
  const place = `${at + 1} of ${subjects.length}`;

  const choice = (index: number): { title: string; chosen: boolean; onPress(): void } => ({
    title: subjects[index]!,
    chosen: index === at,
    onPress: () => {
      onGoTo(index);
      setChoosing(false);
    },
  });

  return (
    <View style={styles.form}>
      <AppList
        // A new subject starts at the top of its list.
        key={by + at}
        dense
        data={scores}
        contentContainerStyle={undefined}
        keyExtractor={({ playerId, skill }) => `${playerId} ${skill}`}
        renderItem={({ item }) => <ScoreRow reviewId={reviewId} isFinal={isFinal} {...item} />}
        ListHeaderComponent={
          <>
            {switches}
            <Touchable
              label={`${subjects[at]}, ${place}. Choose a ${by}`}
              onPress={() => setChoosing(true)}
              style={[layout.cluster, styles.subject]}
            >
              <AppText kind="title">{subjects[at]}</AppText>
              <AppIcon name="menu-down" />
              <AppText kind="detail" style={styles.place}>
                {place}
              </AppText>
            </Touchable>
          </>
        }
      />
      {isChoosing && (
        <BottomSheet title={`Choose a ${by}`} onClose={() => setChoosing(false)}>
          {by === 'player'
            ? roster.map(({ id }, index) => (
                <PlayerChoice key={id} reviewId={reviewId} playerId={id} {...choice(index)} />
              ))
            : skills.map((skill, index) => <ChoiceRow key={skill} {...choice(index)} />)}
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, backgroundColor: palette.card },
  place: { marginLeft: 'auto' },
  subject: {
    alignContent: 'center',
    rowGap: 0,
    paddingHorizontal: space.s,
    backgroundColor: palette.field,
  },
});
