export { isBackupDue } from './lastBackup';
export { lacksCrest } from './persistence';
