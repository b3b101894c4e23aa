import { expect, setAirplaneMode, test } from '../support';
import { expectText, fillField, pressButton, selectRadio } from '../support/pageActions';
import { createTournament, openLiveRound, openRoundManagement } from '../support/rounds';

/** Round 2 of 5, with pending, reported, confirmed and disputed tables and a bye. */
async function createRunningTournament(api) {
  const tournament = await createTournament(api, 11, { roundCount: 5 });
  const { organizer, players, pairRound, reportResult } = tournament;
  const firstRound = await pairRound([[0, 2], [1, 3], [4, 6], [5, 7], [8, 10], [9]]);
  for (const match of firstRound.matches.slice(0, -1)) {
    await reportResult(organizer, match, [2, 1]);
  }
  const { matches } = await pairRound([[2, 3], [0, 1], [4, 5], [8, 9], [6, 7], [10]]);
  await reportResult(players[2], matches[0], [2, 1]);
  await reportResult(players[4], matches[2], [2, 0]);
  await reportResult(players[5], matches[2], [1, 2]);
  await reportResult(organizer, matches[3], [0, 2]);
  return { ...tournament, matches };
}

test('live round', async ({ api, page, reviewScreen }) => {
  const { players, matches, reportResult } = await createRunningTournament(api);
  await openLiveRound(page, players[0]);
  await selectRadio(page, 'I won');
  await selectRadio(page, '2–1');
  await reviewScreen('live-round');

  await reportResult(players[1], matches[1], [1, 2]);
  await pressButton(page, 'Report result');
  await expectText(page, /reports don’t match/);
  await reviewScreen('live-round-disputed');

  await pressButton(page, /Standings so far/);
  await expectText(page, 'How ties are broken');
  await reviewScreen('round-standings');

  await pressButton(page, 'How ties are broken');
  await expectText(page, 'Random draw');
  await reviewScreen('round-tiebreakers');
});

test('live round in a pod', async ({ api, page, reviewScreen }) => {
  const { players, pairRound, reportResult } = await createTournament(api, 4, {
    pairingSystem: 'pods',
    scoringPreset: 'victory_points',
  });
  const { matches } = await pairRound();
  await reportResult(players[1], matches[0], [7, 10, 8, 5]);
  await openLiveRound(page, players[0]);
  await expectText(page, 'TopdeckTadhg reported this');
  await reviewScreen('live-pod-reported');

  await pressButton(page, 'Dispute');
  await fillField(page, 'You', '9');
  await reviewScreen('live-pod');

  await pairRound([[1, 2, 3], [0]]);
  await expectText(page, 'You have a bye');
  await setAirplaneMode(page, true);
  await reviewScreen('live-round-bye-offline');
});

test('round management', async ({ api, page, reviewScreen }) => {
  const { organizer } = await createRunningTournament(api);
  await openRoundManagement(page, organizer);
  await expectText(page, '3 tables to go');
  await reviewScreen('round-management');

  await page.getByRole('searchbox', { name: 'Find a player' }).fill('ÉMBER');
  await expect(page.getByRole('button', { name: /^Table/ })).toHaveCount(1);
  await reviewScreen('round-search');

  await pressButton(page, /^Table 3/);
  await selectRadio(page, 'Emberwick won');
  await reviewScreen('round-result');
  await pressButton(page, 'Close');

  await pressButton(page, 'Round options');
  await pressButton(page, 'Show on a TV');
  await expectText(page, 'Send the address');
  await reviewScreen('round-television');
});

test('round management options', async ({ api, page, reviewScreen }) => {
  const { organizer, players } = await createRunningTournament(api);
  await api.sendRequest(organizer, `PUT /registrations/${players[2].registration.id}/drop`);
  await openRoundManagement(page, organizer);
  await pressButton(page, 'Pause timer');
  await expectText(page, /^Paused/);
  await pressButton(page, 'Round options');
  await reviewScreen('round-options');

  await pressButton(page, 'Round settings');
  await expect(page.getByText('Minutes per round')).toBeInViewport();
  await reviewScreen('round-settings-fixed');
  await pressButton(page, 'Close');

  await pressButton(page, 'Round options');
  await pressButton(page, 'Correct an earlier round');
  await pressButton(page, 'Round 1 of 5');
  await expectText(page, /Tap a table to correct it/);
  await reviewScreen('round-earlier');
  await pressButton(page, 'Back');

  await pressButton(page, 'Standings and drops');
  await expectText(page, 'Dropped');
  await reviewScreen('round-drops');
});

test('before the first round', async ({ api, page, reviewScreen }) => {
  const { organizer, players } = await createTournament(api, 7, { roundCount: 5 });
  await openRoundManagement(page, organizer);
  await expectText(page, '7 players checked in');
  await reviewScreen('round-first');

  await pressButton(page, 'Round options');
  await pressButton(page, 'Pair round 1 by hand');
  for (const { displayName } of players.slice(0, 4)) {
    await page.getByRole('checkbox', { name: displayName }).click();
  }
  await reviewScreen('round-manual-pairing');
});
