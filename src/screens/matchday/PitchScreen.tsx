import { useState, type ReactElement } from 'react';
import { Page } from '../../components/common';
import { useTeam } from '../../hooks';
import { useLargeText } from '../../theme';
import type { Match, ScreenProps } from '../../types';
import { withId } from '../../utils';
import { MatchOptionsSheet } from './components/MatchOptionsSheet';
import { PitchAndSideline } from './components/PitchAndSideline';
import { PitchPrompt } from './components/PitchPrompt';
import { PitchTools } from './components/PitchTools';
import { ThreeUpSheet } from './components/ThreeUpSheet';
import { fixtureDetail, fixtureTitle } from './fixtureWords';
import { OpenPitchProvider } from './OpenPitch';

const useFixtureWords = (matchId: string, words: (match: Match) => string): string | undefined =>
  useTeam(({ matches }) => {
    const match = withId(matches, matchId);
    return match && words(match);
  });

export function PitchScreen({ navigation, route }: ScreenProps<'Pitch'>): ReactElement {
  const { matchId } = route.params;
  const title = useFixtureWords(matchId, fixtureTitle) ?? '';
  const subtitle = useFixtureWords(matchId, fixtureDetail);
  const isLarge = useLargeText();
  const [sheet, setSheet] = useState<'threeUp' | 'options' | null>(null);
  const openThreeUp = (): void => setSheet('threeUp');
  const close = (): void => setSheet(null);

  return (
    <OpenPitchProvider matchId={matchId}>
      <Page
        {...(isLarge ? { title: 'Pitch' } : { title, subtitle })}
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
            <PitchPrompt onThreeUp={openThreeUp} />
            <PitchTools onThreeUp={openThreeUp} onMore={() => setSheet('options')} />
          </>
        }
      >
        <PitchAndSideline />
        {sheet === 'threeUp' && <ThreeUpSheet onClose={close} />}
        {sheet === 'options' && <MatchOptionsSheet onClose={close} />}
      </Page>
    </OpenPitchProvider>
  );
}
