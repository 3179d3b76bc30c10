import {useState} from 'react';
import {validateField} from '../../utils/field_validation';

/**
 * State for a TextField that `parseText` validates by throwing an AppError. The
 * error shows from the first `validate()` on, and clears as the text is fixed.
 */
export function useTextField(initialText, parseText) {
  const [text, setText] = useState(initialText);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const {value, errorMessage} = validateField(parseText, text);

  return {
    text,
    value,
    hasChanged: text !== initialText,
    validate() {
      setIsErrorVisible(true);
      return errorMessage === undefined;
    },
    props: {
      value: text,
      onChangeText: setText,
      errorMessage: isErrorVisible ? errorMessage : undefined,
    },
  };
}
