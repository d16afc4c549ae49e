export * from './averages';
export * from './comparison';
export * from './finalReview';
export * from './progress';
export * from './roster';
export * from './scores';
export * from './skills';
export * from './squadChanges';
