export * from './jerseys';
export * from './lineup';
export * from './shapes';
export * from './squadChanges';
