import {types} from 'mobx-state-tree';

const Recorder = types
  .model('Recorder')
  .volatile(() => ({isRecording: false}))
  .actions(() => ({
    async recoverUnfinishedClips() {},
    async handleBackground() {},
    async handleForeground() {},
    async discardRecordingIfDeleted() {},
    async stopRecording() {},
  }));

export default Recorder;
