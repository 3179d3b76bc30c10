import {StyleSheet, View} from 'react-native';
import {getBookRowColor} from '../../theme/colors';
import {RADIUS, SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/use_theme';
import AppText from '../common/app_text';
import BookCover from '../common/book_cover';
import Touchable from '../common/touchable';

/** A book's cover, name and one line of `detail` on its tint. `accessory` is a trailing control. */
export default function BookCard({book, detail, accessory, ...touchableProps}) {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.card,
        {backgroundColor: getBookRowColor(theme, book.color)},
      ]}>
      <Touchable
        {...touchableProps}
        label={`${book.name}, ${detail}`}
        style={styles.target}>
        <BookCover name={book.name} color={book.color} />
        <View style={styles.content}>
          <AppText variant="row" numberOfLines={2}>
            {book.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {detail}
          </AppText>
        </View>
      </Touchable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 72,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  content: {flex: 1},
});
