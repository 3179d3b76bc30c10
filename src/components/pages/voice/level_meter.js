import {observer} from 'mobx-react';
import {View} from 'react-native';
import {RADIUS} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/use_theme';
import {useStore} from '../../app_context';

const MIN_BAR_HEIGHT = 3;
const OLDEST_BAR_OPACITY = 0.25;

/** The latest input levels. On a neighboring page, `isActive` is false and nothing is observed. */
function LevelMeter({height, isActive}) {
  const {recorder} = useStore();
  const styles = useStyles();
  const levels = isActive ? recorder.progress.levels : [];
  return (
    <View aria-hidden style={[styles.meter, {height}]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(MIN_BAR_HEIGHT, level * height),
              opacity: Math.min(1, OLDEST_BAR_OPACITY + index / levels.length),
            },
          ]}
        />
      ))}
    </View>
  );
}

export default observer(LevelMeter);

const useStyles = createStylesHook(({colors}) => ({
  meter: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: 250,
  },
  bar: {width: 3, borderRadius: RADIUS.pill, backgroundColor: colors.danger},
}));
