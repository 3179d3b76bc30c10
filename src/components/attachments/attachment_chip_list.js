import {observer} from 'mobx-react';
import {useCallback, useEffect, useRef} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/use_theme';
import {formatCount} from '../../utils/formatting';
import SortableList from '../common/sortable_list';
import AttachmentChip from './attachment_chip';
import {CHIP_POSITION_STYLE, ChipContent, ChipFrame} from './chip_parts';

// As many as a phone shows. A page turn mounts a tray, so the rest are rendered later.
const INITIAL_CHIP_COUNT = 3;

function ImportProgressChip({fileCount}) {
  const {colors} = useTheme();
  const detail = formatCount(fileCount, 'file');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Adding ${detail}`}
      style={styles.progress}>
      <ChipFrame style={styles.progressFrame}>
        <ChipContent
          icon={<ActivityIndicator color={colors.accentText} />}
          title="Adding…"
          detail={detail}
        />
      </ChipFrame>
    </View>
  );
}

function AttachmentChipList({attachments, isReadOnly}) {
  const listRef = useRef(null);
  const {isImporting, pendingFileCount} = attachments.importer;

  const renderRow = useCallback(
    ({row, startDrag, moveActions}) => (
      <AttachmentChip
        attachments={attachments}
        attachment={row}
        isReadOnly={isReadOnly}
        startDrag={startDrag}
        moveActions={moveActions}
      />
    ),
    [attachments, isReadOnly],
  );

  const rowCount = attachments.rows.length;
  useEffect(() => {
    if (attachments.shouldScrollToEnd) {
      listRef.current.scrollToEnd();
    }
  }, [attachments, rowCount]);

  // The list grows as it measures more chips, so this follows it until the user's next touch.
  function handleContentSizeChange(contentWidth) {
    if (attachments.shouldScrollToEnd) {
      listRef.current?.scrollToOffset({offset: contentWidth});
    }
  }

  return (
    <SortableList
      ref={listRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      initialNumToRender={INITIAL_CHIP_COUNT}
      rows={attachments.rows}
      renderRow={renderRow}
      rowStyle={CHIP_POSITION_STYLE}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        isImporting ? <ImportProgressChip fileCount={pendingFileCount} /> : null
      }
      onMove={({row, toIndex}) => attachments.moveAttachment(row.id, toIndex)}
      onContentSizeChange={handleContentSizeChange}
      onTouchStart={() => attachments.setShouldScrollToEnd(false)}
    />
  );
}

export default observer(AttachmentChipList);

const styles = StyleSheet.create({
  content: {paddingRight: SPACING.xs},
  progress: {flex: 1, flexDirection: 'row'},
  progressFrame: {...CHIP_POSITION_STYLE, paddingRight: SPACING.md},
});
