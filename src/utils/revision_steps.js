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
 * Returns the index of the step at `position`. If that page is no longer
 * included, it is the next step of the same book, and failing that, 0.
 */
export function findResumeIndex(steps, books, position) {
  const book = books.find(({bookId}) => bookId === position?.bookId);
  if (book === undefined) {
    return 0;
  }
  const pageIndex = [...book.pageIds, null].indexOf(position.pageId);
  const stepIndex = steps.findIndex(
    step => step.bookId === book.bookId && step.pageIndex >= pageIndex,
  );
  return Math.max(stepIndex, 0);
}
