import * as fc from 'fast-check';
import { aPlayer } from '../../../tests/builders';
import {
  coverFor,
  emptyLineup,
  nameTeam,
  numberProblems,
  plateNames,
  searchSquad,
  SQUAD_ORDERS,
} from '..';

test('search ignores case, fadas and apostrophes, and covers Irish names', () => {
  const players = [
    aPlayer(0, { nameEn: 'Sinéad O’Dea' }),
    aPlayer(1, { nameEn: 'Kate Dunphy', nameGa: 'Cáit Ní Dhonnchaidh' }),
  ];
  const found = (query: string) => searchSquad(players, query).map(({ id }) => id);
  expect([
    found('SINEAD'),
    found("o'dea"),
    found('odea sin'),
    found('cait'),
    found('zz'),
    found(' '),
  ]).toEqual([['p0'], ['p0'], ['p0'], ['p1'], [], ['p0', 'p1']]);
});

test('the squad sorts four ways', () => {
  const players = [
    aPlayer(0, { nameEn: 'Fiona', number: 9, positions: ['FF'], rating: 2 }),
    aPlayer(1, { nameEn: 'Éabha', rating: 1, positions: ['GK'] }),
    aPlayer(2, { nameEn: 'Orla', number: 2, rating: 5 }),
  ];
  const sorted = Object.entries(SQUAD_ORDERS).map(([name, order]) => [
    name,
    [...players]
      .sort(order)
      .map(({ nameEn }) => nameEn[0])
      .join(''),
  ]);
  expect(Object.fromEntries(sorted)).toEqual({
    number: 'OFÉ',
    name: 'ÉFO',
    position: 'ÉFO',
    rating: 'OFÉ',
  });
});

test('cover counts only available players', () => {
  const players = [
    aPlayer(0, { isKeeper: true }),
    aPlayer(1, { positions: ['GK'], status: 'injured' }),
  ];
  expect(coverFor(players, 'GK')).toEqual({
    available: [players[0]],
    missing: [players[1]],
    spare: 0,
  });
});

test('no two players share a name plate', () => {
  const twin = fc.record({
    nameEn: fc.constantFrom('Aoife Murphy', 'Áine Murphy', 'A. Murphy', 'Aoife', 'Niamh Corrigan'),
    number: fc.constantFrom(null, 4, 7),
  });
  fc.assert(
    fc.property(fc.array(twin), (details) => {
      expect(new Set(plateNames(details.map((one, at) => aPlayer(at, one))).values()).size).toBe(
        details.length,
      );
    }),
  );
  const names = ['Niamh Corrigan', 'Aoife Murphy', 'Áine Murphy'];
  expect([...plateNames(names.map((nameEn, at) => aPlayer(at, { nameEn }))).values()]).toEqual([
    'N. Corrigan',
    'Aoife Murphy',
    'Áine Murphy',
  ]);
});

test('jerseys go by position, or by squad number with its gaps and repeats pointed out', () => {
  const players = [aPlayer(0, { number: 7 }), aPlayer(1, { number: 7 }), aPlayer(2)];
  const lineup = {
    ...emptyLineup(),
    slots: { ...emptyLineup().slots, FB: 'p0' },
    subs: ['p1', 'p2'],
  };
  const byPosition = nameTeam(lineup, players, 'position');
  expect([byPosition.starters[2]!.number, ...byPosition.subs.map(({ number }) => number)]).toEqual([
    3, 16, 17,
  ]);
  expect(numberProblems(byPosition)).toEqual([]);
  expect(numberProblems(nameTeam(lineup, players, 'squad'))).toEqual([
    'No squad number for Orla Devane.',
    'More than one player wears 7.',
  ]);
});
