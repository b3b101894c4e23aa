import { expect, openApp, test } from './support';
import { captureSettledPage, writeSheet } from './support/reviewPage';

const STRIP_BACKGROUND = Buffer.from([42, 44, 48, 255]);

// `npm run screenshots` sets this to rewrite the README's screenshot strip.
const STRIP_PATH = process.env.SCREENSHOT_STRIP_PATH;

test('the development seed fills the main screens', async ({ api, page, createDevice }) => {
  const { player, organizer } = await api.seedDatabase();
  const screenshots = [];
  async function expectScreen(target, text) {
    await expect(target.getByText(text).filter({ visible: true }).first()).toBeVisible();
    screenshots.push(await captureSettledPage(target));
  }

  await openApp(page, player, { hasStreets: true });
  await expectScreen(page, /events within 25 km/);
  await page
    .getByRole('button', { name: /Modern Showdown/ })
    .first()
    .click();
  await expectScreen(page, 'About');
  await page.getByRole('button', { name: 'Show QR' }).click();
  await expectScreen(page, 'Show this at the counter to check in');
  await page.reload();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expectScreen(page, /^#\d+$/);
  const organizerPage = await createDevice();
  await openApp(organizerPage, organizer);
  await expectScreen(organizerPage, 'Modern Showdown');

  if (STRIP_PATH) {
    writeSheet(STRIP_PATH, screenshots, STRIP_BACKGROUND);
  }
});
