import {getEnv} from 'mobx-state-tree';
import {
  deleteClip,
  finishClip,
  insertUnfinishedClip,
  readClip,
} from '../database/clip_repository';
import {AppError, logError} from '../utils/app_error';
import {createId} from '../utils/ids';
import {MAX_CLIP_DURATION_MS} from '../utils/recording_limits';
import {getStores} from './operations';

// A clip has its row before it has audio, so a kill leaves no untracked file. The
// row stays unfinished until it is saved or discarded. `node` is any store.

/** Resolves with `{id, pageId, bookId, filePath}`. */
export async function createUnfinishedClip(node, pageId) {
  const {database, mediaStorage} = getEnv(node);
  const clipId = createId();
  await mediaStorage.makeMediaDirectory();
  return database.runTransaction(async transaction => {
    await insertUnfinishedClip(transaction, pageId, clipId);
    return readClip(transaction, clipId);
  });
}

/** After a failed write the row stays unfinished, and a later recovery saves it. */
export async function saveClip(node, clip, durationMs) {
  const page = getStores(node).openPages.getPage(clip.pageId);
  try {
    await getEnv(node).database.runTransaction(async transaction => {
      await finishClip(
        transaction,
        clip.id,
        Math.min(Math.round(durationMs), MAX_CLIP_DURATION_MS),
      );
      await page.markUpdated(transaction);
    });
  } catch (error) {
    logError(error);
    throw new AppError(
      'RECORDING_SAVE_DEFERRED',
      `clip ${clip.id} could not be marked as finished`,
    );
  }
  await page.voice.loadContent();
}

export async function discardClip(node, clip) {
  const {database, mediaStorage} = getEnv(node);
  await database.runTransaction(transaction =>
    deleteClip(transaction, clip.pageId, clip.id),
  );
  await mediaStorage.removeDeletedFiles();
}

/** Saves a clip whose recorder did not stop cleanly, or discards it and throws. */
export async function recoverClip(node, clip) {
  const {audioRecorder, fileSystem, mediaStorage} = getEnv(node);
  const path = mediaStorage.resolveFilePath(clip.filePath);
  const durationMs = (await fileSystem.exists(path))
    ? await audioRecorder.readDuration(path)
    : null;
  if (durationMs === null) {
    await discardClip(node, clip);
    throw new AppError(
      'RECORDING_LOST',
      `filePath ${clip.filePath} is missing or unfinished`,
    );
  }
  await saveClip(node, clip, durationMs);
}
