import {EditorState, Selection} from '@10play/tentap-editor/web';
import {applyAppearance} from './appearance';
import {getBlockSplice} from './block_changes';
import {getToolbarState, runCommand} from './commands';
import {listenToHost, sendToHost} from './host_channel';
import {convertStoredHtml} from './paste/html_conversion';
import {createPastePlugin} from './paste/paste_plugin';
import {getScrollAnchor, scroller, scrollToAnchor} from './scrolling';
import {getBlocks} from './serialization';
import {createSizeLimitPlugin, DOCUMENT_LOAD} from './size_limit';
import {undoLimitPlugin} from './undo_limit';

function setContent(editor, html) {
  editor
    .chain()
    .setMeta(DOCUMENT_LOAD, true)
    .setMeta('preventAutolink', true)
    .setContent(html, {
      emitUpdate: false,
      parseOptions: {preserveWhitespace: true},
    })
    .run();
}

/** A new EditorState has no history, so undo never crosses documents. */
function replaceDocument(editor, html) {
  setContent(editor, html);
  const isEditorOutput = getBlocks(editor.state.doc).join('') === html;
  if (!isEditorOutput) {
    setContent(editor, convertStoredHtml(html));
  }
  const {doc, plugins} = editor.state;
  editor.view.updateState(EditorState.create({doc, plugins}));
  scroller.scrollTop = 0;
}

/** `caret` is a scroll anchor and a point in the viewport, or null for the end of the note. */
function setCaret({view, state}, caret) {
  let selection = Selection.atEnd(state.doc);
  if (caret) {
    scrollToAnchor(caret);
    const position = view.posAtCoords({left: caret.x, top: caret.y});
    if (position) {
      selection = Selection.near(state.doc.resolve(position.pos));
    }
  }
  view.focus();
  view.dispatch(view.state.tr.setSelection(selection).scrollIntoView());
}

function sendRefusal() {
  sendToHost({type: 'editRefused'});
}

/** Connects `editor` to the host. docs/architecture.md lists the messages. */
export function startSession(editor) {
  let documentId = null;
  let sequenceNumber = 0;
  let sentDoc = null;
  let sentToolbarJson = null;

  function sendChange(change) {
    sequenceNumber += 1;
    sentDoc = editor.state.doc;
    sendToHost({...change, documentId, sequenceNumber});
  }

  function sendAllBlocks() {
    sendChange({
      type: 'blocksReplaced',
      blocks: getBlocks(editor.state.doc),
    });
  }

  function sendEdit() {
    if (sentDoc === null) {
      sendAllBlocks();
    } else {
      sendChange({
        type: 'blocksSpliced',
        ...getBlockSplice(sentDoc, editor.state.doc),
      });
    }
  }

  function sendToolbarState() {
    const toolbarState = getToolbarState(editor);
    const toolbarJson = JSON.stringify(toolbarState);
    if (toolbarJson !== sentToolbarJson) {
      sentToolbarJson = toolbarJson;
      sendToHost({type: 'toolbarChanged', toolbarState});
    }
  }

  editor.registerPlugin(undoLimitPlugin);
  editor.registerPlugin(createSizeLimitPlugin(sendRefusal));
  editor.registerPlugin(
    createPastePlugin(sendRefusal, () => sendToHost({type: 'fileRefused'})),
  );
  editor.on('update', sendEdit);
  editor.on('transaction', sendToolbarState);

  // The viewport shrinks as the keyboard opens.
  window.addEventListener('resize', () => {
    if (editor.isFocused) {
      editor.commands.scrollIntoView();
    }
  });

  listenToHost({
    setAppearance: ({appearance}) => applyAppearance(appearance),

    loadDocument(message) {
      documentId = message.documentId;
      sequenceNumber = 0;
      sentDoc = null;
      replaceDocument(editor, message.html);
      sendToolbarState();
    },

    focusEditor({caret}) {
      setCaret(editor, caret);
      sendToHost({type: 'editorFocused', documentId});
    },

    blurEditor() {
      // Blurring ends an IME composition, which may still change the document.
      editor.view.dom.blur();
      window.getSelection().removeAllRanges();
      if (sentDoc !== null) {
        sendAllBlocks();
      }
      sendToHost({
        type: 'editorBlurred',
        documentId,
        scrollAnchor: getScrollAnchor(),
      });
    },

    resendBlocks(message) {
      if (message.documentId === documentId) {
        sendAllBlocks();
      }
    },

    runCommand: ({commandName}) => runCommand(editor, commandName),
  });

  sendToHost({type: 'editorStarted'});
}
