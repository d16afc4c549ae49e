import { autoFill, emptyLineup } from '../src/rules';
import type { Match, Player } from '../src/types';
import { aDocument, aMatch, aPlayer, aTeam, daysFromNow, exactSquad } from '../tests/builders';
import { expect, journey } from './support/journey';
import type { Manager } from './support/manager';

const named = (players: Player[], details: Partial<Match> = {}, size?: number) =>
  aDocument({
    players,
    matches: [aMatch({ ...autoFill(emptyLineup(size), players), ...details })],
  });
const today = { date: daysFromNow(0) };
const namesIn = (labels: string[]) => labels.map((label) => label.split(', ')[2]);

async function anotherGame(manager: Manager, opponent: string): Promise<void> {
  await manager.tap('More', 'Another game today');
  await manager.field('Opponent').fill(opponent);
  await manager.tap('Pick the team');
  await expect(manager.find('heading', `v ${opponent}`)).toBeVisible();
}

journey('an 11-a-side blitz of two games goes to 9 on the day', async ({ manager }) => {
  await manager.startOnPitch(named(exactSquad(15), today, 11));
  await expect(manager.button('Three up')).toBeHidden();
  await manager.tap('More');
  await manager.choose('9');
  await expect(manager.text(/^To the bench: \S+ \S+ and \S+ \S+\.$/)).toBeVisible();
  expect((await manager.fifteen()).filter((place) => !place.includes('empty'))).toHaveLength(9);
  await manager.tap('Undo');
  expect(await manager.fifteen()).toHaveLength(11);

  await manager.tap('Redo', /^Full back, /, 'Unused place at centre back');
  await expect(manager.button(/^Centre back, number 4, /)).toBeVisible();
  await expect(manager.button(/^(Full back|Unused place)/)).toHaveCount(0);
  const team = await manager.fifteen();
  await anotherGame(manager, 'Glenroe');
  expect(await manager.fifteen()).toEqual(team);
});

journey('Fair turns rotates a three-game blitz in one tap a game', async ({ manager }) => {
  const players = Array.from({ length: 10 }, (_, at) =>
    aPlayer(at, { positions: at ? [] : ['GK'] }),
  );
  await manager.startOnPitch(named(players, today, 7));
  const starts = namesIn(await manager.fifteen());
  await anotherGame(manager, 'Glenroe');
  await manager.tap('More', /^Fair turns/);
  await expect(manager.text('3 who sat out the last game start')).toBeVisible();
  await expect(manager.button(/^Sub, .*, 1 start$/)).toHaveCount(3);
  starts.push(...namesIn(await manager.fifteen()));
  await anotherGame(manager, 'Naomh Feichín');
  await manager.tap('Fair turns');
  starts.push(...namesIn(await manager.fifteen()));
  expect(players.map(({ nameEn }) => starts.filter((name) => name === nameEn).length)).toEqual([
    3, 2, 2, 2, 2, 2, 2, 2, 2, 2,
  ]);
});

journey(
  'two subs and an injury leave the starting team for the next match',
  async ({ manager }) => {
    await manager.startOnPitch(named(exactSquad(19), today));
    const starting = await manager.fifteen();
    await manager.tap('Throw in', /^Sub, number 17/, /^Full forward, /);
    await expect(manager.text('17 on for 14')).toBeVisible();
    await manager.tap(/^Full back, /, 'Injured', 'Do that', 'Subs made: 2');
    await expect(manager.page.getByRole('dialog')).toContainText(/17 on for 14.*18 on for 3/);
    await manager.tap('Close');
    await expect(manager.button(/^Full back, number 18, /)).toBeVisible();

    await manager.tap('More', /^Take back the throw in/);
    expect(await manager.fifteen()).toEqual(starting.with(2, 'Full back, number 3, empty'));
    await manager.tap('Undo');
    await anotherGame(manager, 'Glenroe');
    expect(await manager.fifteen()).toEqual(starting.with(2, 'Full back, number 3, empty'));
  },
);

journey('a late change after printing renumbers nobody', async ({ manager }) => {
  await manager.startOnPitch(named(exactSquad(20)));
  await manager.tap('Print', 'Save PDF');
  await expect(manager.button('Renumber')).toBeVisible();
  await manager.tap('Back', /^Midfield, number 8/, 'Injured', /^Sub, number 16/);
  await expect(manager.button(/^Midfield, number 16, /)).toBeVisible();
  await expect(manager.button(/^Sub, /).first()).toHaveAccessibleName(/^Sub, number 1\d/);
  await expect(manager.text('Jerseys stay as printed.')).toBeVisible();

  await manager.tap(/^Midfield, number 16, /, 'More');
  await manager.tick(/^Captain/);
  await manager.field('Number for this match').fill('100');
  await manager.tap('Save');
  await expect(manager.text('Use a whole number from 1 to 99')).toBeVisible();
  await manager.field('Number for this match').fill('9');
  await manager.tap('Save');
  await expect(manager.text(/^Éabha Larkin takes 16/)).toBeVisible();
  await manager.tap('Renumber');
  await expect(manager.button(/^Midfield, number 8, .*, captain$/)).toBeVisible();
});

journey(
  'three starters are away in six taps, and auto-fill passes over them',
  async ({ manager }) => {
    await manager.startOnPitch(named(exactSquad(17)));
    await manager.tap(/^Full back, /, 'Away', /^Centre back, /, 'Away', /^Full forward, /, 'Away');
    await expect(manager.text('3 gaps: only 14 available.')).toBeVisible();
    await manager.tap('Auto-fill');
    await expect(manager.button(/^Not available, .*, away$/)).toHaveCount(3);
    await expect(manager.text('Only 14 available, 1 short of 15.')).toBeVisible();
    await manager.tap(/^Right corner back, /, 'Leave out', 'Auto-fill');
    await expect(
      manager.text('2 gaps: only 14 available, and Niamh Corrigan was left out.'),
    ).toBeVisible();
  },
);

journey('a hole is filled in two moves and one undo step', async ({ manager }) => {
  const players = [...exactSquad(15), aPlayer(15, { positions: ['CB'], rating: 1 })];
  players[5]!.positions = ['CB', 'FB'];
  await manager.startOnPitch(named(players));
  await manager.tap(/^Full back, /, 'Injured');
  await expect(
    manager.text('Best: R. Hanley to full back, Á. Tierney in at centre back.'),
  ).toBeVisible();
  await manager.tap('Do that');
  await expect(manager.button('Centre back, number 6, Áine Tierney')).toBeVisible();
  await manager.tap('Undo');
  await expect(manager.button('Centre back, number 6, Róisín Hanley')).toBeVisible();
});

journey(
  'a panel of 24 shows whole, and the pitch stays in view down the sideline',
  async ({ manager, page }) => {
    await page.setViewportSize({ width: 390, height: 800 });
    await manager.startOnPitch(named(exactSquad(60)));
    await manager.tap(/^Full back, /, 'Bench');
    await expect(manager.text(/^The bench is full at 15/)).toBeVisible();
    await manager.tap(/^Full back, /, 'More', 'How many to name');
    await manager.field('Starters and subs together').fill('24');
    await manager.tap('Save', 'Auto-fill');
    const subs = await manager.labels(manager.button(/^Sub, /));
    expect(subs).toHaveLength(9);
    for (const label of [...(await manager.fifteen()), ...subs])
      await expect(manager.button(label)).toBeInViewport({ ratio: 1 });

    const last = manager.button(`Not selected, ${aPlayer(58).nameEn}`);
    await page.mouse.move(190, 600);
    await expect(async () => {
      await page.mouse.wheel(0, 300);
      await expect(last).toBeInViewport({ timeout: 200 });
    }).toPass({ timeout: 15_000 });
    await manager.press(last);
    await expect(manager.button(/^Goalkeeper, /)).toBeInViewport({ ratio: 1 });
  },
);

journey('a names-only squad accepts every guess at once', async ({ manager }) => {
  const players = Array.from({ length: 15 }, (_, at) => aPlayer(at));
  await manager.startOnPitch({ ...named(players), team: aTeam({ code: 'camogie' }) });
  await manager.tap('Accept all guesses');
  await expect(manager.text('?')).toHaveCount(0);
  await manager.tap('More', 'Three up');
  await expect(manager.find('heading', 'Three up: 0 of 3')).toBeVisible();
});

journey('an empty squad is led to adding players', async ({ manager }) => {
  await manager.startOnPitch(named([]));
  await manager.tap('Add player');
  await manager.field('English name').fill('Orla Devane');
  await manager.tap('Save');
  await expect(manager.button('Not selected, Orla Devane')).toBeVisible();
});

journey('at 350% text the fixture shows, and no prompt hides the tools', async ({ manager }) => {
  await manager.useTextSize(350);
  await manager.startOnPitch(named(exactSquad(18)));
  await expect(manager.find('heading', /^v Kilmorna\s+\w+ \d+ /)).toBeInViewport();
  await manager.tap(/^Full back, /);
  for (const tool of ['Undo', 'Bench', 'Leave out', 'Away', 'Injured', 'Out'])
    await expect(manager.button(tool)).toBeInViewport({ ratio: 0.95 });
  await manager.tap('Injured');
  for (const tool of ['Undo', 'Auto-fill', 'More'])
    await expect(manager.button(tool)).toBeInViewport({ ratio: 0.95 });
});
