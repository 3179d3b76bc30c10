import {flow, getEnv, getParent, types} from 'mobx-state-tree';
import {readNoteHtml, updateNote} from '../../database/note_repository';
import {getPlainText} from '../../utils/note_text';

/** The text of an open note page. */
const Note = types
  .model('Note')
  .volatile(() => ({
    /** What the reading view shows. It does not follow each keystroke. */
    displayedHtml: '',
    /** The scroll anchor that the reading view should move to, or null. */
    scrollAnchor: null,
  }))
  .actions(self => {
    const {database} = getEnv(self);

    // The current HTML in blocks: one for each paragraph and each container tag.
    // Stored HTML is one block until the editor's first change replaces it.
    let blocks = null;

    function writeNote(transaction) {
      const html = blocks.join('');
      return updateNote(transaction, getParent(self).id, {
        html,
        plainText: getPlainText(html),
      });
    }

    return {
      /** Reads the note once: after that, this model is at least as new as its row. */
      loadContent: flow(function* () {
        if (blocks === null) {
          const html = yield readNoteHtml(database, getParent(self).id);
          blocks ??= [html];
        }
        self.publishHtml();
      }),

      /** Shows the current text in the reading view, and returns it. */
      publishHtml() {
        self.displayedHtml = blocks.join('');
        return self.displayedHtml;
      },

      replaceBlocks(newBlocks) {
        const hasChanged = newBlocks.join('') !== blocks.join('');
        blocks = newBlocks;
        if (hasChanged) {
          getParent(self).queueEdit('note', writeNote);
        }
      },

      spliceBlocks(startIndex, deleteCount, newBlocks) {
        blocks = blocks
          .slice(0, startIndex)
          .concat(newBlocks, blocks.slice(startIndex + deleteCount));
        getParent(self).queueEdit('note', writeNote);
      },

      setScrollAnchor(scrollAnchor) {
        self.scrollAnchor = scrollAnchor;
      },
    };
  });

export default Note;
