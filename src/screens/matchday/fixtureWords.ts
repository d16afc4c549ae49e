import type { Fixture } from '../../types';
import { dotted, spellDay, upperFirst } from '../../utils';

export const fixtureTitle = ({ opponent }: Fixture): string => `v ${opponent}`;

export const fixtureDetail = ({ date, competition, venue }: Fixture): string =>
  dotted(spellDay(date), competition, upperFirst(venue));
