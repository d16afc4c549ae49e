export * from './backup';
export { refuseLargePanel } from './panel/limits';
export type { Column, ColumnMapping } from './panel/mapping';
export * from './panel/preview';
export * from './storedTeam';
export * from './teamSheet';
export * from './teamSheetHtml';
export * from './workbook';
