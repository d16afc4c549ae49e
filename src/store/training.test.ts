import { aDocument, aPlayer, exactSquad } from '../../tests/builders';
import { FakeStorage } from '../../tests/fakes/storage';
import { afterRestart, launch } from '../../tests/launch';
import { aSession } from '../../tests/sessionBuilders';
import { storedEntries } from '../../tests/storedEntries';
import { inconsistencyIn } from '../formats/consistency';
import type { Player, TrainingSession } from '../types';
import { sessionAt, shownTarget } from './trainingActions';

const TODAY = '2031-06-03';
const ids = (from: number, until: number) =>
  Array.from({ length: until - from }, (_, at) => `p${from + at}`);

async function atTraining(players: Player[], sessions: TrainingSession[] = []) {
  const document = aDocument({ players, sessions });
  let now = new Date(`${TODAY}T19:00:00`);
  const app = await launch(new FakeStorage(storedEntries([document])), () => now);
  const { appStore, state, open } = app;
  const reopen = () => {
    appStore.openTeam(document.team.id);
    appStore.enterUndoScope('Training');
  };
  reopen();
  const target = () => shownTarget(state());
  return {
    ...app,
    reopen,
    target,
    shown: () => sessionAt(open(), target()),
    tick: (id: string, isHere: boolean) => appStore.setTicks(target(), [id], isHere, 'tick'),
    setClock(time: string) {
      now = new Date(time);
      appStore.refreshToday();
    },
  };
}

describe('at midnight', () => {
  test.each(['2031-06-04T00:01:00', '2031-06-10T19:00:00'])(
    'a tap changes the session that was on screen, though it is now %s',
    async (time) => {
      const { appStore, open, reopen, target, shown, setClock } = await atTraining(exactSquad(8));
      appStore.split(target());
      reopen();
      const [drawn, playerId] = [target(), shown().sides[0]![0]!];
      setClock(time);
      appStore.moveAcross(drawn, [{ playerId, to: 1 }], 'move');
      expect(open().sessions.map(({ date, sides }) => [date, sides[1]!.length])).toEqual([
        [TODAY, 5],
      ]);
      expect(inconsistencyIn(open())).toBeNull();
    },
  );

  test('the session in use stays on the tab, with its history, until the next night', async () => {
    const { appStore, target, shown, setClock } = await atTraining(exactSquad(8));
    appStore.split(target());
    const first = shown();
    appStore.split(target());
    setClock('2031-06-04T00:00:10');
    expect([appStore.undo(), shown()]).toEqual(['Re-split', first]);
    setClock('2031-06-05T19:00:00');
    expect(shown()).toMatchObject({ date: '2031-06-05', sides: [] });
  });
});

describe("one visit to Who's here", () => {
  const squad = ids(0, 21).map((_, at) => aPlayer(at));
  const tenASide = () =>
    aSession([ids(0, 10), ids(10, 20)], { date: TODAY, standInKeepers: ['p3'] });

  test.each(['p1', 'p15'])('keeps 10 v 10 when one arrives and then %s leaves', async (leaver) => {
    const { appStore, target, shown, tick } = await atTraining(squad, [tenASide()]);
    appStore.setAmending(target(), true);
    tick('p20', true);
    tick(leaver, false);
    expect(shown().sides.map(({ length }) => length)).toEqual([10, 10]);
  });

  test('puts those who are ticked again back where they were, even on the next visit', async () => {
    const { appStore, target, shown, tick } = await atTraining(squad, [tenASide()]);
    appStore.setAmending(target(), true);
    ['p3', 'p4', 'p15'].forEach((id) => tick(id, false));
    tick('p15', true);
    appStore.setAmending(target(), false);
    appStore.setAmending(target(), true);
    ['p4', 'p3'].forEach((id) => tick(id, true));
    expect(shown()).toEqual(tenASide());
  });

  test('moves nobody whom an earlier visit placed', async () => {
    const { appStore, target, shown, tick } = await atTraining(squad, [tenASide()]);
    appStore.setAmending(target(), true);
    tick('p20', true);
    const side = shown().sides.findIndex((one) => one.includes('p20'));
    appStore.setAmending(target(), false);
    appStore.setAmending(target(), true);
    tick(shown().sides[1 - side]![0]!, false);
    expect(shown().sides[side]).toContain('p20');
  });

  test('can untick everyone, which one Undo takes back', async () => {
    const { appStore, target, shown } = await atTraining(squad, [tenASide()]);
    appStore.setAmending(target(), true);
    appStore.setTicks(target(), ids(0, 21), false, 'none');
    expect(shown()).toMatchObject({ present: [], sides: [], standInKeepers: [] });
    appStore.undo();
    expect(shown()).toEqual(tenASide());
  });

  test('ends when the tab is left', async () => {
    const { appStore, state, target } = await atTraining(squad, [tenASide()]);
    appStore.setAmending(target(), true);
    appStore.leaveTraining();
    expect(state().isAmending).toBe(false);
  });
});

describe('the tab', () => {
  const lastWeek = aSession([ids(0, 2), ids(2, 4)], { id: 'lastweek', date: '2031-05-27' });

  test("shows tonight's teams after a restart, whatever sessions were started since", async () => {
    const { appStore, open, reopen, target, shown, tick } = await atTraining(exactSquad(8));
    appStore.split(target());
    const tonight = shown();
    appStore.openBlankSession();
    tick('p0', false);
    appStore.openBlankSession();
    appStore.setSessionDate(target(), '2031-06-10');
    appStore.split(target());
    expect([open().sessions.length, shown().date]).toEqual([3, '2031-06-10']);
    reopen();
    expect(shown()).toBe(tonight);
  });

  test('keeps a session on screen when it is given another date', async () => {
    const { appStore, target, shown, tick } = await atTraining(exactSquad(8));
    tick('p0', false);
    appStore.setSessionDate(target(), '2031-06-01');
    expect(shown()).toMatchObject({ date: '2031-06-01', present: ids(1, 8) });
  });

  test('puts a past session away when it is left, so the next tick is for tonight', async () => {
    const { appStore, open, tick } = await atTraining(exactSquad(8), [lastWeek]);
    appStore.openSession(lastWeek.id);
    appStore.leaveTraining();
    tick('p0', false);
    expect(open().sessions).toMatchObject([lastWeek, { date: TODAY }]);
  });

  test("copies a past session's ticks, less those who are injured or have left", async () => {
    const players = [aPlayer(0), aPlayer(1, { status: 'injured' }), aPlayer(2, { leftOn: TODAY })];
    const { appStore, open, target } = await atTraining(
      [...players, aPlayer(3), aPlayer(4)],
      [lastWeek],
    );
    appStore.copyTicks(target(), lastWeek.id);
    expect(open().sessions).toMatchObject([
      lastWeek,
      { date: TODAY, present: ['p0', 'p3'], sides: [] },
    ]);
  });
});

test('the number of sides is remembered, and changing it splits again as one step', async () => {
  const { appStore, storage, target, shown } = await atTraining(exactSquad(13));
  appStore.setSideCount(target(), 3);
  appStore.split(target());
  const inThree = shown();
  appStore.setSideCount(target(), 4);
  expect([inThree.sides.length, shown().sides.length]).toEqual([3, 4]);
  expect([appStore.undo(), shown()]).toEqual(['Split into 4 teams', inThree]);
  await appStore.flush();
  expect((await afterRestart(storage)).teams[0]!.team.sideCount).toBe(4);
});
