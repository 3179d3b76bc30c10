import {types} from 'mobx-state-tree';

const AttachmentList = types
  .model('AttachmentList')
  .volatile(() => ({}))
  .actions(() => ({async loadContent() {}}));

export default AttachmentList;
