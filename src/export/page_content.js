import {listAttachments} from '../database/attachment_repository';
import {listChecklistItems} from '../database/checklist_repository';
import {listFinishedClips} from '../database/clip_repository';
import {readNoteHtml} from '../database/note_repository';
import {readPage} from '../database/page_repository';

/** Resolves with everything on a page. The parts that its type lacks are empty. */
export async function readPageContent(database, pageId) {
  const [{title}, html, items, clips, attachments] = await Promise.all([
    readPage(database, pageId),
    readNoteHtml(database, pageId),
    listChecklistItems(database, pageId),
    listFinishedClips(database, pageId),
    listAttachments(database, pageId),
  ]);
  return {title, html, items, clips, attachments};
}
