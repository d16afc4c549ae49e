export * from './useAskBeforeLeaving';
export * from './useForm';
export * from './useHistory';
export * from './useScrolled';
export * from './useStartUp';
export * from './useSteady';
export * from './useTask';
export * from './useTeam';
