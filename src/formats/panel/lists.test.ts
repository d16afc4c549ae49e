import { readingOf } from '../../../tests/panelReading';
import { EXAMPLE_PANEL } from './example';

const BACKS = 'RCB FB LCB RWB CB LWB';
const THREE = ['Aoife Brannock', 'Niamh Corrigan', 'Zofia Wójcik'];

describe('names on one line', () => {
  test.each([
    THREE.join('    '),
    THREE.join(' ✅ '),
    `@${THREE.join(' @')}`,
    `Training group A - ${THREE.join(', ')}`,
    'Aoife Brannock / Niamh Corrigan   Zofia Wójcik',
    'Aoife Brannock. and - Niamh Corrigan\nZofia Wójcik',
    THREE.join(','),
    THREE.join('; '),
    THREE.join('\t'),
    THREE.join(' / '),
    THREE.join(' - '),
    THREE.join('    '),
    'Aoife Brannock, Niamh Corrigan and Zofia Wójcik.',
    'Aoife Brannock (C), Niamh Corrigan,\nZofia Wójcik',
    'Team for Sunday: Aoife Brannock, Niamh Corrigan & Zofia Wójcik',
    'Aoife Brannock; Niamh Corrigan (0-2, 1f). Subs: Zofia Wójcik',
    'Brannock, Aoife; Corrigan, Niamh; Wójcik, Zofia',
  ])('%j', (text) => expect(readingOf(text)).toEqual(THREE));

  test.each([
    ['Aoife, Niamh, Zofia, Chidi', ['Aoife', 'Niamh', 'Zofia', 'Chidi']],
    ['Aoife Brannock, Ciara Brannock', ['Aoife Brannock', 'Ciara Brannock']],
    ['Aoife and Ciara Brannock', ['Aoife Brannock', 'Ciara Brannock']],
    ['Amy Li, Ciara Ní Fhallúin', ['Amy Li', 'Ciara Ní Fhallúin']],
    ['1. Amy Li 2. Mia Igoe', ['1 Amy Li', '2 Mia Igoe']],
    ['1. Amy Li - injured and 2. Mia Igoe', ['1 Amy Li', '2 Mia Igoe']],
    ['Amy Li, 1, Mia Igoe, 2', ['1 Amy Li', '2 Mia Igoe']],
    ['Amy Li (FB, CB), Mia Igoe - FF', ['Amy Li FB CB', 'Mia Igoe FF']],
    ['Aoife Brannock Niamh Corrigan', ['? Aoife Brannock Niamh Corrigan']],
  ])('%j', (text, reading) => expect(readingOf(text)).toEqual(reading));
});

describe('one player on a line', () => {
  test.each([
    ['7.Amy Li', '7 Amy Li'],
    ['#7 Amy Li (VC)', '7 Amy Li'],
    ['7️⃣ *Amy Li* ✅🏐', '7 Amy Li'],
    ['Amy Li (7)', '7 Amy Li'],
    ['Amy Li 087 123 4567', 'Amy Li'],
    ['Amy Li (Kilmorna Gaels)', 'Amy Li'],
    ['Amy Li - injured', 'Amy Li'],
    ['Amy Li – corner back', 'Amy Li RCB LCB'],
    ['Amy Li-FB', 'Amy Li FB'],
    ['Amy Li: wing back/midfield', 'Amy Li RWB LWB MF'],
    ['Amy Li full forward', 'Amy Li FF'],
    ['Full back - Amy Li', 'Amy Li FB'],
    ['GK Amy Li', 'Amy Li GK'],
    ['Mac Giolla, Seán', 'Seán Mac Giolla'],
    ['4. Okafor, Chidi (GK)', '4 Chidi Okafor GK'],
    ['Amy, Li', 'Amy Li'],
    ['Seán Murphy (Jnr)', 'Seán Murphy (Jnr)'],
    ['Máire Lacey (Mary Lacey)', 'Mary Lacey (Máire Lacey)'],
    ['Kate Dunphy (Cáit Ní Dhonnchaidh)', 'Kate Dunphy (Cáit Ní Dhonnchaidh)'],
    ['Amy Li (Mei Li)', '? Amy Li'],
    ['Róisín Hanley (Mary Hanley)', '? Róisín Hanley'],
    ['Niamh Corrigan / Niamh Ní Chorragáin', 'Niamh Corrigan (Niamh Ní Chorragáin)'],
    ['Pat Tuohy (Manager)', '? Pat Tuohy'],
    ['a. Amy Li age 12', 'Amy Li'],
    ['Amy Li 03/04/2013', 'Amy Li'],
    ['Amy Li (can’t make Tuesdays)', 'Amy Li'],
    ['Subs - Amy Li, 7', '7 Amy Li'],
    ['Zofia Wójcik U12', '? Zofia Wójcik U12'],
  ])('%j', (line, reading) => {
    expect(readingOf(line)).toEqual([reading]);
    expect(readingOf(`Mia Igoe\nTara Furey\n${line}`)).toEqual(['Mia Igoe', 'Tara Furey', reading]);
  });
});

test('a team message keeps its players and holds back its chat', () => {
  const message = `Hi all, team for Saturday v Ballyduff 🏐
Throw in 11am, meet at the pitch

1. Aoife Brannock
2) Niamh Corrigan

*Subs*
Amy Li, Mia Igoe

Manager: Pat Tuohy
Thanks
Nuala`;
  expect(readingOf(message)).toEqual([
    ...['1 Aoife Brannock', '2 Niamh Corrigan', 'Amy Li', 'Mia Igoe'],
    ...['? Throw in 11am, meet at the pitch', '? Pat Tuohy', '? Thanks', '? Nuala'],
  ]);
});

test.each(['Girls, here is the team', 'Hi all, names please', 'Kilmorna', 'Sent from my iPhone'])(
  '%j above a list is no player and no heading of a table',
  (line) => {
    const reading = readingOf(`${line}\nAmy Li, Mia Igoe\nTara Furey`);
    expect(reading.filter((one) => !one.startsWith('?'))).toEqual([
      'Amy Li',
      'Mia Igoe',
      'Tara Furey',
    ]);
  },
);

test('copied messages lose their senders', () => {
  const chat = '[03/01/2027, 10:00:15] Nuala Tarpey: Amy Li\n03/01/2027, 10:05 - Tom: Mia Igoe';
  expect(readingOf(chat)).toEqual(['Amy Li', 'Mia Igoe']);
});

test('a heading gives its line to the players under it, until a gap or the next heading', () => {
  expect(
    readingOf(
      'BACKS (2):\nAmy Li\nMia Igoe - CB\n\nTara Furey\nGK: Úna Cregg\nEva Yore\nMentors\nPat Tuohy',
    ),
  ).toEqual([
    `Amy Li ${BACKS}`,
    'Mia Igoe CB',
    'Tara Furey',
    'Úna Cregg GK',
    'Eva Yore',
    '? Pat Tuohy',
  ]);
});

test.each([
  ['as a line for each player', ' '],
  ['as a line for each part', '\n'],
])('our own sheet is read back %s', (_, gap) => {
  const sheet = [
    'Kilmorna GAA\nFreasúra (Opponent)\nBallyduff\nImreoirí (Players)',
    ['1', 'Seán Breathnach (John Walsh)', 'Cúl báire (Goalkeeper)'].join(gap),
    ['8', 'Amy Li', 'Lár na páirce (Midfield)'].join(gap),
    'Ionadaithe (Substitutes)',
    ['16', 'Mia Igoe'].join(gap),
    "Oifigigh (Officers)\nManager\nPat Tuohy\nSíniú an Réiteora (Referee's signature)",
  ];
  expect(readingOf(sheet.join('\n'))).toEqual([
    ...['1 John Walsh (Seán Breathnach) GK', '8 Amy Li MF', '16 Mia Igoe'],
    ...['? Ballyduff', '? Pat Tuohy'],
  ]);
});

test("the screen's example is read whole, with or without its headings", () => {
  const players = ['1 Aoife Brannock (Aoife Bhreathnach) GK', '2 Niamh Corrigan RCB LCB'];
  expect(readingOf(EXAMPLE_PANEL.join('\n'))).toEqual(players);
  expect(readingOf(EXAMPLE_PANEL.slice(1).join('\n'))).toEqual(players);
});
