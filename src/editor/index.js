// Entry point of the page inside the WebView. scripts/build_editor.js bundles it.
import {useTenTap} from '@10play/tentap-editor/web';
import {createElement, useEffect} from 'react';
import {createRoot} from 'react-dom/client';
import {EXTENSIONS} from './extensions';
import {scroller} from './scrolling';
import {startSession} from './session';

// useTenTap reads these globals, which TenTap's own host would inject.
window.bridgeExtensionConfigMap = '{}';
window.disableColorHighlight = true;
window.editable = true;

const CARET_SCROLL_MARGIN = 24;

const TIPTAP_OPTIONS = {
  element: scroller,
  extensions: EXTENSIONS,
  shouldRerenderOnTransaction: false,
  // Paste rules would turn pasted `**text**` into bold and drop the asterisks.
  enablePasteRules: false,
  editorProps: {
    attributes: {
      role: 'textbox',
      'aria-label': 'Note text',
      'aria-multiline': 'true',
    },
    scrollMargin: CARET_SCROLL_MARGIN,
    scrollThreshold: CARET_SCROLL_MARGIN,
  },
};

function EditorPage() {
  const editor = useTenTap({tiptapOptions: TIPTAP_OPTIONS});
  useEffect(() => {
    startSession(editor);
  }, [editor]);
  return null;
}

createRoot(document.createElement('div')).render(createElement(EditorPage));
