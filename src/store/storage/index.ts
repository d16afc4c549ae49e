export { isBackupDue } from './lastBackup';
export { lacksCrest } from './persistence';
export type { DamagedTeam } from './storageState';
