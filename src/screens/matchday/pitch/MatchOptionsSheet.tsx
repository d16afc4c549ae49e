import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BottomSheet, MenuRow } from '../../../components/common';
import { useToday } from '../../../hooks';
import { sizeOf, startersOf, threeUpTicks } from '../../../rules';
import { FILL_NAMES } from '../../../store';
import { counted } from '../../../utils';
import { SizeChips } from '../components/SizeChips';
import { anotherGameWords, fixtureTitle } from '../fixtureWords';
import { playsThreeUp, type OpenPitch } from './openPitch';
import { FILL_ICONS } from './PitchTools';
import {
  acceptAllGuesses,
  clearPitch,
  closeSheet,
  fill,
  openSheet,
  renumber,
  setSize,
  takeBackThrowIn,
  throwIn,
} from './teamGestures';

/** All that a match needs less often. A row shows only while it has something to do. */
export function MatchOptionsSheet({ pitch }: { pitch: OpenPitch }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { match } = pitch;
  const { id: matchId, play, guessed, away, panelSize } = match;
  const otherFill = pitch.document.team.fillMode === 'fair' ? 'auto' : 'fair';
  const hasTeam = startersOf(match).length > 0;

  function go(screen: 'WhoIsAway' | 'AnotherGame' | 'MatchSetup'): void {
    closeSheet();
    navigation.navigate(screen, { matchId });
  }

  return (
    <BottomSheet title="This match" onClose={closeSheet}>
      {!play && <SizeChips value={sizeOf(match)} onChoose={(size) => setSize(matchId, size)} />}
      <MenuRow
        icon="calendar-remove-outline"
        title="Who can't make it"
        detail={away && `${away.length} away`}
        onPress={() => go('WhoIsAway')}
      />
      {!play && (
        <MenuRow
          icon={FILL_ICONS[otherFill]}
          title={FILL_NAMES[otherFill]}
          detail={
            otherFill === 'fair'
              ? 'Start those who have had the least'
              : 'Fill the gaps by position and rating'
          }
          onPress={() => fill(matchId, otherFill)}
        />
      )}
      {hasTeam && !play && (
        <MenuRow
          icon="whistle-outline"
          title="Throw in"
          detail="Record the starting team, then make subs"
          onPress={() => throwIn(matchId)}
        />
      )}
      {guessed.length > 0 && (
        <MenuRow
          icon="check-all"
          title="Accept all guesses"
          detail={counted(guessed.length, 'place')}
          onPress={() => acceptAllGuesses(matchId)}
        />
      )}
      {!playsThreeUp(pitch) && (
        <MenuRow
          icon="arrow-up-bold-circle-outline"
          title="Three up"
          detail={match.threeUp.length > 0 ? `${threeUpTicks(match).length} of 3` : undefined}
          onPress={() => openSheet('threeUp')}
        />
      )}
      {!play && (
        <MenuRow
          icon="account-group-outline"
          title="How many to name"
          detail={panelSize?.toString()}
          onPress={() => openSheet('panelSize')}
        />
      )}
      {match.jerseys && (
        <MenuRow
          icon="order-numeric-ascending"
          title="Renumber"
          detail="Jerseys are staying put. Go back to the usual numbers."
          onPress={() => renumber(matchId)}
        />
      )}
      <MenuRow
        icon="calendar-plus"
        title={anotherGameWords(match.date, today)}
        onPress={() => go('AnotherGame')}
      />
      {play ? (
        <MenuRow
          icon="whistle-outline"
          title="Take back the throw in"
          detail="Back to the starting team, with no subs made"
          onPress={() => takeBackThrowIn(matchId)}
        />
      ) : (
        <MenuRow
          icon="broom"
          title="Clear pitch"
          detail="Undo brings the team back"
          onPress={() => clearPitch(matchId)}
        />
      )}
      <MenuRow
        icon="pencil-outline"
        title="Edit match"
        detail={fixtureTitle(match)}
        onPress={() => go('MatchSetup')}
      />
    </BottomSheet>
  );
}
