import {flow, getEnv, types} from 'mobx-state-tree';
import {readPage, updatePage} from '../../database/page_repository';
import {logError} from '../../utils/app_error';
import {assertNameLength, normalizeLine} from '../../utils/names';
import {getTimestamp} from '../../utils/timestamps';
import {normalizeZoom} from '../../utils/zoom';
import {getStores} from '../operations';
import AttachmentList from './AttachmentList';
import Checklist from './Checklist';
import ClipList from './ClipList';
import Note from './Note';

const MAX_TITLE_LENGTH = 120;

/** A page in memory. Of `note`, `voice` and `checklist`, only the one named by `type` is used. */
const OpenPage = types
  .model('OpenPage', {
    id: types.string,
    type: types.maybeNull(types.enumeration(['note', 'voice', 'checklist'])),
    title: '',
    zoom: 1,
    updatedAt: '',
    note: types.optional(Note, {}),
    voice: types.optional(ClipList, {}),
    checklist: types.optional(Checklist, {}),
    attachments: types.optional(AttachmentList, {}),
  })
  .volatile(() => ({isLoaded: false, loadError: null}))
  .views(self => ({
    get saveStatus() {
      return getStores(self).autosave.getStatus(self.id);
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);

    function queueWrite(key, write) {
      const {autosave, openPages} = getStores(self);
      // A restore discards this model, and the restored page has the same id.
      if (openPages.findPage(self.id) === self) {
        autosave.queueEdit({key: `${self.id}:${key}`, pageId: self.id, write});
      }
    }

    return {
      loadPage: flow(function* () {
        self.loadError = null;
        try {
          const row = yield readPage(database, self.id);
          if (row === undefined) {
            return;
          }
          // A loaded model may hold edits that are newer than the row.
          if (!self.isLoaded) {
            Object.assign(self, {...row, title: row.title ?? ''});
          }
          yield Promise.all([
            self[self.type].loadContent(),
            self.attachments.loadContent(),
          ]);
          self.isLoaded = true;
        } catch (error) {
          logError(error);
          self.loadError = error;
        }
      }),

      /**
       * Autosaves a change to the page's content. `write(transaction)` replaces
       * the pending write with the same `key`.
       */
      queueEdit(key, write) {
        queueWrite(key, async transaction => {
          await write(transaction);
          await self.markUpdated(transaction);
        });
      },

      /** Call in each transaction that changes the page's content. */
      markUpdated(transaction) {
        self.updatedAt = getTimestamp();
        return updatePage(transaction, self.id, {updatedAt: self.updatedAt});
      },

      setTitle(text) {
        try {
          assertNameLength(text, MAX_TITLE_LENGTH);
        } catch (error) {
          getStores(self).notices.showError(error);
          return;
        }
        self.title = text.replace(/[\r\n]+/g, ' ');
        const title = normalizeLine(text) || null;
        self.queueEdit('title', transaction =>
          updatePage(transaction, self.id, {title}),
        );
      },

      setZoom(zoom) {
        self.zoom = normalizeZoom(zoom);
        queueWrite('zoom', transaction =>
          updatePage(transaction, self.id, {zoom: self.zoom}),
        );
      },
    };
  });

export default OpenPage;
