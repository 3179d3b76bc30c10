import {observer} from 'mobx-react';
import {useRef} from 'react';
import {FlatList} from 'react-native-actions-sheet';
import BookOpenIcon from 'react-native-heroicons/outline/BookOpenIcon';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import {ICON_SIZE, RADIUS, SCREEN_MARGIN, SPACING} from '../../theme/metrics';
import {createStylesHook, useTheme} from '../../theme/use_theme';
import {formatCount} from '../../utils/formatting';
import {buildLibraryRows} from '../../utils/library_rows';
import {useStore} from '../app_context';
import AppText from '../common/app_text';
import BookSwatch from '../common/book_swatch';
import EmptyState from '../common/empty_state';
import Touchable from '../common/touchable';
import Sheet from './sheet';

const NO_BOOK_ROW = {id: 'no-book'};

function BookOption({label, book, isSelected, onPress}) {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}>
      {book && <BookSwatch color={book.color} height={24} />}
      <AppText variant="row" numberOfLines={2} style={styles.optionLabel}>
        {label}
      </AppText>
      {book && (
        <AppText variant="caption" color="textSecondary">
          {formatCount(book.pageCount, 'page')}
        </AppText>
      )}
      {isSelected && (
        <CheckIcon size={ICON_SIZE} color={colors.accentText} strokeWidth={2} />
      )}
    </Touchable>
  );
}

/**
 * Lists the books by category, without `excludedBookId`. Its result is the chosen
 * book's id, or null for the row that `noBookLabel` adds.
 */
function BookChooserSheet({
  title,
  selectedBookId,
  excludedBookId,
  noBookLabel,
  onClose,
}) {
  const {library} = useStore();
  const styles = useStyles();
  const sheetRef = useRef(null);
  const books = library.books.filter(book => book.id !== excludedBookId);
  const libraryRows = buildLibraryRows(library.categories, books, []).filter(
    row => row.book || row.bookCount > 0,
  );

  function renderRow({item: {category, book}}) {
    if (category) {
      return (
        <AppText
          variant="captionStrong"
          color="textSecondary"
          role="heading"
          style={styles.categoryName}>
          {category.name}
        </AppText>
      );
    }
    const bookId = book?.id ?? null;
    return (
      <BookOption
        label={book?.name ?? noBookLabel}
        book={book}
        isSelected={bookId === selectedBookId}
        onPress={() => sheetRef.current.close(bookId)}
      />
    );
  }

  const emptyState = (
    <EmptyState
      icon={BookOpenIcon}
      title={excludedBookId ? 'No other books' : 'No books yet'}
      message="Add a book in the Library, then choose it here."
    />
  );

  return (
    <Sheet
      ref={sheetRef}
      label={title}

      isScrollable={false}
      onClose={onClose}>
      <FlatList
        data={noBookLabel ? [NO_BOOK_ROW, ...libraryRows] : libraryRows}
        renderItem={renderRow}
        initialNumToRender={20}
        windowSize={5}
        ListFooterComponent={books.length === 0 ? emptyState : null}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

export default observer(BookChooserSheet);

const useStyles = createStylesHook(({colors}) => ({
  list: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg},
  categoryName: {marginTop: SPACING.lg, marginHorizontal: SPACING.xs},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 50,
    marginTop: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selectedOption: {backgroundColor: colors.accentSurface},
  optionLabel: {flex: 1},
}));
