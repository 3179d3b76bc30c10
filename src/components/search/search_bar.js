import {observer} from 'mobx-react';
import {useRef, useState} from 'react';
import {View} from 'react-native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import XCircleIcon from 'react-native-heroicons/solid/XCircleIcon';
import {
  HEADER_HEIGHT,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
  SPACING,
} from '../../theme/metrics';
import {createStylesHook, useTheme} from '../../theme/use_theme';
import AppTextInput from '../common/app_text_input';
import Button from '../common/button';
import IconButton from '../common/icon_button';
import {useFieldFrameStyle} from '../common/use_field_frame_style';

function SearchBar({session, onCancel}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useFieldFrameStyle({isFocused});

  function clearQuery() {
    session.setQueryText('');
    inputRef.current.focus();
  }

  return (
    <View style={styles.bar}>
      <View style={[styles.field, frameStyle]}>
        <MagnifyingGlassIcon
          size={20}
          color={colors.textSecondary}
          strokeWidth={1.8}
        />
        <AppTextInput
          ref={inputRef}
          role="searchbox"
          label={
            session.bookId === null ? 'Search all pages' : 'Search this book'
          }
          value={session.queryText}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          onChangeText={session.setQueryText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {session.queryText !== '' && (
          <IconButton
            icon={XCircleIcon}
            iconSize={20}
            color="textSecondary"
            label="Clear search"
            onPress={clearQuery}
          />
        )}
      </View>
      <Button
        label="Cancel"
        variant="text"
        textVariant="body"
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={onCancel}
      />
    </View>
  );
}

export default observer(SearchBar);

const useStyles = createStylesHook(({colors}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SCREEN_MARGIN,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
  },
  input: {flex: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm},
}));
