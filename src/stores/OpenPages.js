import {getEnv, types} from 'mobx-state-tree';
import OpenPage from './models/OpenPage';

/**
 * Gives each page one model for as long as anything refers to it: a screen, an
 * unsaved edit, a running import. Models are separate trees that are collected,
 * never destroyed, so work that finishes after its page was left still applies.
 */
const OpenPages = types.model('OpenPages').actions(self => {
  const pageRefsById = new Map();

  function removeCollectedPages() {
    for (const [pageId, pageRef] of pageRefsById) {
      if (pageRef.deref() === undefined) {
        pageRefsById.delete(pageId);
      }
    }
  }

  return {
    /** Returns the page's model if it is in memory. */
    findPage(pageId) {
      return pageRefsById.get(pageId)?.deref();
    },

    /** Returns the page's model, which is empty until its `loadPage` resolves. */
    getPage(pageId) {
      let page = self.findPage(pageId);
      if (page === undefined) {
        removeCollectedPages();
        page = OpenPage.create({id: pageId}, getEnv(self));
        pageRefsById.set(pageId, new WeakRef(page));
      }
      return page;
    },

    discardPages() {
      pageRefsById.clear();
    },
  };
});

export default OpenPages;
