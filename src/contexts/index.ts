export * from './ClubColours';
export * from './Toasts';
