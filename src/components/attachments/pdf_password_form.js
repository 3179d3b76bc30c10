import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import {SCREEN_MARGIN, SPACING} from '../../theme/metrics';
import Button from '../common/button';
import EmptyState from '../common/empty_state';
import TextField from '../common/text_field';
import {useIsCompactHeight} from '../common/use_is_compact_height';

/** `rejectedPassword` is the previous attempt, or '' before the first. */
export default function PdfPasswordForm({rejectedPassword, onSubmit}) {
  const isCompactHeight = useIsCompactHeight();
  const [password, setPassword] = useState(rejectedPassword);
  const isEmpty = password === '';
  const isRejected = !isEmpty && password === rejectedPassword;

  const form = (
    <View style={[styles.form, isCompactHeight && styles.compactForm]}>
      <TextField
        label="PDF password"
        value={password}
        errorMessage={isRejected && 'Wrong password. Try again.'}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={setPassword}
        onSubmitEditing={() => onSubmit(password)}
      />
      <Button
        label="Open PDF"
        isDisabled={isEmpty}
        onPress={() => onSubmit(password)}
      />
    </View>
  );

  // In landscape the explanation would push the field under the keyboard.
  if (isCompactHeight) {
    return form;
  }
  return (
    <EmptyState
      icon={LockClosedIcon}
      title="This PDF is locked"
      message="Enter its password to open it.">
      {form}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  form: {alignSelf: 'stretch', gap: SPACING.md},
  compactForm: {paddingHorizontal: SCREEN_MARGIN},
});
