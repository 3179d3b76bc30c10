// `books` is a list of `{bookId, pageIds, includedPageIds}` in queue order.

function getStepKey({bookId, pageId}) {
  return pageId ?? `end:${bookId}`;
}

/**
 * Returns a step for each included page, and after each book a step with a null
 * `pageId`. A book with no included page has no steps.
 */
export function buildRevisionSteps(books) {
  const includedBooks = books.filter(book => book.includedPageIds.size > 0);
  return includedBooks.flatMap(
    ({bookId, pageIds, includedPageIds}, bookIndex) =>
      [...pageIds, null]
        .map((pageId, pageIndex) => ({
          key: getStepKey({bookId, pageId}),
          bookId,
          bookIndex,
          pageId,
          pageIndex,
          includedPageCount: includedPageIds.size,
        }))
        .filter(({pageId}) => pageId === null || includedPageIds.has(pageId)),
  );
}

/**
 * Returns the index of the first step at or after `position`, which is
 * `{bookId, pageId, pageIndex}`, or 0 if there is none. `pageIndex` applies only
 * when `pageId` has left its book.
 */
export function findResumeIndex(steps, books, position) {
  const bookIds = books.map(book => book.bookId);
  const queueIndex = bookIds.indexOf(position?.bookId);
  if (queueIndex === -1) {
    return 0;
  }
  const {pageIds} = books[queueIndex];
  const foundIndex = [...pageIds, null].indexOf(position.pageId);
  const pageIndex =
    foundIndex === -1
      ? Math.min(position.pageIndex, pageIds.length)
      : foundIndex;
  const stepIndex = steps.findIndex(step =>
    step.bookId === position.bookId
      ? step.pageIndex >= pageIndex
      : bookIds.indexOf(step.bookId) > queueIndex,
  );
  return Math.max(stepIndex, 0);
}
