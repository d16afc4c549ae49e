import { lastTeamNamed, placeOf } from '../../src/rules';
import { daysFromNow, pick } from '../builders';
import type { Choices } from './action';

export const fixtureChoices: Choices = ({ appStore, open }, random) => {
  const { matches, players } = open();
  const match = pick(matches, random);
  const player = pick(players, random);
  const date = daysFromNow(pick([-9, -2, 0, 9], random));
  const size = pick([7, 9, 11, 13, 15, 15, 15], random);
  const extras = pick([{}, { time: '10:30', ground: 'Páirc Mhuire', note: 'Meet at 10' }], random);
  const venue = pick(['home', 'away', 'neutral'] as const, random);
  const details = { opponent: 'Kilmorna', date, competition: '', venue, size, ...extras };
  const cleared = { time: undefined, ground: undefined, note: undefined };
  const changes = pick([{ date }, { date }, { size }, details, cleared], random);
  return [
    () => appStore.createMatch(details, pick([lastTeamNamed(matches, date), undefined], random)),
    () => match && appStore.anotherGame(match.id, 'Naomh Feichín'),
    () => match && appStore.editMatch(match.id, changes),
    () =>
      match &&
      player &&
      appStore.setAway(match.id, player.id, true, 'Away') &&
      appStore.callBack(match.id, player.id, placeOf(match, player.id), 'Back'),
    () => match && random() < 0.5 && appStore.deleteMatch(match.id),
  ];
};
