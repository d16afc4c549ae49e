export * from './cover';
export * from './names';
export { searchSquad } from './search';
export * from './seasonTable';
export * from './squad';
