import { read } from 'xlsx';
import { teamSheet } from '../src/formats/teamSheet';
import { teamSheetHtml } from '../src/formats/teamSheetHtml';
import { autoFill, emptyLineup } from '../src/rules';
import { aDocument, aMatch, aReview, aTeam, CREST, exactSquad, nameAt } from '../tests/builders';
import { expect, journey } from './support/journey';
import type { Manager } from './support/manager';

const players = exactSquad(18).map((player) =>
  player.id === 'p0' ? { ...player, nameGa: 'Aoife Bhreathnach' } : player,
);
const picked = aDocument({
  team: aTeam({ crestUri: CREST }),
  players,
  matches: [aMatch(autoFill(emptyLineup(), players))],
});

/** Taps a print button for the first time, and gives the page that was handed to the browser's print dialog. */
async function printedPage(manager: Manager, button: string) {
  await manager.tap(button);
  await manager.text('Jerseys are fixed').waitFor();
  return (await manager.page.locator('#printed-page').getAttribute('srcdoc'))!;
}

journey('the Irish sheet falls back to English names', async ({ manager }) => {
  await manager.startOnPitch(picked);
  await manager.tap('Print');
  await expect(manager.text('Aoife Brannock')).toBeVisible();
  await manager.choose('Irish');
  await expect(manager.text('Aoife Bhreathnach')).toBeVisible();
  await expect(manager.text('Niamh Corrigan')).toBeVisible();
  const html = await printedPage(manager, 'Print');
  expect(html).toMatch(/Aoife Bhreathnach.*Niamh Corrigan/s);
  expect(html).not.toContain('Brannock');
});

journey('a match, a PDF and an export all work offline', async ({ manager, context }) => {
  await manager.startIn(aDocument({ players, reviews: [aReview()] }), 'More');
  await context.setOffline(true);
  await manager.choose('Both');
  await manager.tab('Match Day');
  await manager.tap('New match');
  await manager.field('Opponent').fill('Kilmorna');
  await manager.tap('Pick the team', 'Auto-fill', 'Print');
  expect(await printedPage(manager, 'Save PDF')).toContain('Aoife Bhreathnach (Aoife Brannock)');
  await manager.tap('Back', 'Back');
  await manager.tab('Review');
  await manager.tap(/^Mid-season, /, 'Report');
  await expect(manager.text('No standout scores yet')).toBeVisible();
  const { name, bytes } = await manager.share('Export Excel');
  expect([name, read(bytes).SheetNames]).toEqual([
    'U14-Girls-Mid-season.xlsx',
    ['Scores', 'Averages', 'Report'],
  ]);
});

journey(
  'the pitch image is sharp, unmarked and the same at any text size or screen width',
  async ({ manager, page }) => {
    const guessed = {
      ...picked,
      matches: [
        { ...picked.matches[0]!, guessed: ['FB' as const], threeUp: ['p12', 'p13', 'p14'] },
      ],
    };
    const images = [];
    for (const [percent, width] of [
      [100, 390],
      [200, 320],
    ] as const) {
      await page.setViewportSize({ width, height: 640 });
      await manager.useTextSize(percent);
      await manager.startOnPitch(guessed);
      await manager.tap('Share');
      await expect(page.getByTestId('share-card')).toContainText(
        /U14 Girls.*v Kilmorna.*League.*Aoife Brannock.*Subs.*Eimear Whelehan/,
      );
      await expect(page.getByTestId('share-card')).not.toContainText('?');
      const card = (await page.getByTestId('share-card').boundingBox())!;
      expect([card.x >= 0, card.x + card.width <= width]).toEqual([true, true]);
      images.push((await manager.share('Share image')).bytes);
    }
    expect(images[0]!.readUInt32BE(16)).toBe(1080);
    expect(images[0]!.equals(images[1]!)).toBe(true);
  },
);

journey(
  'the image of a small side says it all, with no ghost jerseys',
  async ({ manager, page }) => {
    const squad = exactSquad(10).map((player, at) =>
      at === 1 || at === 3 ? { ...player, nameEn: 'Mary Quinn' } : player,
    );
    const match = aMatch({
      ...emptyLineup(7),
      slots: { GK: 'p0', RCB: 'p1', LCB: 'p2', MF1: 'p3', MF2: 'p4', RCF: 'p5', LCF: null },
      subs: ['p6', 'p7', 'p8'],
      venue: 'neutral',
      time: '10:30',
      ground: 'Páirc Mhuire',
      note: 'Meet at the club at 10',
      captain: 'p0',
    });
    await manager.startOnPitch(aDocument({ players: squad, matches: [match] }));
    await manager.tap('Share');
    const card = page.getByTestId('share-card');
    await expect(card).toContainText(
      /7 a side.*10:30.*Neutral.*Páirc Mhuire.*Meet at the club at 10.*Aoife BrannockC.*Mary Quinn #2.*Mary Quinn #4.*Captain: Aoife Brannock/,
    );
    await expect(card.getByText(/^\d+$/)).toHaveText('1 2 3 4 5 6 8 9 10'.split(' '));
    await expect(manager.text('1 position is empty.')).toBeVisible();
  },
);

journey('missing Irish names are listed, added from the sheet and undone', async ({ manager }) => {
  await manager.startOnPitch(picked);
  await manager.tap(/^Full back, /, /^Centre back, /, 'Print');
  await manager.choose('Irish');
  await expect(manager.text(/^The English is used for Niamh Corrigan, .* and /)).toBeVisible();
  await manager.tap('Add Irish names');
  await manager.field('Niamh Corrigan').fill('Niamh Ní Chorragáin');
  await manager.tap('Save names');
  await expect(manager.text('No Irish name for 16 players')).toBeVisible();
  await expect(manager.text('Niamh Ní Chorragáin')).toBeVisible();
  await manager.tap('Undo');
  await expect(manager.text('No Irish name for 17 players')).toBeVisible();
  await manager.tap('Back', 'Undo');
  await expect(manager.button(/^Full back, number 3, Orla Devane/)).toBeVisible();
});

journey('saving the sheet fixes the jerseys until Renumber', async ({ manager }) => {
  await manager.startOnPitch(picked);
  await manager.tap('Print');
  await expect(manager.button('Renumber')).toBeHidden();
  await manager.tap('Save PDF');
  await expect(manager.text('Jerseys are fixed')).toBeVisible();
  await manager.tap('Back', /^Full back, /, /^Centre back, /, 'Print');
  await expect(manager.text('Orla Devane').locator('../..')).toHaveText('3Orla DevaneCentre back');
  await manager.tap('Renumber');
  await expect(manager.text('Jerseys renumbered')).toBeVisible();
  await manager.tap('Back');
  await expect(manager.button(/^Centre back, number 6, Orla Devane/)).toBeVisible();
});

/** Thirty named, four officers and every detail, each with a name of this length. */
function fullestSheet(size: number, length: number, filler: string) {
  const long = (start: string) => `${start} ${filler}`.slice(0, length).trim();
  const squad = exactSquad(30).map((player, at) => ({
    ...player,
    nameEn: long(nameAt(at)),
    nameGa: long(nameAt(at + 40)),
  }));
  const officers = ['Chairperson', 'Manager', 'Children’s officer, selector', 'Secretary'].map(
    (role, at) => ({ role, name: long(nameAt(at + 80)) }),
  );
  const team = aTeam({ crestUri: CREST, clubName: long('Cumann Lúthchleas Gael'), officers });
  const match = aMatch({
    ...autoFill(emptyLineup(size), squad),
    opponent: long('Naomh'),
    competition: long('Craobh'),
    ground: long('Páirc'),
    time: '19:30',
    captain: 'p4',
  });
  return teamSheet(team, match, squad, 'both');
}

const FILLER = 'Nic Giolla Phádraig Mhic Amhlaoibh Bhreathnach Mhór';

// WebKit lays a page out at 1.25 pixels to the point, which leaves less room than Chromium does.
journey('the fullest sheet fits the iOS page at any size and name length', async ({ browser }) => {
  const paper = await browser.newPage({ isMobile: false, viewport: { width: 744, height: 1052 } });
  for (const size of [7, 11, 15]) {
    for (const length of [12, 18, 27, 36, 48, 60]) {
      for (const filler of [FILLER, FILLER.toUpperCase(), 'W'.repeat(60)]) {
        await paper.setContent(teamSheetHtml(fullestSheet(size, length, filler)));
        const height = await paper.evaluate(() => document.body.scrollHeight);
        expect(height, `${size} a side, ${length} of ${filler}`).toBeLessThanOrEqual(1052 - 30);
      }
    }
  }
});

journey('the fullest sheet is one A4 page with every name on it', async ({ browser }) => {
  const sheet = fullestSheet(15, 60, FILLER);
  const paper = await browser.newPage({ isMobile: false });
  await paper.setContent(teamSheetHtml(sheet));
  const { extractText, getDocumentProxy } = await import('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(await paper.pdf({ preferCSSPageSize: true })));
  const { totalPages, text } = await extractText(pdf, { mergePages: true });
  expect([totalPages, ...(await pdf.getPage(1)).view.map(Math.round)]).toEqual([1, 0, 0, 595, 842]);
  const lines = [...sheet.starters.lines, ...sheet.subs.lines, ...sheet.officers.lines];
  expect(lines).toHaveLength(34);
  for (const { name } of lines) expect(text.replace(/\s/g, '')).toContain(name.replace(/\s/g, ''));
});
