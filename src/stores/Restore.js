import {types} from 'mobx-state-tree';

const Restore = types
  .model('Restore')
  .volatile(() => ({isBusy: false}))
  .actions(() => ({}));

export default Restore;
