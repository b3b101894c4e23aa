import { expect, openApp, test } from '../support';
import { expectText, fillField, pressButton, selectRadio } from '../support/pageActions';
import { fillNewEvent } from '../support/storeScreens';

test('new event', async ({ api, page, reviewScreen }) => {
  await openApp(page, await api.createOrganizer({ currency: 'EUR' }));
  await fillNewEvent(page);
  await fillField(page, 'Entry fee', '10.00');
  await fillField(page, 'Description', 'Base game, four players a table. Newcomers are welcome.');
  await reviewScreen('editor');

  await pressButton(page, /^Game:/);
  await page.getByRole('searchbox').fill('Warhammer');
  await expectText(page, 'Add a missing game');
  await reviewScreen('editor-game-picker');
  await pressButton(page, 'Close');

  await page.getByRole('switch', { name: 'Run rounds' }).click();
  await selectRadio(page, 'Pods');
  await page.getByRole('switch', { name: 'Repeat this event' }).click();
  await expectText(page, /We suggest/);
  await reviewScreen('editor-rounds');

  await pressButton(page, 'Choose dates');
  await expectText(page, 'New dates');
  await reviewScreen('editor-repeat');
});

test('editor while loading and after a failed load', async ({ api, page, reviewScreen }) => {
  const organizer = await api.createOrganizer();
  await api.createEvent(organizer, { isDraft: true });
  const roundsRoute = new Promise(resolve => page.route('**/api/events/*/rounds', resolve));
  await openApp(page, organizer);
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await pressButton(page, /Modern Showdown/);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await reviewScreen('editor-loading');

  await (await roundsRoute).fulfill({ status: 500 });
  await expectText(page, 'Try again');
  await reviewScreen('editor-load-error');
});

test('editing a repeating event', async ({ api, page, reviewScreen }) => {
  const organizer = await api.createOrganizer();
  const event = await api.createEvent(organizer);
  await api.createRegisteredPlayers(event, ['NovaFinch', 'Bramblejack', 'Quillon']);
  const occurrences = await api.sendRequest(organizer, `POST /events/${event.id}/occurrences`, {
    intervalWeeks: 1,
    occurrenceCount: 3,
  });
  await api.createRegisteredPlayers(occurrences.items[0], ['Emberwick']);
  await openApp(page, organizer, { device: { uses24HourClock: false } });
  await pressButton(page, /3 of 32 seats taken/);
  await pressButton(page, 'Event actions');
  await pressButton(page, /^Edit/);
  await fillField(page, 'Capacity', '2');
  await fillField(page, 'Entry fee', '600');
  await pressButton(page, 'Save changes');
  await expectText(page, '3 players already have a seat.');
  await expectText(page, 'Saving will notify 3 players, or up to 4');
  await reviewScreen('editor-errors');

  await fillField(page, 'Capacity', '40');
  await fillField(page, 'Entry fee', '6');
  await pressButton(page, 'Save changes');
  await expectText(page, 'Change which events?');
  await reviewScreen('editor-scope');

  await pressButton(page, 'Close');
  await pressButton(page, 'Cancel event');
  await pressButton(page, /This and later events/);
  await expectText(page, 'Cancel 4 events?');
  await reviewScreen('editor-cancellation');
});
