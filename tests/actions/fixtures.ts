import { daysFromNow, pick } from '../builders';
import type { Choices } from './action';

export const fixtureChoices: Choices = ({ appStore, open }, random) => {
  const match = pick(open().matches, random);
  const date = daysFromNow(pick([-9, 0, 9], random));
  const fixture = { opponent: 'Kilmorna', date, competition: '', venue: 'away' } as const;
  return [
    () => appStore.createMatch(fixture, match),
    () => match && appStore.editMatch(match.id, fixture),
    () => match && random() < 0.3 && appStore.deleteMatch(match.id),
  ];
};
