import {Plugin, Selection} from '@10play/tentap-editor/web';
import {MAX_NOTE_BYTES} from '../../utils/note_format';
import {closeUndoStep} from '../undo_limit';
import {createClipboardHtml} from './clipboard_html';
import {parseVisibleContent} from './html_conversion';
import {parsePlainText, splitLines} from './plain_text';

// These two lower bounds refuse a paste far past MAX_NOTE_BYTES before the costly
// conversion. The size limit plugin makes the exact check.

function getMinTextBytes(text) {
  return splitLines(text).join('</p><p>').length;
}

function getMinContentBytes(body) {
  const characterCount = body.textContent.replace(/\s+/g, '').length;
  const cellSeparatorCount = body.querySelectorAll('td + td').length;
  return characterCount + cellSeparatorCount * ' |'.length;
}

/**
 * Handles pasted and dropped content. `onRefuse` is called for content that is
 * too large, and `onRefuseFile` for a file that comes without text.
 */
export function createPastePlugin(onRefuse, onRefuseFile) {
  function insertText(view, text) {
    if (getMinTextBytes(text) > MAX_NOTE_BYTES) {
      onRefuse();
    } else if (text !== '') {
      view.pasteText(text);
    }
  }

  function insertContent(view, {html, text}) {
    const body = parseVisibleContent(html);
    if (getMinContentBytes(body) > MAX_NOTE_BYTES) {
      onRefuse();
      return;
    }
    const clipboardHtml = createClipboardHtml(body, view.state.selection.$from);
    closeUndoStep(view);
    if (clipboardHtml === null) {
      insertText(view, text);
    } else {
      view.pasteHTML(clipboardHtml);
    }
    closeUndoStep(view);
  }

  function insertDataTransfer(view, dataTransfer) {
    const html = dataTransfer.getData('text/html');
    const text =
      dataTransfer.getData('text/plain') || dataTransfer.getData('URL');
    if (html === '' && text === '' && dataTransfer.files.length > 0) {
      onRefuseFile();
    } else {
      insertContent(view, {html, text});
    }
  }

  // ProseMirror skips its own handler for an event whose default is prevented.
  const handleDOMEvents = {
    paste(view, event) {
      event.preventDefault();
      insertDataTransfer(view, event.clipboardData);
    },

    drop(view, event) {
      const position = view.posAtCoords({
        left: event.clientX,
        top: event.clientY,
      });
      // `dragging` is set while text is moved within the note.
      if (position && !view.dragging) {
        event.preventDefault();
        const {doc, tr} = view.state;
        view.dispatch(
          tr.setSelection(Selection.near(doc.resolve(position.pos))),
        );
        insertDataTransfer(view, event.dataTransfer);
      }
    },

    // Gboard's clipboard sends a paste as text input.
    beforeinput(view, event) {
      const text = event.data ?? '';
      const isPaste =
        text.length > MAX_NOTE_BYTES || text.trim().includes('\n');
      if (event.inputType === 'insertText' && event.cancelable && isPaste) {
        event.preventDefault();
        insertContent(view, {html: '', text});
      }
    },
  };

  return new Plugin({
    props: {handleDOMEvents, clipboardTextParser: parsePlainText},
  });
}
