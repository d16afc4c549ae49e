export * from './attendance';
export * from './calendar';
export * from './evenUp';
export * from './sides';
export * from './split';
export * from './squadChanges';
