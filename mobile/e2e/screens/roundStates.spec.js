import { expect, openApp, setAirplaneMode, test } from '../support';
import { expectText, fillField, openTab, pressButton } from '../support/pageActions';
import { holdRequests, reviewLoadFailure } from '../support/requestFaults';
import {
  createTournament,
  openLiveRound,
  openRoundManagement,
  selectRoundOption,
} from '../support/rounds';

const ROUNDS_URL = '**/api/events/*/rounds';
const OVERTIME_MS = 200_000;

/** Moves the end of the current round into the past in every response to `page`. */
function expireTimer(page) {
  const endsAt = new Date(Date.now() - OVERTIME_MS).toISOString();
  return page.route(ROUNDS_URL, async route => {
    const response = await route.fetch();
    const overview = await response.json();
    overview.rounds.at(-1).endsAt = endsAt;
    await route.fulfill({ response, json: overview });
  });
}

test('a round in overtime', async ({ api, page, createDevice, reviewScreen }) => {
  const { organizer, players, addGuest, pairRound } = await createTournament(api, 3);
  await addGuest('NovaFinch');
  await pairRound();
  await expireTimer(page);
  await openLiveRound(page, players[0]);
  await expect(page.getByRole('timer')).toContainText(/Time’s up\+\d\d:\d\d/);
  await reviewScreen('live-round-overtime');

  const organizerPage = await createDevice();
  await expireTimer(organizerPage);
  await openRoundManagement(organizerPage, organizer);
  await expectText(organizerPage, /^Time’s up/);
  await setAirplaneMode(organizerPage, true);
  await expectText(organizerPage, 'Reconnect to continue');
  await reviewScreen('round-overtime-offline', organizerPage);
});

test('live round and standings while loading and failed', async ({ api, page, reviewScreen }) => {
  const { players, pairRound } = await createTournament(api, 2);
  await pairRound();
  await reviewLoadFailure({ page, reviewScreen }, 'live-round', ROUNDS_URL, async () => {
    await openApp(page, players[0]);
    await openTab(page, 'My events');
    await pressButton(page, /^Notifications/);
    await pressButton(page, /pairings are up/);
  });

  await reviewLoadFailure(
    { page, reviewScreen },
    'round-standings',
    `${ROUNDS_URL}/standings`,
    () => pressButton(page, /Standings so far/),
  );
  await expectText(page, 'How ties are broken');
});

test('an earlier round while loading and failed', async ({ api, page, reviewScreen }) => {
  const { organizer, pairRound, reportResult } = await createTournament(api, 2);
  const { matches } = await pairRound();
  await reportResult(organizer, matches[0], [2, 0]);
  await pairRound();
  await openRoundManagement(page, organizer);
  await selectRoundOption(page, 'Correct an earlier round');

  await reviewLoadFailure({ page, reviewScreen }, 'round-earlier', /roundNumber=1/, () =>
    pressButton(page, 'Round 1 of 3'),
  );
  await expectText(page, /Tap a table to correct it/);
});

test('manual pairing from loading to a rematch', async ({ api, page, reviewScreen }) => {
  const { organizer, players, pairRound, reportResult } = await createTournament(api, 4);
  for (const table of [
    [0, 1],
    [0, 2],
  ]) {
    const { matches } = await pairRound([table]);
    await reportResult(organizer, matches[0], [2, 0]);
  }
  await openRoundManagement(page, organizer);
  await reviewLoadFailure({ page, reviewScreen }, 'round-manual-pairing', /roundNumber=all/, () =>
    selectRoundOption(page, 'Pair round 3 by hand'),
  );

  for (const { displayName } of players) {
    await page.getByRole('checkbox', { name: displayName }).click();
  }
  await expectText(page, /Rematch with NovaFinch/);
  await expectText(page, '2 tables · 1 rematch');
  await reviewScreen('round-manual-rematch');
});

test('rounds of a cancelled event', async ({ api, page, createDevice, reviewScreen }) => {
  const { organizer, event, players, pairRound } = await createTournament(api, 2);
  await pairRound();
  const organizerPage = await createDevice();
  await openRoundManagement(organizerPage, organizer);
  await openLiveRound(page, players[0]);

  await api.sendRequest(organizer, `POST /events/${event.id}/cancel`);

  await expectText(page, 'No more rounds will be played.');
  await reviewScreen('live-round-cancelled');
  await expectText(organizerPage, 'No rounds to run');
  await reviewScreen('round-cancelled', organizerPage);
});

test('live round from a drop to the end of the event', async ({ api, page, reviewScreen }) => {
  const { organizer, event, players, pairRound, reportResult } = await createTournament(api, 2);
  const { matches } = await pairRound([[0, 1]]);
  await reportResult(organizer, matches[0], [1, 2]);
  await api.sendRequest(organizer, `PUT /registrations/${players[0].registration.id}/drop`);
  await openLiveRound(page, players[0]);
  await expectText(page, /this is your last round/);
  await reviewScreen('live-round-dropped');

  // A badge celebration would cover the screen.
  await holdRequests(page, '**/api/me/badges');
  await api.sendRequest(organizer, `POST /events/${event.id}/rounds/placements`);
  await api.sendRequest(organizer, `POST /events/${event.id}/finalize`);
  await expectText(page, 'This event has finished');
  await reviewScreen('live-round-finished');
});

test('a pod with duplicate names and edited placements', async ({ api, page, reviewScreen }) => {
  const { organizer, event, players, addGuest, pairRound } = await createTournament(api, 3, {
    pairingSystem: 'pods',
    scoringPreset: 'victory_points',
  });
  await addGuest('NovaFinch');
  await pairRound();
  await api.sendRequest(organizer, `PUT /events/${event.id}/results`, {
    results: [{ registrationId: players[2].registration.id, placement: 1 }],
  });
  await openRoundManagement(page, organizer);
  await pressButton(page, /^Table 1/);
  for (const [index, name] of [
    'NovaFinch #2',
    'NovaFinch #1',
    'TopdeckTadhg',
    'Bramblejack',
  ].entries()) {
    await fillField(page, name, String(10 - index));
  }
  await reviewScreen('round-result-duplicate-names');

  await pressButton(page, 'Save result');
  await expectText(page, 'Replace the saved placements?');
  await reviewScreen('round-replace-placements');
});

test('finalizing edited placements with a disputed table', async ({ api, page, reviewScreen }) => {
  const { organizer, players, pairRound, reportResult } = await createTournament(api, 2);
  const { matches } = await pairRound();
  await reportResult(players[0], matches[0], [2, 0]);
  await reportResult(players[1], matches[0], [0, 2]);
  await openApp(page, organizer);
  await pressButton(page, 'Manage');
  await pressButton(page, 'Enter results');
  for (const { displayName } of players) {
    await pressButton(page, displayName);
  }

  await pressButton(page, 'Finalize');

  await expectText(page, '1 table has no agreed result');
  await reviewScreen('round-finalize-open-table');
});
