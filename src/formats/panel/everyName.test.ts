import { pick, seeded } from '../../../tests/builders';
import { previewOf } from '../../../tests/panelReading';
import { MAX_NAME } from '../../types';
import { Refusal, shuffled } from '../../utils';

// Half of the first names are ones that the reader has never heard of.
const FIRST =
  'Aoife,Seán,Mary Kate,Tadhg,Úna,Orla,Cian,Róisín,Zofia,Chidi,Oksana,Ultán,Priya,Mateusz,TJ,Aoibhín'.split(
    ',',
  );
const LAST =
  'Brannock,O’Dea,McHugh,Mac Giolla,Ó hEochaidh,de Búrca,Wójcik,Li,Cusack-Hynes,Okafor,Ward,van der Berg,Ní Bhriain,Hall,Nair,Power'.split(
    ',',
  );

interface Typed {
  first: string;
  last: string;
  name: string;
  number: number;
}

type Form = (squad: Typed[], any: <Item>(...items: Item[]) => Item) => string;

const lines = (squad: Typed[], line: (one: Typed) => string): string => squad.map(line).join('\n');
const names = (squad: Typed[], gap = ', '): string => squad.map(({ name }) => name).join(gap);

function inGroups<Item>(items: Item[], size: number): Item[][] {
  return items.length === 0 ? [] : [items.slice(0, size), ...inGroups(items.slice(size), size)];
}

const FORMS: Record<string, Form> = {
  'a bare list': (squad, any) => names(squad, any('\n', '\r\n', '\n\n', ',\n')),
  'one line': (squad, any) => names(squad, any(', ', ',', '; ', '\t', ' / ', ' | ')),
  'a few to a line': (squad, any) => {
    const gap = any(', ', '; ', '   ', '\t', ',');
    return inGroups(squad, any(2, 3, 4))
      .map((some) => names(some, gap))
      .join('\n');
  },
  'a team message': (squad, any) => {
    const mark = any('. ', '.', ') ', ' ', ' - ');
    const line = ({ name, number }: Typed) =>
      `${number}${mark}${name}${any('', '', ' (C)', ' (GK)', ' ✅', ' - full back', ', midfield')}`;
    const title = any('Kilmorna U14s', '*Team for Saturday* 🏐', 'Panel:');
    return `${title}\n${lines(squad.slice(0, 3), line)}\n\n${any('Subs:', '*SUBS*')}\n${lines(squad.slice(3), line)}`;
  },
  'lines of the pitch': (squad, any) =>
    inGroups(squad, 3)
      .map(
        (some) =>
          any('Backs', 'Forwards', 'Midfield', 'Subs') +
          any(`: ${names(some)}`, `\n${names(some, '\n')}`),
      )
      .join('\n'),
  'surnames first': (squad, any) => {
    const quote = any('', '"');
    return (
      any('', 'Name\n') + lines(squad, ({ first, last }) => `${quote}${last}, ${first}${quote}`)
    );
  },
  'a table': (squad, any) => {
    const gap = any(',', ';', '\t', ', ');
    const headings = any('No,Name,Position\n', 'PlayerNumber,PlayerName,Pos1\n', '');
    return (
      headings +
      lines(squad, ({ name, number }) => `${number},${name},${any('FB', 'Goalie', '', '-')}`)
    ).replaceAll(',', gap);
  },
  'a membership export': (squad) =>
    `identifier,Forename,Surname,Irish Forename,Irish Surname,gender\n${lines(squad, ({ first, last, number }) => `90${number},${first},${last},,,FEMALE`)}`,
  'two blocks': (squad, any) =>
    any('No,Name,,No,Name\n', '') +
    inGroups(squad, 2)
      .map((two) => two.map(({ name, number }) => `${number},${name}`).join(',,'))
      .join('\n'),
  "a form's replies": (squad, any) =>
    `Timestamp,Your name,${any("Child's name", 'Name of player')}\n${lines(squad, ({ name, last }) => `03/01/2027 10:00,Nuala ${last},${name}`)}`,
};

const SQUADS = 25;

test.each(Object.entries(FORMS))(
  'every name in %s is added or listed, and few are doubted',
  (_, form) => {
    const random = seeded(18);
    let [total, doubted] = [0, 0];
    for (let round = 0; round < SQUADS; round++) {
      const lasts = shuffled(LAST, random);
      const squad = shuffled(FIRST, random)
        .slice(0, 2 + Math.floor(random() * 14))
        .map((first, at) => ({
          first,
          last: lasts[at]!,
          name: `${first} ${lasts[at]}`,
          number: at + 1,
        }));
      const text = form(squad, (...items) => pick(items, random));
      const { added, skipped } = previewOf(text);
      const found = [...added.map(({ nameEn }) => nameEn), ...skipped.map(({ name }) => name)];
      expect({ text, names: found.sort() }).toEqual({
        text,
        names: squad.map(({ name }) => name).sort(),
      });
      total += squad.length;
      doubted += skipped.length;
    }
    expect(doubted / total).toBeLessThan(0.02);
  },
);

test('any jumble gives players that can be stored, or a refusal', () => {
  const PIECES = [
    ...FIRST,
    ...LAST,
    ...'Name|Subs|Backs|GK|No|Position 2|Rating|Irish name|and|N/A|7|12.|✅'.split('|'),
  ];
  const MARKS = [...'   \n\n\n,,;:\t()"-/*.&?', ', ', ' - '];
  const random = seeded(7);
  for (let round = 0; round < SQUADS * 10; round++) {
    const text = Array.from({ length: 1 + random() * 30 }, () =>
      pick(random() < 0.5 ? PIECES : MARKS, random),
    ).join('');
    let added;
    try {
      added = previewOf(text).added;
    } catch (error) {
      expect({ text, error }).toEqual({ text, error: expect.any(Refusal) });
    }
    for (const { nameEn, nameGa } of added ?? []) {
      const isStorable = [nameEn, nameGa ?? 'none'].every(
        (name) =>
          name.length <= MAX_NAME &&
          /^\S(.*\S)?$/.test(name) &&
          /\p{L}/u.test(name) &&
          !/[\d,;:]/.test(name),
      );
      expect({ text, isStorable }).toEqual({ text, isStorable: true });
    }
  }
});
