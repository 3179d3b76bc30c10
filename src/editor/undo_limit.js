import {Plugin} from '@10play/tentap-editor/web';

export const MAX_UNDO_STEPS = 100;

/** prosemirror-history sets this metadata, `{redo}`, on its own transactions. */
function getHistoryMetadata(transaction) {
  return transaction.getMeta('history$');
}

/** prosemirror-history keeps up to 20 steps beyond its `depth`; this makes the limit exact. */
export const undoLimitPlugin = new Plugin({
  state: {
    init: () => 0,
    apply(transaction, undoneStepCount) {
      const history = getHistoryMetadata(transaction);
      if (history) {
        return undoneStepCount + (history.redo ? -1 : 1);
      }
      return transaction.docChanged ? 0 : undoneStepCount;
    },
  },
  filterTransaction(transaction, state) {
    const isUndo = getHistoryMetadata(transaction)?.redo === false;
    return !(isUndo && hasReachedUndoLimit(state));
  },
});

export function hasReachedUndoLimit(state) {
  return undoLimitPlugin.getState(state) >= MAX_UNDO_STEPS;
}

/** Makes the next edit a new undo step, as `closeHistory` does, which TenTap does not export. */
export function closeUndoStep(view) {
  view.dispatch(view.state.tr.setMeta('closeHistory$', true));
}
