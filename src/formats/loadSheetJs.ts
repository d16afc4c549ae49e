import type * as SheetJs from './sheetjs';

/** SheetJS is a fifth of the app's code, so it is evaluated on first use and not at start-up. */
// eslint-disable-next-line @typescript-eslint/no-require-imports -- import() fails under Jest
export const loadSheetJs = (): typeof SheetJs => require('./sheetjs');
