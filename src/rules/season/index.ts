export * from './counts';
export * from './seasons';
export * from './turns';
