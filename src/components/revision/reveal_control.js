import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import {MAX_BAR_FONT_SCALE, SCREEN_MARGIN} from '../../theme/metrics';
import {countPassages} from '../../utils/highlights';
import AppText from '../common/app_text';
import Button from '../common/button';

export const NO_HIGHLIGHTS_HINT =
  'Highlight text in a note, then hide it to test yourself.';

/** Returns `{text}` to explain, or the props of the button to show. */
function getContent(highlightMask, bookId, page) {
  const hasPassages = countPassages(page.note.displayedHtml) > 0;
  if (!hasPassages && highlightMask.lacksHighlights(bookId)) {
    return {text: NO_HIGHLIGHTS_HINT};
  }
  if (!highlightMask.isEnabled) {
    return {
      icon: EyeSlashIcon,
      label: 'Test yourself',
      onPress: () => highlightMask.setEnabled(true),
    };
  }
  if (!hasPassages) {
    return {text: 'No highlights on this page'};
  }
  const hiddenCount = highlightMask.countHiddenPassages(page);
  return hiddenCount > 0
    ? {
        icon: EyeIcon,
        label: `Show ${hiddenCount} hidden`,
        onPress: () => highlightMask.revealPage(page.id),
      }
    : {
        icon: EyeSlashIcon,
        label: 'Hide again',
        onPress: () => highlightMask.maskPage(page.id),
      };
}

/** Reveals or hides the highlights of `page`. */
function RevealControl({highlightMask, bookId, page}) {
  useEffect(() => {
    highlightMask.loadHighlightStatus(bookId);
  }, [bookId, highlightMask]);

  const {text, ...buttonProps} = getContent(highlightMask, bookId, page);
  return (
    <View style={styles.control}>
      {text ? (
        <AppText
          variant="detail"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {text}
        </AppText>
      ) : (
        <Button
          {...buttonProps}
          variant="outlined"
          maxFontScale={MAX_BAR_FONT_SCALE}
        />
      )}
    </View>
  );
}

export default observer(RevealControl);

const styles = StyleSheet.create({control: {paddingHorizontal: SCREEN_MARGIN}});
