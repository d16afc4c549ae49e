import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ActionButton, AppText, EmptyState, Page } from '../../components/common';
import { useFromRecord, useUndoScope } from '../../hooks';
import { panelOf, startersOf } from '../../rules';
import { appStore } from '../../store';
import { palette, space, useFontScale, useLargeText } from '../../theme';
import type { ScreenProps } from '../../types';
import { fixtureDetail, fixtureTitle } from './fixtureWords';
import { usePitch } from './pitch/openPitch';
import { PitchAndSideline } from './pitch/PitchAndSideline';
import { PitchPrompt } from './pitch/PitchPrompt';
import { PitchSheets } from './pitch/PitchSheets';
import { PitchTools } from './pitch/PitchTools';

/** Past this text size the header would cut the opponent and date short, so they go above the pitch. */
const LARGEST_HEADER = 2;

export function PitchScreen({ navigation, route }: ScreenProps<'Pitch'>): ReactElement {
  const { matchId } = route.params;
  useUndoScope(`match ${matchId}`);
  useEffect(() => () => appStore.showOnPitch(), [matchId]);
  const title = useFromRecord('matches', matchId, fixtureTitle) ?? '';
  const subtitle = useFromRecord('matches', matchId, fixtureDetail);
  const hasNobody = usePitch(
    matchId,
    ({ match, players }) => panelOf(players).length === 0 && startersOf(match).length === 0,
  );
  const isLarge = useLargeText();
  const fitsHeader = useFontScale() <= LARGEST_HEADER;

  if (hasNobody) {
    return (
      <Page title={title} subtitle={subtitle}>
        <EmptyState icon="account-group-outline" title="No players yet" line="Add the squad first.">
          <ActionButton label="Add player" onPress={() => navigation.navigate('PlayerEdit', {})} />
          <ActionButton
            label="Import"
            kind="outlined"
            onPress={() => navigation.navigate('Import')}
          />
          <ActionButton
            label="Edit match"
            kind="outlined"
            onPress={() => navigation.navigate('MatchSetup', { matchId })}
          />
        </EmptyState>
      </Page>
    );
  }

  const prompt = <PitchPrompt matchId={matchId} />;
  const fixture = !fitsHeader && (
    <AppText kind="tag" role="heading" style={styles.fixture}>
      {`${title}\n${subtitle}`}
    </AppText>
  );
  return (
    <Page
      {...(fitsHeader ? { title, subtitle } : { title: 'Pitch' })}
      scrolls={false}
      actions={[
        {
          label: 'Share',
          icon: 'share-variant',
          onPress: () => navigation.navigate('PitchImage', { matchId }),
        },
        {
          label: 'Print',
          icon: 'printer-outline',
          onPress: () => navigation.navigate('TeamSheet', { matchId }),
        },
      ]}
      pinned={
        <>
          {!isLarge && prompt}
          <PitchTools matchId={matchId} />
        </>
      }
    >
      <PitchAndSideline matchId={matchId} heading={fixture} />
      {/* A large prompt scrolls by itself, so that it never pushes the tools off the screen. */}
      {isLarge && (
        <ScrollView style={styles.prompt} contentContainerStyle={styles.words} tabIndex={0}>
          {prompt}
        </ScrollView>
      )}
      <PitchSheets matchId={matchId} />
    </Page>
  );
}

const styles = StyleSheet.create({
  fixture: { padding: space.s },
  prompt: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '40%',
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  words: { padding: space.xs },
});
