import { aPlayer } from '../../../tests/builders';
import { previewOf } from '../../../tests/panelReading';
import { corrected, squadCandidates } from './candidate';
import { judgeRows, planImport, wornNumbers } from './preview';

const SQUAD = [
  aPlayer(0, {
    nameEn: 'Róisín McCarthy',
    nameGa: 'Róisín Nic Cárthaigh',
    number: 7,
    positions: ['FB'],
  }),
  aPlayer(1, { nameEn: 'Sinéad O’Dea', number: 8, leftOn: '2026-10-01' }),
  aPlayer(2, { nameEn: 'Amy Li', number: 2 }),
  aPlayer(3, { nameEn: 'Amy Li', number: 3 }),
];

const rowsOf = (text: string, updates = false) => judgeRows(previewOf(text).rows, SQUAD, updates);

test.each([
  ['Roisin McCarthy', 'may be Róisín McCarthy, who is in the squad'],
  ['Róisín Mac Carthy', 'may be Róisín McCarthy'],
  ['Róisín McCarty', 'may be Róisín McCarthy'],
  ['McCarthy Róisín', 'may be Róisín McCarthy'],
  ['Róisín Nic Cárthaigh', 'may be Róisín McCarthy'],
  ['Sinead O Dea', 'may be Sinéad O’Dea, who has left'],
  ["Sinéad O'Dea", 'already in the squad, among those who have left'],
  ['Una Cregg\nÚna Cregg', 'very like Una Cregg, on row 1'],
])('%j starts unticked, and can be ticked', (text, reason) => {
  const row = rowsOf(text).at(-1)!;
  expect(row.reason).toContain(reason);
  expect(planImport([row]).added).toEqual([]);
  expect(planImport([row], new Map([[row.id, true]])).added).toEqual([row.player]);
});

test('sisters and short names are no near twins', () => {
  expect(planImport(rowsOf('Orla McCarthy\nAmy Lu')).skipped).toEqual([]);
});

test('a corrected name loses its doubt, and is compared with the squad again', () => {
  const [row] = rowsOf('Am¥ Li');
  const reasonAs = (nameEn: string) =>
    judgeRows([corrected(row!, { nameEn, nameGa: null })], SQUAD)[0]!.reason;
  expect(reasonAs('Amy Lee')).toBeNull();
  expect(reasonAs('Amy Li')).toMatch(/already in the squad/);
});

test('a number that is worn is pointed out, unless its wearer has left or is renumbered', () => {
  const text = 'Name,No\nMia Igoe,7\nEva Yore,8\nTara Furey,8\nRóisín McCarthy,9';
  expect([...wornNumbers(rowsOf(text), SQUAD).values()]).toEqual([
    'Number 7 is already worn by Róisín McCarthy',
    'Number 8 is already worn by Eva Yore',
  ]);
  expect([...wornNumbers(rowsOf(text, true), SQUAD).keys()]).toEqual([2]);
});

describe('updating', () => {
  const HEADINGS = 'Name,Irish name,No,Position,Rating\n';

  test.each([
    [`${HEADINGS}róisín mccarthy,,9,,5`, { p0: { number: 9 } }],
    [`${HEADINGS}Róisín McCarthy,-,?,CB,`, { p0: { positions: ['CB'] } }],
    [`${HEADINGS}Róisín McCarthy,,120,sweeper,`, {}],
    [`${HEADINGS}Róisín McCarthy,,9,,\nRóisín McCarthy,,10,,`, { p0: { number: 9 } }],
    [`${HEADINGS}Róisín McCarthy,R—is’n,,,`, {}],
    [`${HEADINGS}Amy Li,Émí Lí,3,,\nAmy Li,,4,GK,`, { p3: { nameGa: 'Émí Lí' } }],
    [`${HEADINGS}Sinéad O’Dea,,4,,`, {}],
    ['Backs\nRóisín McCarthy', {}],
    ['Midfield\nRóisín McCarthy', { p0: { positions: ['MF'] } }],
  ])('%j changes %j', (text, changes) => {
    const { added, updated } = planImport(rowsOf(text, true));
    expect(Object.fromEntries(updated)).toEqual(changes);
    expect(added).toEqual([]);
    expect(planImport(rowsOf(text)).updated.size).toBe(0);
  });
});

test("another team's players come with positions and ratings, namesakes too, but no leavers", () => {
  const keeper = aPlayer(4, {
    nameEn: 'Mia Igoe',
    isKeeper: true,
    rating: 5,
    number: 1,
    notes: 'Tall',
  });
  const { added } = planImport(judgeRows(squadCandidates([...SQUAD, keeper]), []));
  expect(added.map(({ nameEn }) => nameEn)).toEqual([
    'Amy Li',
    'Amy Li',
    'Mia Igoe',
    'Róisín McCarthy',
  ]);
  expect(added[2]).toEqual({
    nameEn: 'Mia Igoe',
    nameGa: null,
    number: null,
    positions: ['GK'],
    rating: 5,
  });
});
