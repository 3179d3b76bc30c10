import {useNavigation} from '@react-navigation/native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook, useTheme} from '../../theme/use_theme';
import AppText from '../common/app_text';
import Touchable from '../common/touchable';

/** Drawn as a search field; opens the Search screen. */
export default function SearchButton() {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      label="Search all pages"
      onPress={() => navigation.navigate('Search', {})}
      style={styles.button}>
      <MagnifyingGlassIcon
        size={20}
        color={colors.textSecondary}
        strokeWidth={1.8}
      />
      <AppText color="textSecondary">Search all pages</AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
