import {flow, getEnv, types} from 'mobx-state-tree';
import {listHighlightedPageIds} from '../../database/note_repository';
import {logError} from '../../utils/app_error';
import {countPassages} from '../../utils/highlights';

/** Which highlighted passages are hidden. A `passageKey` is unique within its page. */
const HighlightMask = types
  .model('HighlightMask', {
    isEnabled: false,
    revealedKeysByPageId: types.map(types.frozen()),
    revealedPageIds: types.array(types.string),
    hasHighlightsByBookId: types.map(types.boolean),
  })
  .views(self => ({
    isPageMasked(pageId) {
      return self.isEnabled && !self.revealedPageIds.includes(pageId);
    },

    getRevealedKeys(pageId) {
      return self.revealedKeysByPageId.get(pageId) ?? [];
    },

    isPassageHidden(pageId, passageKey) {
      return (
        self.isPageMasked(pageId) &&
        !self.getRevealedKeys(pageId).includes(passageKey)
      );
    },

    countHiddenPassages(page) {
      return self.isPageMasked(page.id)
        ? countPassages(page.note.displayedHtml) -
            self.getRevealedKeys(page.id).length
        : 0;
    },

    /** False until `loadHighlightStatus` has found that the book has none. */
    lacksHighlights(bookId) {
      return self.hasHighlightsByBookId.get(bookId) === false;
    },
  }))
  .actions(self => ({
    setEnabled(isEnabled) {
      self.isEnabled = isEnabled;
      self.maskAllPages();
    },

    maskAllPages() {
      self.revealedKeysByPageId.clear();
      self.revealedPageIds.clear();
    },

    revealPassage(pageId, passageKey) {
      self.revealedKeysByPageId.set(pageId, [
        ...self.getRevealedKeys(pageId),
        passageKey,
      ]);
    },

    revealPage(pageId) {
      self.revealedPageIds.push(pageId);
    },

    maskPage(pageId) {
      self.revealedKeysByPageId.delete(pageId);
      self.revealedPageIds.remove(pageId);
    },

    loadHighlightStatus: flow(function* (bookId) {
      try {
        const pageIds = yield listHighlightedPageIds(
          getEnv(self).database,
          bookId,
        );
        self.hasHighlightsByBookId.set(bookId, pageIds.length > 0);
      } catch (error) {
        logError(error);
      }
    }),
  }));

export default HighlightMask;
