import { aDocument, aPlayer, seeded, TEAM_ID } from '../../tests/builders';
import { FakeStorage } from '../../tests/fakes/storage';
import { launch } from '../../tests/launch';
import { anyAction } from '../../tests/actions';
import { MOST_BYTES, readStoredTeam, storedBytes, writeStoredTeam } from './storedTeam';

jest.useFakeTimers();

test.each([1, 2])(
  'the running size stays just above the real one through edits and restarts (seed %i)',
  async (seed) => {
    const random = seeded(seed);
    let app = await launch(new FakeStorage());
    const spare: number[] = [];
    for (let step = 1; step <= 400; step++) {
      anyAction(app, random);
      for (const document of app.state().teams)
        spare.push(
          storedBytes(document) -
            Buffer.byteLength(JSON.stringify(JSON.parse(writeStoredTeam(document, null)))),
        );
      if (step % 100 !== 0) continue;
      await app.appStore.flush();
      app = await launch(new FakeStorage(app.storage.values));
    }
    expect(spare.length).toBeGreaterThan(100);
    expect(Math.min(...spare)).toBeGreaterThan(50);
    expect(Math.max(...spare)).toBeLessThan(300);
  },
);

test('text is stored as ASCII, and reads back as it was typed', () => {
  const document = aDocument({ players: [aPlayer(0, { notes: 'Ó’Dea 🏐 \uD83D \\u00e9' })] });
  const text = writeStoredTeam(document, null);
  expect(Buffer.byteLength(text)).toBe(text.length);
  expect(readStoredTeam(text, TEAM_ID).document).toEqual(document);
});

test('a team whose fadas would not fit as ASCII is stored plain, within the cap', () => {
  const players = Array.from({ length: 455 }, (_, at) => aPlayer(at, { notes: 'é'.repeat(2000) }));
  const document = aDocument({ players });
  const text = writeStoredTeam(document, null);
  expect(Buffer.byteLength(text)).toBeGreaterThan(MOST_BYTES - 20_000);
  expect(Buffer.byteLength(text)).toBeLessThanOrEqual(MOST_BYTES);
  expect(readStoredTeam(text, TEAM_ID).document).toEqual(document);
});
