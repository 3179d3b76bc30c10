import {describeNotes} from '../fixtures/library_descriptions';
import {startTouch} from './support/gestures';
import {launchReader} from './support/reader';
import {expect, test} from './support/test';

/** React reports every commit to the hook that its developer tools would install. */
function installCommitCounter() {
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot() {
      window.commitCount = (window.commitCount ?? 0) + 1;
    },
  };
}

/** Resolves with the React commits during `action`, and the left edge and width that it adds to the note's text. */
async function measureChanges(page, action) {
  const readState = () =>
    page.getByText('Text of First').evaluate(element => {
      const {left, width} = element.getBoundingClientRect();
      return {left, width, commitCount: window.commitCount};
    });
  const before = await readState();
  await action();
  const after = await readState();
  return {
    commitCount: after.commitCount - before.commitCount,
    leftDelta: after.left - before.left,
    widthDelta: after.width - before.width,
  };
}

function getPoints(...xCoordinates) {
  return xCoordinates.map(x => ({x, y: 400}));
}

test.beforeEach(async ({page}) => {
  await page.addInitScript(installCommitCounter);
  await launchReader(page, describeNotes('First', 'Second'));
  await expect(page.getByText('Text of First')).toBeVisible();
  await expect(page.getByText('Text of Second')).toBeAttached();
});

test('a swipe in progress moves the page without a React commit', async ({
  page,
}) => {
  const touch = await startTouch(page, ...getPoints(330));
  await touch.moveTo(...getPoints(280));

  const changes = await measureChanges(page, () =>
    touch.moveTo(...getPoints(130)),
  );

  expect(changes.leftDelta).toBeLessThan(-100);
  expect(changes.commitCount).toBe(0);
});

test('a pinch in progress scales the page without a React commit', async ({
  page,
}) => {
  const touch = await startTouch(page, ...getPoints(155, 235));
  await touch.moveTo(...getPoints(130, 260));

  const changes = await measureChanges(page, () =>
    touch.moveTo(...getPoints(60, 330)),
  );

  expect(changes.widthDelta).toBeGreaterThan(50);
  expect(changes.commitCount).toBe(0);
});
