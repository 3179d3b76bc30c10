import {View} from 'react-native';
import {RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';

export default function Card({children}) {
  const styles = useStyles();
  return <View style={styles.card}>{children}</View>;
}

const useStyles = createStylesHook(({colors}) => ({
  card: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
