import { markFinal } from '../src/rules';
import { aDocument, aReview, exactSquad } from '../tests/builders';
import { TWELVE_SKILLS } from '../tests/seasons';
import { expect, journey } from './support/journey';
import type { Manager } from './support/manager';

const players = exactSquad(4);
const scored = aReview({ scores: { p0: { Catching: 5, Kicking: 5 } } });

const value = (manager: Manager, score: string, name: string) =>
  manager.find('radiogroup', score).getByRole('radio', { name });

journey(
  'scoring in each form, with Undo, a filter and a restart in mid-draft',
  async ({ manager }) => {
    await manager.startIn(aDocument({ players }), 'Review');
    await manager.tap(
      'New review',
      'Raise Catching for Aoife Brannock, now 3',
      'Lower Kicking for Orla Devane, now 3',
      'Undo',
    );
    await expect(manager.find('img', 'Kicking for Orla Devane: 3')).toBeVisible();
    await manager.choose('Player');
    await manager.tap('Next');
    await value(manager, 'Kicking for Ciara Fallon', '1').click();
    await manager.choose('Skill');
    await manager.tap('Next');
    await value(manager, 'Kicking for Aoife Brannock', '5').click();

    await manager.reopen('Review');
    await manager.tap(/, Draft$/);
    await manager.tick('Changed 2');
    expect(await manager.labels(manager.find('img', /^(Catching|Kicking) for/))).toEqual([
      'Catching for Aoife Brannock: 4',
      'Kicking for Aoife Brannock: 5',
      'Catching for Ciara Fallon: 3',
      'Kicking for Ciara Fallon: 1',
    ]);
  },
);

journey('names and headings stay in view as a large grid scrolls', async ({ manager, page }) => {
  await manager.startIn(
    aDocument({ players: exactSquad(60), reviews: [aReview({ skills: TWELVE_SKILLS })] }),
    'Review',
  );
  await manager.tap(/^Mid-season, /);
  await page.mouse.move(250, 300);
  await page.mouse.wheel(0, 9000);
  await expect(manager.text('Zofia Varley')).toBeInViewport();
  await page.mouse.wheel(9000, 0);
  await manager.tap('Raise Positioning for Zofia Varley, now 3');
  await expect(manager.text('Positioning')).toBeInViewport();
  await expect(manager.text('Zofia Varley')).toBeInViewport();
});

journey('with large text, scoring opens one player at a time', async ({ manager }) => {
  await manager.useTextSize(200);
  await manager.startIn(aDocument({ players }), 'Review');
  await manager.tap('New review');
  await expect(manager.find('radio', 'Player')).toBeChecked();
});

journey('skills are renamed, reordered, added and removed', async ({ manager }) => {
  await manager.startIn(aDocument({ players, reviews: [scored] }), 'Review');
  await manager.tap(/^Mid-season, /, 'Edit title and skills');
  await manager.field('Title').fill('Summer');
  await manager.field('Skill 1').fill('constructor');
  await manager.tap('Remove Fitness', 'Remove Kicking');
  await manager.answer('Remove');
  await manager.tap('Add skill');
  await manager.field('Skill 2').fill('Constructor');
  await manager.tap('Save review');
  await expect(manager.text('That skill is already listed')).toBeVisible();
  await manager.field('Skill 2').fill('Pace');
  await manager.tap('Move Pace up', 'Save review');

  await manager.reopen('Review');
  await manager.tap(/^Summer, /);
  expect(await manager.labels(manager.find('img', /for Aoife/))).toEqual([
    'Pace for Aoife Brannock: 3',
    'constructor for Aoife Brannock: 5',
  ]);
});

journey(
  'a final review refuses changes, and shows a deleted player as "(removed)"',
  async ({ manager, page }) => {
    await manager.startIn(aDocument({ players, reviews: [scored] }), 'Review');
    await manager.tap(/^Mid-season, /, 'Report', 'Mark final');
    await manager.answer('Mark final');
    await manager.tap('Back');
    await expect(manager.text('Final: scores cannot be changed')).toBeVisible();
    await expect(manager.button(/^(Raise|Lower|Edit)/)).toHaveCount(0);
    await manager.choose('Player');
    await expect(value(manager, 'Catching for Aoife Brannock', '1')).toBeDisabled();

    await manager.tap('Back');
    await manager.tab('Squad');
    await manager.tap(/^Aoife Brannock/, 'Edit player', 'Delete player');
    await expect(manager.text(/Their scores stay in 1 review/)).toBeVisible();
    await manager.answer('Delete');
    await expect(manager.find('radio', 'All 3')).toBeVisible();
    await manager.reopen('Review');
    await manager.tap(/^Mid-season, /);
    await expect(manager.find('img', 'Catching for (removed): 5')).toBeVisible();
    await manager.tap('Report');
    await expect(manager.text(/\(removed\) stands out/)).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Aoife');
  },
);

journey(
  "a player's page shows progress across two reviews, and offers a rating",
  async ({ manager }) => {
    const spring = markFinal(
      aReview({
        id: 'spring',
        title: 'Spring',
        createdAt: '2026-03-01T10:00:00Z',
        scores: { p0: { Fitness: 4 } },
      }),
      players,
    );
    await manager.startIn(aDocument({ players, reviews: [spring, scored] }));
    await manager.tap(/^Aoife Brannock/);
    await expect(manager.find('img', 'Catching: 5, squad average 3.5, up 2')).toBeVisible();
    await expect(manager.find('img', 'Fitness: 3, squad average 3.0, down 1')).toBeVisible();
    await expect(manager.find('img', 'Fitness: 4, squad average 3.3')).toBeVisible();
    await expect(manager.find('radio', '3 stars')).toBeChecked();
    await manager.tap('Set to 4 stars');
    await expect(manager.find('radio', '4 stars')).toBeChecked();
  },
);
