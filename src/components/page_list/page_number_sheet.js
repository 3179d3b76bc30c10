import {useRef} from 'react';
import {parsePageIndex} from '../../utils/page_numbers';
import Button from '../common/button';
import FormSection from '../common/form_section';
import TextField from '../common/text_field';
import {useTextField} from '../common/use_text_field';
import Sheet from '../sheets/sheet';

/** Asks for a page's new number. Its result is the zero-based page index. */
export default function PageNumberSheet({pageNumber, pageCount, onClose}) {
  const sheetRef = useRef(null);
  const numberField = useTextField('', text => parsePageIndex(text, pageCount));
  const title = `Move page ${pageNumber}`;

  function submitNumber() {
    if (numberField.validate()) {
      sheetRef.current.close(numberField.value);
    }
  }

  return (
    <Sheet
      ref={sheetRef}
      label={title}

      onClose={onClose}>
      <FormSection title="New page number">
        <TextField
          {...numberField.props}
          label="New page number"
          placeholder={`1 to ${pageCount}`}
          inputMode="numeric"
          autoFocus
          submitBehavior="submit"
          onSubmitEditing={submitNumber}
        />
      </FormSection>
      <Button label="Move page" onPress={submitNumber} />
      <Button
        variant="secondary"
        label="Cancel"
        onPress={() => sheetRef.current.dismiss()}
      />
    </Sheet>
  );
}
