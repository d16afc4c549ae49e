import * as fc from 'fast-check';
import { aPlayer, nameAt } from '../../../tests/builders';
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

test.each([
  ['oconnor', ['Úna O Connor', 'Tara O’Connor']],
  ['o connor', ['Úna O Connor', 'Tara O’Connor']],
  ["O'Connor tara", ['Tara O’Connor']],
  ['mcgrath', ['Mary-Kate Mc Grath', 'Eoin McGrath']],
  ['mc grath', ['Mary-Kate Mc Grath', 'Eoin McGrath']],
  ['marykate', ['Mary-Kate Mc Grath']],
  ['lukasz', ['Łukasz Wrona']],
  ['anna', []],
])('a search for "%s" looks past the spaces and marks within a name', (query, found) => {
  const players = [
    'Úna O Connor',
    'Tara O’Connor',
    'Mary-Kate Mc Grath',
    'Eoin McGrath',
    'Łukasz Wrona',
    'Seán Naughton',
  ].map((nameEn, at) => aPlayer(at, { nameEn }));
  expect(searchSquad(players, query).map(({ nameEn }) => nameEn)).toEqual(found);
});

test('names sort as a collator would sort them', () => {
  const names = [
    'Zofia',
    'Łukasz',
    'anna Yore',
    'Ann Ward',
    'Úna',
    'Éabha',
    'Eoin',
    'Mark',
    'Áine',
  ];
  const squad = [...names, ...Array.from({ length: 60 }, (_, at) => nameAt(at))].map((nameEn, at) =>
    aPlayer(at, { nameEn }),
  );
  const sorted = [...squad].sort(SQUAD_ORDERS.name);
  expect(sorted).toEqual(squad.sort((one, other) => one.nameEn.localeCompare(other.nameEn, 'en')));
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

test('cover lists first choices and then by name, never by rating, and leaves out leavers', () => {
  const players = [
    aPlayer(0, { nameEn: 'Anna', positions: ['CF', 'MF'], rating: 5 }),
    aPlayer(1, { nameEn: 'Tara', positions: ['MF'], rating: 4 }),
    aPlayer(2, { nameEn: 'Orla', positions: ['MF'], rating: 1 }),
    aPlayer(3, { positions: ['MF'], leftOn: '2026-05-01' }),
  ];
  const { available, missing, spare } = coverFor(players, 'MF');
  expect([available.map(({ nameEn }) => nameEn), missing, spare]).toEqual([
    ['Orla', 'Tara', 'Anna'],
    [],
    1,
  ]);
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
