import SystemDateTimePicker from '@react-native-community/datetimepicker';
import {useCallback} from 'react';
import {Platform, StyleSheet} from 'react-native';

const IOS_DISPLAYS = {date: 'inline', time: 'spinner'};

/**
 * `mode` is 'date' or 'time'. iOS draws the picker inline and reports every change.
 * Android opens a dialog on mount and calls `onClose` after it. The callbacks must
 * be stable, because a new one reopens that dialog.
 */
export default function DateTimePicker({
  mode,
  value,
  accentColor,
  onChange,
  onClose,
  onError,
}) {
  const isDialog = Platform.OS === 'android';
  const handleValueChange = useCallback(
    (event, date) => {
      if (isDialog) {
        onClose();
      }
      onChange(date);
    },
    [isDialog, onChange, onClose],
  );

  return (
    <SystemDateTimePicker
      mode={mode}
      value={value}
      onValueChange={handleValueChange}
      {...(isDialog
        ? {onDismiss: onClose, onError}
        : {display: IOS_DISPLAYS[mode], accentColor, style: styles.inline})}
    />
  );
}

const styles = StyleSheet.create({inline: {alignSelf: 'center'}});
