import {observer} from 'mobx-react';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import TrophyIcon from 'react-native-heroicons/outline/TrophyIcon';
import {formatBookAndPageCounts, formatCount} from '../../utils/formatting';
import {useStore} from '../app_context';
import BookCard from '../cells/book_card';
import EmptyState from '../common/empty_state';

/** The step after a book's last page: the next book, or the end of the revision. */
function BookEndCard({stepIndex}) {
  const {library, revision} = useStore();
  const [step, nextStep] = revision.steps.slice(stepIndex, stepIndex + 2);
  const nextBook = library.getBook(nextStep?.bookId);

  if (nextBook === undefined) {
    const totals = formatBookAndPageCounts(
      revision.bookCount,
      revision.pageCount,
    );
    return (
      <EmptyState
        icon={TrophyIcon}
        title="Revision finished"
        message={`You’ve been through ${totals}.`}
      />
    );
  }

  const remainingBookCount = revision.bookCount - nextStep.bookIndex;
  return (
    <EmptyState
      icon={CheckIcon}
      title={`${library.getBook(step.bookId)?.name} done`}
      message={`${formatCount(step.includedPageCount, 'page')} revised. ${formatCount(remainingBookCount, 'book')} to go.`}>
      <BookCard
        book={nextBook}
        detail={`${library.getCategory(nextBook.categoryId).name} · ${formatCount(nextStep.includedPageCount, 'page')}`}
        onPress={revision.skipBook}
      />
    </EmptyState>
  );
}

export default observer(BookEndCard);
