import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import BookmarkIcon from 'react-native-heroicons/solid/BookmarkIcon';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook, useTheme} from '../../theme/use_theme';
import {getLastReadPageNumber} from '../../utils/page_numbers';
import {useStore} from '../app_context';
import AppText from '../common/app_text';
import Touchable from '../common/touchable';
import {openReader} from '../reader/open_reader';

/** Reopens the page last read. */
function ContinueRow() {
  const navigation = useNavigation();
  const {library} = useStore();
  const {colors} = useTheme();
  const styles = useStyles();
  const book = library.lastReadBook;
  if (!book) {
    return null;
  }

  const positionText = `${book.name}, page ${getLastReadPageNumber(book)}`;
  return (
    <Touchable
      label={`Continue ${positionText}`}
      onPress={() => openReader(navigation, {bookId: book.id})}
      style={styles.row}>
      <BookmarkIcon size={18} color={colors.accentText} />
      <AppText variant="detailStrong" color="accentText">
        Continue
      </AppText>
      <AppText
        variant="detail"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.positionText}>
        {positionText}
      </AppText>
      <ChevronRightIcon size={16} color={colors.accentText} strokeWidth={2.2} />
    </Touchable>
  );
}

export default observer(ContinueRow);

const useStyles = createStylesHook(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentSurface,
  },
  positionText: {flex: 1},
}));
