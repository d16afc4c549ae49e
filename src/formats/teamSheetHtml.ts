import { inkOn } from '../utils';
import type { SheetLine, TeamSheet } from './teamSheet';
import { PAGE, TITLE_EMS, typeSize } from './teamSheetFit';

const escaped = (text: string): string =>
  text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

// Margins are padding and nothing is page-high, or iOS adds a blank second page.
const styles = (sheet: TeamSheet): string => `
@page { size: A4 portrait; margin: 0; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; padding: ${PAGE.top}px ${PAGE.side}px 0; color: #000; overflow-wrap: anywhere;
  font: ${typeSize(sheet)}px/1.2 Helvetica, Arial, sans-serif; -webkit-text-size-adjust: 100%; }
header { display: flex; align-items: center; gap: 16px; padding: 10px 16px; min-height: 64px;
  background: ${escaped(sheet.primaryColour)}; color: ${inkOn(sheet.primaryColour)};
  border: 1px solid #000; border-bottom: 8px solid ${escaped(sheet.secondaryColour)}; }
header img { width: 56px; height: 56px; object-fit: contain; }
h1 { margin: 0; font-size: ${TITLE_EMS}em; }
h2 { margin: 0.9em 0 0; padding-bottom: 2px; font-size: 1.05em; border-bottom: 2px solid #000; }
.pair { display: grid; grid-template-columns: 1fr 1fr; column-gap: ${PAGE.gutter}px; }
.down { grid-auto-flow: column; }
.fact { margin-top: 0.55em; }
.fact span { display: block; font-size: 0.85em; }
.line { display: flex; align-items: center; gap: 8px; padding: 0.25em 0; border-bottom: 1px solid #999; }
.line > b { flex: none; width: 1.6em; text-align: right; }
.name { flex: 1; }
.name b { font-size: 0.85em; }
.position { flex: none; font-size: 0.85em; }
.sign { margin-top: 48px; padding-top: 3px; border-top: 1px solid #000; }`;

const lineHtml = ({ number, name, captain, position }: SheetLine): string =>
  `<div class="line"><b>${escaped(number)}</b><span class="name">${escaped(name)}` +
  `${captain && ` <b>· ${escaped(captain)}</b>`}</span>` +
  `<span class="position">${escaped(position)}</span></div>`;

const factHtml = (label: string, value: string): string =>
  `<div class="fact"><span>${escaped(label)}</span><b>${escaped(value)}</b></div>`;

const section = (heading: string, rows: string[], attributes = ''): string =>
  rows.length === 0 ? '' : `<h2>${escaped(heading)}</h2><div ${attributes}>${rows.join('')}</div>`;

/** The A4 page. It holds no script, and its policy lets it load nothing but its own crest. */
export function teamSheetHtml(sheet: TeamSheet): string {
  const { starters, subs, officers } = sheet;
  const subRows = `grid-template-rows: repeat(${Math.ceil(subs.lines.length / 2)}, auto)`;
  return `<!DOCTYPE html><html lang="en-IE"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${escaped(sheet.title)}</title><style>${styles(sheet)}</style></head><body>
<header>${sheet.crestUri ? `<img alt="" src="${escaped(sheet.crestUri)}">` : ''}<h1>${escaped(sheet.title)}</h1></header>
<div class="pair">${sheet.facts.map(({ label, value }) => factHtml(label, value)).join('')}</div>
${section(starters.heading, starters.lines.map(lineHtml))}
${section(subs.heading, subs.lines.map(lineHtml), `class="pair down" style="${subRows}"`)}
${section(
  officers.heading,
  officers.lines.map(({ role, name }) => factHtml(role, name)),
  'class="pair"',
)}
<div class="pair">${sheet.signatures.map((label) => `<div class="sign">${escaped(label)}</div>`).join('')}</div>
</body></html>`;
}
