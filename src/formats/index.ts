export * from './backup';
export * from './consistency';
export * from './panel';
export * from './storedTeam';
export * from './teamSheet';
export * from './teamSheetHtml';
export * from './workbook';
