import {expect} from '@playwright/test';

async function waitForLibrary(page) {
  await expect(page.getByRole('heading', {name: 'Library'})).toBeVisible({
    timeout: 60000,
  });
}

/**
 * Opens a fresh install. `library` is a description for `seedLibrary`, or 'sample'.
 * Links that the app opens are collected for `getOpenedUrls`.
 */
export async function launchApp(page, library = {categories: []}) {
  await page.exposeFunction('getTestLibrary', () => library);
  await page.addInitScript(() => {
    window.openedUrls = [];
    window.open = url => window.openedUrls.push(url);
  });
  await page.goto(
    `/?frame=fill&library=${library === 'sample' ? 'sample' : 'test'}`,
  );
  await waitForLibrary(page);
}

/** Kills the app, which gets no background event and so no chance to save, and starts it again. */
export async function relaunchApp(page) {
  await page.evaluate(() => {
    window.addEventListener(
      'visibilitychange',
      event => event.stopImmediatePropagation(),
      {capture: true},
    );
  });
  await page.reload();
  await waitForLibrary(page);
}

/** `appState` is 'background' or 'active'. */
export function setAppState(page, appState) {
  return page.evaluate(
    visibilityState => {
      Object.defineProperty(document, 'visibilityState', {
        value: visibilityState,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    appState === 'active' ? 'visible' : 'hidden',
  );
}

export function getOpenedUrls(page) {
  return page.evaluate(() => window.openedUrls);
}

/** Calls a method of a stand-in, for example `('permissions', 'setPermission', 'camera', false)`. */
export function callService(page, serviceName, methodName, ...args) {
  return page.evaluate(
    call =>
      window.previewServices[call.serviceName][call.methodName](...call.args),
    {serviceName, methodName, args},
  );
}

/** Makes calls to a stand-in's method wait, and resolves with the function that resumes them. */
export async function suspendService(page, serviceName, methodName) {
  const resumeHandle = await page.evaluateHandle(
    target => {
      const service = window.previewServices[target.serviceName];
      const callMethod = service[target.methodName];
      const {promise, resolve} = Promise.withResolvers();
      service[target.methodName] = (...args) =>
        promise.then(() => callMethod(...args));
      return resolve;
    },
    {serviceName, methodName},
  );
  return () => resumeHandle.evaluate(resume => resume());
}

export function queryDatabase(page, sql) {
  return page.evaluate(
    statement => window.previewDatabase.execute(statement),
    sql,
  );
}

/** `scope` is a page or a locator. A string `name` must match exactly. */
export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

export function tapButton(scope, name) {
  return getButton(scope, name).tap();
}

export async function chooseMenuItem(page, menuLabel, itemTitle) {
  await tapButton(page, menuLabel);
  await page.getByRole('menu').getByText(itemTitle, {exact: true}).tap();
}

/** Taps a button that closes the open sheet, and waits until it has closed. */
export async function closeSheetWith(page, buttonName) {
  const sheet = page.getByRole('dialog');
  const sheetLabel = await sheet.getAttribute('aria-label');
  await tapButton(sheet, buttonName);
  await expect(
    page.getByRole('dialog', {name: sheetLabel, exact: true}),
  ).toBeHidden();
}
