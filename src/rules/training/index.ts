export * from './sides';
export * from './split';
export * from './squadChanges';
