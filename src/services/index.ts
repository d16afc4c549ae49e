export * from './crest';
export * from './DayPicker';
export * from './dialogs';
export * from './files';
export type * from './files.types';
export * from './foreground';
export * from './printing';
export * from './snapshot';
export * from './storage';
