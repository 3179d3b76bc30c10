import {AppError} from './app_error';
import {parseNonNegativeInteger} from './numbers';

/** The number of the page at which `book` reopens; 0 for an empty book. */
export function getLastReadPageNumber(book) {
  return Math.min(book.lastPageIndex + 1, book.pageCount);
}

/** Converts a typed page number to a zero-based page index. */
export function parsePageIndex(text, pageCount) {
  const pageNumber = parseNonNegativeInteger(text);
  if (pageNumber === null || pageNumber < 1 || pageNumber > pageCount) {
    throw new AppError(
      'PAGE_NUMBER_INVALID',
      `text "${text}" is not an integer from 1 to pageCount ${pageCount}`,
      {pageCount},
    );
  }
  return pageNumber - 1;
}
