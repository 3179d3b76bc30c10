import {flow, getEnv, getParent, types} from 'mobx-state-tree';
import * as repository from '../../database/attachment_repository';
import {readPage} from '../../database/page_repository';
import {AppError} from '../../utils/app_error';
import {moveRow} from '../../utils/arrays';
import {parseFileTitle, parseLinkTitle} from '../../utils/attachments';
import {createId} from '../../utils/ids';
import {parseLink} from '../../utils/link_validation';
import {getStores, runOperation} from '../operations';
import AttachmentFiles from './AttachmentFiles';
import AttachmentImporter from './AttachmentImporter';

function parseLinkFields({url, title}) {
  return {url: parseLink(url), title: parseLinkTitle(title)};
}

/** A page's attachments as frozen rows, in display order. Each row also has `isMissing`. */
const AttachmentList = types
  .model('AttachmentList', {
    rows: types.frozen([]),
    files: types.optional(AttachmentFiles, {}),
    importer: types.optional(AttachmentImporter, {}),
  })
  // Not component state: the link editor and the importer set it from outside the tray.
  .volatile(() => ({shouldScrollToEnd: false}))
  .views(self => ({
    get pageId() {
      return getParent(self).id;
    },

    get isEmpty() {
      return self.rows.length === 0 && !self.importer.isImporting;
    },

    getRow(attachmentId) {
      return self.rows.find(row => row.id === attachmentId);
    },
  }))
  .actions(self => {
    const {database, mediaStorage} = getEnv(self);
    let latestLoadId = 0;

    async function addFileStatus(row) {
      const isMissing =
        row.filePath !== null && !(await mediaStorage.hasFile(row.filePath));
      return {...row, isMissing};
    }

    /** An import or an Undo can arrive after a delete or a restore has removed the page. */
    function runPageTransaction(runStatements) {
      const page = getParent(self);
      return database.runTransaction(async transaction => {
        const isReplaced = getStores(self).openPages.findPage(page.id) !== page;
        if (isReplaced || !(await readPage(transaction, page.id))) {
          throw new AppError(
            'ATTACHMENT_PAGE_DELETED',
            `pageId ${page.id} was deleted or replaced by a restore`,
          );
        }
        await runStatements(transaction);
        await page.markUpdated(transaction);
      });
    }

    /** Resolves with whether the change was stored. The reload reverts a failed move. */
    async function commitChange(runStatements) {
      const isCommitted = await runOperation(self, () =>
        runPageTransaction(runStatements),
      );
      await runOperation(self, self.loadContent);
      return isCommitted;
    }

    function commitDeletion(attachmentId) {
      return commitChange(transaction =>
        repository.deleteAttachment(transaction, self.pageId, attachmentId),
      );
    }

    function reinsertLink({id, kind, url, title, createdAt}, index) {
      const columns = {id, kind, url, title, createdAt};
      return commitChange(async transaction => {
        await repository.insertAttachment(transaction, self.pageId, columns);
        await repository.moveAttachment(transaction, self.pageId, id, index);
      });
    }

    return {
      loadContent: flow(function* () {
        const loadId = ++latestLoadId;
        const rows = yield repository.listAttachments(database, self.pageId);
        const rowsWithStatus = yield Promise.all(rows.map(addFileStatus));
        if (loadId === latestLoadId) {
          self.rows = rowsWithStatus;
        }
      }),

      setShouldScrollToEnd(shouldScrollToEnd) {
        self.shouldScrollToEnd = shouldScrollToEnd;
      },

      /** `fields` is the typed `{url, title}`. */
      addLink(fields) {
        self.shouldScrollToEnd = true;
        return commitChange(transaction =>
          repository.insertAttachment(transaction, self.pageId, {
            id: createId(),
            kind: 'link',
            ...parseLinkFields(fields),
          }),
        );
      },

      updateLink(attachmentId, fields) {
        return commitChange(transaction =>
          repository.updateAttachment(
            transaction,
            attachmentId,
            parseLinkFields(fields),
          ),
        );
      },

      /** Stores the row for a file at the reserved `storagePath`. Rejects if it cannot. */
      insertFile(columns, storagePath) {
        return runPageTransaction(async transaction => {
          await repository.insertAttachment(transaction, self.pageId, columns);
          await mediaStorage.keepReservedPath(transaction, storagePath);
        });
      },

      renameFile(attachmentId, title) {
        return commitChange(transaction =>
          repository.updateAttachment(transaction, attachmentId, {
            title: parseFileTitle(title),
          }),
        );
      },

      moveAttachment(attachmentId, toIndex) {
        // A running load has read the previous order.
        latestLoadId += 1;
        self.rows = moveRow(self.rows, attachmentId, toIndex);
        return commitChange(transaction =>
          repository.moveAttachment(
            transaction,
            self.pageId,
            attachmentId,
            toIndex,
          ),
        );
      },

      async deleteLink(attachmentId) {
        const link = self.getRow(attachmentId);
        const index = self.rows.indexOf(link);
        if (link && (await commitDeletion(attachmentId))) {
          getStores(self).notices.showUndoNotice('Link removed', () =>
            reinsertLink(link, index),
          );
        }
      },

      async deleteFile(attachmentId) {
        await commitDeletion(attachmentId);
        await getStores(self).cleanUpAfterDeletion();
      },
    };
  });

export default AttachmentList;
