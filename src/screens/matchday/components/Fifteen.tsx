import type { ReactElement } from 'react';
import { Afterwards } from '../../../components/common';
import {
  PitchDrawing,
  spokenNumber,
  type PitchLayout,
  starterKind,
} from '../../../components/game';
import { useTeam } from '../../../hooks';
import { plateNames, positionOf, prefers, slotName } from '../../../rules';
import { spoken } from '../../../utils';
import { useOpenPitch } from '../OpenPitch';
import { Arrivals } from './Arrivals';
import { PlayerTile } from './PlayerTile';

interface FifteenProps {
  pitch: PitchLayout;
  jerseyHeight: number;
}

/** The starting team. */
export function Fifteen({ pitch, jerseyHeight }: FifteenProps): ReactElement {
  const { match, players, named, taps } = useOpenPitch();
  const code = useTeam(({ team }) => team.code);
  const plates = plateNames(players);

  return (
    <PitchDrawing pitch={pitch} code={code}>
      <Afterwards>
        <Arrivals slots={match.slots} places={pitch.places} />
      </Afterwards>
      {named.starters.map(({ slot, player, number }) => {
        const isGuess = player !== null && match.guessed.includes(slot);
        const staysUp = player !== null && match.threeUp.includes(player.id);
        const isSelected = player ? player === taps.player : slot === taps.slot;
        const isLit = !isSelected && taps.player !== undefined && prefers(taps.player, slot);
        return (
          <PlayerTile
            key={slot}
            label={spoken(
              slotName(slot),
              spokenNumber(number),
              player?.nameEn ?? 'empty',
              isGuess && 'guessed',
              staysUp && 'stays up',
              isLit && 'preferred',
            )}
            target={slot}
            onTap={taps.tapSlot}
            place={pitch.places[slot]}
            plate={player ? plates.get(player.id)! : positionOf(slot)}
            number={number}
            kind={starterKind(slot, player)}
            jerseyHeight={jerseyHeight}
            badge={isGuess ? 'guess' : undefined}
            staysUp={staysUp}
            isSelected={isSelected}
            isLit={isLit}
          />
        );
      })}
    </PitchDrawing>
  );
}
