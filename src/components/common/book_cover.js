import {Text, View} from 'react-native';
import {createStylesHook} from '../../theme/use_theme';
import {getInitials} from '../../utils/names';

const ASPECT_RATIO = 1.26;

/** A notebook with a spine, page edges and a label. Every part scales with `width`. */
export default function BookCover({name = '', color, width = 42, style}) {
  const styles = useStyles();
  const corners = {
    borderTopLeftRadius: width * 0.06,
    borderBottomLeftRadius: width * 0.06,
    borderTopRightRadius: width * 0.16,
    borderBottomRightRadius: width * 0.16,
  };
  return (
    <View
      aria-hidden
      style={[
        styles.pageEdges,
        corners,
        {width, height: width * ASPECT_RATIO},
        style,
      ]}>
      <View style={[styles.cover, corners, {backgroundColor: color}]}>
        <View style={styles.spine} />
        <View style={[styles.label, {borderRadius: width * 0.06}]}>
          <Text
            allowFontScaling={false}
            style={[styles.initials, {fontSize: width * 0.255}]}>
            {getInitials(name)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  pageEdges: {
    backgroundColor: colors.coverLabel,
    boxShadow: '1px 2px 4px rgba(0, 0, 0, 0.22)',
  },
  cover: {width: '96%', height: '97%', overflow: 'hidden'},
  spine: {
    width: '14%',
    height: '100%',
    borderRightWidth: 1,
    borderRightColor: 'rgba(255, 255, 255, 0.4)',
    backgroundColor: 'rgba(0, 0, 0, 0.2)',
  },
  label: {
    position: 'absolute',
    top: '19%',
    left: '26%',
    right: '12%',
    height: '33%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.coverLabel,
  },
  initials: {
    fontWeight: '700',
    includeFontPadding: false,
    color: colors.onCoverLabel,
  },
}));
