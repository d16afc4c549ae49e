import { autoFill, emptyLineup } from '../src/rules';
import { dayOf } from '../src/utils';
import { aDocument, aMatch, daysFromNow, exactSquad } from '../tests/builders';
import { expect, journey } from './support/journey';
import type { Manager } from './support/manager';

const players = exactSquad(18);
const fifteen = autoFill(emptyLineup(), players);

const listed = async (manager: Manager) =>
  (await manager.labels(manager.button(/^v /))).map((label) => label.split(',')[0]);

journey('a blitz is set up once, and its size is remembered', async ({ manager }) => {
  await manager.startIn(aDocument({ players }), 'Match Day');
  await manager.tap('New match');
  await expect(manager.field('Ground')).toBeHidden();
  await manager.field('Opponent').fill('Kilmorna');
  await manager.choose('Neutral');
  await manager.tap(/^More details/);
  await manager.choose('11');
  await manager.field('Throw-in time').fill('10:30');
  await manager.field('Ground').fill('Páirc Mhuire');
  await manager.field('Note for the team').fill('Meet at the club at 10');
  await manager.tap('Pick the team', 'Auto-fill');
  const team = await manager.fifteen();
  expect(team).toHaveLength(11);

  await manager.tap('More', /^Another game today/);
  await manager.field('Opponent').fill('Glenroe');
  await manager.doubleTap(manager.button('Pick the team'));
  await expect(manager.find('heading', 'v Glenroe')).toBeVisible();
  expect(await manager.fifteen()).toEqual(team);
  await manager.tap('Back');
  expect(await manager.labels(manager.button(/^v /))).toEqual([
    expect.stringMatching(/^v Kilmorna, .* 10:30, 11 a side · Neutral · Páirc Mhuire, Meet at/),
    expect.stringMatching(/^v Glenroe, [^:]*, 11 a side · Neutral · Páirc Mhuire, .*Team named$/),
  ]);

  await manager.tap('Edit match against Kilmorna', 'Clear time', 'Save match');
  await expect(manager.button(/10:30/)).toBeHidden();
  await manager.reopen('Match Day');
  await manager.tap('New match');
  await expect(manager.find('radio', '11')).toBeChecked();
});

journey('a player is away for one of two coming matches', async ({ manager }) => {
  const later = aMatch({ id: 'match002', opponent: 'Glenroe', date: daysFromNow(24) });
  await manager.startIn(aDocument({ players, matches: [aMatch(), later] }), 'Match Day');
  await manager.tap("Who can't make it, v Glenroe");
  await manager.tick(/^Orla Devane/);
  await manager.tap('Done');
  await manager.reopen('Match Day');
  await expect(manager.button("1 can't make it, v Glenroe")).toBeVisible();
  await manager.tap(/^v Glenroe, /, 'Auto-fill');
  await expect(manager.button(/^Not available, Orla Devane, away/i)).toBeVisible();
  await manager.tap('Back', /^v Kilmorna, /, 'Auto-fill');
  await expect(manager.button(/^Full back, number 3, Orla Devane/)).toBeVisible();
});

journey('three are away in six taps, and a slip costs nobody their place', async ({ manager }) => {
  await manager.startOnPitch(aDocument({ players, matches: [aMatch(fifteen)] }));
  const before = await manager.fifteen();
  const row = (name: string) => manager.find('checkbox', new RegExp(`^${name}`));
  await manager.tap('More', /^Who can't make it/);
  await manager.tapQuickly(row('Aoife'), row('Caoimhe'), row('Ciara'));
  await expect(manager.text('3 away')).toBeVisible();
  await manager.tap('Done');
  await expect(manager.button(/^Not available, .*, away/i)).toHaveCount(3);

  await manager.tap('Undo', 'Undo', 'Undo', 'More', /^Who can't make it/);
  for (const name of ['Aoife', 'Ciara', 'Aoife', 'Ciara']) await manager.press(row(name));
  await manager.tap('Back');
  expect(await manager.fifteen()).toEqual(before);
});

journey('an old match given a wrong date gets its team back', async ({ manager }) => {
  const hurt = players.map((one) =>
    one.id === 'p2' ? { ...one, status: 'injured' as const } : one,
  );
  const old = aMatch({ ...fifteen, date: daysFromNow(-7) });
  const setDate = async (date: string, warning: string) => {
    await manager.tap('Edit match against Kilmorna');
    await manager.field('Date').fill(date);
    await expect(manager.text(warning).last()).toBeVisible();
    await manager.tap('Save match');
  };
  await manager.startIn(aDocument({ players: hurt, matches: [old] }), 'Match Day');
  await setDate(daysFromNow(23), 'Coming off the team: Orla Devane.');
  await expect(manager.text('14 of 15 named')).toBeVisible();
  await manager.tap('Undo');
  await expect(manager.text('Team named')).toBeVisible();

  await setDate(daysFromNow(23), 'Coming off the team: Orla Devane.');
  await manager.reopen('Match Day');
  await setDate(daysFromNow(-6), 'Back on the team: Orla Devane.');
  await manager.tap(/^v Kilmorna, /);
  await expect(manager.button(/^Full back, number 3, Orla Devane/)).toBeVisible();
});

journey("a day's games are in order of time, and pass at midnight", async ({ manager, page }) => {
  const evening = new Date(2027, 5, 12, 20);
  await page.clock.install({ time: evening });
  const matches = [
    { opponent: 'Last', time: undefined },
    { opponent: 'Second', time: '14:00' },
    { opponent: 'First', time: '09:45' },
    { opponent: 'Next week', date: '2027-06-19' },
    { opponent: 'Last week', date: '2027-06-05' },
  ].map((details, at) => aMatch({ id: `m${at}`, date: dayOf(evening), ...details }));
  await manager.startIn(aDocument({ players, matches }), 'Match Day');
  const day = ['v First', 'v Second', 'v Last'];
  expect(await listed(manager)).toEqual([...day, 'v Next week', 'v Last week']);
  await page.clock.fastForward('24:00:00');
  await expect(manager.find('heading', 'Today')).toBeHidden();
  expect(await listed(manager)).toEqual(['v Next week', ...day, 'v Last week']);
});
