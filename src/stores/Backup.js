import {types} from 'mobx-state-tree';

const Backup = types
  .model('Backup')
  .volatile(() => ({isBusy: false}))
  .actions(() => ({async loadBackupStatus() {}}));

export default Backup;
