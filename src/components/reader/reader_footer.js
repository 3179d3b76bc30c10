import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import {useIsCompactHeight} from '../common/use_is_compact_height';
import EditorToolbar from '../keyboard/editor_toolbar';
import {useIsKeyboardVisible} from '../keyboard/use_is_keyboard_visible';
import PageNumberField from './page_number_field';
import PageStepper from './page_stepper';
import ReaderToolbar from './reader_toolbar';

function ReaderFooter({book}) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompactHeight = useIsCompactHeight();
  const {currentIndex, pageCount, goToIndex} = book;

  if (book.editor.isEditing) {
    return <EditorToolbar editor={book.editor} />;
  }
  return (
    <View
      style={[
        isCompactHeight && styles.singleRow,
        book.isEmpty && styles.emptyBook,
      ]}>
      {!book.isEmpty && (
        <PageStepper
          currentIndex={currentIndex}
          itemCount={pageCount}
          onIndexChange={goToIndex}>
          <PageNumberField
            currentIndex={currentIndex}
            pageCount={pageCount}
            onIndexChange={goToIndex}
          />
        </PageStepper>
      )}
      {!isKeyboardVisible && (
        <ReaderToolbar
          book={book}
          style={isCompactHeight && styles.inlineToolbar}
        />
      )}
    </View>
  );
}

export default observer(ReaderFooter);

const styles = StyleSheet.create({
  singleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  inlineToolbar: {flex: 1},
  emptyBook: {marginTop: SPACING.md},
});
