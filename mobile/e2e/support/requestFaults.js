import { expect } from '@playwright/test';

import { pressButton } from './pageActions';

/** Holds the requests that match `url`, and returns a function that lets them through. */
export async function holdRequests(page, url) {
  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  await page.route(url, route => release.then(() => route.fallback()));
  return releaseRequests;
}

/** Lets the next `method` request to `urlPattern` reach the server, and drops its response. */
export function dropNextResponse(page, method, urlPattern) {
  return page.route(urlPattern, async function dropResponse(route) {
    if (route.request().method() !== method) {
      return route.fallback();
    }
    await route.fetch();
    await route.abort('connectionreset');
    return page.unroute(urlPattern, dropResponse);
  });
}

/** Reviews `name`-loading and `name`-error of the screen that `openScreen` opens, then retries. */
export async function reviewLoadFailure({ page, reviewScreen }, name, urlPattern, openScreen) {
  await page.route(urlPattern, route => route.fulfill({ status: 500 }));
  const releaseRequests = await holdRequests(page, urlPattern);
  await openScreen();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await reviewScreen(`${name}-loading`);

  releaseRequests();
  await expect(page.getByRole('heading', { name: 'That didn’t load' })).toBeVisible();
  await reviewScreen(`${name}-error`);

  await page.unroute(urlPattern);
  await pressButton(page, 'Try again');
}
