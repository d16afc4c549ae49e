import { aDocument, aMatch, daysFromNow, exactSquad } from '../../tests/builders';
import { afterRestart, launchWith } from '../../tests/launch';
import { autoFill, emptyLineup, placeOf, placesIn, sizeOf, startersOf } from '../rules';
import type { Match } from '../types';

const players = exactSquad(20);
const named = (details: Partial<Match> = {}, size = 15): Match =>
  aMatch({ ...autoFill(emptyLineup(size), players), ...details });
const fixture = {
  opponent: 'Glenroe',
  date: daysFromNow(9),
  competition: '',
  venue: 'home',
} as const;

async function launchOn(...matches: Match[]) {
  const app = await launchWith(aDocument({ players, matches }));
  return { ...app, first: () => app.open().matches[0]!, last: () => app.open().matches.at(-1)! };
}

describe('a new match', () => {
  test('stores nothing that a 15-a-side manager did not ask for', async () => {
    const { appStore, storage } = await launchOn(named());
    appStore.createMatch(fixture);
    await appStore.flush();
    const stored = (await afterRestart(storage)).teams[0]!.matches[1]!;
    expect(Object.keys(stored).sort()).toEqual(Object.keys(aMatch()).sort());
    expect(stored.slots).toEqual(emptyLineup().slots);
  });

  test('keeps the size, shape, captain and panel size, but not the team or who was away', async () => {
    const { RWB, ...rest } = named({}, 11).slots;
    const slots = { ...rest, CB: RWB! };
    const { appStore, last } = await launchOn(
      aMatch({ slots, captain: 'p3', panelSize: 16, away: ['p19'] }),
    );
    appStore.createMatch(fixture);
    expect(placesIn(last().slots)).toEqual(placesIn(slots));
    expect(last()).toMatchObject({ captain: 'p3', panelSize: 16, subs: [] });
    expect([startersOf(last()), last().away]).toEqual([[], undefined]);
  });

  test('takes its captain from the match before it, not from a fixture far ahead', async () => {
    const { appStore, last } = await launchOn(
      named({ date: daysFromNow(-2), captain: 'p3' }),
      aMatch({ id: 'blank', date: daysFromNow(5) }),
      named({ id: 'final', date: daysFromNow(60), captain: 'p9' }),
    );
    appStore.createMatch(fixture);
    expect(last().captain).toBe('p3');
  });

  test("fits the last match's team to a smaller size, and drops nobody", async () => {
    const { appStore, first, last } = await launchOn(named());
    appStore.createMatch({ ...fixture, size: 11 }, first());
    expect([startersOf(last()).length, last().subs.length]).toEqual([11, 9]);
  });
});

test('another game keeps the day, place, starting team and absences, but not the time', async () => {
  const day = { competition: 'Blitz', venue: 'neutral', ground: 'Páirc Mhuire' } as const;
  const { appStore, first, last } = await launchOn(named({ ...day, time: '10:30' }, 11));
  appStore.setAway('match001', first().subs[0]!, true, 'away');
  appStore.throwIn('match001');
  appStore.movePlayers('match001', [[first().subs[0]!, { kind: 'slot', slot: 'RCB' }]], 'sub');
  appStore.anotherGame('match001', 'Glenroe');
  const { date, slots, subs, away } = first();
  expect(last()).toMatchObject({ ...day, opponent: 'Glenroe', date, slots, subs, away });
  expect([last().time, last().play]).toEqual([undefined, undefined]);
});

test('an edit changes only what it is given, as one undo step', async () => {
  const match = named({ time: '10:30', ground: 'Páirc Mhuire', captain: 'p3' });
  const { appStore, first } = await launchOn(match);
  appStore.editMatch(match.id, { time: undefined, size: 9 });
  expect([first().time, first().ground, first().captain, sizeOf(first())]).toEqual([
    undefined,
    'Páirc Mhuire',
    'p3',
    9,
  ]);
  expect([appStore.undo(), first()]).toEqual(['Match edited', match]);
});

test('taking back an away tick returns a player to her place, unless it has been filled', async () => {
  const match = named();
  const { appStore, first } = await launchOn(match);
  const ids = ['p2', match.subs[1]!];
  for (const id of ids) appStore.setAway(match.id, id, true, 'away');
  for (const id of ids) appStore.callBack(match.id, id, placeOf(match, id), 'back');
  expect([first().slots, first().subs, first().away]).toEqual([match.slots, match.subs, undefined]);

  appStore.setAway(match.id, 'p2', true, 'away');
  appStore.fill(match.id, 'auto');
  const { slots } = first();
  appStore.callBack(match.id, 'p2', placeOf(match, 'p2'), 'back');
  expect([first().slots, first().away]).toEqual([slots, undefined]);
});

describe('an old match given a date to come', () => {
  const old = named({ date: daysFromNow(-7), threeUp: ['p12', 'p13', 'p14'] });
  const asPlayed = { ...old, updatedAt: expect.any(String) };

  async function moveAhead(match = old) {
    const app = await launchOn(match);
    app.appStore.editPlayer('p13', { status: 'injured' });
    app.appStore.editMatch(match.id, { date: daysFromNow(23) });
    return app;
  }

  test('loses whoever is unavailable now, and Undo brings them back', async () => {
    const { appStore, first } = await moveAhead();
    expect(first().slots.FF).toBeNull();
    appStore.undo();
    expect(first()).toEqual(old);
  });

  test.each([-7, -6])('gets its team back at day %d, with no history left', async (days) => {
    const { appStore, storage, open } = await moveAhead();
    appStore.editPlayer('p1', { status: 'out' });
    appStore.fill(old.id, 'auto');
    appStore.editMatch(old.id, { date: daysFromNow(24) });
    await appStore.flush();
    const { teams } = await afterRestart(storage);
    expect(teams).toEqual([open()]);

    const again = await launchWith(...teams);
    again.appStore.editMatch(old.id, { date: daysFromNow(days) });
    expect(again.open().matches).toEqual([{ ...asPlayed, date: daysFromNow(days) }]);
  });

  test('keeps its new team when it really was postponed', async () => {
    const { appStore, first } = await moveAhead();
    appStore.fill(old.id, 'auto');
    const { slots } = first();
    appStore.editMatch(old.id, { date: daysFromNow(0) });
    expect(first().slots).toEqual(slots);
  });

  test('comes back without a player who has been deleted since', async () => {
    const { appStore, first } = await moveAhead();
    appStore.deletePlayer('p13');
    expect(JSON.stringify(first())).not.toContain('"p13"');
    appStore.editMatch(old.id, { date: old.date });
    expect([first().date, startersOf(first()).length]).toEqual([old.date, 14]);
  });

  test('never loses a starting team that was thrown in', async () => {
    const { first } = await moveAhead({ ...old, play: { field: old.slots, substitutions: [] } });
    expect([first().slots, first().play?.field]).toEqual([old.slots, old.slots]);
  });
});

test("editing this morning's game keeps a player who was hurt in the next one", async () => {
  const today = daysFromNow(0);
  const { appStore, first } = await launchOn(
    named({ date: today, time: '10:00' }),
    named({ id: 'second', date: today, time: '11:00' }),
  );
  appStore.editPlayers(new Map([['p2', { status: 'injured' }]]), 'injury', 'second');
  appStore.editMatch('match001', { ground: 'Páirc Mhuire' });
  expect(first().slots.FB).toBe('p2');
});
