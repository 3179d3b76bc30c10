import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  PAGE_PADDING,
  SPACING,
} from '../../theme/metrics';
import {TEXT_VARIANTS} from '../../theme/typography';
import {formatRelativeDateTime} from '../../utils/date_formatting';
import AppText from '../common/app_text';
import AppTextInput from '../common/app_text_input';
import {useIsCompactHeight} from '../common/use_is_compact_height';

const STATUS_LABELS = {
  saved: 'Saved',
  saving: 'Saving…',
  failed: 'Not saved. Trying again…',
};
const MAX_TITLE_LINES = 3;

const SaveStatus = observer(function SaveStatus({page, style}) {
  const hasFailed = page.saveStatus === 'failed';
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={style}>
      {formatRelativeDateTime(new Date(page.updatedAt))} ·{' '}
      <AppText
        variant={hasFailed ? 'captionStrong' : 'caption'}
        color={hasFailed ? 'danger' : 'textSecondary'}>
        {STATUS_LABELS[page.saveStatus]}
      </AppText>
    </AppText>
  );
});

function PageHeader({page, isReadOnly, onEditNote}) {
  const isSingleRow = useIsCompactHeight();

  if (isReadOnly) {
    return (
      <View style={styles.header}>
        {page.title !== '' && (
          <AppText
            variant="title"
            role="heading"
            numberOfLines={MAX_TITLE_LINES}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.readOnlyTitle}>
            {page.title}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <View style={[styles.header, isSingleRow && styles.singleRow]}>
      <AppTextInput
        label="Page title"
        placeholder="Title"
        value={page.title}
        multiline
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        returnKeyType="done"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onChangeText={page.setTitle}
        onSubmitEditing={
          page.type === 'note' ? () => onEditNote(page) : undefined
        }
        style={[styles.titleInput, isSingleRow && styles.inlineTitleInput]}
      />
      <SaveStatus page={page} style={!isSingleRow && styles.stackedStatus} />
    </View>
  );
}

export default observer(PageHeader);

const styles = StyleSheet.create({
  header: {paddingHorizontal: PAGE_PADDING, paddingTop: SPACING.sm},
  readOnlyTitle: {marginTop: SPACING.sm, marginBottom: SPACING.xs},
  titleInput: {
    ...TEXT_VARIANTS.title,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight:
      MAX_TITLE_LINES * TEXT_VARIANTS.title.lineHeight + 2 * SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  singleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingTop: 0,
  },
  inlineTitleInput: {flex: 1, maxHeight: MIN_TOUCH_SIZE},
  stackedStatus: {
    marginTop: -SPACING.sm,
    marginBottom: SPACING.xs,
    pointerEvents: 'none',
  },
});
