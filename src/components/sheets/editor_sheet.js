import {useNavigation} from '@react-navigation/native';
import {useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_BAR_FONT_SCALE, SPACING} from '../../theme/metrics';
import Button from '../common/button';
import ScreenHeader from '../header/screen_header';
import ConfirmationSheet from './confirmation_sheet';
import Sheet from './sheet';
import {useShowSheet} from './sheet_host';

/**
 * The frame of an editor route: Cancel, Save, an optional delete button, and a
 * question before changes are discarded.
 *
 * `onSave` and `onDelete` resolve with a truthy value to close the sheet.
 * `ref.submit()` saves, for a field's return key.
 */
export default function EditorSheet({
  ref,
  title,
  hasChanges,
  onSave,
  deleteLabel,
  onDelete,
  children,
}) {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const sheetRef = useRef(null);
  const isBusyRef = useRef(false);

  // isBusyRef stays set after a success, so a double tap cannot save twice.
  async function runAndClose(operation) {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    if (await operation()) {
      sheetRef.current?.close();
    } else {
      isBusyRef.current = false;
    }
  }

  function submitForm() {
    return runAndClose(onSave);
  }

  function confirmDiscard() {
    return showSheet(ConfirmationSheet, {
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
  }

  function canDismiss() {
    if (hasChanges) {
      runAndClose(confirmDiscard);
    }
    return !hasChanges;
  }

  useImperativeHandle(ref, () => ({submit: submitForm}));

  const header = (
    <ScreenHeader
      title={title}
      left={
        <Button
          variant="secondaryText"
          textVariant="body"
          label="Cancel"
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => sheetRef.current.dismiss()}
          style={styles.cancelButton}
        />
      }
      right={
        <Button
          variant="text"
          label="Save"
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={submitForm}
          style={styles.saveButton}
        />
      }
    />
  );

  return (
    <Sheet
      ref={sheetRef}
      label={title}
      header={header}
      canDismiss={canDismiss}
      onClose={() => navigation.goBack()}>
      <View style={styles.fields}>{children}</View>
      {onDelete && (
        <Button
          variant="destructiveText"
          label={deleteLabel}
          onPress={() => runAndClose(onDelete)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cancelButton: {marginLeft: 10},
  saveButton: {marginRight: 10},
  fields: {gap: SPACING.lg},
});
