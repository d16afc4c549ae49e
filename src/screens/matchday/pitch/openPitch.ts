import { useShallow } from 'zustand/react/shallow';
import { useTeam } from '../../../hooks';
import {
  benchOf,
  canMove,
  emptyLineup,
  fieldOf,
  nameOf,
  nameTeam,
  plateNames,
  restOfSquad,
  sizeOf,
  type NamedTeam,
} from '../../../rules';
import { appStore, openTeamOf, type PitchState } from '../../../store';
import { FULL_SIDE, type Match, type Player, type Slots, type TeamDocument } from '../../../types';
import { byId, withIds } from '../../../utils';
import { memoizeByKey } from '../../../utils/memoizeByKey';

/** A match as its pitch shows it. It is worked out once for each state of the team. */
export interface OpenPitch {
  document: TeamDocument;
  match: Match;
  players: Player[];
  /** Who is on the pitch now. */
  field: Slots;
  /** The starting team, with its jerseys. */
  named: NamedTeam;
  bench: Player[];
  unselected: Player[];
  unavailable: Player[];
  player(id: string | null | undefined): Player | undefined;
  /** The jersey of a player who is named. */
  numberOf(id: string): number | null;
  name(player: Player): string;
  plate(player: Player): string;
}

/** What a pitch shows in the moment that it lingers after its match is deleted. */
const NO_MATCH: Match = {
  ...emptyLineup(),
  ...{ id: '', teamId: '', opponent: '', date: '', competition: '', venue: 'home', updatedAt: '' },
};

function workOut(document: TeamDocument, match: Match): OpenPitch {
  const { players, team } = document;
  const named = nameTeam(match, players, team.numbering);
  const numbers = new Map(
    [...named.starters, ...named.subs].map(({ player, number }) => [player?.id, number]),
  );
  const offField = withIds(players, benchOf(match));
  const { unselected, unavailable } = restOfSquad(match, players);
  return {
    document,
    match,
    players,
    field: fieldOf(match),
    named,
    bench: offField.filter((player) => canMove(match, player)),
    unselected,
    unavailable: [...offField.filter((player) => !canMove(match, player)), ...unavailable],
    player: (id) => byId(players).get(id ?? ''),
    numberOf: (id) => numbers.get(id) ?? null,
    name: (player) => nameOf(player, players),
    plate: (player) => plateNames(players).get(player.id) ?? player.nameEn,
  };
}

const pitchIn = memoizeByKey((document: TeamDocument, matchId: string) =>
  workOut(document, document.matches.findLast(({ id }) => id === matchId) ?? NO_MATCH),
);

/** For a gesture, which must see the taps before it whether or not they have been drawn. */
export const pitchNow = (matchId: string): OpenPitch =>
  pitchIn(openTeamOf(appStore.store.getState())!, matchId);

/** Reads one value from a pitch. */
export const usePitch = <Selected>(
  matchId: string,
  select: (pitch: OpenPitch, shown: PitchState) => Selected,
): Selected => useTeam((document, state) => select(pitchIn(document, matchId), state.pitch));

/** Reads a short list or a flat object from a pitch, and redraws only when a part of it changes. */
export const usePitchParts = <Selected>(
  matchId: string,
  select: (pitch: OpenPitch, shown: PitchState) => Selected,
): Selected => {
  const steady = useShallow((selected: Selected) => selected);
  return usePitch(matchId, (pitch, shown) => steady(select(pitch, shown)));
};

/** Three up is a rule of football at fifteen a side. Elsewhere it is kept under More. */
export const playsThreeUp = ({ document, match }: OpenPitch): boolean =>
  document.team.code === 'football' && sizeOf(match) === FULL_SIDE;
