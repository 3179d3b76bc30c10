import {createNames} from '../fixtures/checklists';
import {describePages} from '../fixtures/library_descriptions';
import {tapButton} from './support/app';
import {
  getEditor,
  getReadingView,
  launchReader,
  waitForEditor,
} from './support/reader';
import {expect, test} from './support/test';

const LINES = createNames('Line', 300).map(line => `<b>${line}</b>`);

// Has the breaks that start no paragraph: a highlighted one, and those that
// ProseMirror adds to empty lines.
const INTRODUCTION = '<p><mark>a<br>b</mark></p><p></p><p>c<br></p>';

/** In pixels. The list rounds the heights of its cells. */
const MAX_ROUNDING_ERROR = 3;

const NOTES_BY_SHAPE = {
  'many paragraphs': `<p>${LINES.join('</p><p>')}</p>`,
  'one paragraph with line breaks': `<p>${LINES.join('<br>')}</p>`,
};

function getLine(scope, lineNumber) {
  return scope.getByText(`Line ${lineNumber}`, {exact: true});
}

async function getCenterY(locator) {
  const {y, height} = await locator.boundingBox();
  return y + height / 2;
}

async function startEditingAtLine60(page, html) {
  await launchReader(page, describePages([{html: INTRODUCTION + html}]));
  const line = getLine(getReadingView(page), 60);
  await getReadingView(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(line).toBeAttached({timeout: 300});
  }).toPass({intervals: [0]});
  await line.tap({position: {x: 1, y: 8}});
  await waitForEditor(page);
}

for (const [shape, html] of Object.entries(NOTES_BY_SHAPE)) {
  test(`a tap puts the caret at the tapped line of a scrolled note of ${shape}`, async ({
    page,
  }) => {
    await startEditingAtLine60(page, html);

    await page.keyboard.type('X');

    await expect(getEditor(page)).toContainText('XLine 60');
  });

  test(`Done keeps the scroll position in a note of ${shape}`, async ({
    page,
  }) => {
    await startEditingAtLine60(page, html);
    const editorLine = getLine(getEditor(page), 250);
    await editorLine.scrollIntoViewIfNeeded();
    const expectedY = await getCenterY(editorLine);

    await tapButton(page, 'Done');

    await expect
      .poll(async () =>
        Math.abs(
          (await getCenterY(getLine(getReadingView(page), 250))) - expectedY,
        ),
      )
      .toBeLessThan(MAX_ROUNDING_ERROR);
  });
}

test('a paragraph of 300 lines opens with under 100 lines mounted', async ({
  page,
}) => {
  const html = NOTES_BY_SHAPE['one paragraph with line breaks'];

  await launchReader(page, describePages([{html}]));

  await expect(getLine(page, 10)).toBeInViewport();
  expect(await page.getByText(/^Line \d+$/).count()).toBeLessThan(100);
});
