/** A WebView that never starts. The editor page itself runs in the end-to-end tests. */
export default function FakeEditorWebView() {
  return null;
}
