export * from './fields';
export * from './match';
export * from './player';
export * from './position';
export * from './review';
export type * from './routes';
export * from './session';
export * from './team';
export * from './teamDocument';
