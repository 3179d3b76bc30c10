import BackupScreen from './Backup';

export const BACKUP_ROUTES = [
  {name: 'Backup', getComponent: () => BackupScreen},
];
