export * from './jerseys';
export * from './lineup';
