import {observer} from 'mobx-react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import {useStore} from '../app_context';
import AppText from '../common/app_text';
import BookSwatch from '../common/book_swatch';
import {PAGE_TYPE_OPTIONS} from '../reader/page_types';
import MarkedText, {joinSegments} from './marked_text';
import ResultRow from './result_row';

const SNIPPET_LINE_COUNT = 2;

/** A page without a title shows the name of its type. */
function getTitleSegments({title, type}) {
  if (title.length > 0) {
    return title;
  }
  const typeOption = PAGE_TYPE_OPTIONS.find(option => option.value === type);
  return [{text: typeOption.title, isMatch: false}];
}

function PageResultRow({result, onPress}) {
  const {fontScale} = useWindowDimensions();
  const book = useStore().library.getBook(result.bookId);
  // The pages of a deleted book stay in the results until they refresh.
  if (book === undefined) {
    return null;
  }
  const {pageNumber, snippet} = result;
  const title = getTitleSegments(result);
  const label = [
    joinSegments(title),
    book.name,
    `page ${pageNumber}`,
    joinSegments(snippet),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <ResultRow label={label} onPress={() => onPress(result)} style={styles.row}>
      <MarkedText variant="row" segments={title} />
      {snippet.length > 0 && (
        <MarkedText
          variant="detail"
          color="textSecondary"
          numberOfLines={Math.ceil(SNIPPET_LINE_COUNT * fontScale)}
          segments={snippet}
        />
      )}
      <View style={styles.location}>
        <BookSwatch color={book.color} />
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.bookName}>
          {book.name}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          isTabular
          style={styles.pageNumber}>
          · Page {pageNumber}
        </AppText>
      </View>
    </ResultRow>
  );
}

export default observer(PageResultRow);

const styles = StyleSheet.create({
  row: {gap: 2},
  location: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  bookName: {flexShrink: 1, marginLeft: 2},
  pageNumber: {flexShrink: 0},
});
