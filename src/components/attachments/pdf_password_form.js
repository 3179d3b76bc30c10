import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import {SPACING} from '../../theme/metrics';
import Button from '../common/button';
import EmptyState from '../common/empty_state';
import TextField from '../common/text_field';

/** `rejectedPassword` is the previous attempt, or '' before the first. */
export default function PdfPasswordForm({rejectedPassword, onSubmit}) {
  const [password, setPassword] = useState(rejectedPassword);
  const isEmpty = password === '';
  const isRejected = !isEmpty && password === rejectedPassword;

  return (
    <EmptyState
      icon={LockClosedIcon}
      title="This PDF is locked"
      message="Enter its password to open it. The password isn’t saved.">
      <View style={styles.form}>
        <TextField
          label="Password"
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
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  form: {alignSelf: 'stretch', gap: SPACING.md},
});
