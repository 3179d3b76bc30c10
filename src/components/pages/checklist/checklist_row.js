import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {PAGE_PADDING, RADIUS} from '../../../theme/metrics';
import {RIGHT_TO_LEFT_TEXT_STYLE} from '../../../theme/typography';
import {createStylesHook} from '../../../theme/use_theme';
import {isBlankText} from '../../../utils/checklist_items';
import {isRightToLeftText} from '../../../utils/text_direction';
import {getAccessibilityActionProps} from '../../common/accessibility_actions';
import AppText from '../../common/app_text';
import DragHandle from '../../common/drag_handle';
import IconButton from '../../common/icon_button';
import Touchable from '../../common/touchable';
import SwipeExclusionZone from '../../reader/swipe_exclusion_zone';
import ItemCheckbox from './item_checkbox';
import ItemInput from './item_input';
import {getItemTextStyle, ROW_MARGIN, SEPARATOR_HEIGHT} from './item_metrics';

function ChecklistRow({
  checklist,
  item,
  textScale,
  isReadOnly,
  isDragging,
  startDrag,
  moveActions,
  onTextPressIn,
  onTextPress,
  onHeightChange,
}) {
  const styles = useStyles();
  const {editor} = checklist;
  // With `computed`, a change of item renders the two rows that it concerns, not all.
  const hasInput = computed(() => editor.hasInput(item.id)).get();
  const isScrollTarget = computed(
    () => checklist.scrollTargetItemId === item.id,
  ).get();
  const isBlank = isBlankText(item.text);
  const label = isBlank ? 'Empty item' : item.text;
  const textStyle = [
    getItemTextStyle(textScale),
    isRightToLeftText(item.text) && styles.rightToLeftText,
  ];
  const deleteAction = {
    label: 'Delete item',
    onPress: () => checklist.deleteItem(item.id),
  };

  function renderText() {
    const text = (
      <AppText
        color={item.done || isBlank ? 'textSecondary' : 'text'}
        allowFontScaling={false}
        style={[textStyle, item.done && styles.doneText]}>
        {label}
      </AppText>
    );
    if (isReadOnly) {
      return text;
    }
    return hasInput ? (
      <ItemInput editor={editor} item={item} style={textStyle} />
    ) : (
      <Touchable
        label={`Edit ${label}`}
        onPressIn={onTextPressIn}
        onPress={() => onTextPress(item.id)}
        {...getAccessibilityActionProps([...moveActions, deleteAction])}>
        {text}
      </Touchable>
    );
  }

  return (
    <View
      onLayout={({nativeEvent}) =>
        onHeightChange(item.id, nativeEvent.layout.height)
      }
      style={[
        styles.row,
        isScrollTarget && styles.scrollTargetRow,
        isDragging && styles.draggedRow,
      ]}>
      <ItemCheckbox
        label={label}
        isChecked={item.done}
        textScale={textScale}
        onPress={isReadOnly ? undefined : () => checklist.toggleItem(item.id)}
      />
      <View style={styles.text}>{renderText()}</View>
      <View style={styles.controls}>
        {!isReadOnly && hasInput && (
          <IconButton
            {...deleteAction}
            icon={XMarkIcon}
            color="textSecondary"
          />
        )}
        {!isReadOnly && (
          <SwipeExclusionZone>
            <DragHandle
              label={`Reorder ${label}`}
              startDrag={startDrag}
              moveActions={moveActions}
            />
          </SwipeExclusionZone>
        )}
      </View>
      {!isDragging && <View style={styles.separator} />}
    </View>
  );
}

export default observer(ChecklistRow);

const useStyles = createStylesHook(({colors}) => ({
  row: {
    flexDirection: 'row',
    paddingBottom: SEPARATOR_HEIGHT,
    borderRadius: RADIUS.card,
  },
  scrollTargetRow: {backgroundColor: colors.accentSurface},
  draggedRow: {backgroundColor: colors.surfaceRaised},
  text: {flex: 1},
  doneText: {textDecorationLine: 'line-through'},
  rightToLeftText: RIGHT_TO_LEFT_TEXT_STYLE,
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: PAGE_PADDING,
    marginRight: -ROW_MARGIN,
  },
  separator: {
    position: 'absolute',
    left: PAGE_PADDING - ROW_MARGIN,
    right: PAGE_PADDING - ROW_MARGIN,
    bottom: 0,
    height: SEPARATOR_HEIGHT,
    backgroundColor: colors.border,
  },
}));
