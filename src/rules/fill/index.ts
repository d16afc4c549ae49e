export * from './autoFill';
