export * from './progress';
export * from './report';
export * from './scores';
export * from './squadChanges';
