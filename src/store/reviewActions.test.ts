import { aDocument, aPlayer, aReview, exactSquad, pick, seeded } from '../../tests/builders';
import { FakeStorage } from '../../tests/fakes/storage';
import { launch } from '../../tests/launch';
import { storedEntries } from '../../tests/storedEntries';
import {
  markFinal,
  progressIn,
  reportOf,
  reviewsOfPlayer,
  rosterOf,
  starOffer,
  starOffersFrom,
} from '../rules';
import { SCALE, type TeamDocument } from '../types';
import { withId } from '../utils';

const players = exactSquad(3);
const march = aReview({
  id: 'march',
  title: 'March',
  createdAt: '2026-03-01T12:00:00.000Z',
  scores: { p0: { Catching: 5, Kicking: 5, Fitness: 4 } },
});

async function inSeptember(parts: Partial<TeamDocument>) {
  const document = aDocument({ players, ...parts });
  const app = await launch(
    new FakeStorage(storedEntries([document])),
    () => new Date('2026-09-10T12:00:00Z'),
  );
  app.appStore.openTeam(document.team.id);
  const review = (id: string) => withId(app.open().reviews, id)!;
  return {
    ...app,
    review,
    names: (id: string) => rosterOf(review(id), app.open().players).map(({ name }) => name),
    /** All that a player's page says of her own scores. */
    page(playerId: string) {
      const hers = reviewsOfPlayer(app.open().reviews, playerId);
      return {
        progress: hers.map((one) => progressIn(one, hers, playerId)),
        stars: starOffer(app.open().reviews, withId(app.open().players, playerId)!)?.rating,
      };
    },
  };
}

test("opening a draft, or scoring one player, never changes another's progress or offered stars", async () => {
  for (let seed = 1; seed <= 12; seed++) {
    const random = seeded(seed);
    const { appStore, open, page } = await inSeptember({ reviews: [markFinal(march, players)] });
    for (let step = 0; step < 40; step++) {
      const { id } = pick(players, random);
      const review = pick(open().reviews, random);
      const chance = random();
      const watched = players.filter((player) => chance < 0.15 || player.id !== id);
      const before = watched.map((player) => page(player.id));
      if (chance < 0.15) appStore.createReview();
      else if (chance < 0.3) appStore.toggleConfirmed(review.id, id, 'confirm');
      else
        appStore.setScore(review.id, id, pick(review.skills, random), pick(SCALE, random), 'score');
      expect(watched.map((player) => page(player.id))).toEqual(before);
      if (random() < 0.1) appStore.markFinal(review.id);
    }
  }
});

test('a later review is compared with real scores, and not with the 3s of a draft between', async () => {
  const { appStore, page } = await inSeptember({ reviews: [markFinal(march, players)] });
  appStore.setScore(appStore.createReview()!, 'p1', 'Kicking', 4, 'score');
  expect(page('p0').stars).toBe(5);
  appStore.setScore(appStore.createReview()!, 'p0', 'Catching', 5, 'score');
  expect(page('p0').progress[0]![0]).toEqual({
    skill: 'Catching',
    score: 5,
    change: 0,
    line: [5, 5],
  });
});

test('confirming counts as scoring, and a slip that is put right does not', async () => {
  const { appStore, page } = await inSeptember({ reviews: [markFinal(march, players)] });
  const before = page('p0');
  const draft = appStore.createReview()!;
  appStore.setScore(draft, 'p0', 'Kicking', 4, 'score');
  appStore.setScore(draft, 'p0', 'Kicking', 3, 'score');
  expect(page('p0')).toEqual(before);
  appStore.toggleConfirmed(draft, 'p0', 'confirm');
  expect(page('p0').progress[0]!.map(({ change }) => change)).toEqual([-2, -2, -1]);
  appStore.toggleConfirmed(draft, 'p0', 'take back');
  expect(page('p0')).toEqual(before);
});

test('a later joiner is in an older draft only once added to it', async () => {
  const { appStore, open, review, names, page } = await inSeptember({ reviews: [march] });
  const report = reportOf(march, players);
  appStore.addPlayers([{ nameEn: 'Zara Quill' }]);
  const { id } = open().players.at(-1)!;
  appStore.setScore('march', id, 'Kicking', 5, 'score');
  expect(reportOf(review('march'), open().players)).toBe(report);
  expect(markFinal(review('march'), open().players).scores).not.toHaveProperty([id]);
  expect(names(appStore.createReview()!)).toContain('Zara Quill');

  appStore.addToReview('march', [id]);
  expect([names('march').at(-1), page(id).progress]).toEqual(['Zara Quill', []]);
  appStore.setScore('march', id, 'Kicking', 5, 'score');
  expect(page(id).progress).toHaveLength(1);
});

test('a leaver stays in past reviews, is in no new one, and is offered no stars', async () => {
  const { appStore, names, page } = await inSeptember({ reviews: [march] });
  appStore.markLeft(['p0', 'p1']);
  expect(names('march')).toHaveLength(3);
  expect(names(appStore.createReview()!)).toEqual(['Orla Devane']);
  expect([page('p0').progress.length, page('p0').stars]).toEqual([1, undefined]);
});

test("a deleted player's scores stay in a draft and cannot be changed", async () => {
  const { appStore, review, names } = await inSeptember({ reviews: [march] });
  appStore.deletePlayer('p0', 'p1');
  appStore.setScore('march', 'p0', 'Kicking', 1, 'score');
  appStore.toggleConfirmed('march', 'p0', 'confirm');
  expect([review('march'), names('march')]).toEqual([march, ['Orla Devane', '(removed)']]);
});

test("a new review starts with the last one's skills, and a rename outlasts the review that made it", async () => {
  const { appStore, page } = await inSeptember({ reviews: [markFinal(march, players)] });
  const second = appStore.createReview()!;
  appStore.editReview(second, 'Second', [
    { name: 'Fielding', was: 'Catching' },
    { name: 'Irish', was: null },
  ]);
  const third = appStore.createReview()!;
  appStore.deleteReview(second);
  appStore.setScore(third, 'p0', 'Fielding', 4, 'score');
  expect(page('p0').progress[0]).toEqual([
    { skill: 'Fielding', score: 4, change: -1, line: [5, 4] },
    { skill: 'Irish', score: 3, change: null, line: [null, 3] },
  ]);
});

test('an old review offers no stars for a player who has been scored since', async () => {
  const { appStore, open } = await inSeptember({
    players: [aPlayer(0), aPlayer(1, { rating: 1 })],
    reviews: [march],
  });
  appStore.setScore(appStore.createReview()!, 'p0', 'Kicking', 1, 'score');
  appStore.markFinal('march');
  const offers = starOffersFrom('march', open().reviews, open().players);
  expect(offers.map(({ player, rating }) => [player.id, rating])).toEqual([['p1', 3]]);
});
