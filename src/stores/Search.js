import {types} from 'mobx-state-tree';

const Search = types
  .model('Search')
  .volatile(() => ({}))
  .actions(() => ({async scheduleIndexing() {}}));

export default Search;
