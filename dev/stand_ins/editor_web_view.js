import {useEffect, useImperativeHandle, useMemo, useRef} from 'react';

// Precedes the page's content security policy, as react-native-webview's own bridge does.
const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = {postMessage: data => parent.postMessage(data, '*')}</script>`;

const FONT_VARIANTS = [
  {weight: '400', style: 'normal'},
  {weight: '400', style: 'italic'},
  {weight: '700', style: 'normal'},
  {weight: '700', style: 'italic'},
];

const FRAME_STYLE = {flex: 1, width: '100%', minHeight: 0, border: 0};

/** The page cannot fetch, so it receives the system font as bytes. */
async function installFont(frameWindow, {weight, style}) {
  const response = await fetch(`/fonts/roboto-latin-${weight}-${style}.woff2`);
  const font = new FontFace('Roboto', await response.arrayBuffer(), {
    weight,
    style,
  });
  frameWindow.document.fonts.add(font);
}

export default function BrowserEditorWebView({ref, html, onMessage}) {
  const frameRef = useRef(null);
  const frameHtml = useMemo(
    () => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`),
    [html],
  );

  useImperativeHandle(
    ref,
    () => ({
      postMessage: json =>
        frameRef.current.contentWindow.postMessage(json, '*'),
      focusEditor: () => frameRef.current.focus(),
      blurEditor: () => frameRef.current.blur(),
    }),
    [],
  );

  useEffect(() => {
    function handleMessage(event) {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  function installFonts({target}) {
    // A reload of the preview aborts these requests.
    Promise.all(
      FONT_VARIANTS.map(variant => installFont(target.contentWindow, variant)),
    ).catch(console.warn);
  }

  return (
    <iframe
      ref={frameRef}
      title="Note editor"
      srcDoc={frameHtml}
      onLoad={installFonts}
      style={FRAME_STYLE}
    />
  );
}
