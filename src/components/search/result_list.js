import {FlashList} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, SPACING} from '../../theme/metrics';
import {formatCount} from '../../utils/formatting';
import AppText from '../common/app_text';
import BookResultRow from './book_result_row';
import PageResultRow from './page_result_row';

// FlashList would otherwise follow a row that the next query ranks lower.
const NO_SCROLL_ANCHORING = {disabled: true};

/** "3 pages", "1 book and 3 pages", "3 pages in Biology". */
function formatSummary({books, pageCount}, bookName) {
  const counts = [
    books.length > 0 && formatCount(books.length, 'book'),
    pageCount > 0 && formatCount(pageCount, 'page'),
  ]
    .filter(Boolean)
    .join(' and ');
  return bookName === undefined ? counts : `${counts} in ${bookName}`;
}

function getResultType(result) {
  return result.pageId === undefined ? 'book' : 'page';
}

function getResultKey(result) {
  return result.pageId ?? result.bookId;
}

export default function ResultList({
  results,
  bookName,
  onEndReached,
  onOpenResult,
}) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [results.queryText]);

  function renderResult({item}) {
    const Row = getResultType(item) === 'book' ? BookResultRow : PageResultRow;
    return <Row result={item} onPress={onOpenResult} />;
  }

  return (
    <FlashList
      ref={listRef}
      data={[...results.books, ...results.pages]}
      keyExtractor={getResultKey}
      getItemType={getResultType}
      renderItem={renderResult}
      ListHeaderComponent={
        <AppText
          accessibilityLiveRegion="polite"
          variant="captionStrong"
          color="textSecondary"
          style={styles.summary}>
          {formatSummary(results, bookName)}
        </AppText>
      }
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}

const styles = StyleSheet.create({
  summary: {marginTop: SPACING.md, marginHorizontal: SCREEN_MARGIN},
});
