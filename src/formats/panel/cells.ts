/** What people put in a cell to say that they have nothing to put in it. */
export const isBlank = (cell: string): boolean =>
  /^([-–—?._/ ]*|#?n\/a|n\.a\.?|none|nil|null|tb[acd]|unknown|not (sure|known)|don['’]?t know)$/i.test(
    cell,
  ) || cell === 'NA';

export const isTotal = (cell: string): boolean =>
  /^((grand |sub ?)?totals?|iomlán)( players)?:?( \d+)?$/i.test(cell);

/** 7, 07, 7.0, 7. and #7 are all 7. Anything else, or outside 1–99, is null. */
export function readNumber(cell: string): number | null {
  const digits = /^(?:#|no\.?)? ?(\d+(?:\.\d+)?e\+\d+|\d+)(?:[.,]0*|\))?$/i.exec(
    cell.normalize('NFKC'),
  );
  const number = Number(digits?.[1]);
  return Number.isInteger(number) && number >= 1 && number <= 99 ? number : null;
}

/** 4, 4/5, "4 stars" and four stars are all 4. Anything else, or outside 1–5, is null. */
export function readRating(cell: string): number | null {
  const stars = cell.replace(/[☆\uFE0F ]/g, '');
  const rating = /^[*★⭐]+$/.test(stars)
    ? stars.length
    : readNumber(stars.replace(/(\/5|stars?)$/i, ''));
  return rating !== null && rating <= 5 ? rating : null;
}
