import {useNavigation} from '@react-navigation/native';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import StarIcon from 'react-native-heroicons/outline/StarIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import StarSolidIcon from 'react-native-heroicons/solid/StarIcon';
import {formatCount} from '../../utils/formatting';
import {useStore} from '../app_context';
import BookCard from '../cells/book_card';
import {getAccessibilityActionProps} from '../common/accessibility_actions';
import IconButton from '../common/icon_button';
import {DRAG_LONG_PRESS_MS} from '../common/sortable_list';
import SwipeableRow from '../common/swipeable_row';
import {openReader} from '../reader/open_reader';
import {useLibraryDeletion} from './use_library_deletion';

export default function BookRow({book, isDragging, startDrag, moveActions}) {
  const navigation = useNavigation();
  const {revisionQueue} = useStore();
  const {requestBookDeletion} = useLibraryDeletion();

  const swipeActions = [
    {
      label: 'Edit',
      icon: PencilIcon,
      onPress: () => navigation.navigate('BookEditor', {bookId: book.id}),
    },
    {
      label: 'Delete',
      icon: TrashIcon,
      isDestructive: true,
      onPress: () => requestBookDeletion(book),
    },
  ];

  const starButton = (
    <IconButton
      icon={book.inRevisionQueue ? StarSolidIcon : StarIcon}
      color={book.inRevisionQueue ? 'accent' : 'textSecondary'}
      label={`${book.inRevisionQueue ? 'Unstar' : 'Star'} ${book.name}`}
      onPress={() => revisionQueue.toggleBook(book.id)}
    />
  );

  return (
    <SwipeableRow actions={swipeActions} isEnabled={!isDragging}>
      <BookCard
        book={book}
        detail={formatCount(book.pageCount, 'page')}
        accessory={starButton}
        onPress={() => openReader(navigation, {bookId: book.id})}
        onLongPress={startDrag}
        delayLongPress={DRAG_LONG_PRESS_MS}
        {...getAccessibilityActionProps([...moveActions, ...swipeActions])}
      />
    </SwipeableRow>
  );
}
