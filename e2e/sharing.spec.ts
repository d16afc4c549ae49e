import { read } from 'xlsx';
import { autoFill, emptyLineup, nameTeam } from '../src/rules';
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

/** Taps a print button and gives the page that was handed to the browser's print dialog. */
async function printedPage(manager: Manager, button: string) {
  await manager.tap(button);
  return (await manager.page.locator('#printed-page').getAttribute('srcdoc'))!;
}

journey('check 10: the Irish sheet falls back to English names', async ({ manager }) => {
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

journey('check 11: a match, a PDF and an export, all offline', async ({ manager, context }) => {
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
  'the pitch image is sharp, unmarked and the same at any text size',
  async ({ manager, page }) => {
    const guessed = {
      ...picked,
      matches: [
        { ...picked.matches[0]!, guessed: ['FB' as const], threeUp: ['p12', 'p13', 'p14'] },
      ],
    };
    const images = [];
    for (const percent of [100, 200]) {
      await manager.useTextSize(percent);
      await manager.startOnPitch(guessed);
      await manager.tap('Share');
      await expect(page.getByTestId('share-card')).toContainText(
        /U14 Girls.*v Kilmorna.*League.*Aoife Brannock.*Subs.*Eimear Whelehan/,
      );
      await expect(page.getByTestId('share-card')).not.toContainText('?');
      images.push((await manager.share('Share image')).bytes);
    }
    expect(images[0]!.readUInt32BE(16)).toBe(1080);
    expect(images[0]!.equals(images[1]!)).toBe(true);
  },
);

for (const length of [18, 36, 60]) {
  journey(
    `the fullest sheet is one A4 page with names of ${length} letters`,
    async ({ manager, browser }, info) => {
      const long = (start: string) =>
        `${start} Nic Giolla Phádraig Mhic Amhlaoibh Bhreathnach Mhór`.slice(0, length).trim();
      const squad = exactSquad(30).map((player, at) => ({
        ...player,
        nameEn: long(nameAt(at)),
        nameGa: long(nameAt(at + 40)),
      }));
      const officers = [1, 2, 3, 4].map((at) => ({
        role: 'Children’s officer, selector',
        name: long(nameAt(at + 80)),
      }));
      const team = aTeam({
        crestUri: CREST,
        clubName: long('Cumann Lúthchleas Gael'),
        officers,
        defaultNameLang: 'both',
      });
      const match = aMatch({
        ...autoFill(emptyLineup(), squad),
        opponent: long('Naomh'),
        competition: long('Craobh'),
      });
      await manager.startOnPitch(aDocument({ team, players: squad, matches: [match] }));
      await manager.tap('Print');
      const html = await printedPage(manager, 'Print');

      const paper = await browser.newPage({
        isMobile: false,
        viewport: { width: 744, height: 1052 },
      });
      await paper.setContent(html);
      const pdf = await paper.pdf({ path: info.outputPath('sheet.pdf'), preferCSSPageSize: true });
      const { extractText, getDocumentProxy } = await import('unpdf');
      const document = await getDocumentProxy(new Uint8Array(pdf));
      const { totalPages, text } = await extractText(document, { mergePages: true });
      expect([totalPages, ...(await document.getPage(1)).view.map(Math.round)]).toEqual([
        1, 0, 0, 595, 842,
      ]);
      const { starters, subs } = nameTeam(match, squad, 'position');
      const names = [
        ...[...starters, ...subs].map(({ player }) => `${player!.nameGa} (${player!.nameEn})`),
        ...officers.map(({ name }) => name),
      ];
      expect(names).toHaveLength(34);
      for (const name of names) expect(text.replace(/\s/g, '')).toContain(name.replace(/\s/g, ''));
      // WebKit lays a page out at 1.25 pixels to the point, which leaves less room than Chromium does.
      expect(await paper.evaluate(() => window.document.body.scrollHeight)).toBeLessThanOrEqual(
        1052 - 30,
      );
    },
  );
}
