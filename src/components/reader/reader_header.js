import {observer} from 'mobx-react';
import {Keyboard, StyleSheet} from 'react-native';
import {MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import {useStore} from '../app_context';
import PlaybackToggle from '../audio/playback_toggle';
import Button from '../common/button';
import ScreenHeader, {BackButton} from '../header/screen_header';
import {useIsKeyboardVisible} from '../keyboard/use_is_keyboard_visible';
import HighlightToggle from '../revision/highlight_toggle';
import ReaderMenu from './reader_menu';

function ReaderHeader({book}) {
  const {library, reader} = useStore();
  const isKeyboardVisible = useIsKeyboardVisible();
  const {isEditing, stopEditing} = book.editor;
  const isTyping = isEditing || isKeyboardVisible;
  const subtitle = isEditing
    ? `Page ${book.currentIndex + 1} of ${book.pageCount}`
    : library.getCategory(book.row.categoryId)?.name;

  function finishTyping() {
    stopEditing();
    Keyboard.dismiss();
  }

  const doneButton = (
    <Button
      variant="text"
      label="Done"
      maxFontScale={MAX_BAR_FONT_SCALE}
      onPress={finishTyping}
      style={styles.doneButton}
    />
  );

  const readingButtons = (
    <>
      {reader.highlightMask.isEnabled && (
        <HighlightToggle highlightMask={reader.highlightMask} />
      )}
      <ReaderMenu book={book} />
    </>
  );

  return (
    <ScreenHeader
      title={book.row.name}
      subtitle={subtitle}
      left={
        <>
          <BackButton />
          {isTyping && <PlaybackToggle />}
        </>
      }
      right={isTyping ? doneButton : readingButtons}
    />
  );
}

export default observer(ReaderHeader);

const styles = StyleSheet.create({doneButton: {marginRight: 10}});
