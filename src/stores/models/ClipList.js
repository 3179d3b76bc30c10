import {flow, getEnv, getParent, types} from 'mobx-state-tree';
import {deleteClip, listFinishedClips} from '../../database/clip_repository';
import {getStores, runOperation} from '../operations';

/** The finished recordings of an open voice page. */
const ClipList = types
  .model('ClipList', {
    /** Rows of `{id, filePath, durationMs, isMissing}`. */
    clips: types.frozen([]),
  })
  .actions(self => {
    const {database, mediaStorage} = getEnv(self);
    let latestLoadId = 0;

    async function addFileStatus(clip) {
      return {...clip, isMissing: !(await mediaStorage.hasFile(clip.filePath))};
    }

    return {
      loadContent: flow(function* () {
        const loadId = ++latestLoadId;
        const rows = yield listFinishedClips(database, getParent(self).id);
        const clips = yield Promise.all(rows.map(addFileStatus));
        // File checks can finish out of order, and an older load has older rows.
        if (loadId === latestLoadId) {
          self.clips = clips;
        }
      }),

      deleteClip(clipId) {
        const page = getParent(self);
        return runOperation(self, async () => {
          await database.runTransaction(async transaction => {
            await deleteClip(transaction, page.id, clipId);
            await page.markUpdated(transaction);
          });
          await self.loadContent();
          await getStores(self).cleanUpAfterDeletion();
        });
      },
    };
  });

export default ClipList;
