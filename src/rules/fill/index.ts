export * from './autoFill';
export * from './bestFit';
export * from './fairTurns';
export * from './fillHole';
export * from './usualPlace';
