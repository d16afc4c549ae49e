export * from './fill';
export * from './matchOrder';
export * from './pitch';
export * from './positions';
export * from './scores';
export * from './season';
export * from './squad';
export * from './training';
