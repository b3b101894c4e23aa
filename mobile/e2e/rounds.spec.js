import { callControl, expect, openApp, setAirplaneMode, test } from './support';
import { expectText, fillField, pressButton, selectRadio } from './support/pageActions';
import {
  createTournament,
  openLiveRound,
  openRoundManagement,
  saveTableResult,
  saveWin,
} from './support/rounds';

const TWO_TABLES = [
  [0, 1],
  [2, 3],
];

/** Scores 10, 9, 8 and so on, in the order of `table`. */
function saveVictoryPoints(page, table) {
  return saveTableResult(page, table[0].displayName, async () => {
    for (const [index, { displayName }] of table.entries()) {
      await fillField(page, displayName, String(10 - index));
    }
  });
}

/** Pairs `roundName` and enters a win for the first-registered player of each table. */
async function playRound(page, tournament, roundName, saveResult) {
  await pressButton(page, `Pair ${roundName}`);
  await expectText(page, /tables? to go/);
  for (const table of await tournament.getCurrentTables()) {
    await saveResult(page, table);
  }
}

async function checkInLastPlayer(api, page, tournament) {
  const [player] = await api.createRegisteredPlayers(tournament.event, ['Zed Latecomer']);
  tournament.players.push(player);
  await openApp(page, tournament.organizer);
  await pressButton(page, 'Manage');
  await pressButton(page, /^Check in/);
  await pressButton(page, /^Round/);
}

async function finalizeEvent(page) {
  await pressButton(page, 'Fill in results');
  await pressButton(page, 'Finalize');
  await page.getByRole('dialog').getByRole('button', { name: 'Finalize' }).click();
  await expect(page.getByRole('heading', { name: 'Enter results' })).toBeHidden();
}

async function expectHistoryXp(page, player, xp) {
  await openApp(page, player);
  await page.getByRole('tab', { name: 'My events' }).click();
  await page.addLocatorHandler(
    page.getByRole('button', { name: 'Continue' }),
    button => button.click(),
    { noWaitAfter: true },
  );
  await page.getByRole('tab', { name: 'History' }).click();
  await expectText(page, `+${xp} XP`);
}

test('a 5-player Swiss event runs from check-in to XP', async ({ api, page, createDevice }) => {
  const tournament = await createTournament(api, 4);
  await checkInLastPlayer(api, page, tournament);
  await expectText(page, '5 players checked in');

  for (const roundName of ['round 1', 'round 2', 'round 3']) {
    await playRound(page, tournament, roundName, saveWin);
  }
  await finalizeEvent(page);

  // With byes two players can end undefeated, so the random pairings decide who leads.
  await expectHistoryXp(await createDevice(), await tournament.getLeader(), 100);
});

test('a 7-player pod event with a final table runs from check-in to XP', async ({
  api,
  page,
  createDevice,
}) => {
  const tournament = await createTournament(api, 6, {
    pairingSystem: 'pods',
    scoringPreset: 'victory_points',
    roundCount: 2,
    topCutSize: 4,
  });
  await checkInLastPlayer(api, page, tournament);
  await expectText(page, '7 players checked in');

  for (const roundName of ['round 1', 'round 2', 'final table']) {
    await playRound(page, tournament, roundName, saveVictoryPoints);
  }
  await finalizeEvent(page);

  await expectHistoryXp(await createDevice(), tournament.players[0], 120);
});

test('a top cut is played from the semi-finals to the results', async ({ api, page }) => {
  const tournament = await createTournament(api, 6, { roundCount: 1, topCutSize: 4 });
  await openRoundManagement(page, tournament.organizer);

  for (const roundName of ['round 1', 'semi-finals', 'final']) {
    await playRound(page, tournament, roundName, saveWin);
  }
  await pressButton(page, 'Fill in results');

  await expect(page.getByLabel('Placement of NovaFinch')).toHaveValue('1');
});

test('the pairing notification opens the player’s table', async ({ api, page }) => {
  const { players, pairRound } = await createTournament(api, 4);
  await openApp(page, players[2]);
  await expectText(page, 'Modern Showdown');
  await pairRound(TWO_TABLES);
  await expect.poll(() => callControl(page, 'getDisplayedNotifications')).toHaveLength(1);
  const [notification] = await callControl(page, 'getDisplayedNotifications');

  await callControl(page, 'pressNotification', notification.data);

  await expect(page.getByRole('heading', { name: 'Your table: 2' })).toBeVisible();
});

test('staff settle a result that the opponent disputes', async ({ api, page, createDevice }) => {
  const { organizer, players, pairRound, reportResult } = await createTournament(api, 2);
  const { matches } = await pairRound([[0, 1]]);
  await openLiveRound(page, players[0]);
  await reportResult(players[1], matches[0], [0, 2]);
  await pressButton(page, 'Dispute');
  await selectRadio(page, 'I won');
  await pressButton(page, 'Report result');
  const organizerPage = await createDevice();
  await openRoundManagement(organizerPage, organizer);
  await organizerPage.getByRole('tab', { name: 'Disputed 1' }).click();

  await saveWin(organizerPage, players);

  await expectText(page, 'Confirmed by the store');
  await expectText(page, 'You won 2–0');
});

test('an opponent’s report does not move a result that is being entered', async ({ api, page }) => {
  const { players, pairRound, reportResult } = await createTournament(api, 2);
  const { matches } = await pairRound([[0, 1]]);
  await openLiveRound(page, players[0]);
  await selectRadio(page, 'I won');
  const tile = page.getByRole('radio', { name: 'I won' });
  const expectedBox = await tile.boundingBox();

  await reportResult(players[1], matches[0], [2, 1]);

  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  expect((await tile.boundingBox()).y).toBeCloseTo(expectedBox.y, -1);
});

test('a draw that both players report earns each a point', async ({ api, page, createDevice }) => {
  const { players, pairRound } = await createTournament(api, 2);
  await pairRound();
  const opponentPage = await createDevice();
  await openLiveRound(opponentPage, players[1]);
  await openLiveRound(page, players[0]);
  await selectRadio(page, 'Draw');
  await pressButton(page, 'Report result');

  await pressButton(opponentPage, 'That’s right');

  await expectText(page, 'You and TopdeckTadhg reported this');
  await pressButton(page, /Standings so far/);
  await expect(page.getByText('1 pt', { exact: true })).toHaveCount(2);
});

test('the table and the timer open after a cold start without a network', async ({ api, page }) => {
  const { players, pairRound } = await createTournament(api, 4);
  await pairRound(TWO_TABLES);
  await openLiveRound(page, players[2]);
  await page.waitForFunction(() => localStorage.getItem('queryCache')?.includes('tableNumber'));
  await setAirplaneMode(page, true);

  await openLiveRound(page, players[2]);

  await expect(page.getByRole('heading', { name: 'Your table: 2' })).toBeVisible();
  await expect(page.getByRole('timer')).toContainText(/4\d:\d\d/);
});

test('a paused and extended timer reaches the player', async ({ api, page, createDevice }) => {
  const { organizer, players, pairRound } = await createTournament(api, 2);
  await pairRound();
  const playerPage = await createDevice();
  await openLiveRound(playerPage, players[0]);
  await openRoundManagement(page, organizer);

  await pressButton(page, 'Pause timer');
  await pressButton(page, '+5 min');

  await expect(playerPage.getByRole('timer')).toContainText(/5\d:\d\dPaused/);
});

test('a player who drops is left out of the next round', async ({ api, page }) => {
  const { organizer, players, pairRound, reportResult } = await createTournament(api, 3);
  const { matches } = await pairRound([[0, 1], [2]]);
  await reportResult(organizer, matches[0], [0, 2]);
  await openLiveRound(page, players[0]);

  await pressButton(page, 'Drop from the event');
  await pressButton(page, 'Drop out');

  await expectText(page, /this is your last round/);
  await pairRound();
  await expectText(page, 'You’ve dropped from this event');
});
