export * from './names';
export * from './squad';
