import {types} from 'mobx-state-tree';

const Checklist = types
  .model('Checklist')
  .volatile(() => ({}))
  .actions(() => ({async loadContent() {}}));

export default Checklist;
