import { previewOf, readingOf } from '../../../tests/panelReading';
import { nameCase } from './nameCase';
import { previewImport } from './readPanel';

test.each([
  ['SEÁN Ó HEOCHAIDH', 'Seán Ó hEochaidh'],
  ['Emma NÍ hÓGÁIN', 'Emma Ní hÓgáin'],
  ['SEÁN MAC AN TSAOIR', 'Seán Mac an tSaoir'],
  ["pj o'dea", "PJ O'Dea"],
  ['Aoife McHUGH', 'Aoife McHugh'],
  ['Dónal Cusack-HYNES', 'Dónal Cusack-Hynes'],
  ['Aoife brannock', 'Aoife Brannock'],
  ['Amy LI', 'Amy Li'],
])('%s gets the capitals of %s', (typed, name) => expect(nameCase(typed)).toBe(name));

test('names from anywhere are added as they are, without a doubt', () => {
  const names =
    `Seán Óg Ó hAilpín, TJ Yore, Joost van der Berg, Maria José da Silva Santos, Nguyen Van An,
    Muhammad Al-Hassan, Łukasz Żak, Žofie Černá, João Gonçalves, Zoë D’Arcy, Олена Коваль, 李明, Ji-woo Kim,
    Liam St John, Will Power, Junior Adeyemi, Chidi, Aoife B., Tom "Bubbles" Yore`.split(/,\s+/);
  expect(readingOf(names.join('\n'))).toEqual(names);
});

test.each([
  ['Irish forename', 'Kate,Dunphy,Cáit Ní Dhonnchaidh', 'Cáit Ní Dhonnchaidh'],
  ['Irish forename', 'John,Walsh,Seán Breathnach', 'Seán Breathnach'],
  ['Irish forename', 'JP,Yore,Seán Pól', 'Seán Pól Yore'],
  ['Irish name', 'Mary Kate,Lacey,Máire Cáit', 'Máire Cáit Lacey'],
  ['Irish name', 'Liam,Russell,Liam Ruiséal', 'Liam Ruiséal'],
  ['Irish name', 'Kate,Dunphy,Ní Dhonnchaidh', 'Kate Ní Dhonnchaidh'],
  ['Irish name', 'Olena,Koval,?', null],
])('under "%s", %s has the Irish name %s', (heading, row, nameGa) => {
  expect(previewOf(`First name,Surname,${heading}\n${row}`).added[0]!.nameGa).toBe(nameGa);
});

describe.each([
  ['Macintosh', [0x87, 0x8e, 0x92, 0x97, 0x9c, 0xe7, 0x83, 0xee, 0xf2, 0xd5]],
  ['MS-DOS', [0xa0, 0x82, 0xa1, 0xa2, 0xa3, 0xb5, 0x90, 0xe0, 0xe9, 0x27]],
])("Excel's %s CSV", (_, codes) => {
  const saved = (text: string) =>
    Uint8Array.from(text, (letter) => codes['áéíóúÁÉÓÚ’'.indexOf(letter)] ?? letter.charCodeAt(0));

  test.each([
    ...[
      'Seán Yore',
      'Sinéad Yore',
      'Oisín Yore',
      'Ruairí Yore',
      'Dónal Yore',
      'Lúc Yore',
      'Síle Yore',
    ],
    ...[
      'Áine Yore',
      'Éabha Yore',
      'Úna Yore',
      'Tom Ó Briain',
      'Eva Ní Bhriain',
      'Tom O’Sé',
      'Éabha',
    ],
  ])('holds back %s, in either column', (name) => {
    for (const row of [`${name},`, `Tom Hynes,${name}`]) {
      const { added, skipped } = previewImport(saved(`Name,Irish name\rAmy Li,\r${row}\r`), []);
      expect(added).toHaveLength(1);
      expect(skipped[0]!.reason).toMatch(/CSV UTF-8/);
    }
  });
});

test.each(['Se?n Yore', 'SeÃ¡n Yore', 'amy@club.ie', 'Amy L1', '=SUM(A1)', 'Amy Li / Mia'])(
  '%s is held back',
  (name) =>
    expect(previewOf(`Name,No\n${name},1`)).toMatchObject({ added: [], skipped: [{ row: 2 }] }),
);
