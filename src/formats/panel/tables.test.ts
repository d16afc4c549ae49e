import { previewOf, readingOf } from '../../../tests/panelReading';
import { fieldOf, UNMAPPED, withColumnUsed } from './columnMapping';

describe('blocks side by side are read one after another', () => {
  test.each([
    'Child 1,Child 2,Parent\nAmy Li,Tara Furey,Mary Li\nMia Igoe,,Tom Igoe',
    'Team A,Team B\nAmy Li,Tara Furey\nMia Igoe,',
    'First name,Surname,,First name,Surname\nAmy,Li,,Tara,Furey\nMia,Igoe,,,',
    'Amy Li\tTara Furey\nMia Igoe\t-',
    'Your name,Child 1 name,Child 2 name\nMei Li,Amy Li,Tara Furey\nTom Igoe,Mia Igoe,',
  ])('%j', (text) => expect(readingOf(text)).toEqual(['Amy Li', 'Mia Igoe', 'Tara Furey']));

  test('each with its own numbers and its own line', () => {
    expect(readingOf('No,Goalkeepers,No,Subs\n1,Amy Li,16,Tara Furey\n2,,17,')).toEqual([
      '1 Amy Li GK',
      '16 Tara Furey',
    ]);
  });
});

describe("a form gives the child's name and not the parent's", () => {
  test.each([
    "Parent/Guardian name,What is your child's full name?\nMei Li,Amy Li",
    'Name,Name of player\nMei Li,Amy Li',
    "First name,Last name,Child's first name,Child's last name\nTom,Igoe,Amy,Li",
    'Your name,Who are you registering?\nMei Li,Amy Li',
    'Player,,Parent,\nFirst name,Surname,First name,Surname\nAmy,Li,Mei,Li',
    'Timestamp,Your name,Available?\n10:00,Amy Li,Yes',
    'Your name,Name of the child attending the club camp\nMei Li,Amy Li',
    "Parent name,Child's name and age\nMei Li,Amy Li (12)",
    'playername,parentname,memberNumber\nAmy Li,Mei Li,12',
  ])('%j', (text) => expect(readingOf(text)).toEqual(['Amy Li']));

  test('twins in one reply are two players', () => {
    expect(readingOf("Your name,Child's name\nMei Li,Amy and Eva Li")).toEqual([
      'Amy Li',
      'Eva Li',
    ]);
  });
});

test.each([
  ['Name,Stars\nAmy Li,★★★★\nMia Igoe,-', ['Amy Li 4*', 'Mia Igoe']],
  ['Name,Rating\nAmy Li,4\nMia Igoe,8', ['Amy Li', 'Mia Igoe']],
  ['Name,1st position,Other positions\nAmy Li,CB,"FB, CB"', ['Amy Li CB FB']],
  ['Name,No\nGoalkeepers,\nAmy Li,1\nSubs:,\nMia Igoe,16', ['1 Amy Li GK', '16 Mia Igoe']],
  ['Name,Position\n,MF\nAmy Li,', ['Amy Li', '? ']],
  ['Li,Amy\nMac Giolla,Seán', ['Amy Li', 'Seán Mac Giolla']],
  ['| Name | No |\n|---|---|\n| Amy Li | 4 |', ['4 Amy Li']],
  ['Amy Li,Mei Li,0871\nMia Igoe,Tom Igoe,0862', ['Amy Li', 'Mia Igoe']],
  ['Amy Li,Tom Yore,0871\nMia Igoe,,0862', ['Amy Li', 'Mia Igoe', '? Tom Yore']],
  ['Name,No\nLi, Amy,4', ['4 Amy Li']],
  ['Name,,No\nAmy,Li,4', ['4 Amy Li']],
  ['Name,No\nAmy Li,4E+00', ['4 Amy Li']],
  ['No,Name,,No,Name\n1,,,16,Amy Li', ['16 Amy Li']],
  ['Goalkeepers\nName,No\nAmy Li,1', ['1 Amy Li GK']],
  ["Seán Ó Sé,John O'Shea", ["John O'Shea (Seán Ó Sé)"]],
  ['1,Amy Li,,2,Tadhg Ó hEochaidh', ['1 Amy Li', '2 Tadhg Ó hEochaidh']],
  ['Name,No\nAmy Li,Zofia Wójcik', ['Amy Li', '? Zofia Wójcik']],
  ['Name,Reserve list\nAmy Li,Tara Furey', ['Amy Li', '? Tara Furey']],
  ['Name,No\n"Amy Li\nTara Furey",4', ['4 Amy Li', '? Tara Furey']],
  ['Full name, Date of birth, Next of kin\nAmy Li, 03/04/2013, Mei Li', ['Amy Li']],
  ['Member name\nAmy Senior', ['Amy Senior']],
  ['Amy Li,St Marys\nMia Igoe,Castle Daly', ['Amy Li', 'Mia Igoe']],
  ['Amy Li,left foot\nMia Igoe,Strong Runner', ['Amy Li', 'Mia Igoe']],
  ['Amy Li,GK / Zofia Wójcik', ['Amy Li GK', '? Zofia Wójcik']],
  ['Tara Furey\nName,No\nAmy Li,4', ['4 Amy Li', '? Tara Furey']],
])('reads %j', (text, reading) => expect(readingOf(text)).toEqual(reading));

test('rows between two stray quotation marks are named', () => {
  const { added, skipped } = previewOf('Name,Notes\nAmy Li,"tall\nMia Igoe,\nTara Furey,5ft 2"');
  expect(added).toEqual([]);
  expect(skipped[0]!.reason).toMatch(/Amy Li.*Mia Igoe.*Tara Furey/);
});

test('positions may have several columns, and other fields one', () => {
  const uses = [
    [0, 'name'],
    [3, 'position'],
    [2, 'position'],
    [1, 'name'],
  ] as const;
  const mapping = uses.reduce((one, [at, field]) => withColumnUsed(one, at, field), UNMAPPED);
  expect([0, 1, 2, 3].map((at) => fieldOf(mapping, at))).toEqual([
    null,
    'name',
    'position',
    'position',
  ]);
  expect(withColumnUsed(mapping, 2, null)).toMatchObject({ position: 3, morePositions: [] });
});

test.each(['Position 2,Position 1', 'Second position,Position', 'Also plays,Main position'])(
  'under "%s" the first choice comes first',
  (headings) => {
    expect(readingOf(`Name,${headings}\nAmy Li,CB,FB`)).toEqual(['Amy Li FB CB']);
  },
);

test('a total under the ratings does not lose them', () => {
  expect(readingOf('Name,Rating\nAmy Li,5\nMia Igoe,2\nTotal,7')).toEqual([
    'Amy Li 5*',
    'Mia Igoe 2*',
    '? Total',
  ]);
});

test('a position in full-width letters is read', () => {
  expect(readingOf('Name,Position\nAmy Li,ＣＢ')).toEqual(['Amy Li CB']);
});
