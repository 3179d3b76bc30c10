import ArrowsUpDownIcon from 'react-native-heroicons/outline/ArrowsUpDownIcon';
import BookOpenIcon from 'react-native-heroicons/outline/BookOpenIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import {useStore} from '../app_context';
import {usePageCommands} from '../reader/use_page_commands';
import BookChooserSheet from '../sheets/book_chooser_sheet';
import {useShowSheet} from '../sheets/sheet_host';
import PageNumberSheet from './page_number_sheet';

/**
 * The actions of the row for `page`, `{id, title}`, for its menu, its swipe buttons
 * and a screen reader. `onReordered(toIndex)` follows "Move to page…".
 */
export function usePageActions(book, page, onReordered) {
  const {library, notices} = useStore();
  const {requestPageDeletion} = usePageCommands(book);
  const showSheet = useShowSheet();

  async function requestPageNumber() {
    const fromIndex = book.pageIds.indexOf(page.id);
    const toIndex = await showSheet(PageNumberSheet, {
      pageNumber: fromIndex + 1,
      pageCount: book.pageCount,
    });
    const isMoved =
      toIndex !== undefined &&
      toIndex !== fromIndex &&
      (await book.reorderPage(page.id, toIndex));
    if (isMoved) {
      onReordered(toIndex);
    }
  }

  async function requestTargetBook() {
    const bookId = await showSheet(BookChooserSheet, {
      title: 'Move to another book',
      excludedBookId: book.id,
    });
    if (bookId !== undefined && (await book.movePage(page.id, bookId))) {
      const {name, pageCount} = library.getBook(bookId);
      notices.showNotice({message: `Moved to page ${pageCount} of “${name}”`});
    }
  }

  return [
    {
      label: 'Move to page…',
      icon: ArrowsUpDownIcon,
      symbol: 'arrow.up.arrow.down',
      onPress: requestPageNumber,
    },
    {
      label: 'Move to another book…',
      icon: BookOpenIcon,
      symbol: 'book',
      onPress: requestTargetBook,
    },
    {
      label: 'Delete',
      icon: TrashIcon,
      symbol: 'trash',
      isDestructive: true,
      onPress: () => requestPageDeletion(page),
    },
  ];
}
