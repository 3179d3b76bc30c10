import {View} from 'react-native';
import {SCREEN_MARGIN, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import Touchable from '../common/touchable';

/** The frame that book and page results share. */
export default function ResultRow({style, ...touchableProps}) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Touchable {...touchableProps} style={[styles.button, style]} />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  frame: {
    marginHorizontal: SCREEN_MARGIN,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  button: {paddingVertical: SPACING.md},
}));
