import {flow, getEnv, types} from 'mobx-state-tree';
import {
  findMatchingDocumentIds,
  readPageResults,
} from '../../database/search_repository';
import {logError} from '../../utils/app_error';
import {containsEveryTerm, parseSearchQuery} from '../../utils/search_query';
import {markMatches} from '../../utils/search_snippets';
import {getStores} from '../operations';

export const RESULT_BATCH_SIZE = 50;

/** The query and the results of one Search screen. A null `bookId` searches every book. */
const SearchSession = types
  .model('SearchSession', {bookId: types.maybeNull(types.string)})
  .volatile(() => ({
    queryText: '',
    /**
     * The latest completed search, which stays visible while a newer one runs:
     * `{queryText, query, books, pages, pageCount, unreadDocumentIds, isIndexCurrent}`.
     * `pages` holds the results read so far, of `pageCount`.
     */
    results: null,
    isSearching: false,
    error: null,
  }))
  .actions(self => {
    const {database} = getEnv(self);
    const {autosave, library, notices, search} = getStores(self);
    let latestRequestId = 0;

    function findBookResults(query) {
      const categoryIds = library.categories.map(category => category.id);
      return library.books
        .filter(book => containsEveryTerm(book.name, query))
        .sort(
          (first, second) =>
            categoryIds.indexOf(first.categoryId) -
            categoryIds.indexOf(second.categoryId),
        )
        .map(book => ({bookId: book.id, title: markMatches(book.name, query)}));
    }

    /** Resolves with null, and skips the query, if `isSuperseded()` after indexing. */
    async function readResults(queryText, readCount, isSuperseded) {
      const query = parseSearchQuery(queryText);
      if (query === null) {
        return null;
      }
      const isSaved = await autosave.flushEdits();
      const isIndexed = await search.indexStalePages();
      if (isSuperseded()) {
        return null;
      }
      const ids = await findMatchingDocumentIds(database, query, self.bookId);
      return {
        queryText,
        query,
        books: self.bookId === null ? findBookResults(query) : [],
        pages: await readPageResults(database, ids.slice(0, readCount), query),
        pageCount: ids.length,
        unreadDocumentIds: ids.slice(readCount),
        isIndexCurrent: isSaved && isIndexed,
      };
    }

    return {
      /** Reads the first `readCount` page results. Never rejects. */
      runSearch: flow(function* (readCount = RESULT_BATCH_SIZE) {
        const requestId = ++latestRequestId;
        const isSuperseded = () => requestId !== latestRequestId;
        let results = null;
        let error = null;
        self.isSearching = true;
        try {
          results = yield readResults(self.queryText, readCount, isSuperseded);
        } catch (searchError) {
          logError(searchError);
          error = searchError;
        }
        if (!isSuperseded()) {
          Object.assign(self, {results, error, isSearching: false});
        }
      }),

      setQueryText(queryText) {
        self.queryText = queryText;
        return self.runSearch();
      },

      searchAllBooks() {
        self.bookId = null;
        return self.runSearch();
      },

      /** Reads as many results as are visible, so that the list keeps its position. */
      refreshResults() {
        const shownCount = self.results?.pages.length ?? 0;
        return self.runSearch(Math.max(shownCount, RESULT_BATCH_SIZE));
      },

      loadMoreResults: flow(function* () {
        const {results} = self;
        if (results === null || results.unreadDocumentIds.length === 0) {
          return;
        }
        try {
          const pages = yield readPageResults(
            database,
            results.unreadDocumentIds.slice(0, RESULT_BATCH_SIZE),
            results.query,
          );
          if (self.results === results) {
            self.results = {
              ...results,
              pages: [...results.pages, ...pages],
              unreadDocumentIds:
                results.unreadDocumentIds.slice(RESULT_BATCH_SIZE),
            };
          }
        } catch (error) {
          notices.showError(error);
        }
      }),
    };
  });

export default SearchSession;
