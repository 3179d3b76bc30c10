import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import {formatCount} from '../../utils/formatting';
import {useStore} from '../app_context';
import AppText from '../common/app_text';
import BookCover from '../common/book_cover';
import MarkedText from './marked_text';
import ResultRow from './result_row';

function BookResultRow({result, onPress}) {
  const {library} = useStore();
  const book = library.getBook(result.bookId);
  // A book that is deleted in the reader stays in the results until they refresh.
  if (book === undefined) {
    return null;
  }
  const categoryName = library.getCategory(book.categoryId).name;
  const pageCountText = formatCount(book.pageCount, 'page');
  return (
    <ResultRow
      label={`${book.name}, book in ${categoryName}, ${pageCountText}`}
      onPress={() => onPress(result)}
      style={styles.row}>
      <BookCover name={book.name} color={book.color} width={36} />
      <View style={styles.text}>
        <MarkedText variant="row" segments={result.title} />
        <AppText variant="caption" color="textSecondary">
          {categoryName} · {pageCountText}
        </AppText>
      </View>
    </ResultRow>
  );
}

export default observer(BookResultRow);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1, gap: 2},
});
