import { test as baseTest, expect } from '@playwright/test';

import { INSPECTIONS } from './inspections';
import { PreviewApp } from './previewApp';

export const test = baseTest.extend({
  inspection: ['screenshots', { option: true }],
  expectsConsoleErrors: [false, { option: true }],

  /** Fails the test on any console error or any request outside the preview server. */
  app: async ({ page, baseURL, expectsConsoleErrors }, provideFixture) => {
    const consoleErrors = [];
    const externalUrls = [];
    page.on(
      'console',
      (message) => message.type() === 'error' && consoleErrors.push(message.text())
    );
    page.on('pageerror', (error) => consoleErrors.push(error.message));
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      }
    );

    await provideFixture(new PreviewApp(page));

    expect(externalUrls).toEqual([]);
    if (!expectsConsoleErrors) expect(consoleErrors).toEqual([]);
  },

  /** Asserts that `expectedText` is visible, then runs the project's inspection on the state. */
  inspectState: async ({ app, page, inspection }, provideFixture) => {
    await provideFixture(async (stateName, expectedText) => {
      await expect(app.getText(expectedText)).toBeVisible();
      await INSPECTIONS[inspection](page, stateName, app.getText(expectedText));
    });
  },
});
