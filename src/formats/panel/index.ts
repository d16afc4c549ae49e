export { refuseLargePanel } from './limits';
export type { Column, ColumnMapping } from './mapping';
export * from './preview';
