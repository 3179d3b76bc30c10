import {test as baseTest, expect} from '@playwright/test';

/** Every test fails on a console error, an uncaught exception or a request to another origin. */
export const test = baseTest.extend({
  async page({page, baseURL}, runTest) {
    const errors = [];
    page.on('pageerror', error => errors.push(`uncaught: ${error.stack}`));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(`console.error: ${message.text()}`);
      }
    });
    await page.context().route(
      url => url.origin !== baseURL,
      route => {
        errors.push(`request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await runTest(page);

    expect(errors).toEqual([]);
  },
});

export {expect};
