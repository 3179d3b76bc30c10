import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import DocumentMagnifyingGlassIcon from 'react-native-heroicons/outline/DocumentMagnifyingGlassIcon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import {SCREEN_MARGIN, SPACING} from '../../theme/metrics';
import {useStore} from '../app_context';
import Banner from '../common/banner';
import BookCover from '../common/book_cover';
import Button from '../common/button';
import EmptyState from '../common/empty_state';
import ErrorState from '../common/error_state';
import ResultList from './result_list';
import SearchProgress from './search_progress';

function SearchIntroduction({book}) {
  return book ? (
    <EmptyState
      illustration={
        <BookCover name={book.name} color={book.color} width={64} />
      }
      title={`Search ${book.name}`}
      message="Find any word in this book’s titles, notes, checklists, links and file names."
    />
  ) : (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title="Search your library"
      message="Find a book by name, or any word in your titles, notes, checklists, links and file names."
    />
  );
}

function NoResults({book, onSearchAllBooks}) {
  return (
    <EmptyState
      icon={DocumentMagnifyingGlassIcon}
      title={book ? 'No results in this book' : 'No results'}
      message="Check the spelling, or try fewer words.">
      {book && (
        <Button
          label="Search all books"
          variant="secondary"
          onPress={onSearchAllBooks}
        />
      )}
    </EmptyState>
  );
}

/** Everything below the search bar. */
function SearchContent({session, onOpenResult}) {
  const book = useStore().library.getBook(session.bookId);
  const {error, results} = session;

  if (error !== null) {
    return <ErrorState error={error} onRetry={session.refreshResults} />;
  }
  if (results === null) {
    return session.isSearching && session.queryText !== '' ? (
      <SearchProgress />
    ) : (
      <SearchIntroduction book={book} />
    );
  }
  return (
    <>
      {!results.isIndexCurrent && (
        <Banner
          title="Recent changes may be missing"
          message="Check that your phone has free space, then search again."
          style={styles.banner}
        />
      )}
      {results.books.length + results.pageCount === 0 ? (
        <NoResults
          book={book}
          onSearchAllBooks={() => session.searchAllBooks()}
        />
      ) : (
        <ResultList
          results={results}
          bookName={book?.name}
          onEndReached={session.loadMoreResults}
          onOpenResult={onOpenResult}
        />
      )}
    </>
  );
}

export default observer(SearchContent);

const styles = StyleSheet.create({
  banner: {marginHorizontal: SCREEN_MARGIN, marginTop: SPACING.sm},
});
