import {View} from 'react-native';
import {RADIUS} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';

/** `progress` is from 0 to 1. */
export default function ProgressBar({label, progress, style}) {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}>
      <View style={[styles.fill, {width: `${percentage}%`}]} />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  track: {
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: `${colors.text}1F`,
  },
  fill: {height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.accent},
}));
