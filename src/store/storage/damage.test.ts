import {
  aDocument,
  aMatch,
  aReview,
  aTeam,
  CREST,
  exactSquad,
  pick,
  seeded,
  TEAM_ID,
} from '../../../tests/builders';
import { FakeStorage } from '../../../tests/fakes/storage';
import { jsonPaths, withValueAt } from '../../../tests/jsonPaths';
import { afterRestart, launch } from '../../../tests/launch';
import { aSession } from '../../../tests/sessionBuilders';
import { storedEntries } from '../../../tests/storedEntries';
import { readBackup, readStoredTeam, writeBackup, writeStoredTeam } from '../../formats';
import { autoFill, emptyLineup } from '../../rules';
import { teamKey } from './keys';

jest.useFakeTimers();
afterEach(jest.clearAllTimers);

const KEY = teamKey(1, TEAM_ID);
const players = exactSquad(16);
const whole = aDocument({
  team: aTeam({ crestUri: CREST }),
  players,
  matches: [aMatch({ ...autoFill(emptyLineup(), players), captain: 'p1' })],
  sessions: [
    aSession([['p0', 'p1'], ['p2']], { date: '2026-02-20' }),
    aSession([['p3'], ['p4']], { id: 'session2', date: '2026-02-27' }),
  ],
  reviews: [aReview({ scores: { p1: { Kicking: 5 } } })],
});

function damagedAt(path: string, value: unknown): FakeStorage {
  const storage = new FakeStorage(storedEntries([whole]));
  storage.values.set(KEY, withValueAt(storage.values.get(KEY)!, path, value));
  return storage;
}

const badSession = (): FakeStorage => damagedAt('sessions.1.date', '2026-02-30');
const LOST_SESSION = [{ id: TEAM_ID, losses: ['the session on 2026-02-30'] }];

test('one bad session is named, and everything else opens with nothing written', async () => {
  const { state, storage } = await launch(badSession());
  expect(state().teams).toEqual([{ ...whole, sessions: [whole.sessions[0]] }]);
  expect([state().damaged, state().unreadable, storage.writes]).toEqual([LOST_SESSION, [], []]);
});

test.each([
  ['players.1.rating', 9, 'the rating of Niamh Corrigan'],
  ['players.1.nameEn', 7, 'the name of a player'],
  ['players.1.positions', ['FB', 'FB'], 'the positions of Niamh Corrigan'],
  ['matches.0.subs', ['p1'], 'the team of the match against Kilmorna'],
  ['reviews.0.createdAt', '2026-06-31T10:00:00Z', 'the date of the review Mid-season'],
  ['reviews.0.scores.p1.Pace', 4, 'the stray scores of the review Mid-season'],
  ['team.primaryColour', 'navy', 'a detail of the team'],
])('a bad %s costs only that part', async (path, value, loss) => {
  const { teams, damaged } = (await launch(damagedAt(path, value))).state();
  expect(damaged).toEqual([{ id: TEAM_ID, losses: [loss] }]);
  const { players: kept, matches, sessions, reviews, team } = teams[0]!;
  expect([kept.length, matches.length, reviews.length, team.crestUri]).toEqual([16, 1, 1, CREST]);
  expect(sessions).toEqual(whole.sessions);
});

test('a lost player leaves a gap in her matches and sessions, and her scores stay', async () => {
  const { teams, damaged } = (await launch(damagedAt('players.1.id', null))).state();
  const { matches, sessions, reviews } = teams[0]!;
  expect(damaged[0]!.losses).toEqual([
    'Niamh Corrigan',
    'the places of a lost player in matches and sessions',
  ]);
  expect(matches[0]!.slots).toEqual({ ...whole.matches[0]!.slots, RCB: null });
  expect(sessions.map(({ present }) => present)).toEqual([
    ['p0', 'p2'],
    ['p3', 'p4'],
  ]);
  expect(reviews).toEqual(whole.reviews);
});

test('whatever one value is spoilt, what opens can be backed up and restored', () => {
  const text = writeStoredTeam(whole, null);
  const random = seeded(1);
  const paths = jsonPaths(JSON.parse(text)).filter((path) => !['version', 'team'].includes(path));
  for (const path of paths) {
    const value = pick([undefined, null, 'p2', '', -1, [], {}, [null]], random);
    const { document, losses } = readStoredTeam(withValueAt(text, path, value), TEAM_ID);
    expect(readBackup(writeBackup([document], new Date())).teams).toEqual([document]);
    const count = ({ players: all, matches, sessions, reviews }: typeof whole) =>
      all.length + matches.length + sessions.length + reviews.length;
    if (count(document) < count(whole) && path.includes('.')) expect(losses).not.toEqual([]);
  }
});

test('the original text is kept at every step of a save, and across restarts', async () => {
  for (let step = 0; step < 4; step++) {
    const { appStore, storage } = await launch(badSession());
    const original = storage.values.get(KEY);
    let call = 0;
    storage.fails = () => call++ >= step;
    appStore.editTeam(TEAM_ID, { name: 'Seniors' });
    await appStore.flush();
    const next = await launch(new FakeStorage(storage.values));
    expect([...next.storage.values.values()]).toContain(original);
    expect(next.state().damaged).toEqual(LOST_SESSION);
    expect(next.state().teams[0]!.team.name).toBe(step < 2 ? 'U14 Girls' : 'Seniors');
  }
});

test.each([false, true])(
  'the original goes when it is let go (after a save: %s)',
  async (isSaved) => {
    const { appStore, storage, state } = await launch(badSession());
    if (isSaved) appStore.editTeam(TEAM_ID, { name: 'Seniors' });
    await appStore.flush();
    appStore.discardOriginal(TEAM_ID);
    await jest.advanceTimersByTimeAsync(1000);
    expect([...storage.values].join()).not.toContain('2026-02-30');
    expect(await afterRestart(storage)).toMatchObject({ teams: state().teams, damaged: [] });
  },
);

test('the original goes with its team', async () => {
  const { appStore, storage } = await launch(badSession());
  appStore.editTeam(TEAM_ID, { name: 'Seniors' });
  await appStore.flush();
  appStore.deleteTeam(TEAM_ID);
  await appStore.flush();
  expect([...storage.values.keys()]).toEqual(['index']);
});
