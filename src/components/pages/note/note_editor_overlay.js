import {observer} from 'mobx-react';
import {useLayoutEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {EDITOR_HTML} from '../../../editor/editor_html.generated';
import {useTheme} from '../../../theme/use_theme';
import {useServices} from '../../app_context';
import {PAGE_CONTENT_INSETS, PAGE_CORNERS} from '../../reader/page_surface';
import {useTextScale} from '../../common/use_text_scale';

/** The reader's one WebView. It stays mounted, and covers the note's body while editing. */
function NoteEditorOverlay({book, top}) {
  const {EditorWebView} = useServices();
  const {colors, isDark} = useTheme();
  const {editor} = book;
  const bookColor = book.row.color;
  const textScale = useTextScale(book.currentPage?.zoom ?? 1);

  useLayoutEffect(() => {
    editor.setAppearance({colors, isDark, bookColor, textScale});
  }, [bookColor, colors, editor, isDark, textScale]);

  return (
    <View
      collapsable={false}
      aria-hidden={!editor.isEditing}
      style={[styles.overlay, {top}, !editor.isVisible && styles.hidden]}>
      <EditorWebView
        ref={editor.setWebView}
        html={EDITOR_HTML}
        onMessage={editor.handleMessage}
      />
    </View>
  );
}

export default observer(NoteEditorOverlay);

const styles = StyleSheet.create({
  overlay: {
    ...PAGE_CONTENT_INSETS,
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderBottomRightRadius: PAGE_CORNERS.borderBottomRightRadius,
    overflow: 'hidden',
  },
  hidden: {opacity: 0, pointerEvents: 'none'},
});
