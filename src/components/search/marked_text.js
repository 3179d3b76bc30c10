import {Text} from 'react-native';
import {RIGHT_TO_LEFT_TEXT_STYLE} from '../../theme/typography';
import {createStylesHook} from '../../theme/use_theme';
import {isRightToLeftText} from '../../utils/text_direction';
import AppText from '../common/app_text';

export function joinSegments(segments) {
  return segments.map(segment => segment.text).join('');
}

/** Draws `{text, isMatch}` segments, with the matches highlighted. */
export default function MarkedText({segments, ...textProps}) {
  const styles = useStyles();
  return (
    <AppText
      {...textProps}
      style={isRightToLeftText(joinSegments(segments)) && styles.rightToLeft}>
      {segments.map(({text, isMatch}, index) =>
        isMatch ? (
          <Text key={index} style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  match: {color: colors.onHighlight, backgroundColor: colors.highlight},
  rightToLeft: RIGHT_TO_LEFT_TEXT_STYLE,
}));
