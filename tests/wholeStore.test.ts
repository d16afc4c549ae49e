import { readBackup, writeBackup } from '../src/formats';
import { chooseAction } from './actions';
import { pick, seeded } from './builders';
import { FakeStorage } from './fakes/storage';
import { afterRestart, launch, launchWith } from './launch';

jest.useFakeTimers();

const HOUR = 3_600_000;
const SEEDS = Number(process.env.SEEDS ?? 6);

test.each(Array.from({ length: SEEDS }, (_, at) => at + 1))(
  'whatever is done, and however the clock moves between drawing and acting, the backup restores to the same data (seed %i)',
  async (seed) => {
    const random = seeded(seed);
    jest.setSystemTime(new Date('2026-10-20T21:00:00Z'));
    const app = await launch(new FakeStorage());
    const { appStore, state } = app;
    let checked = state().teams;
    for (let step = 0; step < 200; step++) {
      const act = chooseAction(app, random);
      if (random() < 0.15) {
        jest.setSystemTime(Date.now() + pick([5, 24, 24, 24 * 9, -24], random) * HOUR);
        if (random() < 0.5) appStore.refreshToday();
      }
      act();
      const { teams, refusal } = state();
      if (refusal) throw new Error(`Step ${step}, ${act}: ${refusal.headline}. ${refusal.detail}`);
      if (teams !== checked)
        expect(readBackup(writeBackup(teams, new Date())).teams).toEqual(teams);
      checked = teams;
    }
    await appStore.flush();
    expect(await afterRestart(app.storage)).toMatchObject({ damaged: [], unreadable: [] });
    const newPhone = await launchWith();
    await newPhone.appStore.restore(readBackup(writeBackup(checked, new Date())).teams);
    expect((await afterRestart(newPhone.storage)).teams).toEqual(checked);
  },
);
