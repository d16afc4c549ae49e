import { markFinal } from '../src/rules';
import { aDocument, aReview, aTeam, exactSquad } from '../tests/builders';
import { expect, journey } from './support/journey';
import type { Manager } from './support/manager';

/** Aoife has 3 stars, Niamh 4 and Orla 5. */
const players = exactSquad(3);
const march = aReview({
  title: 'March',
  createdAt: '2026-03-01T12:00:00.000Z',
  scores: { p0: { Catching: 5, Kicking: 5, Fitness: 4 }, p1: { Catching: 2 } },
});

const score = (manager: Manager, subject: string, name: string) =>
  manager.press(manager.find('radiogroup', subject).getByRole('radio', { name }));

const skillLines = (manager: Manager) => manager.labels(manager.find('img', /squad average/));

journey(
  'three reviews with a joiner, a leaver, a renamed skill and an abandoned draft',
  async ({ manager, page }) => {
    await page.clock.setFixedTime('2026-05-02T12:00:00Z');
    await manager.startIn(aDocument({ players, reviews: [march] }), 'Review');

    // March is finished, and its stars are taken, undone and taken again.
    await manager.tap('New review', /^Finish March, .*2 of 3 scored/);
    await manager.tick('Orla Devane scored');
    await expect(manager.find('checkbox', 'Scored 3 of 3')).toBeVisible();
    await manager.tap('Report', 'Mark final');
    await manager.answer('Mark final');
    const offers = [
      'Aoife Brannock, Up from 3 to 5 stars',
      'Niamh Corrigan, Down from 4 to 3 stars',
      'Orla Devane, Down from 5 to 3 stars',
    ];
    expect(await manager.labels(manager.find('checkbox', /stars$/))).toEqual(offers);
    await manager.tap('Change 3 players', 'Undo', 'Update stars');
    await manager.tick(offers[1]!);
    await manager.tap('Change 2 players', 'Back', 'Back');

    // May's is abandoned after one score.
    await manager.tap('New review', 'Lower Catching for Orla Devane, now 3');

    await page.clock.setFixedTime('2026-09-10T12:00:00Z');
    await manager.reopen();
    await manager.tap(/^Orla Devane/, 'Edit player', 'Delete player');
    await manager.answer('Mark as left');
    await manager.tap('Add player');
    await manager.field('English name').fill('Zara Quill');
    await manager.tap('Save');

    await manager.tab('Review');
    await manager.tap('New review', 'Start a new review', 'Edit title and skills');
    await manager.field('Skill 1').fill('Fielding');
    await manager.tap('Save review');
    await manager.choose('Skill');
    await expect(manager.text(/^was /)).toHaveText(['was 5', 'was 2']);
    await score(manager, 'Fielding for Aoife Brannock', '4');
    await score(manager, 'Fielding for Niamh Corrigan', '4');
    await manager.tap('Next');
    await score(manager, 'Kicking for Aoife Brannock', '5');
    await score(manager, 'Kicking for Niamh Corrigan', '4');
    await score(manager, 'Kicking for Zara Quill', '5');
    await manager.tap('Report', 'Mark final');
    await manager.answer('Mark final');
    expect(await manager.labels(manager.find('checkbox', /stars$/))).toEqual([
      'Aoife Brannock, Down from 5 to 4 stars',
      'Zara Quill, Up from 3 to 4 stars',
    ]);
    await manager.tap('Close');
    await expect(manager.text(/^This review covers/)).toHaveText(
      `This review covers 3 players and 3 skills.
    The squad's strongest skill is kicking, with an average of 4.7 out of 5. The weakest skill is fitness, with an average of 3.0.
    Nobody scored 5 in two or more skills.
    Nobody scored 1 in two or more skills.
    Since March, for the 2 players scored in both reviews, Fielding rose by 0.5 and kicking by 0.5, while fitness fell by 0.5.
    Niamh Corrigan improved most, by 1.0 on average.`,
    );

    await manager.reopen();
    await manager.tap(/^Aoife Brannock/);
    expect(await skillLines(manager)).toEqual([
      'Fielding: 4, squad average 3.7, down 1',
      'Kicking: 5, squad average 4.7, no change',
      'Fitness: 3, squad average 3.0, down 1',
    ]);
    await manager.tap('Earlier review');
    expect((await skillLines(manager))[0]).toBe('Catching: 5, squad average 3.3');
    await manager.tap('Set to 4 stars');
    await expect(manager.find('radio', '4 stars')).toBeChecked();
    await manager.tap('Undo');
    await expect(manager.find('radio', '5 stars')).toBeChecked();

    await manager.tap('Back', /^Zara Quill/);
    expect((await skillLines(manager))[1]).toBe('Kicking: 5, squad average 4.7');
    await expect(manager.button('Earlier review')).toHaveCount(0);

    // May still holds Orla, and holds Zara only once she is added.
    await manager.tap('Back');
    await manager.tab('Review');
    await manager.tap(/^May 2026 review, .*1 of 3 scored/);
    await expect(manager.find('img', 'Catching for Orla Devane: 2')).toBeVisible();
    await manager.tap('1 joined later', 'Add 1 player', 'Raise Catching for Zara Quill, now 3');
    await expect(manager.find('checkbox', 'Scored 2 of 4')).toBeVisible();
  },
);

journey(
  'a new skill is marked on a player’s page, and Hide ratings hides all of it',
  async ({ manager }) => {
    const june = aReview({
      id: 'june',
      skills: ['Catching', 'Irish'],
      scores: { p0: { Catching: 5 } },
    });
    const reviews = [markFinal(march, players), june];
    await manager.startIn(aDocument({ players, reviews }));
    await manager.tap(/^Aoife Brannock/);
    await expect(manager.find('img', /^Catching: 5/)).toContainText('no change');
    await expect(manager.find('img', /^Irish: 3/)).toContainText('New skill');

    await manager.startIn(aDocument({ team: aTeam({ hidesRatings: true }), players, reviews }));
    await manager.tap(/^Aoife Brannock/);
    await expect(manager.button('Edit player')).toBeVisible();
    await expect(manager.text(/Catching|stars|scores/)).toHaveCount(0);
  },
);
