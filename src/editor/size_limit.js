import {Plugin} from '@10play/tentap-editor/web';
import {MAX_NOTE_BYTES} from '../utils/note_format';
import {countBytes} from './serialization';

/** Transaction metadata that exempts a stored note from the limit. */
export const DOCUMENT_LOAD = 'documentLoad';

/** Checks every transaction, because some keyboards paste as ordinary text input. */
export function createSizeLimitPlugin(onRefuse) {
  return new Plugin({
    filterTransaction(transaction, state) {
      if (!transaction.docChanged || transaction.getMeta(DOCUMENT_LOAD)) {
        return true;
      }
      const byteCount = countBytes(transaction.doc);
      const isAllowed =
        byteCount <= MAX_NOTE_BYTES || byteCount < countBytes(state.doc);
      if (!isAllowed) {
        onRefuse();
      }
      return isAllowed;
    },
  });
}
