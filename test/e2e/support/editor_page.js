import {test as baseTest, expect} from '@playwright/test';
import {EDITOR_HTML} from '../../../src/editor/editor_html.generated';

// Precedes the page's content security policy, as react-native-webview's own bridge does.
const BRIDGE_SCRIPT = `<script>
  window.editorMessages = [];
  window.ReactNativeWebView = {postMessage: json => editorMessages.push(JSON.parse(json))};
</script>`;

// Chromium logs this on parsing an attribute such as `onclick`, even in an inert document.
const BLOCKED_HANDLER_MESSAGE = 'inline event handler';

/** Acts as the host of the editor page, without the app. */
class EditorHost {
  constructor(page) {
    this.page = page;
    this.textbox = page.locator('[role="textbox"]');
    this.lastMessageId = 0;
    this.loadedHtml = '';
    this.errors = [];
  }

  async startPage() {
    const {page, errors} = this;
    page.on('pageerror', error => errors.push(`uncaught: ${error.stack}`));
    page.on('popup', popup => errors.push(`popup: ${popup.url()}`));
    // A request that the content security policy blocks is a console error.
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !message.text().includes(BLOCKED_HANDLER_MESSAGE)
      ) {
        errors.push(`console.error: ${message.text()}`);
      }
    });
    await page.context().route('**', route => {
      errors.push(`request: ${route.request().url()}`);
      return route.abort();
    });
    await page.setContent(
      EDITOR_HTML.replace('<head>', `<head>${BRIDGE_SCRIPT}`),
    );
    await expect.poll(() => this.getMessages('editorStarted')).toHaveLength(1);
  }

  /** `targetNames` lists the globals that receive the event: iOS uses `window`. */
  postMessage(message, targetNames = ['window']) {
    this.lastMessageId += 1;
    return this.page.evaluate(
      ({data, names}) =>
        names.forEach(name =>
          window[name].dispatchEvent(new MessageEvent('message', {data})),
        ),
      {
        data: JSON.stringify({...message, messageId: this.lastMessageId}),
        names: targetNames,
      },
    );
  }

  /** Puts the caret at the end of the note. */
  async loadNote(html) {
    this.loadedHtml = html;
    await this.page.evaluate(() => {
      window.editorMessages.length = 0;
    });
    await this.postMessage({type: 'loadDocument', documentId: 0, html});
    await this.postMessage({type: 'focusEditor', caret: null});
  }

  runCommand(commandName) {
    return this.postMessage({type: 'runCommand', commandName});
  }

  getMessages(...messageTypes) {
    return this.page.evaluate(
      types => window.editorMessages.filter(({type}) => types.includes(type)),
      messageTypes,
    );
  }

  /** Resolves with the HTML that the app would store after the messages so far. */
  async getNoteHtml() {
    let blocks = [this.loadedHtml];
    for (const change of await this.getMessages(
      'blocksReplaced',
      'blocksSpliced',
    )) {
      blocks =
        change.type === 'blocksReplaced'
          ? change.blocks
          : blocks.toSpliced(
              change.startIndex,
              change.deleteCount,
              ...change.blocks,
            );
    }
    return blocks.join('');
  }

  /** Each argument is `[paragraphIndex, offset]`, in a paragraph of unformatted text. */
  selectRange(start, end = start) {
    return this.textbox.evaluate(
      (textbox, points) => {
        const paragraphs = textbox.querySelectorAll('p');
        getSelection().setBaseAndExtent(
          ...points.flatMap(([index, offset]) => [
            paragraphs[index].firstChild,
            offset,
          ]),
        );
        document.dispatchEvent(new Event('selectionchange'));
      },
      [start, end],
    );
  }

  /** `dataByType` maps MIME types to content. Resolves with the same map after the event. */
  dispatchClipboardEvent(eventType, dataByType = {}) {
    return this.textbox.evaluate(
      (textbox, {type, entries}) => {
        const clipboardData = new DataTransfer();
        entries.forEach(entry => clipboardData.setData(...entry));
        textbox.dispatchEvent(
          new ClipboardEvent(type, {clipboardData, cancelable: true}),
        );
        return Object.fromEntries(
          clipboardData.types.map(mimeType => [
            mimeType,
            clipboardData.getData(mimeType),
          ]),
        );
      },
      {type: eventType, entries: Object.entries(dataByType)},
    );
  }

  pasteHtml(html) {
    return this.dispatchClipboardEvent('paste', {'text/html': html});
  }

  pasteText(text) {
    return this.dispatchClipboardEvent('paste', {'text/plain': text});
  }
}

/**
 * `editor` is an EditorHost with an empty note. As in the app, one page serves every
 * note. A test fails on a console error, an uncaught exception or a request.
 */
export const test = baseTest.extend({
  sharedEditor: [
    async ({browser}, runTests) => {
      const editor = new EditorHost(await browser.newPage());
      await editor.startPage();
      await runTests(editor);
      await editor.page.close();
    },
    {scope: 'worker'},
  ],

  async editor({sharedEditor}, runTest) {
    await sharedEditor.loadNote('');
    await runTest(sharedEditor);
    expect(sharedEditor.errors.splice(0)).toEqual([]);
  },
});

/** Declares one test for each `[title, clipboardHtml, expectedHtml]`, pasted into an empty note. */
export function testPastedHtml(groupTitle, cases) {
  for (const [title, clipboardHtml, expectedHtml] of cases) {
    test(`${groupTitle}: ${title}`, async ({editor}) => {
      await editor.pasteHtml(clipboardHtml);

      expect(await editor.getNoteHtml()).toBe(expectedHtml);
    });
  }
}

export {expect};
