import {Text, View} from 'react-native';
import MicrophoneIcon from 'react-native-heroicons/outline/MicrophoneIcon';
import {createStylesHook, useTheme} from '../../theme/use_theme';

export const THUMBNAIL_HEIGHT = 60;

function ThumbnailText({style, ...textProps}) {
  const styles = useStyles();
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[styles.text, style]}
    />
  );
}

function NoteContent({summary}) {
  return <ThumbnailText>{summary.excerpt}</ThumbnailText>;
}

function VoiceContent() {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.voice}>
      <MicrophoneIcon size={20} color={colors.textSecondary} />
    </View>
  );
}

function ChecklistContent({summary}) {
  const styles = useStyles();
  return summary.firstItems.map(({text, done}, index) => (
    <View key={index} style={styles.item}>
      <View style={[styles.checkbox, done ? styles.checkedCheckbox : null]} />
      <ThumbnailText numberOfLines={1} style={styles.itemText}>
        {text}
      </ThumbnailText>
    </View>
  ));
}

const CONTENT_COMPONENTS = {
  note: NoteContent,
  voice: VoiceContent,
  checklist: ChecklistContent,
};

/** The start of a page's content, scaled down. It is blank while `summary` is undefined. */
export default function PageThumbnail({summary, bookColor}) {
  const styles = useStyles();
  const Content = CONTENT_COMPONENTS[summary?.type];
  return (
    <View aria-hidden style={styles.thumbnail}>
      <View style={[styles.spine, {backgroundColor: bookColor}]} />
      {summary && (
        <View style={styles.content}>
          {Boolean(summary.title) && (
            <ThumbnailText numberOfLines={2} style={styles.title}>
              {summary.title}
            </ThumbnailText>
          )}
          <Content summary={summary} />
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
