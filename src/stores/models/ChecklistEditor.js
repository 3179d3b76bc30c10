import {getParent, types} from 'mobx-state-tree';
import {isBlankText, parseItemTexts} from '../../utils/checklist_items';
import {getStores} from '../operations';

/**
 * Typing in a checklist. Only the edited item has a text input. When editing
 * moves, the previous input stays mounted until the next one has the focus,
 * because unmounting a focused input closes the keyboard.
 * An item that is blank when editing leaves it is removed.
 */
const ChecklistEditor = types
  .model('ChecklistEditor')
  .volatile(() => ({
    /** The item whose input has or is about to take the focus, or null. */
    editedItemId: null,
    /** The item whose input last reported the focus, or null. */
    focusedItemId: null,
  }))
  .views(self => ({
    get checklist() {
      return getParent(self);
    },

    hasInput(itemId) {
      return itemId === self.editedItemId || itemId === self.focusedItemId;
    },
  }))
  .actions(self => {
    function setInputItems(editedItemId, focusedItemId) {
      const previousItemIds = [self.editedItemId, self.focusedItemId];
      self.editedItemId = editedItemId;
      self.focusedItemId = focusedItemId;
      for (const itemId of previousItemIds) {
        const item = self.checklist.getItem(itemId);
        if (item && isBlankText(item.text) && !self.hasInput(itemId)) {
          self.checklist.removeItem(itemId);
        }
      }
    }

    function applyItemTexts(itemId, [text, ...followingTexts]) {
      self.checklist.updateItem(itemId, {text: text ?? ''});
      if (text === undefined) {
        self.stopEditing();
      } else if (followingTexts.length > 0) {
        const index = self.checklist.getItemIndex(itemId) + 1;
        self.startEditing(self.checklist.insertItems(index, followingTexts));
      }
    }

    return {
      startEditing(itemId) {
        setInputItems(itemId, self.focusedItemId);
      },

      stopEditing() {
        setInputItems(null, null);
      },

      handleFocus(itemId) {
        if (itemId === self.editedItemId) {
          setInputItems(itemId, itemId);
        }
      },

      handleBlur(itemId) {
        if (itemId === self.editedItemId) {
          self.stopEditing();
        }
      },

      appendItem() {
        const {items, insertItems} = self.checklist;
        self.startEditing(insertItems(items.length, ['']));
      },

      /** Each line break in `inputText` starts an item. In a blank item, it ends editing. */
      changeText(itemId, inputText) {
        if (!self.checklist.getItem(itemId)) {
          return;
        }
        try {
          applyItemTexts(itemId, parseItemTexts(inputText));
        } catch (error) {
          getStores(self).notices.showError(error);
        }
      },

      /** Moves editing to an adjacent item, which removes the empty one. */
      leaveEmptyItem(itemId) {
        const {items} = self.checklist;
        const index = self.checklist.getItemIndex(itemId);
        const adjacentItem = items[index - 1] ?? items[index + 1];
        if (adjacentItem) {
          self.startEditing(adjacentItem.id);
        } else {
          self.stopEditing();
        }
      },
    };
  });

export default ChecklistEditor;
