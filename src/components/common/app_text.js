import {StyleSheet, Text} from 'react-native';
import {TEXT_VARIANTS} from '../../theme/typography';
import {useTheme} from '../../theme/use_theme';

/** `variant` is a key of TEXT_VARIANTS, and `color` is a color token. */
export default function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}) {
  const {colors} = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});
