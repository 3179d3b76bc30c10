import {types} from 'mobx-state-tree';
import {AppError} from '../../utils/app_error';
import {MAX_NOTE_BYTES} from '../../utils/note_format';
import {getStores} from '../operations';

const INITIAL_TOOLBAR_STATE = {
  activeCommands: [],
  disabledCommands: ['undo', 'redo'],
};

/** The host side of the editor page. docs/architecture.md lists the messages. */
const NoteEditor = types
  .model('NoteEditor')
  .volatile(() => ({
    /** The OpenPage being edited, or null while reading. */
    editedPage: null,
    /** False until the WebView shows `editedPage`, so no other text flashes. */
    isVisible: false,
    toolbarState: INITIAL_TOOLBAR_STATE,
  }))
  .views(self => ({
    get isEditing() {
      return self.editedPage !== null;
    },
  }))
  .actions(self => {
    let webView = null;
    let appearance = null;
    let hasStarted = false;
    let lastMessageId = 0;
    let requestedCaret = null;

    // Indexed by documentId. A change for an earlier load can arrive after the
    // next load was sent, and must still reach its own page.
    const documents = [];
    let loadedDocument = null;

    function postMessage(message) {
      if (hasStarted) {
        lastMessageId += 1;
        webView?.postMessage(
          JSON.stringify({...message, messageId: lastMessageId}),
        );
      }
    }

    function showEditedPage() {
      if (loadedDocument?.page !== self.editedPage) {
        loadedDocument = {
          documentId: documents.length,
          page: self.editedPage,
          sequenceNumber: 0,
        };
        documents.push(loadedDocument);
        postMessage({
          type: 'loadDocument',
          documentId: loadedDocument.documentId,
          html: self.editedPage.note.publishHtml(),
        });
      }
      webView?.focusEditor();
      postMessage({type: 'focusEditor', caret: requestedCaret});
    }

    function recordChange(editorDocument, sequenceNumber) {
      editorDocument.sequenceNumber = sequenceNumber;
      if (editorDocument.page !== self.editedPage) {
        editorDocument.page.note.publishHtml();
        getStores(self).autosave.flushEdits();
      }
    }

    const messageHandlers = {
      // Also sent when the WebView restarts after its process has died.
      editorStarted() {
        hasStarted = true;
        loadedDocument = null;
        postMessage({type: 'setAppearance', appearance});
        if (self.isEditing) {
          showEditedPage();
        }
      },

      editorFocused({documentId}) {
        self.isVisible = documents[documentId].page === self.editedPage;
      },

      editorBlurred({documentId, scrollAnchor}) {
        documents[documentId]?.page.note.setScrollAnchor(scrollAnchor);
      },

      blocksReplaced({documentId, sequenceNumber, blocks}) {
        documents[documentId].page.note.replaceBlocks(blocks);
        recordChange(documents[documentId], sequenceNumber);
      },

      blocksSpliced({
        documentId,
        sequenceNumber,
        startIndex,
        deleteCount,
        blocks,
      }) {
        if (sequenceNumber !== documents[documentId].sequenceNumber + 1) {
          postMessage({type: 'resendBlocks', documentId});
          return;
        }
        documents[documentId].page.note.spliceBlocks(
          startIndex,
          deleteCount,
          blocks,
        );
        recordChange(documents[documentId], sequenceNumber);
      },

      toolbarChanged({toolbarState}) {
        self.toolbarState = toolbarState;
      },

      fileRefused() {
        getStores(self).notices.showError(
          new AppError(
            'NOTE_FILE_PASTED',
            'the paste holds a file and no text',
          ),
        );
      },

      editRefused() {
        getStores(self).notices.showError(
          new AppError(
            'NOTE_TOO_LARGE',
            `the edit takes the note past ${MAX_NOTE_BYTES} bytes`,
          ),
        );
      },
    };

    return {
      /** `handle` is the ref of an EditorWebView, or null when it unmounts. */
      setWebView(handle) {
        webView = handle;
      },

      setAppearance(newAppearance) {
        appearance = newAppearance;
        postMessage({type: 'setAppearance', appearance});
      },

      /** TenTap also posts messages for its own host, which have no handler here. */
      handleMessage(json) {
        const message = JSON.parse(json);
        messageHandlers[message.type]?.(message);
      },

      /** `caret` is `{paragraphIndex, paragraphTop, x, y}`, or null for the end of the note. */
      startEditing(page, caret = null) {
        self.editedPage = page;
        requestedCaret = caret;
        if (hasStarted) {
          showEditedPage();
        }
      },

      runCommand(commandName) {
        postMessage({type: 'runCommand', commandName});
      },

      /** Returns to the reading view. The undo history remains. */
      stopEditing() {
        if (self.isEditing) {
          postMessage({type: 'blurEditor'});
          webView?.blurEditor();
          self.editedPage.note.publishHtml();
          self.editedPage = null;
          self.isVisible = false;
          getStores(self).autosave.flushEdits();
        }
      },

      /** Ends the page session: the next edit loads the note anew, without history. */
      releaseDocument() {
        self.stopEditing();
        loadedDocument = null;
      },
    };
  });

export default NoteEditor;
