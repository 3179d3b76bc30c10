import {getTimestamp} from '../utils/timestamps';
import {updateRow} from './rows';
import {appendSibling, defineSiblings, deleteSibling} from './sibling_order';

function getClipSiblings(pageId) {
  return defineSiblings({
    table: 'voice_clips',
    parentColumn: 'pageId',
    parentId: pageId,
  });
}

export function listFinishedClips(database, pageId) {
  return database.execute(
    `SELECT id, filePath, durationMs FROM voice_clips
     WHERE pageId = ? AND isRecording = 0 ORDER BY sortIndex`,
    [pageId],
  );
}

/** Lists the clip that is being recorded, and any that a kill or a failed save left. */
export function listUnfinishedClips(database) {
  return database.execute(
    'SELECT id, pageId, filePath FROM voice_clips WHERE isRecording = 1',
  );
}

/** Resolves with undefined when the clip is deleted. */
export async function readClip(database, clipId) {
  const [clip] = await database.execute(
    `SELECT voice_clips.id, pageId, bookId, filePath
     FROM voice_clips JOIN pages ON pages.id = pageId WHERE voice_clips.id = ?`,
    [clipId],
  );
  return clip;
}

export function insertUnfinishedClip(transaction, pageId, clipId) {
  return appendSibling(transaction, getClipSiblings(pageId), {
    id: clipId,
    pageId,
    filePath: `media/${clipId}.m4a`,
    durationMs: 0,
    isRecording: 1,
    createdAt: getTimestamp(),
  });
}

export function finishClip(transaction, clipId, durationMs) {
  return updateRow(transaction, 'voice_clips', clipId, {
    durationMs,
    isRecording: 0,
  });
}

export function deleteClip(transaction, pageId, clipId) {
  return deleteSibling(transaction, getClipSiblings(pageId), clipId);
}
