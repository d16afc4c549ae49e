import { autoFill, emptyLineup, POSITION_FACTS } from '../src/rules';
import type { Player } from '../src/types';
import { aDocument, aMatch, aPlayer, aTeam, daysFromNow, exactSquad } from '../tests/builders';
import { expect, journey } from './support/journey';

const squad = exactSquad(18);
const unpicked = (players: Player[]) => aDocument({ players, matches: [aMatch()] });
const picked = aDocument({ players: squad, matches: [aMatch(autoFill(emptyLineup(), squad))] });
const NIAMH = 'Right corner back, number 2, Niamh Corrigan';

journey(
  'a team is typed in, picked, swapped and found again after a restart',
  async ({ manager }) => {
    await manager.start();
    await manager.tap('Create team');
    await manager.field('Team name').fill('U14 Girls');
    await manager.tap('Save team', 'Add player');
    for (const { nameEn, positions } of squad) {
      await expect(manager.field('English name')).toBeFocused();
      await manager.field('English name').fill(nameEn);
      await manager.tick(POSITION_FACTS[positions[0]!].en);
      await manager.tap('Save and add another');
    }
    await manager.tap('Back');
    await manager.tab('Match Day');
    await manager.tap('New match');
    await manager.field('Opponent').fill('Kilmorna');
    await manager.field('Date').fill('2031-06-14');
    await manager.tap('Pick the team', 'Auto-fill', /^Goalkeeper, /, /^Full forward, /);
    const team = await manager.fifteen();
    expect(team[13]).toBe('Full forward, number 14, Aoife Brannock');

    await manager.reopen('Match Day');
    await manager.tap(/^v Kilmorna, Sat 14 Jun 2031/);
    expect(await manager.fifteen()).toEqual(team);
  },
);

journey(
  'one tap fills all 15 with no guesses and 3 subs, all on a small screen',
  async ({ manager }) => {
    await manager.startOnPitch(unpicked(squad));
    await manager.tap('Auto-fill');
    const team = await manager.fifteen();
    expect(team).toHaveLength(15);
    expect(team.join()).not.toMatch(/empty|guessed/);
    await expect(manager.button(/^Sub, /)).toHaveCount(3);
    for (const label of [...team, /^Sub, number 16/, 'Auto-fill', 'Undo'])
      await expect(manager.button(label)).toBeInViewport({ ratio: 1 });
  },
);

journey('unmatched slots are guesses until touched', async ({ manager }) => {
  await manager.startOnPitch(
    unpicked(
      Array.from({ length: 15 }, (_, at) =>
        aPlayer(at, { positions: at === 0 ? ['FF'] : at < 3 ? ['RWB'] : [] }),
      ),
    ),
  );
  await manager.tap('Auto-fill');
  await expect(manager.text('?')).toHaveCount(13);
  await manager.tap(/^Goalkeeper, /, /^Full forward, /);
  await expect(manager.text('?')).toHaveCount(12);

  await manager.tap('Right corner back, number 2, Orla Devane, guessed');
  await expect(manager.text(/^Usually plays wing back/)).toBeVisible();
  await expect(manager.button(/^Right wing back, .*preferred$/)).toBeVisible();
  await manager.tap(/^Right corner back, /);
  await expect(manager.button('Right corner back, number 2, Orla Devane')).toBeVisible();
});

journey(
  'Undo reverses a swap, Redo repeats it, and leaving ends the history',
  async ({ manager }) => {
    await manager.startOnPitch(picked);
    const before = await manager.fifteen();
    await manager.tap(NIAMH, /^Full back, /);
    const swapped = await manager.fifteen();
    expect(swapped).not.toEqual(before);
    await manager.tap('Undo');
    expect(await manager.fifteen()).toEqual(before);
    await expect(manager.text('Undone: Niamh Corrigan swapped with Orla Devane')).toBeVisible();
    await manager.tap('Redo', 'Back', /^v Kilmorna/);
    expect(await manager.fifteen()).toEqual(swapped);
    await expect(manager.button('Undo')).toBeDisabled();
  },
);

journey('an injured starter moves to Not available', async ({ manager }) => {
  await manager.startOnPitch(picked);
  await manager.tap(NIAMH, 'Injured');
  await expect(manager.button('Right corner back, number 2, empty')).toBeVisible();
  await manager.tap('Not available, Niamh Corrigan, injured', 'Available');
  await expect(manager.button('Not selected, Niamh Corrigan')).toBeVisible();
});

journey(
  'a late injury is replaced in three taps, and Undo restores every match',
  async ({ manager }) => {
    await manager.startOnPitch({
      ...picked,
      matches: [
        ...picked.matches,
        { ...picked.matches[0]!, id: 'later', opponent: 'Naomh Feichín' },
      ],
    });
    await manager.tap(NIAMH, 'Injured');
    await expect(manager.text(/^Also off the team v Naomh Feichín \(/)).toBeVisible();
    await expect(manager.button(/^Sub, /).first()).toHaveAccessibleName(
      'Sub, number 17, Bláthnaid Varley, corner back, plays there',
    );
    await manager.tap(/Bláthnaid Varley/);
    await expect(manager.button('Right corner back, number 2, Bláthnaid Varley')).toBeVisible();
    await manager.tap('Undo', 'Undo');
    await expect(manager.button(NIAMH)).toBeVisible();
    await manager.tap('Back');
    await expect(manager.text('Team named')).toHaveCount(2);
  },
);

journey('every move is two taps', async ({ manager }) => {
  await manager.startOnPitch(picked);
  await manager.tap(NIAMH, NIAMH);
  await expect(manager.button('Undo')).toBeDisabled();
  await manager.tap(NIAMH, 'Bench');
  await manager.tap(/^Sub, number 19, Niamh/, /^Sub, number 16/);
  await manager.tap(/^Sub, number 16, Niamh/, 'Leave out');
  await manager.tap('Not selected, Niamh Corrigan', 'Empty place on the bench');
  await manager.tap(/^Sub, number 19, Niamh/, /^Right corner back, number 2, empty/);
  await manager.tap(/^Full back/, 'Leave out', NIAMH, 'Not selected, Orla Devane');
  await expect(manager.button('Right corner back, number 2, Orla Devane')).toBeVisible();
  await manager.tap('More', /^Clear pitch/);
  await expect(manager.text('Not selected (18)')).toBeVisible();
});

journey('three up refuses a fourth and the keeper', async ({ manager }) => {
  await manager.startOnPitch(picked);
  await manager.tap('Three up');
  for (const name of [/^Saoirse/, /^Gráinne/, /^Úna/, /^Caoimhe/]) await manager.tick(name);
  await expect(manager.page.getByRole('dialog').getByText(/^Only three can stay up/)).toBeVisible();
  await expect(manager.find('checkbox', /^Caoimhe/)).not.toBeChecked();
  await expect(manager.find('checkbox', /Goalkeeper/)).toBeDisabled();
  await manager.tap('Close');
  await expect(manager.button(/stays up$/)).toHaveCount(3);

  await manager.tap(/^Full forward, /, /^Sub, number 17/);
  await expect(manager.button(/^Full forward, .*Varley, stays up$/)).toBeVisible();
  await manager.tap(/^Full forward, /, 'Bench', /^Full back, /, 'Bench');
  await manager.reopen('Match Day');
  await manager.tap(/^v Kilmorna/);
  await expect(manager.text('Three up needs a third player.')).toBeVisible();
  await manager.tap('Choose');
  await expect(manager.page.getByRole('checkbox', { checked: true })).toHaveCount(2);
});

journey("a new match starts from the last match's team, with gaps", async ({ manager }) => {
  const players = squad.map((player): Player =>
    player.id === 'p1' ? { ...player, status: 'injured' } : player,
  );
  await manager.startOnPitch({
    ...picked,
    players,
    matches: [{ ...picked.matches[0]!, date: daysFromNow(-7) }],
  });
  const earlier = await manager.fifteen();
  expect(earlier[1]).toBe(NIAMH);
  await manager.tap('Back', 'New match');
  await manager.field('Opponent').fill('Naomh Feichín');
  await manager.tick(/^Start from the last match's team/);
  await manager.tap('Pick the team');
  expect(await manager.fifteen()).toEqual(earlier.with(1, 'Right corner back, number 2, empty'));

  await manager.tap('More', /^Edit match/, 'Delete match');
  await manager.answer('Delete');
  await expect(manager.button(/^v /)).toHaveCount(1);
});

journey('Best fit removes a guess in one undo step', async ({ manager }) => {
  const changes: Record<string, Partial<Player>> = {
    p2: { positions: ['FB', 'CB'] },
    p5: { positions: ['FB'], rating: 3 },
  };
  await manager.startOnPitch(
    unpicked(exactSquad(15).map((player) => ({ ...player, ...changes[player.id] }))),
  );
  await manager.tap('Auto-fill', 'Three up');
  await manager.tick(/^Saoirse/);
  await manager.tap('Close', 'Back', /^v Kilmorna/, 'Best fit: 1 fewer guess');
  await expect(manager.text(/^O. Devane to centre back, R. Hanley to full back/)).toBeVisible();
  await expect(manager.button('Centre back, number 6, Orla Devane')).toBeVisible();
  await expect(manager.text('?')).toHaveCount(0);
  await manager.tap('Undo');
  await expect(manager.text('?')).toHaveCount(1);
});

journey('squad numbering points out a missing number', async ({ manager }) => {
  const players = squad.map((player) => ({
    ...player,
    number: player.id === 'p0' ? null : player.number! + 40,
  }));
  await manager.startOnPitch({ ...picked, players, team: aTeam({ numbering: 'squad' }) });
  await expect(manager.button('Right corner back, number 42, Niamh Corrigan')).toBeVisible();
  await expect(manager.text('No squad number for Aoife Brannock.')).toBeVisible();
});

journey(
  'a double tap on Leave out fills nothing, and quick taps from player to player count',
  async ({ manager }) => {
    await manager.startOnPitch(picked);
    const places = [
      /^Right corner back, /,
      /^Full back, /,
      /^Left corner back, /,
      /^Left wing back, /,
    ];
    await manager.tapQuickly(...places.map((place) => manager.button(place)));
    await expect(manager.button('Full back, number 3, Niamh Corrigan')).toBeVisible();
    await expect(manager.button('Left wing back, number 7, Ciara Fallon')).toBeVisible();

    await manager.tap(/^Centre back, /);
    await manager.doubleTap(manager.button('Leave out'));
    await expect(manager.text('Róisín Hanley left out')).toBeVisible();
    await expect(manager.button('Centre back, number 6, empty')).toBeVisible();
  },
);

journey('Undo survives a look at Share, Print and Edit match', async ({ manager }) => {
  await manager.startOnPitch(picked);
  await manager.tap(NIAMH, /^Full back, /, 'Share', 'Back', 'Print', 'Back');
  await manager.tap('More', /^Edit match/, 'Back', 'Undo');
  await expect(manager.button(NIAMH)).toBeVisible();
});

journey("Squad's Undo is withdrawn on the pitch, so it cannot half undo", async ({ manager }) => {
  await manager.startIn(picked);
  await manager.tap(/^Status and rating of Niamh/);
  await manager.choose('Injured');
  await expect(manager.text(/taken off the team/)).toBeVisible();
  await manager.tab('Match Day');
  await manager.tap(/^v Kilmorna/, /^Full back, /, /^Centre back, /);
  await expect(manager.button('Undo')).toHaveCount(1);
  await manager.tap('Undo');
  await expect(manager.button('Undo')).toBeDisabled();
  await expect(manager.button('Full back, number 3, Orla Devane')).toBeVisible();
  await expect(manager.button('Right corner back, number 2, empty')).toBeVisible();
});
