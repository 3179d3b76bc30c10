import {formatBookAndPageCounts} from '../../utils/formatting';
import {sumNumbers} from '../../utils/numbers';
import {useStore} from '../app_context';
import ConfirmationSheet from '../sheets/confirmation_sheet';
import {useShowSheet} from '../sheets/sheet_host';

function describeRemoval(books) {
  const pageCount = sumNumbers(books.map(book => book.pageCount));
  const counts = formatBookAndPageCounts(books.length, pageCount);
  return pageCount === 0
    ? `This removes ${counts}.`
    : `This removes ${counts}, with their recordings and attachments.`;
}

/** Each function asks first, and resolves with whether the deletion happened. */
export function useLibraryDeletion() {
  const {library} = useStore();
  const showSheet = useShowSheet();

  function confirmDeletion(name, books, confirmLabel) {
    return showSheet(ConfirmationSheet, {
      title: `Delete “${name}”?`,
      message: describeRemoval(books),
      confirmLabel,
    });
  }

  return {
    async requestCategoryDeletion(category) {
      const books = library.getCategoryBooks(category.id);
      const isConfirmed = await confirmDeletion(
        category.name,
        books,
        'Delete category',
      );
      return isConfirmed && library.deleteCategory(category.id);
    },

    async requestBookDeletion(book) {
      const isConfirmed = await confirmDeletion(
        book.name,
        [book],
        'Delete book',
      );
      return isConfirmed && library.deleteBook(book.id);
    },
  };
}
