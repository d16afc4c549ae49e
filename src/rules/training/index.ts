export * from './sides';
export * from './split';
