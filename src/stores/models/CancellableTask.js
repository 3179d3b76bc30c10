import {flow, types} from 'mobx-state-tree';
import {AppError, logError} from '../../utils/app_error';

/** The state of one long operation at a time. Backup and Restore both extend it. */
const CancellableTask = types
  .model('CancellableTask')
  .volatile(() => ({
    isBusy: false,
    isCancelling: false,
    /** From 0 to 1. */
    progress: 0,
    /** Why the last operation failed, or null. A cancellation is not a failure. */
    error: null,
  }))
  .actions(self => {
    let abortController = null;

    // Native progress arrives for every file and can decrease, so only a higher
    // whole percentage is stored.
    function handleProgress(fraction) {
      const progress = Math.floor(fraction * 100) / 100;
      if (progress > self.progress) {
        self.setProgress(progress);
      }
    }

    return {
      /**
       * Runs `operation({signal, onProgress})`. Resolves with its result, or with
       * null if it rejects. An error from a service gets `fallbackErrorCode`.
       */
      runTask: flow(function* (operation, fallbackErrorCode) {
        abortController = new AbortController();
        const {signal} = abortController;
        Object.assign(self, {isBusy: true, progress: 0, error: null});
        try {
          return yield operation({signal, onProgress: handleProgress});
        } catch (error) {
          if (!signal.aborted) {
            self.showError(
              error instanceof AppError
                ? error
                : new AppError(
                    fallbackErrorCode,
                    `${error.code ?? error.name}: ${error.message}`,
                  ),
            );
          }
          return null;
        } finally {
          Object.assign(self, {isBusy: false, isCancelling: false});
        }
      }),

      cancelTask() {
        if (self.isBusy) {
          self.isCancelling = true;
          abortController.abort();
        }
      },

      setProgress(progress) {
        self.progress = progress;
      },

      showError(error) {
        logError(error);
        self.error = error;
      },

      dismissError() {
        self.error = null;
      },
    };
  });

export default CancellableTask;
