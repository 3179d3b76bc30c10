import {useEffect, useRef, useState} from 'react';
import {Platform} from 'react-native';
import AppTextInput from '../../common/app_text_input';

// While a word is being composed, Android reports a key after the change that it
// made. The Backspace that empties an item must not also remove it.
const KEY_REPORT_DELAY_MS = Platform.OS === 'android' ? 80 : 0;

/** The input of the edited item. It takes the focus on mount, with the caret at the end. */
export default function ItemInput({editor, item: {id, text}, style}) {
  // The selection is controlled only until the focus arrives: a controlled
  // selection competes with the keyboard's own caret moves.
  const [initialSelection, setInitialSelection] = useState({
    start: text.length,
    end: text.length,
  });
  const selectionRef = useRef(null);
  const changeTimeRef = useRef(0);

  // An input that the list unmounts gets no blur event.
  useEffect(() => () => editor.handleBlur(id), [editor, id]);

  function handleFocus() {
    setInitialSelection(undefined);
    editor.handleFocus(id);
  }

  function handleTextChange(inputText) {
    changeTimeRef.current = Date.now();
    editor.changeText(id, inputText);
  }

  function handleKeyPress(event) {
    const wasEmpty =
      text === '' && Date.now() - changeTimeRef.current >= KEY_REPORT_DELAY_MS;
    if (event.nativeEvent.key === 'Backspace' && wasEmpty) {
      event.preventDefault();
      editor.leaveEmptyItem(id);
    }
  }

  // The return key submits, so that the input never draws the line break.
  function insertLineBreak({nativeEvent}) {
    const caretIndex = selectionRef.current?.end ?? nativeEvent.text.length;
    editor.changeText(
      id,
      `${nativeEvent.text.slice(0, caretIndex)}\n${nativeEvent.text.slice(caretIndex)}`,
    );
  }

  return (
    <AppTextInput
      label="Item text"
      placeholder="New item"
      value={text}
      selection={initialSelection}
      autoFocus
      multiline
      scrollEnabled={false}
      submitBehavior="submit"
      allowFontScaling={false}
      onFocus={handleFocus}
      onBlur={() => editor.handleBlur(id)}
      onChangeText={handleTextChange}
      onSelectionChange={({nativeEvent}) => {
        selectionRef.current = nativeEvent.selection;
      }}
      onKeyPress={handleKeyPress}
      onSubmitEditing={insertLineBreak}
      style={style}
    />
  );
}
