import {expect, test} from '../../e2e/support/test';
import {findAccessibilityViolations} from './accessibility';

const COLOR_SCHEMES = ['dark', 'light'];
const OTHER_VIEWPORTS = {
  narrow: {width: 320, height: 640},
  landscape: {width: 844, height: 390},
  tablet: {width: 834, height: 1112},
};

// Reanimated animates from script, so the browser cannot report when it has finished.
const ANIMATION_DURATION_MS = 600;

async function saveScreenshot(page, directory, stateName) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: `screenshots/${directory}/${stateName}.png`,
    caret: 'initial',
  });
}

async function captureState(page, stateName, isMainScreen) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({colorScheme});
    await saveScreenshot(page, colorScheme, stateName);
  }
  if (isMainScreen) {
    for (const [viewportName, viewport] of Object.entries(OTHER_VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await saveScreenshot(page, viewportName, stateName);
    }
  }
}

async function auditState(page) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({colorScheme});
    await expect
      .poll(() => findAccessibilityViolations(page), colorScheme)
      .toEqual([]);
  }
}

/**
 * Declares a screen state. `openState(page)` launches the app, reaches the state
 * and asserts that it shows. `npm test` then audits its accessibility, and
 * `npm run screenshots` captures it; a main screen also at other sizes.
 */
export function defineState(stateName, openState, {isMainScreen = false} = {}) {
  test(stateName, async ({page}, {project}) => {
    await openState(page);
    if (project.name === 'screenshots') {
      await captureState(page, stateName, isMainScreen);
    } else {
      await auditState(page);
    }
  });
}
