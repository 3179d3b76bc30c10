import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {useStore} from '../app_context';
import IconButton from '../common/icon_button';
import MenuButton from '../common/menu_button';
import ScreenHeader from '../header/screen_header';
import {openReader} from '../reader/open_reader';
import HighlightToggle from './highlight_toggle';

export function StopRevisingButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={XMarkIcon}
      label="Stop revising"
      onPress={() => navigation.goBack()}
    />
  );
}

function RevisionHeader({book}) {
  const navigation = useNavigation();
  const {revision, settings} = useStore();
  const {bookIndex, pageId} = revision.currentStep;
  const isFiltered = settings.revisesHighlightedPagesOnly;

  const menuActions = [
    {
      title: 'Only pages with highlights',
      symbol: 'highlighter',
      isChecked: isFiltered,
      onPress: () => revision.setHighlightedPagesOnly(!isFiltered),
    },
    {
      title: 'Skip book',
      symbol: 'forward.end',
      isDisabled: revision.isFinished,
      onPress: revision.skipBook,
    },
    {
      title: 'Edit this page',
      symbol: 'pencil',
      isDisabled: pageId === null,
      onPress: () => openReader(navigation, {bookId: book.id, pageId}),
    },
  ];

  return (
    <ScreenHeader
      title={book.name}
      subtitle={`Book ${bookIndex + 1} of ${revision.bookCount}`}
      left={<StopRevisingButton />}
      right={
        <>
          <HighlightToggle highlightMask={revision.highlightMask} />
          <MenuButton label="Revision options" actions={menuActions} />
        </>
      }
    />
  );
}

export default observer(RevisionHeader);
