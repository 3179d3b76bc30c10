import {types} from 'mobx-state-tree';

const ClipList = types
  .model('ClipList')
  .volatile(() => ({}))
  .actions(() => ({async loadContent() {}}));

export default ClipList;
