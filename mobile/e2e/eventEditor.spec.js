import { expect, openApp, test } from './support';
import { expectText, fillField, pressButton, selectRadio } from './support/pageActions';
import { dropNextResponse } from './support/requestFaults';
import { fillNewEvent, pickStart } from './support/storeScreens';

async function getStoreEvents(api, organizer) {
  return (await api.sendRequest(organizer, 'GET /me/store/events')).items;
}

/** Opens the event at `rowIndex` of the dashboard and selects `actionName` from its menu. */
async function selectEventAction(page, organizer, actionName, rowIndex = 0) {
  await openApp(page, organizer);
  await page
    .getByRole('button', { name: /Modern Showdown/ })
    .nth(rowIndex)
    .click();
  await pressButton(page, 'Event actions');
  await pressButton(page, actionName);
}

async function createWeeklySeries(api) {
  const organizer = await api.createOrganizer();
  const event = await api.createEvent(organizer);
  await api.sendRequest(organizer, `POST /events/${event.id}/occurrences`, {
    intervalWeeks: 1,
    occurrenceCount: 2,
  });
  return organizer;
}

test('a draft is saved with its time in the store’s zone and a fee with a comma', async ({
  api,
  page,
}) => {
  const organizer = await api.createOrganizer({ timeZone: 'Asia/Tokyo' });
  await openApp(page, organizer);
  await fillNewEvent(page);
  await fillField(page, 'Entry fee', '7,50');
  await pickStart(page, '2040-06-02', '13:00');

  await pressButton(page, 'Save as draft');

  await expect(page.getByRole('tab', { name: 'Drafts 1' })).toBeVisible();
  expect(await getStoreEvents(api, organizer)).toMatchObject([
    { startsAt: '2040-06-02T04:00:00Z', endsAt: '2040-06-02T07:00:00Z', feeCents: 750 },
  ]);
});

test('a draft is published from the dashboard', async ({ api, page }) => {
  const organizer = await api.createOrganizer();
  await api.createEvent(organizer, { isDraft: true });
  await openApp(page, organizer);
  await page.getByRole('tab', { name: 'Drafts' }).click();
  await pressButton(page, /Modern Showdown/);

  await pressButton(page, 'Publish');

  await expect(page.getByRole('tab', { name: 'Published 1' })).toBeVisible();
});

test('a double tap on Publish creates one event', async ({ api, page }) => {
  const organizer = await api.createOrganizer();
  await openApp(page, organizer);
  await fillNewEvent(page);

  await page.getByRole('button', { name: 'Publish' }).dblclick();

  await expectText(page, 'Event published');
  expect(await getStoreEvents(api, organizer)).toHaveLength(1);
});

for (const urlPattern of ['**/api/events', '**/api/events/*/publish?*']) {
  test(`a retry after a lost response from ${urlPattern} updates the one event`, async ({
    api,
    page,
  }) => {
    const organizer = await api.createOrganizer();
    await openApp(page, organizer);
    await fillNewEvent(page);
    await dropNextResponse(page, 'POST', urlPattern);
    await pressButton(page, 'Publish');
    await expectText(page, 'Can’t reach Turnout');
    await fillField(page, 'Title', 'Spring Catan Open');

    await pressButton(page, 'Publish');

    await expectText(page, 'Event published');
    expect(await getStoreEvents(api, organizer)).toMatchObject([
      { title: 'Spring Catan Open', state: 'published' },
    ]);
  });
}

test('an approved store adds a missing game', async ({ api, page }) => {
  await openApp(page, await api.createOrganizer());
  await pressButton(page, 'New event');
  await pressButton(page, /^Game:/);
  await page.getByRole('searchbox').fill('Lantern Harbour');
  await selectRadio(page, 'Board game');

  await pressButton(page, 'Add “Lantern Harbour”');

  await expect(page.getByRole('button', { name: 'Game: Lantern Harbour' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Category: Board game' })).toBeVisible();
});

test('capacity cannot go below the seats taken', async ({ api, page }) => {
  const organizer = await api.createOrganizer();
  await api.createRegisteredPlayers(await api.createEvent(organizer), ['Ana', 'Ben', 'Cyd']);
  await selectEventAction(page, organizer, /^Edit/);
  await fillField(page, 'Capacity', '2');

  await pressButton(page, 'Save changes');

  await expectText(page, '3 players already have a seat.');
});

test('a duplicate copies the event to a later date', async ({ api, page }) => {
  const organizer = await api.createOrganizer();
  const { title, feeCents, startsAt } = await api.createEvent(organizer);
  await selectEventAction(page, organizer, /^Duplicate/);

  await pressButton(page, 'Publish');

  await expectText(page, 'Event published');
  const [, duplicate] = await getStoreEvents(api, organizer);
  expect(duplicate).toMatchObject({ title, feeCents, state: 'published' });
  expect(Date.parse(duplicate.startsAt)).toBeGreaterThan(Date.parse(startsAt));
});

async function fillNewSeries(page, organizer, submitLabel = 'Choose dates') {
  await openApp(page, organizer);
  await fillNewEvent(page);
  await page.getByRole('switch', { name: 'Repeat this event' }).click();
  await pressButton(page, submitLabel);
  await fillField(page, 'Number of repeats', '3');
}

test('a new event repeats weekly, with one notification to a follower', async ({ api, page }) => {
  const organizer = await api.createOrganizer();
  const follower = await api.createPlayer();
  await api.sendRequest(follower, `PUT /stores/${organizer.storeId}/follow`);
  await fillNewSeries(page, organizer);

  await pressButton(page, 'Publish 4 events');

  await expect(page.getByRole('button', { name: /Winter Catan Open 19:00/ })).toHaveCount(4);
  expect((await api.sendRequest(follower, 'GET /me/notifications')).items).toMatchObject([
    { body: expect.stringContaining('has 4 new dates') },
  ]);
});

test('a series is published on a retry after a lost response', async ({ api, page }) => {
  const organizer = await api.createOrganizer();
  await fillNewSeries(page, organizer);
  await dropNextResponse(page, 'POST', '**/occurrences');
  await pressButton(page, 'Publish 4 events');
  await expectText(page, /^Publishing was interrupted/);

  await pressButton(page, 'Publish 4 events');

  await expect(page.getByRole('tab', { name: 'Published 4' })).toBeVisible();
});

test('a new draft repeats as drafts', async ({ api, page }) => {
  const organizer = await api.createOrganizer();
  await fillNewSeries(page, organizer, 'Save as draft');

  await pressButton(page, 'Add 3 drafts');

  await expectText(page, '3 drafts added');
  const events = await getStoreEvents(api, organizer);
  expect(events.map(event => event.state)).toEqual(Array(4).fill('draft'));
});

for (const [scopeLabel, expectedTitles] of [
  ['This event only', ['Modern Showdown', 'Legacy Night', 'Modern Showdown']],
  ['This and later events', ['Modern Showdown', 'Legacy Night', 'Legacy Night']],
]) {
  test(`an edit of a repeating event applies to "${scopeLabel}"`, async ({ api, page }) => {
    const organizer = await createWeeklySeries(api);
    await selectEventAction(page, organizer, /^Edit/, 1);
    await fillField(page, 'Title', 'Legacy Night');
    await pressButton(page, 'Save changes');

    await pressButton(page, new RegExp(scopeLabel));

    await expectText(page, 'Changes saved');
    expect((await getStoreEvents(api, organizer)).map(event => event.title)).toEqual(
      expectedTitles,
    );
  });
}

test('cancelling this and later events keeps the earlier one', async ({ api, page }) => {
  const organizer = await createWeeklySeries(api);
  await selectEventAction(page, organizer, /^Cancel event/, 1);

  await pressButton(page, /This and later events/);
  await pressButton(page, 'Cancel events');

  await expectText(page, '2 events cancelled');
  const states = (await getStoreEvents(api, organizer)).map(event => event.state);
  expect(states).toEqual(['published', 'cancelled', 'cancelled']);
});
