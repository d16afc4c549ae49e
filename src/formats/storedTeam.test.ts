import { seeded } from '../../tests/builders';
import { FakeStorage } from '../../tests/fakes/storage';
import { launch } from '../../tests/launch';
import { anyAction } from '../../tests/actions';
import { storedBytes, writeStoredTeam } from './storedTeam';

jest.useFakeTimers();

test.each([1, 2, 3])(
  'the running size stays just above the real one through edits and restarts (seed %i)',
  async (seed) => {
    const random = seeded(seed);
    let app = await launch(new FakeStorage());
    const spare: number[] = [];
    for (let step = 1; step <= 400; step++) {
      anyAction(app, random);
      for (const document of app.state().teams)
        spare.push(storedBytes(document) - Buffer.byteLength(writeStoredTeam(document, null)));
      if (step % 100 !== 0) continue;
      await app.appStore.flush();
      app = await launch(new FakeStorage(app.storage.values));
    }
    expect(spare.length).toBeGreaterThan(100);
    expect(Math.min(...spare)).toBeGreaterThan(50);
    expect(Math.max(...spare)).toBeLessThan(300);
  },
);
