import {View} from 'react-native';
import {createStylesHook} from '../../theme/use_theme';

export const PAGE_CORNERS = {
  borderTopLeftRadius: 4,
  borderBottomLeftRadius: 4,
  borderTopRightRadius: 16,
  borderBottomRightRadius: 16,
};

/** The part of a screen that the pages fill. */
export const PAGE_AREA_STYLE = {flex: 1, marginHorizontal: 10};

/** Widths of the spine's shading and of the stacked page edges. Content sits between them. */
export const PAGE_CONTENT_INSETS = {marginLeft: 10, marginRight: 6};

/** The background of a page: shaded at the spine, with the edges of the pages beneath it. */
export default function PageSurface({children}) {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      <View style={styles.clippedArea}>
        <View style={styles.spineShading} />
        <View style={styles.pageEdges} />
        <View style={styles.content}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors, isDark}) => ({
  surface: {
    ...PAGE_CORNERS,
    flex: 1,
    backgroundColor: colors.pageBackground,
    boxShadow: '0 0 0 0.5px rgba(0, 0, 0, 0.12), 0 3px 10px rgba(0, 0, 0, 0.1)',
  },
  clippedArea: {...PAGE_CORNERS, flex: 1, overflow: 'hidden'},
  spineShading: {
    position: 'absolute',
    top: -10,
    bottom: -10,
    left: -10,
    width: 10,
    boxShadow: `0 0 10px 1px rgba(0, 0, 0, ${isDark ? 0.45 : 0.16})`,
  },
  pageEdges: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 2,
    width: 4,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: `rgba(0, 0, 0, ${isDark ? 0.18 : 0.06})`,
  },
  content: {...PAGE_CONTENT_INSETS, flex: 1},
}));
