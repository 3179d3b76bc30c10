import {Mutex} from 'async-mutex';
import {flow, getEnv, isAlive, types} from 'mobx-state-tree';
import {hasStaleDocuments, indexStaleBatch} from '../database/search_index';
import {logError} from '../utils/app_error';
import {parseNoteParagraphs} from '../utils/note_paragraphs';
import {getPlainText} from '../utils/note_text';
import {findTargetLocation} from '../utils/search_query';
import SearchSession from './models/SearchSession';
import {getStores} from './operations';

/** Precedes each background batch, and leaves the database to the user's commands. */
export const INDEXING_DELAY_MS = 100;

/** Points of the note that stay visible above the matching paragraph. */
const MATCH_PARAGRAPH_TOP = 48;

function scrollToNoteMatch(note, query) {
  const location = findTargetLocation(
    parseNoteParagraphs(note.displayedHtml).map(paragraph =>
      getPlainText(paragraph.inlineHtml),
    ),
    query,
  );
  if (location !== null) {
    note.setScrollAnchor({
      paragraphIndex: location.textIndex,
      paragraphTop: MATCH_PARAGRAPH_TOP,
      isMatch: true,
      matchFraction: location.fraction,
    });
  }
}

function scrollToChecklistMatch(checklist, query) {
  const location = findTargetLocation(
    checklist.items.map(item => item.text),
    query,
  );
  if (location !== null) {
    checklist.scrollToItem(checklist.items[location.textIndex].id);
  }
}

/** Keeps the index current. Each Search screen has a session with its own query. */
const Search = types
  .model('Search')
  .volatile(() => ({
    /** Keeps the weakly held page, and its scroll anchor, until the reader shows it. */
    matchedPage: null,
  }))
  .actions(self => {
    const {database} = getEnv(self);
    // At most one batch waits for the database, however many callers index.
    const batchMutex = new Mutex();
    let timer = null;

    /** Resolves with whether there was a batch to index. */
    function indexNextBatch() {
      return batchMutex.runExclusive(async () => {
        const hasBatch = isAlive(self) && (await hasStaleDocuments(database));
        if (hasBatch) {
          // If a power loss undoes this commit, its pages are stale again.
          await database.runTransaction(indexStaleBatch, {isDurable: false});
        }
        return hasBatch;
      });
    }

    // After a failure the pages stay stale, and the next caller tries again.
    async function indexScheduledBatch() {
      timer = null;
      const hadBatch = await indexNextBatch().catch(logError);
      if (hadBatch) {
        scheduleIndexing();
      }
    }

    function scheduleIndexing() {
      if (isAlive(self)) {
        timer ??= setTimeout(indexScheduledBatch, INDEXING_DELAY_MS);
      }
    }

    return {
      /** Indexes the stale pages in the background. */
      scheduleIndexing,

      /** Indexes the stale pages now. Resolves with whether that succeeded. */
      async indexStalePages() {
        try {
          let hadBatch = true;
          while (hadBatch) {
            hadBatch = await indexNextBatch();
          }
          return true;
        } catch (error) {
          logError(error);
          return false;
        }
      },

      /** A session is a separate tree, which is collected with its screen. */
      createSession(bookId = null) {
        return SearchSession.create({bookId}, getEnv(self));
      },

      /** Scrolls the page to `query`, unless only its title or an attachment matches. */
      scrollToMatch: flow(function* (pageId, query) {
        const page = getStores(self).openPages.getPage(pageId);
        self.matchedPage = page;
        yield page.loadPage();
        if (page.type === 'note') {
          scrollToNoteMatch(page.note, query);
        } else if (page.type === 'checklist') {
          scrollToChecklistMatch(page.checklist, query);
        }
      }),

      beforeDestroy() {
        clearTimeout(timer);
      },
    };
  });

export default Search;
