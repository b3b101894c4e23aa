import { TZDate } from '@date-fns/tz';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';

import { decodeQrCode, expect, openApp, test } from './support';
import { signUp } from './support/accountSteps';
import {
  finalizeResults,
  getScanResult,
  previewPastedStandings,
  scanCode,
} from './support/counter';
import {
  expectText,
  fillField,
  openTab,
  pressButton,
  pressDialogButton,
  selectRadio,
} from './support/pageActions';
import {
  fillNewEvent,
  fillStoreDetails,
  inviteStaff,
  joinStore,
  pickStart,
} from './support/storeScreens';

// This zone has no daylight saving time, so a picked wall-clock time is never ambiguous.
const STORE_TIME_ZONE = 'America/Phoenix';
const EVENT_TITLE = /Winter Catan Open/;
const STANDINGS_TEXT = `Rank,Name,Wins,Losses
1,"Quill, Zoe",2,0
2,NOVAFINCH,1,1
3,Ada Lovelace,0,2`;

async function createOrganizerAccount(page, email) {
  await openApp(page);
  await signUp(page, { roleName: 'I run a store', email });
}

async function createPlayerAccount(page, email, displayName) {
  await openApp(page);
  await signUp(page, { email });
  await fillField(page, 'Display name', displayName);
  await pressButton(page, 'Find events');
}

/** Returns the created store. */
async function submitStore(page) {
  const city = STORE_TIME_ZONE.split('/').pop();
  await fillStoreDetails(page);
  await pressButton(page, /^Time zone/);
  await page.getByRole('searchbox').fill(city);
  await selectRadio(page, new RegExp(`^${city}`));
  const response = page.waitForResponse('**/api/stores');
  await pressButton(page, 'Submit for approval');
  await expectText(page, 'Pending approval');
  return (await response).json();
}

async function dismissBadge(page, badgeName) {
  await expectText(page, badgeName);
  await pressButton(page, 'Continue');
}

function expectHistoryEntry(page, expectedText) {
  return expect(page.getByRole('button', { name: EVENT_TITLE })).toContainText(expectedText);
}

test('a store runs its first week in the app', async ({ api, page: ownerPage, createDevice }) => {
  test.slow();
  const employeePage = await createDevice();
  const playerPage = await createDevice();
  const walkInPage = await createDevice();

  await test.step('the owner sets up the store, and an admin approves it', async () => {
    await createOrganizerAccount(ownerPage, 'morgan@example.com');
    const store = await submitStore(ownerPage);
    await api.approveStore(store.id);
    await expectText(ownerPage, 'Approved store');
  });

  await test.step('the owner publishes a weekly event that first starts in an hour', async () => {
    const start = addHours(TZDate.tz(STORE_TIME_ZONE), 1);
    await fillNewEvent(ownerPage);
    await pickStart(ownerPage, format(start, 'yyyy-MM-dd'), format(start, 'HH:mm'));
    await fillField(ownerPage, 'Capacity', '2');
    await ownerPage.getByRole('switch', { name: 'Repeat this event' }).click();
    await pressButton(ownerPage, 'Choose dates');
    await fillField(ownerPage, 'Number of repeats', '3');
    await pressButton(ownerPage, 'Publish 4 events');
    await expect(ownerPage.getByRole('tab', { name: 'Published 4' })).toBeVisible();
  });

  await test.step('an invited employee joins', async () => {
    await openTab(ownerPage, 'Store');
    const code = await inviteStaff(ownerPage);
    await createOrganizerAccount(employeePage, 'sam@example.com');
    await joinStore(employeePage, code);
    await expectText(ownerPage, 'sam@example.com');
    await pressButton(ownerPage, 'Back');
  });

  await test.step('a player registers, and the employee scans their pass', async () => {
    await createPlayerAccount(playerPage, 'nova@example.com', 'NovaFinch');
    await playerPage.getByRole('button', { name: EVENT_TITLE }).first().click();
    await pressButton(playerPage, 'Register');
    await pressButton(playerPage, 'Show QR');
    await pressButton(employeePage, 'Scan QR');
    await scanCode(employeePage, await decodeQrCode(playerPage));
    await expect(getScanResult(employeePage)).toContainText('NovaFinch');
  });

  await test.step('a walk-in is added by their personal code', async () => {
    await createPlayerAccount(walkInPage, 'zoe@example.com', 'Zoë Quill');
    await openTab(walkInPage, 'Profile');
    await pressButton(walkInPage, 'Personal code');
    await scanCode(employeePage, await decodeQrCode(walkInPage));
    await expect(getScanResult(employeePage)).toContainText('Zoë Quill');
    await pressButton(employeePage, 'Close');
  });

  await test.step('a guest gets an extra seat in the full event', async () => {
    await pressButton(employeePage, 'Manage');
    await pressButton(employeePage, 'Add walk-in');
    await fillField(employeePage, 'Guest’s name', 'Ada Lovelace');
    await pressButton(employeePage, 'Add guest');
    await pressDialogButton(employeePage, 'Raise capacity');
    await expectText(employeePage, 'Ada Lovelace is checked in');
  });

  await test.step('the employee imports the standings and finalizes', async () => {
    await pressButton(employeePage, 'Start event');
    await pressDialogButton(employeePage, 'Start event');
    await pressButton(employeePage, 'Enter results');
    await pressButton(employeePage, 'Import');
    await previewPastedStandings(employeePage, STANDINGS_TEXT);
    await pressButton(employeePage, 'Use these standings');
    await finalizeResults(employeePage);

    await pressButton(playerPage, 'Close');
    await pressButton(playerPage, 'Back');
    await openTab(playerPage, 'My events');
    await dismissBadge(playerPage, 'First Tournament');
    await openTab(playerPage, 'History');
    await expectHistoryEntry(playerPage, /2nd.*70 XP/);
  });

  await test.step('the owner reopens the event and swaps the first two players', async () => {
    await openTab(ownerPage, 'Events');
    await openTab(ownerPage, 'Finished');
    await pressButton(ownerPage, /Winter Catan Open.*3 players/);
    await pressButton(ownerPage, 'Reopen event');
    await pressDialogButton(ownerPage, 'Reopen event');
    await pressButton(ownerPage, 'Enter results');
    await fillField(ownerPage, 'Placement of NovaFinch', '1');
    await fillField(ownerPage, 'Placement of Zoë Quill', '2');
    await finalizeResults(ownerPage);

    await dismissBadge(playerPage, 'First place');
    await expectHistoryEntry(playerPage, /1st.*80 XP/);
  });

  await test.step('the later weeks keep their own seats', async () => {
    await pressButton(employeePage, 'Back');
    await expect(employeePage.getByRole('button', { name: /0 of 2 seats taken/ })).toHaveCount(3);
  });
});
