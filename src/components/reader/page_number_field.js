import {useRef, useState} from 'react';
import {View} from 'react-native';
import {MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING} from '../../theme/metrics';
import {TEXT_VARIANTS} from '../../theme/typography';
import {createStylesHook} from '../../theme/use_theme';
import {validateField} from '../../utils/field_validation';
import {parsePageIndex} from '../../utils/page_numbers';
import AppText from '../common/app_text';
import AppTextInput from '../common/app_text_input';
import {FieldError} from '../common/text_field';

const DIGIT_WIDTH = 11;

/** "Page n of N", where n is a field that jumps to the typed page. */
export default function PageNumberField({
  currentIndex,
  pageCount,
  onIndexChange,
}) {
  const styles = useStyles();
  const inputRef = useRef(null);
  // null while the field shows the current page.
  const [draft, setDraft] = useState(null);
  const text = draft ?? String(currentIndex + 1);
  const {value: typedIndex, errorMessage} = validateField(
    input => parsePageIndex(input, pageCount),
    text,
  );
  const hasError = errorMessage !== undefined && text !== '';
  const width = Math.max(
    MIN_TOUCH_SIZE,
    String(pageCount).length * DIGIT_WIDTH + SPACING.lg,
  );

  function submitDraft() {
    if (!hasError) {
      inputRef.current.blur();
      onIndexChange(typedIndex ?? currentIndex);
    }
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant="detail" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Page
        </AppText>
        <View style={{width}}>
          <View style={[styles.frame, hasError && styles.invalidFrame]} />
          <AppTextInput
            ref={inputRef}
            label={`Page ${currentIndex + 1} of ${pageCount}`}
            accessibilityHint="Enter a page number to go to it"
            placeholder=""
            value={text}
            inputMode="numeric"
            // iOS adds a bar with this key above a number pad.
            returnKeyType="go"
            submitBehavior="submit"
            blurOnSubmit={false}
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            onChangeText={setDraft}
            onSubmitEditing={submitDraft}
            onBlur={() => setDraft(null)}
            style={styles.input}
          />
        </View>
        <AppText
          variant="detail"
          isTabular
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          of {pageCount}
        </AppText>
      </View>
      {hasError && <FieldError message={errorMessage} />}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  container: {alignItems: 'center'},
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  frame: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 2,
    right: 2,
    borderWidth: 1.5,
    borderColor: colors.surfaceRaised,
    borderRadius: 8,
    backgroundColor: colors.surfaceRaised,
  },
  invalidFrame: {borderColor: colors.danger},
  input: {
    position: 'relative',
    height: MIN_TOUCH_SIZE,
    fontSize: TEXT_VARIANTS.detail.fontSize,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
}));
