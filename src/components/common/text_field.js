import {useState} from 'react';
import {View} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import {getNameLength} from '../../utils/names';
import AppText from './app_text';
import AppTextInput from './app_text_input';
import {useAnnouncement} from './use_announcement';
import {useFieldFrameStyle} from './use_field_frame_style';

/**
 * A single-line field with its error below it. `lengthLimit` shows a counter but
 * does not truncate, because a native `maxLength` splits emoji and cuts pastes.
 */
export default function TextField({
  value,
  lengthLimit,
  errorMessage,
  ...inputProps
}) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const length = lengthLimit === undefined ? null : getNameLength(value);
  const hasError = Boolean(errorMessage);
  const frameStyle = useFieldFrameStyle({isFocused, isInvalid: hasError});
  return (
    <View>
      <View style={[styles.field, frameStyle]}>
        <AppTextInput
          {...inputProps}
          value={value}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {length !== null && (
          <AppText
            variant="caption"
            color={length > lengthLimit ? 'danger' : 'textSecondary'}
            isTabular
            style={styles.counter}>
            {length}/{lengthLimit}
          </AppText>
        )}
      </View>
      {hasError && <FieldError message={errorMessage} />}
    </View>
  );
}

export function FieldError({message}) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="caption" color="danger" style={styles.error}>
      {message}
    </AppText>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
  },
  input: {flex: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md},
  counter: {marginRight: SPACING.md},
  error: {marginTop: 6, marginHorizontal: SPACING.xs},
}));
