export * from './candidate';
export { fieldOf, FIELDS, withColumnUsed, type ColumnMapping, type Field } from './columnMapping';
export * from './example';
export { holdsRatings, type Column } from './columns';
export type { Panel } from './layout';
export { refuseLargePanel } from './limits';
export * from './preview';
export * from './readPanel';
export * from './readRow';
