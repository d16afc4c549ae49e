import { aMatch, aPlayer, aTeam } from '../../tests/builders';
import { emptyLineup } from '../rules';
import { sheetWarnings, teamSheet, teamSheetHtml } from '.';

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
    expect(starters.lines[0]).toEqual({ number: '1', name, position });
    expect(subs).toEqual({
      heading,
      lines: [{ number: '16', name: 'Niamh Corrigan', position: '' }],
    });
  },
);

test('warns of empty slots, missing Irish names and repeated numbers', () => {
  expect(sheetWarnings(aTeam({ numbering: 'squad' }), match, players, 'ga')).toEqual([
    '14 positions are empty.',
    'No Irish name for Niamh Corrigan, so the English is used.',
    'More than one player wears 7.',
  ]);
});

test('every piece of typed text is escaped', () => {
  const typed = '"></title><img src=x>&';
  const team = aTeam({ name: typed, clubName: typed, officers: [{ role: typed, name: typed }] });
  const named = players.map((player) => ({ ...player, nameEn: typed, nameGa: `${typed}!` }));
  const html = teamSheetHtml(
    teamSheet(team, { ...match, opponent: typed, competition: typed }, named, 'both'),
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
