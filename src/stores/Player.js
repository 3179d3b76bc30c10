import {types} from 'mobx-state-tree';

const Player = types
  .model('Player')
  .volatile(() => ({}))
  .actions(() => ({
    async handleBackground() {},
    async stopPlaybackIfDeleted() {},
    async stopPlayback() {},
  }));

export default Player;
