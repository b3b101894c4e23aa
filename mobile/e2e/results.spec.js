import { callControl, expect, setAirplaneMode, test } from './support';
import { openSettings } from './support/accountSteps';
import {
  createOpenEvent,
  createRunningEvent,
  fetchRegistrations,
  finalizeResults,
  openEventManagement,
  openResultsEntry,
  previewPastedStandings,
} from './support/counter';
import { getButton, getVisibleText, pressButton, pressDialogButton } from './support/pageActions';

const FINISHING_ORDER = ['Quillon', 'Bramblejack', 'mothlight', 'NovaFinch'];
const GUEST_NAMES = Array.from({ length: 31 }, (_, index) => `Guest ${index + 1}`);

/** Creates a running event whose saved results have `GUEST_NAMES` in order. */
async function createEventWithPlacedGuests(api, unplacedNames = []) {
  const { organizer, event } = await createRunningEvent(api, unplacedNames);
  const results = [];
  for (const displayName of GUEST_NAMES) {
    const guest = await api.sendRequest(organizer, `POST /events/${event.id}/guests`, {
      displayName,
    });
    results.push({ registrationId: guest.id, placement: results.length + 1 });
  }
  await api.sendRequest(organizer, `PUT /events/${event.id}/results`, { results });
  return { organizer, event, results };
}

async function fetchStandingNames(api, { organizer, event }) {
  const standings = await api.sendRequest(organizer, `GET /events/${event.id}/standings`);
  return standings.items.map(item => item.displayName);
}

async function placePlayers(page, displayNames) {
  for (const displayName of displayNames) {
    await pressButton(page, displayName);
  }
}

function fetchXp(api, players) {
  return Promise.all(players.map(async player => (await api.sendRequest(player, 'GET /me')).xp));
}

test('finalizing awards XP by placement and marks the absent player as a no-show', async ({
  api,
  page,
}) => {
  const scenario = await createOpenEvent(api, [...FINISHING_ORDER, 'Emberwick']);
  for (const registration of scenario.registrations.slice(0, 4)) {
    await api.checkInRegistration(scenario.organizer, registration);
  }
  await openEventManagement(page, scenario.organizer);
  await pressButton(page, 'Start event');
  await pressDialogButton(page, 'Start event');
  await pressButton(page, 'Enter results');
  await placePlayers(page, FINISHING_ORDER);

  await finalizeResults(page);

  expect(await fetchXp(api, scenario.players)).toEqual([90, 80, 70, 60, 0]);
  expect(await fetchRegistrations(api, scenario)).toMatchObject({
    Emberwick: { status: 'no_show' },
  });
});

test('a missing placement blocks Finalize and scrolls to its highlighted row', async ({
  api,
  page,
}) => {
  const { organizer, event } = await createEventWithPlacedGuests(api, ['NovaFinch']);
  await openResultsEntry(page, organizer);

  await pressButton(page, 'Finalize');

  await expect(page.getByRole('button', { name: 'NovaFinch Needs a placement' })).toBeInViewport();
  expect(await api.sendRequest(organizer, `GET /events/${event.id}`)).toMatchObject({
    state: 'in_progress',
  });
});

test('a late player is inserted in 5th of 32 with one tap', async ({ api, page }) => {
  const scenario = await createEventWithPlacedGuests(api, ['NovaFinch']);
  await openResultsEntry(page, scenario.organizer);
  await page.getByLabel('Find a player').fill('Nova');
  await page.getByLabel('Placement of NovaFinch').fill('5');

  await pressButton(page, 'Keep 5th, move the others');
  await finalizeResults(page);

  expect(await fetchStandingNames(api, scenario)).toEqual(GUEST_NAMES.toSpliced(4, 0, 'NovaFinch'));
});

test('the Keep button of the last row appears above the footer', async ({ api, page }) => {
  const { organizer } = await createEventWithPlacedGuests(api, ['NovaFinch']);
  await openResultsEntry(page, organizer);
  await getButton(page, 'Guest 1').hover();
  const placementInput = page.getByLabel('Placement of NovaFinch');
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(placementInput).toBeInViewport({ timeout: 500 });
  }).toPass();

  await placementInput.fill('12');

  await expect(getButton(page, 'Keep 12th, move the others')).toBeInViewport({ ratio: 1 });
});

test('a player is moved from 12th to 3rd with one tap', async ({ api, page }) => {
  const scenario = await createEventWithPlacedGuests(api);
  await openResultsEntry(page, scenario.organizer);
  await page.getByLabel('Placement of Guest 12').fill('3');

  await pressButton(page, 'Keep 3rd, move the others');
  await finalizeResults(page);

  expect(await fetchStandingNames(api, scenario)).toEqual(
    GUEST_NAMES.toSpliced(11, 1).toSpliced(2, 0, 'Guest 12'),
  );
});

test('the gap of an undone check-in is closed with one tap', async ({ api, page }) => {
  const scenario = await createEventWithPlacedGuests(api);
  const { organizer, results } = scenario;
  await openResultsEntry(page, organizer);
  await api.sendRequest(organizer, `DELETE /registrations/${results[4].registrationId}/checkin`);

  await pressButton(page, 'Close gap');
  await finalizeResults(page);

  expect(await fetchStandingNames(api, scenario)).toEqual(GUEST_NAMES.toSpliced(4, 1));
});

test.describe('unsaved results of an event that another device has finalized', () => {
  test.beforeEach(async ({ api, page }) => {
    const { organizer, event, registrations } = await createRunningEvent(api, ['Quillon', 'Sam']);
    await openResultsEntry(page, organizer);
    await pressButton(page, 'Sam');
    await api.sendRequest(organizer, `PUT /events/${event.id}/results`, {
      results: registrations.map(({ id }, index) => ({ registrationId: id, placement: index + 1 })),
    });
    await api.sendRequest(organizer, `POST /events/${event.id}/finalize`);
    await pressButton(page, 'View event');
  });

  test('need no confirmation at sign-out', async ({ page }) => {
    await pressButton(page, 'Back');
    await openSettings(page, 'Store');

    await pressButton(page, 'Sign out');

    await expect(getButton(page, 'Sign in')).toBeVisible();
  });

  test('are available after the event is reopened', async ({ page }) => {
    await pressButton(page, 'Reopen event');
    await pressDialogButton(page, 'Reopen event');

    await pressButton(page, 'Enter results');

    await expect(page.getByLabel('Placement of Sam')).toHaveValue('1');
  });
});

test('a reopened event is corrected and its XP moves', async ({ api, page }) => {
  const { organizer, players } = await createRunningEvent(api, ['Quillon', 'NovaFinch']);
  await openResultsEntry(page, organizer);
  await placePlayers(page, ['Quillon', 'NovaFinch']);
  await finalizeResults(page);

  await pressButton(page, 'Reopen event');
  await pressDialogButton(page, 'Reopen event');
  await pressButton(page, 'Enter results');
  await page.getByLabel('Placement of Quillon').fill('2');
  await page.getByLabel('Placement of NovaFinch').fill('1');
  await finalizeResults(page);

  expect(await fetchXp(api, players)).toEqual([60, 70]);
});

test('results entered offline survive a restart and are finalized online', async ({
  api,
  page,
}) => {
  const { organizer, players } = await createRunningEvent(api, FINISHING_ORDER);
  const resultsResponse = page.waitForResponse('**/api/events/*/results');
  await openEventManagement(page, organizer);
  await resultsResponse;
  await setAirplaneMode(page, true);
  await pressButton(page, 'Enter results');
  await placePlayers(page, FINISHING_ORDER);
  await expect(page.getByText('Ready to finalize')).toBeVisible();

  await page.reload();
  await setAirplaneMode(page, false);
  await pressButton(page, 'Manage');
  await pressButton(page, 'Enter results');
  await finalizeResults(page);

  expect(await fetchXp(api, players)).toEqual([90, 80, 70, 60]);
});

test('a picked standings file fills placements and records', async ({ api, page }) => {
  const { organizer } = await createRunningEvent(api, ['Zoë Quill', 'mothlight']);
  await openResultsEntry(page, organizer);
  await callControl(page, 'setNextDocument', {
    name: 'standings.csv',
    type: 'text/csv',
    text: 'Rank,Name,Wins,Losses\n1,"Quill, Zoe",3,0\n2,MOTHLIGHT,1,2\n',
  });
  await pressButton(page, 'Import');

  await pressButton(page, /^Choose a file/);
  await pressButton(page, 'Use these standings');

  await expect(page.getByLabel('Placement of mothlight')).toHaveValue('2');
  await expect(page.getByLabel('Wins of Zoë Quill')).toHaveValue('3');
});

test('an unknown name in pasted standings becomes a guest in the final standings', async ({
  api,
  page,
}) => {
  const { organizer, event } = await createRunningEvent(api, ['NovaFinch']);
  await openResultsEntry(page, organizer);
  await pressButton(page, 'Import');
  await previewPastedStandings(page, 'Rank\tName\n1\tAda Lovelace\n2\tNovaFinch');

  await pressButton(page, /Ada Lovelace/);
  await page.getByRole('radio', { name: 'Add as a guest' }).click();
  await pressButton(page, 'Use these standings');
  await finalizeResults(page);

  expect(await fetchStandingNames(api, { organizer, event })).toEqual([
    'Ada Lovelace',
    'NovaFinch',
  ]);
});

test('an imported player who missed the check-in is admitted and earns XP', async ({
  api,
  page,
}) => {
  const { organizer, event, players } = await createOpenEvent(api, ['NovaFinch']);
  await api.startEvent(organizer, event);
  await openResultsEntry(page, organizer);
  await pressButton(page, 'Import');
  await previewPastedStandings(page, 'Rank,Name\n1,novafinch');

  await pressButton(page, /1 possible match/);
  await page.getByRole('radio', { name: /^NovaFinch/ }).click();
  await pressButton(page, 'Use these standings');
  await finalizeResults(page);

  expect(await fetchXp(api, players)).toEqual([60]);
});

test('a pick between two candidates is remembered for the next import', async ({ api, page }) => {
  const standingsText = 'Rank,Name\n1,Sam Reed';
  const { organizer } = await createRunningEvent(api, ['SAM REED', 'Sam Réed']);
  await openResultsEntry(page, organizer);
  await pressButton(page, 'Import');
  await previewPastedStandings(page, standingsText);
  await pressButton(page, /2 possible matches/);
  await page.getByRole('radio', { name: /^Sam Réed/ }).click();
  await pressButton(page, 'Use these standings');

  await pressButton(page, 'Import');
  await previewPastedStandings(page, standingsText);

  await expect(getVisibleText(page, 'Matched to Sam Réed')).toBeVisible();
});
