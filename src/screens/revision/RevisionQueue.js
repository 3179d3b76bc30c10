import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import StarIcon from 'react-native-heroicons/outline/StarIcon';
import PlayIcon from 'react-native-heroicons/solid/PlayIcon';
import {useStore} from '../../components/app_context';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import Screen from '../../components/common/screen';
import SortableList from '../../components/common/sortable_list';
import ScreenHeader from '../../components/header/screen_header';
import KeyboardSpacer from '../../components/keyboard/keyboard_spacer';
import QueueRow from '../../components/revision/queue_row';
import {SCREEN_MARGIN, SPACING} from '../../theme/metrics';
import {formatCount} from '../../utils/formatting';

function renderRow({row, ...dragProps}) {
  return <QueueRow book={row} {...dragProps} />;
}

function RevisionQueueScreen({navigation}) {
  const {revisionQueue} = useStore();
  const {books, pageCount} = revisionQueue;

  if (books.length === 0) {
    return (
      <Screen>
        <ScreenHeader title="Revision Queue" />
        <EmptyState
          icon={StarIcon}
          title="Star a book to add it here"
          message="Gather books from any category and revise them in the order you choose."
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Revision Queue"
        subtitle={`${formatCount(books.length, 'book')} · ${formatCount(pageCount, 'page')}`}
      />
      <SortableList
        rows={books}
        renderRow={renderRow}
        onMove={({row, toIndex}) => revisionQueue.reorderBook(row.id, toIndex)}
        rowStyle={styles.row}
      />
      <Button
        icon={PlayIcon}
        label="Start revising"
        isDisabled={pageCount === 0}
        onPress={() => navigation.navigate('Revision')}
        style={styles.startButton}
      />
      <KeyboardSpacer />
    </Screen>
  );
}

export default observer(RevisionQueueScreen);

const styles = StyleSheet.create({
  row: {marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.xs},
  startButton: {marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.sm},
});
