import { aPlayer } from '../../../tests/builders';
import { nameOf, plateNames } from './names';

test.each([
  ['Mary Kate Quinn', 'M. K. Quinn'],
  ['Seán Ó hEochaidh', 'S. Ó hEochaidh'],
  ['Tom Joe Mac Giolla Dhuibh', 'T. J. Mac Giolla Dhuibh'],
  ['Anna de Búrca', 'A. de Búrca'],
  ['Úna O Connor', 'Ú. O Connor'],
  ['Zofia', 'Zofia'],
])('%s is shortened to %s', (nameEn, short) => {
  expect(plateNames([aPlayer(0, { nameEn })]).get('p0')).toBe(short);
});

test('namesakes are told apart by squad number, or else by a count', () => {
  const shown = (...numbers: (number | null)[]) => {
    const squad = numbers.map((number, at) => aPlayer(at, { nameEn: 'Seán Murphy', number }));
    return squad.map((player) => nameOf(player, squad));
  };
  expect(shown(7)).toEqual(['Seán Murphy']);
  expect(shown(7, 12)).toEqual(['Seán Murphy #7', 'Seán Murphy #12']);
  expect(shown(7, null)).toEqual(['Seán Murphy (1)', 'Seán Murphy (2)']);
  expect(shown(7, 7)).toEqual(['Seán Murphy (1)', 'Seán Murphy (2)']);
});
