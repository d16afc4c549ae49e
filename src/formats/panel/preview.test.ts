import { readFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { aPlayer, CREST, nameAt } from '../../../tests/builders';
import expected from '../../../tests/panels/expected.json';
import { previewImport, readPanel } from '..';
import { utils, write } from '../sheetjs';
import { readPositions } from './positionWords';

const utf8 = (text: string) => new Uint8Array(Buffer.from(text));
const added = (text: string) => previewImport(utf8(text), []).added;
const plainNameAt = (at: number) =>
  nameAt(at)
    .normalize('NFD')
    .replace(/[^ -~]/g, '');
const names = (text: string) => added(text).map(({ nameEn }) => nameEn);

function workbook(...sheets: unknown[][][]) {
  const book = utils.book_new();
  for (const rows of sheets) utils.book_append_sheet(book, utils.aoa_to_sheet(rows));
  return new Uint8Array(write(book, { type: 'array', bookType: 'xlsx' }));
}

function withSheetXml(bytes: Uint8Array, change: (xml: string) => string) {
  const parts = unzipSync(bytes);
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: strToU8(change(strFromU8(parts[path]!))) }, { level: 1 });
}

interface Expected {
  added: unknown[];
  skipped?: number;
  /** It may be refused, or have rows held back, so long as nothing wrong is added. */
  doubtful?: boolean;
}

const panels = Object.entries<Expected>(expected);
const example = (name: string) =>
  previewImport(new Uint8Array(readFileSync(`tests/panels/${name}`)), []);

test.each(panels.filter(([, right]) => !right.doubtful))('%s needs no mapping', (name, right) => {
  expect(example(name).added).toEqual(right.added);
  expect(example(name).skipped).toHaveLength(right.skipped ?? 0);
});

test('a link over a whole column is passed over', () => {
  expect(example('linked-column.xlsx').added).toEqual(expected['linked-column.xlsx'].added);
});

test('a Macintosh CSV has its garbled names held back', () => {
  const preview = example('saved-as-macintosh.csv');
  expect(preview.added.map(({ nameEn }) => nameEn)).toEqual(['Orla Devane']);
  expect(preview.skipped.map(({ reason }) => reason)).toEqual(
    Array(2).fill(expect.stringMatching(/CSV UTF-8/)),
  );
});

describe('the same players as a clean file', () => {
  const CLEAN =
    'Name,Irish name,Number,Position\nSeán O’Dea,Seán Ó Deá,7,Left wing back\nÚna McHugh,,14,FF\n';
  const PLAYERS = [
    { nameEn: 'Seán O’Dea', nameGa: 'Seán Ó Deá', number: 7, positions: ['LWB'] },
    { nameEn: 'Úna McHugh', nameGa: null, number: 14, positions: ['FF'] },
  ];
  const utf16 = Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le');
  const rows = CLEAN.trim()
    .split('\n')
    .map((line) => line.split(',').map((cell) => Number(cell) || cell));
  const formatted = Array.from(
    { length: 2000 },
    (_, at) => `<row r="${at + 4}"><c r="A${at + 4}" s="0"/></row>`,
  ).join('');

  test.each<[string, string | Uint8Array]>([
    ['UTF-8', CLEAN],
    ['UTF-8 with a mark', `\uFEFF${CLEAN}`],
    ['Windows-1252', Buffer.from(CLEAN.replace('’', '\x92'), 'latin1')],
    ['UTF-16', utf16],
    ['big-endian UTF-16', Buffer.from(utf16).swap16()],
    ['semicolons', CLEAN.replaceAll(',', ';')],
    ['a sep= line', `sep=|\r\n${CLEAN.replaceAll(',', '|')}`],
    ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
    ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
    ['a title', `Players\nBallynarra, 2027\n\n${CLEAN}`],
    [
      'empty rows and columns',
      `\n,,,\n${CLEAN.replace(/^(?=.)/gm, ',').replaceAll('\n', ',,\n\n')}`,
    ],
    ['capitals', CLEAN.toUpperCase()],
    ['small letters', CLEAN.toLowerCase()],
    ['stray spaces', CLEAN.replaceAll(' ', '\u00A0 ').replaceAll(',', ' , ')],
    ['quotes after spaces', CLEAN.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ', ')],
    ['decomposed accents', CLEAN.normalize('NFD')],
    ['7.0 for 7', CLEAN.replace(',7,', ',7.0,')],
    ['no headings', CLEAN.slice(CLEAN.indexOf('\n') + 1)],
    ['a workbook', workbook(rows)],
    [
      'a workbook with a gap of 900 rows',
      workbook([...rows.slice(0, 2), ...Array(900).fill([]), rows[2]]),
    ],
    [
      'a gap of 900 rows in a workbook that gives no size',
      withSheetXml(workbook([...rows.slice(0, 2), ...Array(900).fill([]), rows[2]]), (xml) =>
        xml.replace(/<dimension[^>]*>/, ''),
      ),
    ],
    [
      'a link over the whole sheet',
      withSheetXml(workbook(rows), (xml) =>
        xml.replace(
          '</sheetData>',
          '$&<hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>',
        ),
      ),
    ],
    [
      'a claim of a million rows',
      withSheetXml(workbook(rows), (xml) => xml.replace('A1:D3', 'A1:XFD1048576')),
    ],
    ['a workbook with a second sheet', workbook(rows, [['Name'], ['Amy Li']])],
    [
      'an old .xls workbook',
      new Uint8Array(
        write(utils.book_new(utils.aoa_to_sheet(rows)), { type: 'array', bookType: 'xls' }),
      ),
    ],
    ['100,000 empty rows', CLEAN + ',,,\r\n'.repeat(100_000)],
    [
      'a note of 80,000 line ends',
      CLEAN.replace('Position', 'Position,Notes')
        .replace('back', `back,"""${'\n'.repeat(8e4)}""x"`)
        .replace('FF', 'FF,'),
    ],
    [
      'a note that opens with a quotation mark',
      CLEAN.replace('Position', 'Position,Notes').replace(
        'back',
        'back,"""Big Seán\ntakes the frees"',
      ),
    ],
    [
      'formatted but empty rows',
      withSheetXml(workbook(rows), (xml) =>
        xml.replace('A1:D3', 'A1:D2003').replace('</sheetData>', `${formatted}$&`),
      ),
    ],
  ])('%s', (_, file) => {
    expect(previewImport(typeof file === 'string' ? utf8(file) : file, [])).toMatchObject({
      added: PLAYERS,
      skipped: [],
    });
  });

  test.each(['utf8', 'latin1'] as const)('one fada at the end of a long %s file', (encoding) => {
    const text = `Name\n${Array.from({ length: 400 }, (_, at) => `${plainNameAt(at)}\n`).join('')}Seán Quill`;
    expect(previewImport(Buffer.from(text, encoding), []).added.at(-1)?.nameEn).toBe('Seán Quill');
  });
});

describe('guessing the columns', () => {
  test('ids, ages, phones and parents are passed over', () => {
    expect(
      added(
        "ID,Parent's name,Player name,Age,Year,Phone number,Membership no\n4,Mary Furey,Tara Furey,13,5,0871234567,12",
      ),
    ).toEqual([{ nameEn: 'Tara Furey', nameGa: null, number: null, positions: [] }]);
    expect(
      added('Tara Furey,13,4\nOrla Yore,12,2\nÚna Cregg,13,4').map(({ number }) => number),
    ).toEqual([null, null, null]);
  });

  test('a jersey column beats a row count', () => {
    expect(added('#,Name,Jersey\n1,Tara Furey,9')[0]!.number).toBe(9);
  });

  test.each([
    'Surname,First name\nFurey,Tara',
    'Ainm,Sloinne\nTara,Furey',
    'Name,Surname\nTara Furey,Furey',
    'Tara,Furey,GK',
    'Who,No,Pos\nTara Furey,1,GK',
    'U14 panel\n1. Tara Furey',
    '• Tara Furey',
    'Name,No\nTara Furey,1\nTotal,1',
    '```csv\nName,No\nTara Furey,1\n```',
    '# Source: club office\nTara Furey\n------',
  ])('finds the name in %j', (text) => {
    expect(names(text)).toEqual(['Tara Furey']);
  });

  test('a first line that stands apart from a bare list is held back', () => {
    expect(previewImport(utf8('Kilmorna\n\nTara Furey\nÚna Quirke'), []).skipped).toMatchObject([
      { row: 1, name: 'Kilmorna' },
    ]);
    expect(names('Zofia Igoe\n\nTara Furey\n\nÚna Quirke')).toHaveLength(3);
  });

  test('full-width digits are a number', () => {
    expect(added('Name,No\nTara Furey,１２')[0]!.number).toBe(12);
  });

  test('Ainm beside Name is the Irish name, and the English half stands in', () => {
    expect(added('Name,Ainm\nKate Dunphy,Cáit Ní Dhonnchaidh')[0]!.nameGa).toBe(
      'Cáit Ní Dhonnchaidh',
    );
    expect(added('Name,Irish forename,Irish surname\nKate Dunphy,,Ní Dhonnchaidh')[0]!.nameGa).toBe(
      'Kate Ní Dhonnchaidh',
    );
  });

  test('a column of "Player" is data, not a heading', () => {
    expect(names('Tara Furey,Player\nOrla Yore,Player')).toEqual(['Tara Furey', 'Orla Yore']);
  });

  test('a given mapping is used in place of the guess', () => {
    const bytes = utf8('Name,Nickname\nTara Furey,Taz');
    expect(previewImport(bytes, [], { ...readPanel(bytes).guess, name: 1 }).added[0]!.nameEn).toBe(
      'Taz',
    );
  });
});

test.each([
  ['Goals', 'GK'],
  ['CUL BAIRE', 'GK'],
  ['center half-back', 'CB'],
  ['Corner Backs', 'RCB LCB'],
  ['wing forward or midfielder', 'RWF LWF MF'],
  ['8 & 11; rff', 'MF CF RCF'],
  ['RCB LCB', 'RCB LCB'],
  ['fullback/DEF', 'FB RCB LCB RWB CB LWB'],
  ['14.0', 'FF'],
  ['1.5', ''],
  ['16', ''],
])('reads the position %s', (cell, positions) => {
  expect(readPositions(cell).positions.join(' ')).toBe(positions);
});

test('flags what it cannot read and keeps the player', () => {
  const { rows } = previewImport(utf8('Name,No,Pos\nTara Furey,120,GK/sweeper\nOrla Yore,2,'), []);
  expect(rows[0]).toMatchObject({
    player: { number: null, positions: ['GK'] },
    flags: ['"120" is not a number from 1 to 99', '"sweeper" is not a position'],
  });
});

test('lists duplicates by name', () => {
  const { skipped } = previewImport(
    utf8("Name,No\nsinéad o'dea,1\n\nOrla Yore,2\nORLA YORE,3\n,4"),
    [aPlayer(0, { nameEn: 'Sinéad O’Dea' })],
  );
  expect(skipped).toMatchObject([
    { row: 2, reason: "Sinéad O'Dea is already in the squad" },
    { row: 5, reason: 'Orla Yore is a duplicate of row 4' },
    { row: 6, reason: 'No name' },
  ]);
});

describe('refusals', () => {
  const many = (count: number) => [
    ['Name'],
    ...Array.from({ length: count }, (_, at) => [nameAt(at)]),
  ];
  const small = workbook(many(3));

  function passwordProtected() {
    const { CFB } = require('xlsx');
    const container = CFB.utils.cfb_new();
    CFB.utils.cfb_add(container, '/EncryptionInfo', [4, 0, 4, 0]);
    CFB.utils.cfb_add(container, '/EncryptedPackage', [1, 2, 3]);
    return new Uint8Array(CFB.write(container, { type: 'array' }));
  }

  test('500 rows are read', () => {
    expect(previewImport(workbook(many(500)), []).added).toHaveLength(500);
    expect(added(many(500).join('\n\n'))).toHaveLength(500);
  });

  test.each<[string, () => Uint8Array, RegExp]>([
    ['501 rows of text', () => utf8(many(501).join('\n')), /more than 500 rows/],
    ['50,000 rows of text', () => utf8(many(50_000).join('\n')), /more than 500 rows/],
    ['501 rows in a workbook', () => workbook(many(501)), /more than 500 rows/],

    [
      'a workbook that unpacks to 13 MB',
      () => withSheetXml(small, (xml) => xml + ' '.repeat(13 << 20)),
      /unpack to over 12 MB/,
    ],
    ['over 5 MB', () => new Uint8Array(5 * 1024 * 1024 + 1), /5 MB/],
    ['an empty file', () => new Uint8Array(), /empty/],
    ['only blank lines', () => utf8(' \n,,\n'), /empty/],
    ['only headings', () => utf8('Name,Number\n'), /no players/],
    ['a cut-short workbook', () => small.slice(0, 900), /damaged/],
    ['an unclosed quotation mark', () => utf8('Name\n"Tara Furey\nOrla Yore\n'), /row 2/],
    [
      'a quotation mark that a later one closes',
      () => readFileSync('tests/panels/unclosed-quote.csv'),
      /row 2/,
    ],
    ['over 2 MB of digits', () => utf8('1\n'.repeat(1_100_000)), /2 MB of text/],
    ['lines of digits', () => utf8('1\n'.repeat(50_000)), /more than 500 rows/],
    ['501 names on one line', () => utf8(many(501).slice(1).join(', ')), /more than 500 rows/],
    [
      'a row far below the rest',
      () => utf8(`Tara Furey${'\n'.repeat(50_001)}Amy Li`),
      /50,000 lines/,
    ],
    [
      'an .ods file',
      () =>
        new Uint8Array(
          write(utils.book_new(utils.aoa_to_sheet(many(3))), { type: 'array', bookType: 'ods' }),
        ),
      /Choose a .csv or .xlsx/,
    ],
    [
      'players on a later sheet',
      () => workbook([['Kilmorna GAA'], ['Fill in the next tab please']], [], many(3)),
      /"Sheet1", has no players. They are on "Sheet3"/,
    ],
    ['an empty first sheet', () => workbook([], many(3)), /They are on "Sheet2"/],
    ['a password', passwordProtected, /password/],
    ['a PDF', () => utf8('%PDF-1.4\n1 0 obj'), /not a table/],
    ['a photo', () => Buffer.from(CREST.split(',')[1]!, 'base64'), /not a table/],
    ['a Word document', () => zipSync({ 'word/document.xml': utf8('<w/>') }), /not a table/],
    ['a backup', () => utf8('{"format":"squad-backup"}'), /not a table/],
  ])('%s', (_, file, cause) => {
    expect(() => previewImport(file(), [])).toThrow(
      expect.objectContaining({
        message: "Couldn't read this file",
        detail: expect.stringMatching(cause),
      }),
    );
  });
});
