import { expect, openApp, test } from './support';

test('a server that does not respond within 10 seconds shows the banner over saved data', async ({
  page,
  api,
}) => {
  const event = await api.createEvent(await api.createOrganizer());
  await openApp(page, await api.createPlayer());
  await page.waitForFunction(title => localStorage.queryCache?.includes(title), event.title);
  // A route handler that does nothing leaves each request pending.
  await page.route('**/api/**', () => {});

  await page.reload();

  await expect(page.getByText('Offline – showing saved data')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText(event.title)).toBeVisible();
});
