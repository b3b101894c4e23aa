import { openApp } from './device';

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Opens the app as `player` and goes from the Nearest list to `event`. */
export async function openEvent(page, player, event) {
  await openApp(page, player);
  await page.getByRole('button', { name: event.title }).click();
}

/** Marks the badges of `player` as seen, so that no celebration covers the screen under test. */
export async function skipCelebrations(api, player) {
  const { items } = await api.sendRequest(player, 'GET /me/badges');
  for (const badge of items.filter(({ earnedAt }) => earnedAt)) {
    await api.sendRequest(player, `POST /me/badges/${badge.id}/seen`);
  }
}

/** Waits until the query cache on the device contains `text`. */
export const waitUntilSaved = (page, text) =>
  page.waitForFunction(expected => localStorage.getItem('queryCache')?.includes(expected), text);

/** Holds the requests that match `url`, and returns a function that lets them through. */
export async function holdRequests(page, url) {
  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  await page.route(url, route => release.then(() => route.fallback()));
  return releaseRequests;
}
