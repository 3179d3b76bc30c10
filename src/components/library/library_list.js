import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN, SPACING} from '../../theme/metrics';
import {buildLibraryRows, resolveBookDrop} from '../../utils/library_rows';
import {useStore} from '../app_context';
import BackupReminderBanner from '../backup/backup_reminder_banner';
import SortableList from '../common/sortable_list';
import BookRow from './book_row';
import CategoryRow from './category_row';
import ContinueRow from './continue_row';
import SearchButton from './search_button';

function renderRow({row, ...dragProps}) {
  return row.book ? (
    <BookRow book={row.book} {...dragProps} />
  ) : (
    <CategoryRow row={row} />
  );
}

function ListHeader() {
  return (
    <View style={styles.listHeader}>
      <SearchButton />
      <BackupReminderBanner />
      <ContinueRow />
    </View>
  );
}

/** Categories and their books as one list, so that a drag can cross categories. */
function LibraryList({bottomPadding}) {
  const {library, settings} = useStore();
  const {categories, books} = library;
  const {collapsedCategoryIds} = settings;
  const rows = useMemo(
    () => buildLibraryRows(categories, books, collapsedCategoryIds),
    [categories, books, collapsedCategoryIds],
  );

  function handleMove({row: {book}, fromIndex, toIndex}) {
    const {categoryId, bookIndex} = resolveBookDrop(rows, fromIndex, toIndex);
    if (categoryId === book.categoryId) {
      library.reorderBook(book.id, bookIndex);
    } else {
      library.moveBook(book.id, categoryId);
    }
  }

  return (
    <SortableList
      rows={rows}
      renderRow={renderRow}
      onMove={handleMove}
      rowStyle={styles.row}
      initialNumToRender={12}
      ListHeaderComponent={ListHeader}
      contentContainerStyle={{paddingBottom: bottomPadding}}
    />
  );
}

export default observer(LibraryList);

const styles = StyleSheet.create({
  listHeader: {
    gap: SPACING.sm,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: SPACING.sm,
  },
  row: {marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm},
});
