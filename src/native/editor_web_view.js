import {useImperativeHandle, useMemo, useRef, useState} from 'react';
import {Platform, StyleSheet, TextInput} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {WebView} from 'react-native-webview';

// Lets the hidden input's keyboard request start before focus moves on.
const ANDROID_FOCUS_DELAY_MS = 100;

// A URL outside this list would be handed to the system browser, not blocked.
const ALL_ORIGINS = ['*'];

// iOS asks before it loads `html`, with this URL. Android loads it without asking.
function isInitialLoad({url}) {
  return url === 'about:blank';
}

/** Runs `html`, blocks navigation, and restarts when the content process dies. */
export default function EditorWebView({ref, html, onMessage}) {
  const webViewRef = useRef(null);
  const hiddenInputRef = useRef(null);
  const focusTimerRef = useRef(null);
  const [restartCount, setRestartCount] = useState(0);
  const source = useMemo(() => ({html}), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: json => webViewRef.current.postMessage(json),

      // Android raises the keyboard for a native input, but not for focus set by script.
      focusEditor() {
        if (Platform.OS === 'android') {
          hiddenInputRef.current.focus();
          clearTimeout(focusTimerRef.current);
          focusTimerRef.current = setTimeout(
            () => webViewRef.current?.requestFocus(),
            ANDROID_FOCUS_DELAY_MS,
          );
        } else {
          webViewRef.current.requestFocus();
        }
      },

      blurEditor() {
        clearTimeout(focusTimerRef.current);
        // React Native's Keyboard.dismiss only blurs a TextInput.
        KeyboardController.dismiss();
      },
    }),
    [],
  );

  function restartWebView() {
    setRestartCount(count => count + 1);
  }

  return (
    <>
      {Platform.OS === 'android' && (
        <TextInput
          ref={hiddenInputRef}
          aria-hidden
          caretHidden
          disableFullscreenUI
          multiline
          importantForAutofill="no"
          style={styles.hiddenInput}
        />
      )}
      <WebView
        key={restartCount}
        ref={webViewRef}
        source={source}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isInitialLoad}
        setSupportMultipleWindows={false}
        allowsLinkPreview={false}
        fraudulentWebsiteWarningEnabled={false}
        dataDetectorTypes={['none']}
        keyboardDisplayRequiresUserAction={false}
        hideKeyboardAccessoryView
        // Otherwise iOS restores the status bar style of mount time whenever a window appears.
        autoManageStatusBarEnabled={false}
        scrollEnabled={false}
        automaticallyAdjustContentInsets={false}
        setBuiltInZoomControls={false}
        textZoom={100}
        onMessage={({nativeEvent}) => onMessage(nativeEvent.data)}
        onContentProcessDidTerminate={restartWebView}
        onRenderProcessGone={restartWebView}
        style={styles.webView}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hiddenInput: {position: 'absolute', width: 1, height: 1, opacity: 0},
  webView: {backgroundColor: 'transparent'},
});
