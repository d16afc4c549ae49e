import { autoFill, emptyLineup } from '../src/rules';
import { aDocument, aMatch, daysFromNow, exactSquad } from '../tests/builders';
import { aSession } from '../tests/sessionBuilders';
import { expect, journey } from './support/journey';
import type { Manager } from './support/manager';

const players = exactSquad(18);
const lineup = autoFill(emptyLineup(), players);
const season = aDocument({
  players,
  matches: [
    aMatch({ ...lineup, id: 'match001', opponent: 'Clonbrack', date: daysFromNow(-14) }),
    aMatch({
      ...lineup,
      id: 'match002',
      opponent: 'Rathmoyle',
      date: daysFromNow(-7),
      subs: ['p15', 'p16'],
      away: ['p17'],
      play: { field: { ...lineup.slots, RCB: 'p16' }, substitutions: [['p16', 'p1']] },
    }),
    aMatch({ ...lineup, id: 'match003' }),
  ],
  sessions: [
    aSession([], { id: 'session1', date: daysFromNow(-9), present: ['p0', 'p1', 'p17'] }),
    aSession([], { id: 'session2', date: daysFromNow(-2), present: ['p1', 'p2'] }),
  ],
});

const tableRows = (manager: Manager) => manager.button(/, Started \d/);

journey('the table says who has had the fewest games, and sorts', async ({ manager }) => {
  await manager.startIn(season);
  await manager.tap('Season');
  expect((await manager.labels(tableRows(manager))).slice(0, 4)).toEqual([
    'Áine Tierney, Few games, Started 0, Came on 0, Unused 2, Away 0, Trained 0 of 2',
    'Eimear Whelehan, Few games, Started 0, Came on 0, Unused 1, Away 1, Trained 1 of 2',
    'Bláthnaid Varley, Started 0, Came on 1, Unused 1, Away 0, Trained 0 of 2',
    'Aoife Brannock, Started 2, Came on 0, Unused 0, Away 0, Trained 1 of 2',
  ]);
  await manager.tap('Sort by trained', 'Sort by trained, fewest first');
  await expect(tableRows(manager).first()).toHaveText(/Niamh Corrigan/);
  await manager.tap(/^Niamh Corrigan, Started/);
  await expect(manager.find('group', 'Started 2')).toBeVisible();
  await expect(manager.find('group', 'Trained 2 of 2')).toBeVisible();
});

journey('a new season with leavers keeps the old team sheet', async ({ manager, page }) => {
  async function oldSheet(): Promise<string | null> {
    await manager.tab('Match Day');
    await manager.tap(/^v Clonbrack, /, 'Print', 'Save PDF');
    const sheet = await page.locator('#printed-page').getAttribute('srcdoc');
    await manager.tap('Back', 'Back');
    return sheet;
  }
  await manager.startIn(season);
  const sheet = await oldSheet();
  expect(sheet).toMatch(/Aoife Brannock.*Áine Tierney/s);

  await manager.tab('More');
  await manager.tap('New season');
  expect((await manager.share('Back up')).name).toMatch(/^squad-backup/);
  await manager.field('First day').fill(daysFromNow(-3));
  await manager.tick('Áine Tierney');
  await manager.tick('Aoife Brannock');
  await manager.doubleTap(manager.button('Start new season'));
  await expect(
    manager.text('2 players left the panel. Taken off the team to play Kilmorna.'),
  ).toBeVisible();

  await manager.reopen();
  await expect(manager.find('radio', 'All 16')).toBeVisible();
  expect(await oldSheet()).toBe(sheet);
  await manager.tab('Squad');
  await manager.tap('Season');
  await expect(manager.text('0 matches · 1 training')).toBeVisible();
  await expect(manager.button(/^Aoife Brannock/)).toBeHidden();
  await manager.tap('Earlier season');
  await expect(manager.button(/^Aoife Brannock, Started 2, .* Trained 1 of 1$/)).toBeVisible();

  await manager.tap('Back');
  await manager.tab('More');
  await manager.tap('New season');
  await manager.field('First day').fill(daysFromNow(-4));
  await expect(manager.button('Start new season')).toBeDisabled();
  await manager.tap('Take it back');
  await manager.tab('Squad');
  await manager.tap('Season');
  await expect(manager.text('2 matches · 2 trainings')).toBeVisible();
  await expect(manager.button(/^Aoife Brannock, Left, Started 2/)).toBeVisible();
});

journey('leavers are ticked, brought back and deleted', async ({ manager }) => {
  await manager.startIn(aDocument({ players: players.slice(0, 5) }));
  await manager.tap(/^Status and rating of Orla/, 'Left the panel');
  await manager.tapQuickly(
    manager.find('checkbox', 'Aoife Brannock'),
    manager.find('checkbox', 'Ciara Fallon'),
  );
  await manager.tap('Mark 3 as left');
  await expect(manager.find('radio', 'All 2')).toBeVisible();

  await manager.tap(/^Niamh Corrigan/, 'Edit player', 'Delete player');
  await manager.answer('Mark as left');
  await expect(manager.text('Niamh Corrigan left the panel')).toBeVisible();
  await manager.tap('Undo', 'Left the panel, 3 players');
  await manager.tick(/^Orla Devane, Left /);
  await manager.tap('Bring back 1');
  await manager.tick(/^Aoife Brannock, Left /);
  await manager.tick(/^Ciara Fallon, Left /);
  await manager.tap('Delete 2');
  await manager.answer('Delete');
  await expect(manager.text('Nobody has left the panel.')).toBeVisible();
  await manager.reopen();
  await expect(manager.button(/, number \d+, /)).toHaveText([/Niamh/, /Orla/, /Sadhbh/]);
  await expect(manager.button('Left the panel, Tick who has left')).toBeVisible();
});
