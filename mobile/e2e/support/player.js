import { openApp } from './device';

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
