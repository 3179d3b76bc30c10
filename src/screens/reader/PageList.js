import {observer} from 'mobx-react';
import BookOpenIcon from 'react-native-heroicons/outline/BookOpenIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import {useStore} from '../../components/app_context';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import IconButton from '../../components/common/icon_button';
import Screen from '../../components/common/screen';
import ScreenHeader from '../../components/header/screen_header';
import PageRows from '../../components/page_list/page_rows';
import {usePageCommands} from '../../components/reader/use_page_commands';
import {formatCount} from '../../utils/formatting';

/** Lists the pages of the book that is open in the reader below it. */
function PageListScreen({navigation}) {
  const {book} = useStore().reader;
  const {choosePageType} = usePageCommands(book);

  function openPage(index) {
    // A second tap during the transition would close the reader too.
    if (navigation.isFocused()) {
      book.goToIndex(index);
      navigation.goBack();
    }
  }

  async function addPage() {
    const type = await choosePageType();
    if (type !== undefined) {
      // A new note takes the focus, for which the reader must be visible.
      navigation.goBack();
      await book.addPage(type);
    }
  }

  if (!book?.row) {
    return <Screen />;
  }
  return (
    <Screen key={book.id}>
      <ScreenHeader
        title="Pages"
        subtitle={`${book.row.name} · ${formatCount(book.pageCount, 'page')}`}
        right={
          !book.isEmpty && (
            <IconButton icon={PlusIcon} label="Add page" onPress={addPage} />
          )
        }
      />
      {book.isEmpty ? (
        <EmptyState
          icon={BookOpenIcon}
          title="No pages yet"
          message="Add a text note, a voice note or a checklist.">
          <Button icon={PlusIcon} label="Add page" onPress={addPage} />
        </EmptyState>
      ) : (
        <PageRows book={book} onOpenPage={openPage} />
      )}
    </Screen>
  );
}

export default observer(PageListScreen);
