import { aPlayer, exactSquad } from '../../../tests/builders';
import type { Lineup, Player } from '../../types';
import { bestFillFor, candidatesFor, emptyLineup } from '..';

const lineup = (slots: Lineup['slots'], rest: Partial<Lineup> = {}): Lineup => ({
  ...emptyLineup(),
  slots: { ...emptyLineup().slots, ...slots },
  ...rest,
});

function answer(gap: 'FB' | 'GK', standing: Lineup, players: Player[]) {
  const fill = bestFillFor(gap, standing, players);
  return fill && [fill.across?.id, fill.comingIn.id, fill.at];
}

test('candidates come by position, then line, then rating', () => {
  const players = [
    aPlayer(0, { rating: 5 }),
    aPlayer(1, { positions: ['CB'], rating: 2 }),
    aPlayer(2, { positions: ['FB'], rating: 1 }),
  ];
  expect(candidatesFor('FB', emptyLineup(), players).map(({ id }) => id)).toEqual([
    'p2',
    'p1',
    'p0',
  ]);
});

test('one move is offered where two would do no better', () => {
  const players = [
    aPlayer(0, { positions: ['FB', 'CB'] }),
    aPlayer(1, { positions: ['CB'] }),
    aPlayer(2, { positions: ['FB'] }),
  ];
  expect(answer('FB', lineup({ CB: 'p0' }), players)).toEqual([undefined, 'p2', 'FB']);
});

test('two moves are offered where they save a guess', () => {
  const players = [aPlayer(0, { positions: ['FB'] }), aPlayer(1, { positions: ['RCB'] })];
  expect(answer('FB', lineup({ CB: 'p0' }, { guessed: ['CB'] }), players)).toEqual([
    'p0',
    'p1',
    'CB',
  ]);
});

test('a keeper who is outfield goes into an empty goal, and never leaves a filled one', () => {
  const players = [
    aPlayer(0, { positions: ['GK', 'FB'] }),
    aPlayer(1, { positions: ['FF'] }),
    aPlayer(2, { positions: ['GK'], status: 'out' }),
  ];
  expect(answer('GK', lineup({ FB: 'p0' }), players)).toEqual(['p0', 'p1', 'FB']);
  expect(answer('FB', lineup({ GK: 'p0' }), players)).toEqual([undefined, 'p1', 'FB']);
});

test('nobody who is away or left out is offered', () => {
  expect(answer('FB', lineup({}, { away: ['p0'], leftOut: ['p1'] }), exactSquad(2))).toBeNull();
});
