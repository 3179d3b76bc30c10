import {expect} from './test';

// Real touch input, sent through the DevTools protocol. The waits here are the
// durations of the gestures themselves.

const MOVE_STEP_COUNT = 12;
const LONG_PRESS_MS = 700;

export async function getCenter(locator) {
  // A trial tap waits until the element is stable and can be hit.
  await locator.tap({trial: true});
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

function waitForFrames(page) {
  return page.evaluate(
    () =>
      new Promise(resolve =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      ),
  );
}

/** Puts one finger on each point. The result moves and lifts them. */
export async function startTouch(page, ...startPoints) {
  const session = await page.context().newCDPSession(page);
  let points = startPoints;

  async function dispatchTouch(type, touchPoints) {
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: touchPoints.map((point, id) => ({...point, id})),
    });
    await waitForFrames(page);
  }

  await dispatchTouch('touchStart', points);
  return {
    async moveTo(...endPoints) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const ratio = step / MOVE_STEP_COUNT;
        await dispatchTouch(
          'touchMove',
          points.map(({x, y}, index) => ({
            x: x + (endPoints[index].x - x) * ratio,
            y: y + (endPoints[index].y - y) * ratio,
          })),
        );
      }
      points = endPoints;
    },
    async release() {
      await dispatchTouch('touchEnd', []);
    },
  };
}

/** Long-presses `source` and moves it onto `target`, a locator or a point, without releasing. */
export async function startDrag(page, source, target) {
  const targetPoint = 'x' in target ? target : await getCenter(target);
  const touch = await startTouch(page, await getCenter(source));
  await page.evaluate(
    delayMs => new Promise(resolve => setTimeout(resolve, delayMs)),
    LONG_PRESS_MS,
  );
  await touch.moveTo(targetPoint);
  return touch;
}

/** Waits until `upperRow` is drawn above `lowerRow`, which a drag does without reordering the DOM. */
export function expectRowAbove(upperRow, lowerRow) {
  return expect
    .poll(
      async () =>
        (await lowerRow.boundingBox()).y - (await upperRow.boundingBox()).y,
    )
    .toBeGreaterThan(0);
}

export async function dragTo(page, source, target) {
  const touch = await startDrag(page, source, target);
  await touch.release();
}

/** Swipes from `origin`, a locator or a point. */
export async function swipeBy(page, origin, {x = 0, y = 0}) {
  const start = 'x' in origin ? origin : await getCenter(origin);
  const touch = await startTouch(page, start);
  await touch.moveTo({x: start.x + x, y: start.y + y});
  await touch.release();
}

/** Pinches about `center`, from one distance between the fingers to another. */
export async function pinchAt(page, center, fromDistance, toDistance) {
  const getTouchPoints = distance =>
    [-1, 1].map(side => ({x: center.x + (side * distance) / 2, y: center.y}));
  const touch = await startTouch(page, ...getTouchPoints(fromDistance));
  await touch.moveTo(...getTouchPoints(toDistance));
  await touch.release();
}

export async function doubleTapAt(page, point) {
  const session = await page.context().newCDPSession(page);
  // Sent together, so that a busy machine cannot stretch the interval.
  await Promise.all(
    ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'].map(type =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: type === 'touchStart' ? [point] : [],
      }),
    ),
  );
}
