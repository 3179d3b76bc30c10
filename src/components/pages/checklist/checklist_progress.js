import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  PAGE_PADDING,
  SPACING,
} from '../../../theme/metrics';
import {formatChecklistProgress} from '../../../utils/checklist_items';
import AppText from '../../common/app_text';
import Button from '../../common/button';
import ProgressBar from '../../common/progress_bar';

function ChecklistProgress({checklist, isReadOnly}) {
  const {doneCount, items} = checklist;
  const isComplete = doneCount === items.length;
  return (
    <View style={styles.progress}>
      <ProgressBar
        label="Checklist progress"
        progress={doneCount / items.length}
        style={styles.bar}
      />
      <AppText
        variant={isComplete ? 'captionStrong' : 'caption'}
        color={isComplete ? 'success' : 'textSecondary'}
        isTabular
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {formatChecklistProgress(doneCount, items.length)}
      </AppText>
      {!isReadOnly && doneCount > 0 && (
        <Button
          variant="text"
          textVariant="captionStrong"
          label="Untick all"
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => checklist.uncheckAllItems()}
        />
      )}
    </View>
  );
}

export default observer(ChecklistProgress);

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: PAGE_PADDING,
  },
  bar: {flex: 1},
});
