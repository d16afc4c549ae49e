export * from './contrast';
export * from './days';
export * from './doubleTap';
export * from './lists';
export * from './Refusal';
export * from './memoizeByKey';
export * from './memoizeWeak';
export * from './text';
