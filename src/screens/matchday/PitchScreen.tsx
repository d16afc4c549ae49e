import { useState, type ReactElement } from 'react';
import { Page } from '../../components/common';
import { useFromRecord, useUndoScope } from '../../hooks';
import { useLargeText } from '../../theme';
import type { ScreenProps } from '../../types';
import { MatchOptionsSheet } from './components/MatchOptionsSheet';
import { PitchAndSideline } from './components/PitchAndSideline';
import { PitchPrompt } from './components/PitchPrompt';
import { PitchTools } from './components/PitchTools';
import { ThreeUpSheet } from './components/ThreeUpSheet';
import { fixtureDetail, fixtureTitle } from './fixtureWords';
import { OpenPitchProvider } from './OpenPitch';

export function PitchScreen({ navigation, route }: ScreenProps<'Pitch'>): ReactElement {
  const { matchId } = route.params;
  useUndoScope(`match ${matchId}`);
  const title = useFromRecord('matches', matchId, fixtureTitle) ?? '';
  const subtitle = useFromRecord('matches', matchId, fixtureDetail);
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
