import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform, TextInput} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {WebView} from 'react-native-webview';
import EditorWebView from '../../src/native/editor_web_view';

jest.mock('react-native-webview', () => ({
  WebView: class extends require('react').Component {
    postMessage = jest.fn();
    requestFocus = jest.fn();

    render() {
      return null;
    }
  },
}));

/** Returns the adapter's ref handle. */
function renderEditor(platform, onMessage = jest.fn()) {
  jest.replaceProperty(Platform, 'OS', platform);
  const ref = createRef();
  render(<EditorWebView ref={ref} html="<p></p>" onMessage={onMessage} />);
  return ref.current;
}

function getWebView() {
  return screen.UNSAFE_getByType(WebView).instance;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('the WebView loads `html` without a base URL', () => {
  renderEditor('ios');

  expect(getWebView().props.source).toEqual({html: '<p></p>'});
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['tel:123', false],
])('navigation to %s is allowed: %s', (url, expected) => {
  renderEditor('ios');

  expect(getWebView().props.onShouldStartLoadWithRequest({url})).toBe(expected);
});

test("onMessage receives the page's string", () => {
  const onMessage = jest.fn();
  renderEditor('ios', onMessage);

  getWebView().props.onMessage({
    nativeEvent: {url: 'about:blank', data: '{"type":"editorStarted"}'},
  });

  expect(onMessage).toHaveBeenCalledWith('{"type":"editorStarted"}');
});

test('postMessage sends the string to the page', () => {
  renderEditor('ios').postMessage('{"type":"blurEditor"}');

  expect(getWebView().postMessage).toHaveBeenCalledWith(
    '{"type":"blurEditor"}',
  );
});

test.each([
  ['ios', 'onContentProcessDidTerminate'],
  ['android', 'onRenderProcessGone'],
])('on %s, messages go to a new WebView after %s', (platform, eventName) => {
  const editor = renderEditor(platform);
  const terminatedWebView = getWebView();

  act(() => terminatedWebView.props[eventName]({nativeEvent: {}}));
  editor.postMessage('{}');

  expect(terminatedWebView.postMessage).not.toHaveBeenCalled();
  expect(getWebView().postMessage).toHaveBeenCalledWith('{}');
});

test('on ios, focusEditor focuses the WebView synchronously', () => {
  renderEditor('ios').focusEditor();

  expect(getWebView().requestFocus).toHaveBeenCalledTimes(1);
});

test('on android, focusEditor first focuses the hidden input', () => {
  renderEditor('android').focusEditor();

  expect(
    screen.UNSAFE_getByType(TextInput).instance.focus,
  ).toHaveBeenCalledTimes(1);
  expect(getWebView().requestFocus).not.toHaveBeenCalled();
});

test('on android, focus then moves to the WebView', () => {
  renderEditor('android').focusEditor();

  jest.runOnlyPendingTimers();

  expect(getWebView().requestFocus).toHaveBeenCalledTimes(1);
});

test('on android, blurEditor cancels a pending focus request', () => {
  const editor = renderEditor('android');
  editor.focusEditor();

  editor.blurEditor();
  jest.runOnlyPendingTimers();

  expect(getWebView().requestFocus).not.toHaveBeenCalled();
});

test('blurEditor dismisses the keyboard', () => {
  renderEditor('ios').blurEditor();

  expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1);
});
