import {comparer, observable} from 'mobx';
import {flow, getEnv, types} from 'mobx-state-tree';
import {listPageSummaries} from '../../database/page_repository';
import {getStores, runOperation} from '../operations';

/** What the Page List shows. Only the rows that mount have their summary read. */
const PageList = types
  .model('PageList')
  .volatile(() => ({
    summariesByPageId: observable.map({}, {deep: false}),
    /** `{fromIndex, toIndex}` while a row is dragged over another position, or null. */
    pendingMove: null,
  }))
  .views(self => ({
    /** Returns a row of `listPageSummaries`, or undefined until it is read. */
    getSummary(pageId) {
      return self.summariesByPageId.get(pageId);
    },

    /** Returns the number that the page at `index` has once `pendingMove` is dropped. */
    getPageNumber(index) {
      if (self.pendingMove === null) {
        return index + 1;
      }
      const {fromIndex, toIndex} = self.pendingMove;
      if (index === fromIndex) {
        return toIndex + 1;
      }
      const indexAfterRemoval = index > fromIndex ? index - 1 : index;
      return indexAfterRemoval + (indexAfterRemoval >= toIndex ? 2 : 1);
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);
    const requestedPageIds = new Set();
    let batchPromise = null;

    return {
      /** Reads the page's summary anew. Rows that mount together share one query. */
      requestSummary(pageId) {
        requestedPageIds.add(pageId);
        batchPromise ??= runOperation(self, self.loadRequestedSummaries);
        return batchPromise;
      },

      loadRequestedSummaries: flow(function* () {
        yield getStores(self).autosave.flushEdits();
        const pageIds = [...requestedPageIds];
        requestedPageIds.clear();
        batchPromise = null;
        for (const summary of yield listPageSummaries(database, pageIds)) {
          if (!comparer.structural(summary, self.getSummary(summary.id))) {
            self.summariesByPageId.set(summary.id, summary);
          }
        }
      }),

      setPendingMove(pendingMove) {
        self.pendingMove = pendingMove;
      },
    };
  });

export default PageList;
