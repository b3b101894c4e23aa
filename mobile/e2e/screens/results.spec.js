import { expect, setAirplaneMode, test } from '../support';
import {
  createOpenEvent,
  createRunningEvent,
  openResultsEntry,
  previewPastedStandings,
} from '../support/counter';
import { getVisibleText, pressButton, pressDialogButton } from '../support/pageActions';
import { reviewLoadFailure } from '../support/requestFaults';

test('results entry, blocked and confirmed', async ({ api, page, reviewScreen }) => {
  const placedNames = [
    'Bramblejack',
    'GoblinAunt',
    'mothlight',
    'NovaFinch',
    'Wolfeschlegelsteinhausen',
    '山田太郎',
  ];
  const { organizer, event, registrations } = await createOpenEvent(api, [
    'Emberwick',
    'Quillon',
    ...placedNames,
  ]);
  await api.startEvent(organizer, event, registrations.slice(1));
  await openResultsEntry(page, organizer);
  for (const displayName of placedNames) {
    await pressButton(page, displayName);
  }
  await page.getByLabel('Wins of Bramblejack').fill('3');
  await reviewScreen('results-entry');

  await pressButton(page, 'Finalize');
  await expect(page.getByText('1 player still needs a placement')).toBeVisible();
  await reviewScreen('results-blocked');

  await pressButton(page, /^Quillon/);
  await pressButton(page, 'Finalize');
  await expect(page.getByRole('dialog')).toContainText('Emberwick');
  await reviewScreen('results-confirmation');

  await pressDialogButton(page, 'Not yet');
  await setAirplaneMode(page, true);
  await expect(page.getByRole('button', { name: 'Finalize' })).toBeDisabled();
  await reviewScreen('results-offline');
});

test('results with a duplicate and with a gap', async ({ api, page, reviewScreen }) => {
  const displayNames = ['Bramblejack', 'GoblinAunt', 'mothlight', 'NovaFinch', 'Quillon'];
  const { organizer, registrations } = await createRunningEvent(api, displayNames);
  await openResultsEntry(page, organizer);
  for (const displayName of displayNames) {
    await pressButton(page, displayName);
  }
  await pressButton(page, 'mothlight');
  await expect(page.getByText('Nobody is 3rd')).toBeVisible();
  await reviewScreen('results-partial-gap');

  await page.getByLabel('Placement of mothlight').fill('2');
  await reviewScreen('results-duplicate');

  await pressButton(page, 'Keep 2nd, move the others');
  await reviewScreen('results-shifted');

  await api.sendRequest(organizer, `DELETE /registrations/${registrations[0].id}/checkin`);
  await expect(page.getByText('Nobody is 1st')).toBeVisible();
  await reviewScreen('results-gap');
});

test('results entry loading, failed and empty', async ({ api, page, reviewScreen }) => {
  const { organizer } = await createRunningEvent(api, []);
  await reviewLoadFailure({ page, reviewScreen }, 'results', '**/api/events/*/results', () =>
    openResultsEntry(page, organizer),
  );
  await expect(getVisibleText(page, 'Nobody has checked in yet')).toBeVisible();
  await reviewScreen('results-empty');
});

test('unsaved results, overtaken by another device', async ({ api, page, reviewScreen }) => {
  const { organizer, event, registrations } = await createRunningEvent(api, ['Quillon', 'Sam']);
  await openResultsEntry(page, organizer);
  await pressButton(page, 'Sam');
  await pressButton(page, 'Back');
  await expect(page.getByText('Unsaved results on this phone')).toBeVisible();
  await reviewScreen('management-unsaved-results');

  await pressButton(page, 'Enter results');
  await api.sendRequest(organizer, `PUT /events/${event.id}/results`, {
    results: registrations.map(({ id }, index) => ({ registrationId: id, placement: index + 1 })),
  });
  await expect(page.getByText('Newer results have been saved')).toBeVisible();
  await reviewScreen('results-outdated');

  await api.sendRequest(organizer, `POST /events/${event.id}/finalize`);
  await expect(page.getByText('These results are final')).toBeVisible();
  await reviewScreen('results-final');
});

test('standings import offline and unavailable', async ({ api, page, reviewScreen }) => {
  const { organizer, event } = await createRunningEvent(api, []);
  await openResultsEntry(page, organizer);
  await pressButton(page, 'Import');
  await setAirplaneMode(page, true);
  await expect(page.getByRole('button', { name: /^Choose a file/ })).toBeDisabled();
  await reviewScreen('import-offline');

  await page.route(`**/api/events/${event.id}`, route => route.fulfill({ status: 404 }));
  await setAirplaneMode(page, false);
  await expect(getVisibleText(page, 'Not available')).toBeVisible();
  await reviewScreen('import-error');
});

test('standings import', async ({ api, page, reviewScreen }) => {
  const { organizer } = await createRunningEvent(api, ['Zoë Quill', 'Sam', 'Sam', 'mothlight']);
  await openResultsEntry(page, organizer);
  await pressButton(page, 'Import');
  await previewPastedStandings(page, 'Name,Wins\nZoë Quill,3');
  await expect(page.getByRole('alert')).toBeVisible();
  await reviewScreen('import-unreadable');

  await previewPastedStandings(
    page,
    'Rank,Name,W,L\n1,"Quill, Zoe",3,0\n2,Sam,2,1\n3,Ada Lovelace,2,1\n4,mothlight,1,2\n5,Rook,0,3',
  );
  await expect(page.getByText('Matched to Zoë Quill')).toBeVisible();
  await reviewScreen('import-preview');

  await pressButton(page, 'Use these standings');
  await expect(page.getByText('Who is “Sam”?')).toBeVisible();
  await reviewScreen('import-match-picker');
});
