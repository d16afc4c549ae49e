import {
  aDocument,
  aMatch,
  aReview,
  aTeam,
  CREST,
  exactSquad,
  TEAM_ID,
} from '../../tests/builders';
import { withValueAt } from '../../tests/jsonPaths';
import { aSession } from '../../tests/sessionBuilders';
import { autoFill, emptyLineup } from '../rules';
import { readBackup, readBackupFile, writeBackup } from '.';

const players = exactSquad(16);
const document = aDocument({
  team: aTeam({ crestUri: CREST }),
  players,
  matches: [aMatch(autoFill(emptyLineup(), players))],
  sessions: [aSession([['p0'], ['p1']])],
  reviews: [aReview({ scores: { p0: { Kicking: 5 }, gone: { Kicking: 1 } } })],
});
const text = writeBackup([document], new Date('2026-06-14T12:00:00Z'));

const refusal = (detail: RegExp) =>
  expect.objectContaining({ message: 'Not a backup file', detail: expect.stringMatching(detail) });

const edited = (...changes: [string, unknown][]): string =>
  changes.reduce((file, [path, value]) => withValueAt(file, path, value), text);

test("has the spec's shape", () => {
  expect(Object.keys(JSON.parse(text))).toEqual([
    'format',
    'version',
    'exportedAt',
    'teams',
    'players',
    'matches',
    'sessions',
    'reviews',
  ]);
  expect(JSON.parse(text)).toMatchObject({ format: 'squad-backup', version: 2 });
});

test('reads a file with a byte order mark, a bare base64 crest and none of the added fields', () => {
  const plain = edited(
    ['teams.0.numbering', undefined],
    ['matches.0.leftOut', undefined],
    ['sessions.0.standInKeepers', undefined],
    ['teams.0.crestUri', CREST.split(',')[1]],
  );
  expect(readBackup(`\uFEFF${plain}\r\n`).teams).toEqual([document]);
});

test.each<[string, unknown, RegExp]>([
  ['format', 'other', /not made by/],
  ['version', 3, /newer version/],
  ['version', undefined, /version is missing/],
  ['teams', ['a', 'b', TEAM_ID].map((id) => aTeam({ id })), /3 teams/],
  ['teams.1', aTeam(), /same id/],
  ['teams.0.primaryColour', 'red;}', /primaryColour.*hex colour/],
  ['teams.0.crestUri', 'https://example.org/crest.png', /crestUri.*PNG/],
  ['players.2.rating', 9, /players 3, rating.*1 to 5 \(found 9\)/],
  ['players.2.teamId', 'other', /team that is not in the file/],
  ['players.2.id', 'p1', /same id/],
  ['matches.0.date', '2026-02-30', /date/],
  ['matches.0.slots.FB', 'nobody', /Kilmorna names a player who is not in the squad/],
  ['matches.0.subs.0', 'p1', /twice/],
  ['matches.0.threeUp', ['p0', 'p1', 'p2'], /three-up/],
  ['sessions.0.present', ['p0', 'p5'], /sides/],
  ['reviews.0.createdAt', '2026-06-31T10:00:00.000Z', /createdAt: is not a time/],
  ['teams.0.createdAt', '2026-06-14 10:00 GMT', /createdAt: is not a time/],
  ['exportedAt', '2026-02-30', /exportedAt: is not a time/],
  ['reviews.0.scores.p0.Kicking', 6, /scores/],
  ['reviews.0.scores.p0.Pace', 4, /does not list/],
])('refuses a wrong %s', (path, value, cause) => {
  expect(() => readBackup(edited([path, value]))).toThrow(refusal(cause));
});

test.each([
  [text.slice(0, 500), /cut short/],
  ['', /not made by/],
  ['null', /not made by/],
  ['[1,2]', /not made by/],
])('refuses text that is no backup (%#)', (wrong, cause) => {
  expect(() => readBackup(wrong)).toThrow(refusal(cause));
});

test('refuses a file over 10 MB unread', async () => {
  const read = jest.fn();
  await expect(readBackupFile({ size: 11 * 1024 * 1024, text: read })).rejects.toEqual(
    refusal(/10 MB/),
  );
  expect(read).not.toHaveBeenCalled();
});
