import {observer} from 'mobx-react';
import {useEffect, useLayoutEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../app_context';
import AttachmentTray from '../attachments/attachment_tray';
import ErrorState from '../common/error_state';
import {useIsCompactHeight} from '../common/use_is_compact_height';
import {useIsKeyboardVisible} from '../keyboard/use_is_keyboard_visible';
import ChecklistBody from './checklist/checklist_body';
import NoteBody from './note/note_body';
import PageHeader from './page_header';
import VoiceBody from './voice/voice_body';
import ZoomArea from './zoom_area';

const BODY_COMPONENTS = {
  note: NoteBody,
  voice: VoiceBody,
  checklist: ChecklistBody,
};

/**
 * One page: its title, the body for its type, and its attachments.
 * `onBodyTopChange` reports where the editor must sit while `isEditingNote`.
 */
function PageView({
  pageId,
  bookColor,
  highlightMask,
  isCurrent,
  isReadOnly = false,
  isEditingNote = false,
  onEditNote,
  onBodyTopChange,
}) {
  const {openPages} = useStore();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompactHeight = useIsCompactHeight();
  const page = useMemo(() => openPages.getPage(pageId), [openPages, pageId]);
  const [headerHeight, setHeaderHeight] = useState(0);

  useEffect(() => {
    page.loadPage();
  }, [page]);

  useLayoutEffect(() => {
    if (isEditingNote) {
      onBodyTopChange(headerHeight);
    }
  }, [headerHeight, isEditingNote, onBodyTopChange]);

  if (page.loadError) {
    return <ErrorState error={page.loadError} onRetry={page.loadPage} />;
  }
  if (!page.isLoaded) {
    return null;
  }

  const Body = BODY_COMPONENTS[page.type];
  return (
    <>
      <View
        onLayout={({nativeEvent}) =>
          setHeaderHeight(nativeEvent.layout.height)
        }>
        {!(isEditingNote && isCompactHeight) && (
          <PageHeader
            page={page}
            isReadOnly={isReadOnly}
            onEditNote={onEditNote}
          />
        )}
      </View>
      <View aria-hidden={isEditingNote} style={styles.body}>
        <ZoomArea page={page}>
          <Body
            page={page}
            bookColor={bookColor}
            highlightMask={highlightMask}
            isCurrent={isCurrent}
            isReadOnly={isReadOnly}
            onEditNote={onEditNote}
          />
        </ZoomArea>
      </View>
      {/* Hidden, not unmounted, so that its audio plays on while the user types. */}
      <View style={(isEditingNote || isKeyboardVisible) && styles.hidden}>
        <AttachmentTray
          page={page}
          isCurrent={isCurrent}
          isReadOnly={isReadOnly}
        />
      </View>
    </>
  );
}

export default observer(PageView);

const styles = StyleSheet.create({body: {flex: 1}, hidden: {display: 'none'}});
