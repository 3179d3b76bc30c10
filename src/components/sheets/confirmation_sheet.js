import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../theme/metrics';
import AppText from '../common/app_text';
import Button from '../common/button';
import Sheet from './sheet';

/** Asks before a destructive action. Its result is true when the user confirms. */
export default function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onClose,
}) {
  const sheetRef = useRef(null);
  return (
    <Sheet
      ref={sheetRef}
      label={title}

      onClose={onClose}>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <Button
        variant="destructive"
        label={confirmLabel}
        onPress={() => sheetRef.current.close(true)}
      />
      <Button
        variant="secondary"
        label={cancelLabel}
        onPress={() => sheetRef.current.close(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({message: {marginBottom: SPACING.sm}});
