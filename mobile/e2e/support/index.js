import { test as baseTest, expect } from '@playwright/test';

import { createTestApi } from './createTestApi';
import { attachNetwork } from './device';
import { reviewPage } from './reviewPage';
import { startApiServer, startPreviewServer } from './servers';

export { expect };
export { PLAYER_POSITION, TEST_PASSWORD } from './createTestApi';
export { decodeQrCode } from './decodeQrCode';
export { callControl, openApp, setAirplaneMode, setServerReachable } from './device';

async function preparePage(page, pageErrors) {
  page.on('pageerror', error => pageErrors.push(error.stack));
  await attachNetwork(page);
  return page;
}

export const test = baseTest.extend({
  apiServer: [
    // Playwright reads a fixture's dependencies from this pattern, so it must be an object pattern.
    async ({}, provide) => {
      const server = await startApiServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  previewServer: [
    async ({ apiServer }, provide) => {
      const server = await startPreviewServer(apiServer.url);
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewServer }, provide) => provide(previewServer.url),

  /** Every test starts on an empty database. */
  api: [
    async ({ apiServer }, provide) => {
      const api = createTestApi(apiServer.url);
      await api.resetDatabase();
      await provide(api);
    },
    { auto: true },
  ],

  /** An uncaught exception in any page fails the test. */
  pageErrors: async ({}, provide) => {
    const errors = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },

  page: async ({ page, pageErrors }, provide) => provide(await preparePage(page, pageErrors)),

  /** Returns the page of one more phone, with storage of its own. */
  createDevice: async ({ browser, pageErrors }, provide) => {
    const contexts = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return preparePage(await context.newPage(), pageErrors);
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  reviewScreen: ({ page }, provide) => provide((name, target = page) => reviewPage(target, name)),
});
