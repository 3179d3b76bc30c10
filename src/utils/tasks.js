import {AppError} from './app_error';

/**
 * A `task` is `{signal, onProgress}`, where progress is a fraction from 0 to 1.
 * Returns the task for a step that takes its parent from `start` to `end`.
 */
export function createSubtask({signal, onProgress}, start, end) {
  return {
    signal,
    onProgress: fraction => onProgress(start + fraction * (end - start)),
  };
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function assertNotAborted(signal) {
  if (signal.aborted) {
    throw new AppError('ABORTED', 'signal is aborted');
  }
}
