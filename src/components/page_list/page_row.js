import {observer} from 'mobx-react';
import {View} from 'react-native';
import {MAX_BAR_FONT_SCALE, RADIUS, SPACING} from '../../theme/metrics';
import {TEXT_VARIANTS} from '../../theme/typography';
import {createStylesHook} from '../../theme/use_theme';
import {describePageSummary} from '../../utils/page_summaries';
import {getAccessibilityActionProps} from '../common/accessibility_actions';
import AppText from '../common/app_text';
import DragHandle from '../common/drag_handle';
import MenuButton from '../common/menu_button';
import {DRAG_LONG_PRESS_MS} from '../common/sortable_list';
import SwipeableRow from '../common/swipeable_row';
import Touchable from '../common/touchable';
import PageThumbnail, {THUMBNAIL_HEIGHT} from './page_thumbnail';
import {usePageActions} from './use_page_actions';
import {usePageSummary} from './use_page_summary';

const DIGIT_WIDTH = 9 * MAX_BAR_FONT_SCALE;

/** Every row has this height, so the list can open at any page without measuring. */
export function getPageRowHeight(fontScale) {
  const {row, detail} = TEXT_VARIANTS;
  const textHeight = Math.ceil(
    (row.lineHeight + detail.lineHeight) * fontScale,
  );
  return Math.max(THUMBNAIL_HEIGHT, textHeight) + 2 * SPACING.sm;
}

// A separate observer, so that a drag renumbers the rows without rendering them.
const PageNumber = observer(function PageNumber({book, index, isCurrent}) {
  const digitCount = Math.max(String(book.pageCount).length, 2);
  return (
    <AppText
      variant="detailStrong"
      color={isCurrent ? 'accentText' : 'textSecondary'}
      isCentered
      isTabular
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={{width: digitCount * DIGIT_WIDTH + SPACING.sm}}>
      {book.pageList.getPageNumber(index)}
    </AppText>
  );
});

function PageRow({
  book,
  row: {id, index},
  height,
  isDragging,
  startDrag,
  moveActions,
  onOpen,
  onReordered,
}) {
  const styles = useStyles();
  const summary = usePageSummary(book.pageList, id);
  const actions = usePageActions(
    book,
    {id, title: summary?.title},
    onReordered,
  );
  const {heading, detail} = summary ? describePageSummary(summary) : {};
  const isCurrent = index === book.currentIndex;
  const pageNumber = index + 1;

  return (
    <SwipeableRow actions={actions} isEnabled={!isDragging}>
      <View
        style={[
          styles.row,
          {height},
          isDragging && styles.draggedRow,
          isCurrent && styles.currentRow,
        ]}>
        <Touchable
          label={[`Page ${pageNumber}`, heading].filter(Boolean).join(', ')}
          accessibilityHint={detail}
          aria-selected={isCurrent}
          onPress={() => onOpen(index)}
          onLongPress={startDrag}
          delayLongPress={DRAG_LONG_PRESS_MS}
          {...getAccessibilityActionProps([...moveActions, ...actions])}
          style={styles.page}>
          <PageNumber book={book} index={index} isCurrent={isCurrent} />
          <PageThumbnail summary={summary} bookColor={book.row.color} />
          <View style={styles.texts}>
            <AppText variant="row" numberOfLines={1}>
              {heading}
            </AppText>
            <AppText variant="detail" color="textSecondary" numberOfLines={1}>
              {detail}
            </AppText>
          </View>
        </Touchable>
        <MenuButton
          label={`Page ${pageNumber} options`}
          color="textSecondary"
          actions={actions.map(action => ({...action, title: action.label}))}
        />
        <DragHandle
          label={`Reorder page ${pageNumber}`}
          startDrag={startDrag}
          moveActions={moveActions}
        />
      </View>
    </SwipeableRow>
  );
}

export default observer(PageRow);

const useStyles = createStylesHook(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  currentRow: {backgroundColor: colors.accentSurface},
  draggedRow: {backgroundColor: colors.surfaceRaised},
  page: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
  },
  texts: {flex: 1, marginLeft: SPACING.md},
}));
