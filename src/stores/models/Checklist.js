import {flow, getEnv, getParent, types} from 'mobx-state-tree';
import * as checklistRepository from '../../database/checklist_repository';
import {moveRow, patchRow} from '../../utils/arrays';
import {createId} from '../../utils/ids';
import {getStores} from '../operations';
import ChecklistEditor from './ChecklistEditor';

/** The items of an open checklist page. */
const Checklist = types
  .model('Checklist', {editor: types.optional(ChecklistEditor, {})})
  .volatile(() => ({
    /** `{id, text, done}` rows. A change replaces only the rows that it affects. */
    items: [],
    /** The item that the list scrolls to and tints, or null. */
    scrollTargetItemId: null,
  }))
  .views(self => ({
    get doneCount() {
      return self.items.filter(item => item.done).length;
    },

    getItem(itemId) {
      return self.items.find(item => item.id === itemId);
    },

    getItemIndex(itemId) {
      return self.items.findIndex(item => item.id === itemId);
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);
    const {autosave, notices} = getStores(self);
    let isLoaded = false;

    // Both writes read `items` when they run, so their order does not matter.
    function writeItems(transaction) {
      return checklistRepository.replaceChecklistItems(
        transaction,
        getParent(self).id,
        self.items,
      );
    }

    async function writeItem(transaction, itemId) {
      const item = self.getItem(itemId);
      if (item) {
        await checklistRepository.updateChecklistItem(transaction, item);
      }
    }

    function setItems(items) {
      self.items = items;
      getParent(self).queueEdit('items', writeItems);
    }

    function insertRows(index, rows) {
      setItems(
        self.items.slice(0, index).concat(rows, self.items.slice(index)),
      );
    }

    /** This Undo cannot fail: autosave retries its write. */
    function showUndoNotice(message, undoChange) {
      notices.showUndoNotice(message, async () => {
        await undoChange();
        return true;
      });
    }

    return {
      /** Reads the items once: after that, this model is at least as new as its rows. */
      loadContent: flow(function* () {
        if (isLoaded) {
          return;
        }
        const items = yield checklistRepository.listChecklistItems(
          database,
          getParent(self).id,
        );
        if (!isLoaded) {
          isLoaded = true;
          self.items = items;
        }
      }),

      /** Inserts an item for each of `texts`, and returns the id of the last. */
      insertItems(index, texts) {
        const rows = texts.map(text => ({id: createId(), text, done: false}));
        insertRows(index, rows);
        return rows.at(-1).id;
      },

      /** `changes` holds `text`, `done` or both. */
      updateItem(itemId, changes) {
        self.items = patchRow(self.items, itemId, changes);
        getParent(self).queueEdit(`item:${itemId}`, transaction =>
          writeItem(transaction, itemId),
        );
      },

      removeItem(itemId) {
        setItems(self.items.filter(item => item.id !== itemId));
      },

      toggleItem(itemId) {
        self.updateItem(itemId, {done: !self.getItem(itemId).done});
        return autosave.flushEdits();
      },

      moveItem(itemId, toIndex) {
        setItems(moveRow(self.items, itemId, toIndex));
        return autosave.flushEdits();
      },

      /** Removes the item and offers Undo. */
      deleteItem(itemId) {
        // Ending the edit already removes a blank item, which needs no Undo.
        self.editor.stopEditing();
        const index = self.getItemIndex(itemId);
        if (index !== -1) {
          const item = self.items[index];
          self.removeItem(itemId);
          showUndoNotice('Item deleted', () => self.reinsertItem(item, index));
        }
        return autosave.flushEdits();
      },

      reinsertItem(item, index) {
        if (!self.getItem(item.id)) {
          insertRows(index, [item]);
        }
        return autosave.flushEdits();
      },

      uncheckAllItems() {
        const itemIds = new Set(
          self.items.filter(item => item.done).map(item => item.id),
        );
        if (itemIds.size > 0) {
          showUndoNotice('All items unticked', () =>
            self.setItemsDone(itemIds, true),
          );
        }
        return self.setItemsDone(itemIds, false);
      },

      setItemsDone(itemIds, done) {
        setItems(
          self.items.map(item =>
            itemIds.has(item.id) ? {...item, done} : item,
          ),
        );
        return autosave.flushEdits();
      },

      /** Scrolls to the item as soon as the list is visible. */
      scrollToItem(itemId) {
        self.scrollTargetItemId = itemId;
      },

      clearScrollTarget() {
        self.scrollTargetItemId = null;
      },
    };
  });

export default Checklist;
