import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import MinusIcon from 'react-native-heroicons/outline/MinusIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import {getLastReadPageNumber} from '../../utils/page_numbers';
import {useStore} from '../app_context';
import BookCard from '../cells/book_card';
import {getAccessibilityActionProps} from '../common/accessibility_actions';
import DragHandle from '../common/drag_handle';
import {DRAG_LONG_PRESS_MS} from '../common/sortable_list';
import SwipeableRow from '../common/swipeable_row';
import {openReader} from '../reader/open_reader';

function QueueRow({book, isDragging, startDrag, moveActions}) {
  const navigation = useNavigation();
  const {library, revisionQueue} = useStore();
  const categoryName = library.getCategory(book.categoryId)?.name;
  const positionText =
    book.pageCount === 0
      ? 'No pages'
      : `Page ${getLastReadPageNumber(book)} of ${book.pageCount}`;

  const swipeActions = [
    {
      label: 'Edit',
      icon: PencilIcon,
      onPress: () => navigation.navigate('BookEditor', {bookId: book.id}),
    },
    {
      label: 'Remove from queue',
      icon: MinusIcon,
      isDestructive: true,
      onPress: () => revisionQueue.removeBook(book.id),
    },
  ];

  return (
    <SwipeableRow actions={swipeActions} isEnabled={!isDragging}>
      <BookCard
        book={book}
        detail={`${categoryName} · ${positionText}`}
        accessory={
          <DragHandle
            label={`Reorder ${book.name}`}
            startDrag={startDrag}
            moveActions={moveActions}
          />
        }
        onPress={() => openReader(navigation, {bookId: book.id})}
        onLongPress={startDrag}
        delayLongPress={DRAG_LONG_PRESS_MS}
        {...getAccessibilityActionProps(swipeActions)}
      />
    </SwipeableRow>
  );
}

export default observer(QueueRow);
