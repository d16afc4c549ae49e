import type { Locator } from '@playwright/test';
import { aDocument, aPlayer, aReview, exactSquad } from '../tests/builders';
import { TWELVE_SKILLS } from '../tests/seasons';
import { expect, journey } from './support/journey';
import type { Manager } from './support/manager';

const players = exactSquad(4);
const scored = aReview({ scores: { p0: { Catching: 5, Kicking: 5 } } });

const value = (manager: Manager, score: string, name: string) =>
  manager.find('radiogroup', score).getByRole('radio', { name });

const boxOf = async (found: Locator) => (await found.boundingBox())!;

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
    await manager.press(value(manager, 'Kicking for Ciara Fallon', '1'));
    await manager.choose('Skill');
    await manager.tap('Next');
    await manager.press(value(manager, 'Kicking for Aoife Brannock', '5'));

    await manager.reopen('Review');
    await manager.tap(/, Draft$/);
    await manager.tick('Scored 2 of 4');
    expect(await manager.labels(manager.find('img', /^(Catching|Kicking) for/))).toEqual([
      'Catching for Aoife Brannock: 4',
      'Kicking for Aoife Brannock: 5',
      'Catching for Ciara Fallon: 3',
      'Kicking for Ciara Fallon: 1',
    ]);
  },
);

journey(
  'quick taps on a stepper all count, its number takes none, and Undo outlasts other screens',
  async ({ manager }) => {
    await manager.startIn(aDocument({ players, reviews: [scored] }), 'Review');
    await manager.tap(/^Mid-season, /);
    const lower = manager.button(/^Lower Catching for Aoife/);
    const score = manager.find('img', /^Catching for Aoife/);
    await manager.tapQuickly(lower, lower, lower, manager.button(/^Raise Catching for Ciara/));
    await expect(manager.find('img', 'Catching for Ciara Fallon: 4')).toBeVisible();
    await manager.press(score);
    await expect(score).toHaveText('▼2');

    await manager.tap('Report', 'Back', 'Edit title and skills', 'Save review', 'Undo', 'Undo');
    await expect(score).toHaveText('3');
    await manager.tap('Edit title and skills');
    await manager.field('Skill 1').fill('Fielding');
    await manager.tap('Save review', 'Undo', 'Undo');
    await expect(score).toHaveText('▲4');
  },
);

journey(
  'names and headings stay in view and in line as a large grid scrolls and loses a skill',
  async ({ manager, page }) => {
    const reviews = [aReview({ skills: TWELVE_SKILLS })];
    await manager.startIn(aDocument({ players: exactSquad(60), reviews }), 'Review');
    await manager.tap(/^Mid-season, /);
    await page.mouse.move(250, 300);
    await page.mouse.wheel(0, 9000);
    await expect(manager.text('Zofia Varley')).toBeInViewport();
    await page.mouse.wheel(9000, 0);
    await manager.tap('Raise Positioning for Zofia Varley, now 3');
    await expect(manager.text('Positioning')).toBeInViewport();
    await expect(manager.text('Zofia Varley')).toBeInViewport();

    await manager.tap('Edit title and skills');
    await manager.doubleTap(manager.button('Remove Catching'));
    await expect(manager.button(/^Remove /)).toHaveCount(11);
    await manager.tap('Save review');
    const cell = manager.find('img', /^Kicking for /).first();
    await expect(cell).toBeInViewport();
    const [heading, score] = [await boxOf(manager.text('Kicking')), await boxOf(cell)];
    expect(Math.abs(heading.x + heading.width / 2 - score.x - score.width / 2)).toBeLessThan(2);
  },
);

journey(
  'with large text, the name stays in view, the tools stay put and no heading breaks',
  async ({ manager }) => {
    await manager.useTextSize(200);
    const skills = ['Pace', 'Communication', ...TWELVE_SKILLS.slice(2)];
    await manager.startIn(
      aDocument({ players: players.slice(0, 2), reviews: [aReview({ skills })] }),
      'Review',
    );
    await manager.tap(/^Mid-season, /);
    await expect(manager.find('radio', 'Player')).toBeChecked();
    const previous = await boxOf(manager.button('Previous'));
    await manager.tap('Next');
    expect(await boxOf(manager.button('Previous'))).toEqual(previous);
    await manager.press(value(manager, 'Positioning for Niamh Corrigan', '4'));
    await expect(manager.text('Niamh Corrigan')).toBeInViewport();
    await manager.tap('Previous');
    await expect(value(manager, 'Pace for Aoife Brannock', '3')).toBeInViewport();

    await manager.choose('Grid');
    const [short, long] = [
      await boxOf(manager.text('Pace')),
      await boxOf(manager.text('Communication')),
    ];
    expect(long.height).toBe(short.height);
  },
);

journey(
  'the count of those scored stays on one line with the views, so the grid does not move',
  async ({ manager }) => {
    const scores = Object.fromEntries(exactSquad(20).map(({ id }) => [id, { Catching: 4 }]));
    await manager.startIn(
      aDocument({ players: exactSquad(40), reviews: [aReview({ scores })] }),
      'Review',
    );
    await manager.tap(/^Mid-season, /);
    const chip = await boxOf(manager.find('checkbox', 'Scored 20 of 40'));
    expect(chip.y).toBe((await boxOf(manager.find('radio', 'Grid'))).y);
  },
);

journey('namesakes are told apart, and a deleted player cannot be scored', async ({ manager }) => {
  const twoSeans = [7, 12].map((number, at) => aPlayer(at, { nameEn: 'Seán Murphy', number }));
  const reviews = [aReview({ scores: { gone: { Catching: 5 } } })];
  await manager.startIn(aDocument({ players: twoSeans, reviews }), 'Review');
  await manager.tap(/^Mid-season, /);
  await manager.tick('Seán Murphy #12 scored');
  await expect(manager.find('img', 'Catching for (removed): 5')).toBeVisible();
  await expect(manager.button(/removed/)).toHaveCount(0);
  await manager.choose('Player');
  await manager.tap(/Choose a player$/);
  await expect(manager.find('radio', 'Seán Murphy #7, Not scored')).toBeVisible();
  await expect(manager.find('radio', 'Seán Murphy #12, Scored')).toBeVisible();
  await manager.choose('(removed), Scored');
  await expect(value(manager, 'Catching for (removed)', '1')).toBeDisabled();
});

journey('skills are renamed, reordered, added and removed', async ({ manager }) => {
  await manager.startIn(aDocument({ players, reviews: [scored] }), 'Review');
  await manager.tap(/^Mid-season, /, 'Edit title and skills');
  await manager.field('Title').fill('Summer');
  await manager.field('Skill 1').fill('constructor');
  await manager.field('Skill 2').fill('Shooting');
  await manager.tap('Remove Fitness', 'Remove Shooting');
  await expect(manager.text('Remove Shooting?')).toBeVisible();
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
    await manager.tap('Close', 'Back');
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
