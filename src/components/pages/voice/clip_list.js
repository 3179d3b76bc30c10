import {observer} from 'mobx-react';
import {useRef} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {PAGE_PADDING, SPACING} from '../../../theme/metrics';
import ClipRow from './clip_row';

/** The page's recordings, then `banner` if there is one. Whatever is added scrolls into view. */
function ClipList({page, banner, isCurrent, isReadOnly}) {
  const {zoom} = page;
  const {clips, deleteClip} = page.voice;
  const listRef = useRef(null);
  const rowCount = clips.length + (banner ? 1 : 0);
  const measuredRowCountRef = useRef(clips.length);

  function scrollToAddedRow(contentWidth, contentHeight) {
    if (rowCount > measuredRowCountRef.current) {
      listRef.current.scrollToOffset({offset: contentHeight});
    }
    measuredRowCountRef.current = rowCount;
  }

  function renderClip({item: clip, index}) {
    return (
      <ClipRow
        clip={clip}
        title={`Recording ${index + 1}`}
        zoom={zoom}
        isVisible={isCurrent}
        onDelete={isReadOnly ? undefined : deleteClip}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={clips}
      renderItem={renderClip}
      ListFooterComponent={banner}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToAddedRow}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

export default observer(ClipList);

const styles = StyleSheet.create({
  list: {flex: 1},
  content: {
    gap: SPACING.sm,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: SPACING.sm,
  },
});
