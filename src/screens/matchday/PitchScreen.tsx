import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { BottomSheet, MenuRow, Page } from '../../components/common';
import { usePlayers, useRecord, useSteady, useTeam } from '../../hooks';
import { nameTeam } from '../../rules';
import { club } from '../../store';
import { useLargeText } from '../../theme';
import type { Match, ScreenProps } from '../../types';
import { Fifteen } from './components/Fifteen';
import { PitchPrompt } from './components/PitchPrompt';
import { PitchTools } from './components/PitchTools';
import { Sideline } from './components/Sideline';
import { ThreeUpSheet } from './components/ThreeUpSheet';
import { fixtureDetail, fixtureTitle } from './fixtureWords';
import { useAnimates } from './useAnimates';
import { usePitchTaps } from './usePitchTaps';

export function PitchScreen({ route }: ScreenProps<'Pitch'>): ReactElement | null {
  const match = useRecord('matches', route.params.matchId);
  return match ? <Pitch match={match} /> : null;
}

function Pitch({ match }: { match: Match }): ReactElement {
  const navigation = useNavigation();
  const { code, numbering } = useTeam(({ team }) => team);
  const players = usePlayers();
  const named = useMemo(() => nameTeam(match, players, numbering), [match, players, numbering]);
  const taps = usePitchTaps(match, players);
  const animates = useAnimates();
  const isLarge = useLargeText();
  const [sheet, setSheet] = useState<'threeUp' | 'options' | null>(null);
  const [isScrolled, setScrolled] = useState(false);
  const openThreeUp = useSteady(() => setSheet('threeUp'));
  const openOptions = useSteady(() => setSheet('options'));
  const close = (): void => setSheet(null);
  const shared = { match, players, named, taps, animates };
  const matchId = match.id;

  const closingSheet = (action: () => void) => (): void => {
    close();
    action();
  };

  return (
    <Page
      title={isLarge ? 'Pitch' : fixtureTitle(match)}
      subtitle={isLarge ? undefined : fixtureDetail(match)}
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
          <PitchPrompt {...shared} onThreeUp={openThreeUp} />
          <PitchTools match={match} taps={taps} onThreeUp={openThreeUp} onMore={openOptions} />
        </>
      }
    >
      <ScrollView scrollEventThrottle={100} onScroll={() => setScrolled(true)}>
        <Fifteen {...shared} code={code} />
        <Sideline {...shared} isScrolled={isScrolled} />
      </ScrollView>
      {sheet === 'threeUp' && (
        <ThreeUpSheet match={match} named={named} onClose={closingSheet(() => taps.finish(null))} />
      )}
      {sheet === 'options' && (
        <BottomSheet title="This match" onClose={close}>
          <MenuRow
            icon="broom"
            title="Clear pitch"
            detail="Undo brings the team back"
            onPress={closingSheet(() =>
              taps.finish(club.clearPitch(matchId) ? 'Pitch cleared' : null),
            )}
          />
          <MenuRow
            icon="pencil-outline"
            title="Edit match"
            detail={fixtureTitle(match)}
            onPress={closingSheet(() => navigation.navigate('MatchSetup', { matchId }))}
          />
        </BottomSheet>
      )}
    </Page>
  );
}
