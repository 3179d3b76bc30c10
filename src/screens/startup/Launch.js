import {View} from 'react-native';
import BookCover from '../../components/common/book_cover';
import {BOOK_COLORS} from '../../theme/colors';
import {createStylesHook} from '../../theme/use_theme';

/** Continues the native launch screen until the library has loaded. */
export default function LaunchScreen() {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Notebook Pages"
      style={styles.screen}>
      <BookCover color={BOOK_COLORS[0].hex} width={96} />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
