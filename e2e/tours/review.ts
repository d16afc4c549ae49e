import { markFinal } from '../../src/rules';
import { aPlayer, aReview, daysFromNow } from '../../tests/builders';
import { awkwardTeam } from './awkwardTeam';
import type { Tour } from './tour';

/** Aoife has six reviews, Niamh two and a joiner none. The draft has long skills, one of them new. */
function reviewedTeam() {
  const team = awkwardTeam();
  const [spring, draft] = team.reviews;
  const older = [2, 1, 3, 4].map((score, at) =>
    markFinal(
      aReview({
        id: `older${at}`,
        title: `Review ${at + 1}`,
        createdAt: `2025-0${2 * at + 1}-01T10:00:00.000Z`,
        scores: { p0: { Catching: score, Kicking: 6 - score } },
      }),
      team.players.slice(0, 1),
    ),
  );
  const skills = [
    'Catching',
    'Communication',
    'Kicking',
    'Fitness',
    'Reading a game under pressure',
  ];
  return {
    ...team,
    players: [...team.players, aPlayer(30, { joinedOn: daysFromNow(0) })],
    reviews: [...older, spring!, { ...draft!, skills }],
  };
}

export const reviewTour: Tour = async ({ manager, visit, look }) => {
  await manager.startIn(reviewedTeam());
  for (const [name, player] of [
    ['six', /^Aoife Brannock/],
    ['two', /^Caoilfhionn/],
    ['one', /^Orla Devane/],
  ] as const) {
    await manager.tap(player);
    await manager.find('img', /^Fitness: /).scrollIntoViewIfNeeded();
    await look(`progress-${name}`);
    await manager.tap('Back');
  }

  await manager.tab('Review');
  await look('reviews');
  await visit('finish-draft', 'New review');
  await manager.tap(/^Finish Mid-season, /);
  for (const form of ['Grid', 'Skill', 'Player']) {
    await manager.choose(form);
    await look(`scoring-${form}`);
  }
  await visit('scoring-long-name', 'Next', 'Next');
  await visit('scoring-choose', /Choose a player$/);
  await visit('joined-later', 'Close', '1 joined later');
  await visit('review-setup', 'Close', 'Edit title and skills');
  await visit('report', 'Back', 'Report');
  await manager.tap('Mark final');
  await manager.answer('Mark final');
  await manager.button('Change 2 players').waitFor();
  await look('stars');
  await visit('report-final', 'Close');
  await visit('scoring-final', 'Back');
};
