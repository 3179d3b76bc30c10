import {Text, View} from 'react-native';
import MicrophoneIcon from 'react-native-heroicons/outline/MicrophoneIcon';
import {createStylesHook, useTheme} from '../../theme/use_theme';

export const THUMBNAIL_HEIGHT = 60;

function MiniatureText({style, ...textProps}) {
  const styles = useStyles();
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[styles.text, style]}
    />
  );
}

function NoteMiniature({summary}) {
  return <MiniatureText>{summary.excerpt}</MiniatureText>;
}

function VoiceMiniature() {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.voice}>
      <MicrophoneIcon size={20} color={colors.textSecondary} />
    </View>
  );
}

function ChecklistMiniature({summary}) {
  const styles = useStyles();
  return summary.firstItems.map(({text, done}, index) => (
    <View key={index} style={styles.item}>
      <View style={[styles.checkbox, done ? styles.checkedCheckbox : null]} />
      <MiniatureText numberOfLines={1} style={styles.itemText}>
        {text}
      </MiniatureText>
    </View>
  ));
}

const MINIATURES_BY_TYPE = {
  note: NoteMiniature,
  voice: VoiceMiniature,
  checklist: ChecklistMiniature,
};

/** The start of a page's content in miniature. It is blank while `summary` is undefined. */
export default function PageThumbnail({summary, bookColor}) {
  const styles = useStyles();
  const Miniature = MINIATURES_BY_TYPE[summary?.type];
  return (
    <View aria-hidden style={styles.thumbnail}>
      <View style={[styles.spine, {backgroundColor: bookColor}]} />
      {summary && (
        <View style={styles.content}>
          {Boolean(summary.title) && (
            <MiniatureText numberOfLines={2} style={styles.title}>
              {summary.title}
            </MiniatureText>
          )}
          <Miniature summary={summary} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  thumbnail: {
    flexDirection: 'row',
    width: 46,
    height: THUMBNAIL_HEIGHT,
    overflow: 'hidden',
    borderRadius: 2,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: colors.pageBackground,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.border,
  },
  spine: {width: 3},
  // The height is a whole number of lines, so that no line is cut through.
  content: {
    flex: 1,
    height: 48,
    marginTop: 5,
    marginHorizontal: 3,
    overflow: 'hidden',
  },
  text: {
    flexShrink: 0,
    fontSize: 4.5,
    lineHeight: 6,
    color: colors.textSecondary,
  },
  title: {fontWeight: '700', color: colors.text},
  voice: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  item: {flexDirection: 'row', alignItems: 'center', gap: 2},
  itemText: {flex: 1, flexShrink: 1},
  checkbox: {
    width: 4,
    height: 4,
    borderWidth: 0.5,
    borderColor: colors.textSecondary,
    borderRadius: 2,
  },
  checkedCheckbox: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
