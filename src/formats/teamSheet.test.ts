import { aMatch, aPlayer, aTeam, exactSquad } from '../../tests/builders';
import { autoFill, emptyLineup } from '../rules';
import type { Play } from '../types';
import { teamSheet, teamSheetHtml } from '.';

const players = [
  aPlayer(0, { nameGa: 'Aoife Bhreathnach', number: 7, notes: 'Weak left', rating: 1 }),
  aPlayer(1, { number: 7 }),
];
const match = aMatch({
  date: '2026-06-14',
  slots: { ...emptyLineup().slots, GK: 'p0' },
  guessed: ['GK'],
  subs: ['p1'],
});

test.each([
  ['en', 'Aoife Brannock', 'Goalkeeper', 'Substitutes'],
  ['ga', 'Aoife Bhreathnach', 'Cúl báire', 'Ionadaithe'],
  [
    'both',
    'Aoife Bhreathnach (Aoife Brannock)',
    'Cúl báire (Goalkeeper)',
    'Ionadaithe (Substitutes)',
  ],
] as const)(
  'in %s, with English standing in for a missing Irish name',
  (language, name, position, heading) => {
    const { starters, subs } = teamSheet(aTeam(), match, players, language);
    expect(starters.lines[0]).toEqual({ number: '1', name, captain: '', position });
    expect(subs).toEqual({
      heading,
      lines: [{ number: '16', name: 'Niamh Corrigan', captain: '', position: '' }],
    });
  },
);

test.each([7, 11, 13, 15])('at %d a side it lists only the places in use', (size) => {
  const squad = exactSquad(20);
  const small = aMatch(autoFill(emptyLineup(size), squad));
  const { starters, subs } = teamSheet(aTeam(), small, squad, 'en');
  expect(starters.lines.filter(({ name }) => name)).toHaveLength(size);
  expect([...starters.lines, ...subs.lines].map(({ number }) => Number(number))).toEqual(
    squad.map((_, at) => at + 1),
  );
});

test('it gives the ground, time and captain, and never the note', () => {
  const full = {
    ...match,
    time: '10:30',
    ground: 'Páirc Mhuire',
    note: 'Meet at 10',
    captain: 'p1',
  };
  const sheet = teamSheet(aTeam(), full, players, 'ga');
  expect(sheet.facts.slice(4)).toEqual([
    { label: 'Ionad', value: 'Páirc Mhuire' },
    { label: 'Am', value: '10:30' },
  ]);
  expect(teamSheetHtml(sheet)).toContain('Niamh Corrigan <b>· Captaen</b>');
  expect(teamSheetHtml(sheet)).not.toContain('Meet');
  expect(teamSheet(aTeam(), match, players, 'ga').facts).toHaveLength(4);
});

test('namesakes are told apart', () => {
  const twins = [4, 9].map((number, at) => aPlayer(at, { nameEn: 'Mary Quinn', number }));
  const { starters, subs } = teamSheet(aTeam(), match, twins, 'en');
  expect([starters.lines[0]!.name, subs.lines[0]!.name]).toEqual([
    'Mary Quinn #4',
    'Mary Quinn #9',
  ]);
});

test('after the throw-in it still lists the starting team', () => {
  const play: Play = { field: { ...match.slots, GK: 'p1' }, substitutions: [['p1', 'p0']] };
  expect(teamSheet(aTeam(), { ...match, play }, players, 'en')).toEqual(
    teamSheet(aTeam(), match, players, 'en'),
  );
});

test.each([
  ['en', ['Manager', 'chairman', 'Physio']],
  ['ga', ['Bainisteoir', 'Cathaoirleach', 'Physio']],
  ['both', ['Bainisteoir (Manager)', 'Cathaoirleach (chairman)', 'Physio']],
] as const)('in %s the usual roles are translated, and nobody is nameless', (language, roles) => {
  const officers = [
    { role: 'Manager', name: 'Nuala Tarpey' },
    { role: 'Selector', name: ' ' },
    { role: 'chairman', name: 'Colm Furey' },
    { role: 'Physio', name: 'Tara Igoe' },
  ];
  const { lines } = teamSheet(aTeam({ officers }), match, players, language).officers;
  expect(lines.map(({ role }) => role)).toEqual(roles);
});

test('every piece of typed text is escaped', () => {
  const typed = '"></title><img src=x>&';
  const team = aTeam({ name: typed, clubName: typed, officers: [{ role: typed, name: typed }] });
  const named = players.map((player) => ({ ...player, nameEn: typed, nameGa: `${typed}!` }));
  const html = teamSheetHtml(
    teamSheet(
      team,
      { ...match, opponent: typed, competition: typed, ground: typed },
      named,
      'both',
    ),
  );
  expect(html).not.toContain('<img');
  expect(html).toContain("default-src 'none'");
});

test('nothing on the page depends on ratings, notes, injuries or guesses', () => {
  const changed = players.map((player) => ({
    ...player,
    rating: 5,
    notes: '',
    status: 'injured' as const,
  }));
  expect(teamSheet(aTeam(), { ...match, guessed: [] }, changed, 'en')).toEqual(
    teamSheet(aTeam(), match, players, 'en'),
  );
});
