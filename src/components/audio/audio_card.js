import {View} from 'react-native';
import {RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import {useTextScale} from '../common/use_text_scale';

const MAX_SINGLE_ROW_TEXT_SCALE = 1.5;

/** `children` sit between `leading` and `accessory`, or below them when the text is large. */
export default function AudioCard({label, zoom, leading, accessory, children}) {
  const styles = useStyles();
  const isStacked = useTextScale(zoom) > MAX_SINGLE_ROW_TEXT_SCALE;
  return (
    <View role="group" aria-label={label} style={styles.card}>
      <View style={styles.row}>
        {leading}
        <View style={styles.content}>{!isStacked && children}</View>
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {isStacked && <View>{children}</View>}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  card: {
    gap: SPACING.sm,
    padding: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  content: {flex: 1},
  accessory: {marginHorizontal: -SPACING.sm},
}));
