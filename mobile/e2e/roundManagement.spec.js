import { callControl, expect, test } from './support';
import { expectText, pressButton, selectRadio } from './support/pageActions';
import {
  createTournament,
  openRoundManagement,
  saveWin,
  selectRoundOption,
} from './support/rounds';

const getSeat = (page, { displayName }) => page.getByRole('checkbox', { name: displayName });

test('staff drop a player and bring them back', async ({ api, page }) => {
  const { organizer, pairRound } = await createTournament(api, 4);
  await pairRound();
  await openRoundManagement(page, organizer);
  await pressButton(page, 'Standings and drops');

  await pressButton(page, /^\d NovaFinch/);
  await pressButton(page, 'Drop player');
  await pressButton(page, /NovaFinch Dropped/);
  await pressButton(page, 'Bring back');

  await expect(page.getByText('Dropped')).toBeHidden();
});

test('an undone round is paired again by hand', async ({ api, page }) => {
  const { organizer, players, pairRound, getCurrentTables } = await createTournament(api, 3);
  await pairRound([[0, 1], [2]]);
  await openRoundManagement(page, organizer);
  await selectRoundOption(page, 'Undo this round');
  await pressButton(page, 'Undo round');
  await expectText(page, '3 players checked in');
  await selectRoundOption(page, 'Pair round 1 by hand');
  for (const index of [0, 2, 1]) {
    await getSeat(page, players[index]).click();
  }

  await pressButton(page, 'Start round');

  await expectText(page, '1 table to go');
  expect(await getCurrentTables()).toEqual([[players[0], players[2]]]);
});

test('a table paired by hand after a bye keeps the number that it showed', async ({
  api,
  page,
}) => {
  const { organizer, players } = await createTournament(api, 3);
  await openRoundManagement(page, organizer);
  await selectRoundOption(page, 'Pair round 1 by hand');
  await getSeat(page, players[2]).click();
  await pressButton(page, 'Next table');
  await getSeat(page, players[0]).click();
  await getSeat(page, players[1]).click();
  await expect(getSeat(page, players[0])).toContainText('Table 1');

  await pressButton(page, 'Start round');

  await expect(page.getByRole('button', { name: /^Table 1 NovaFinch/ })).toBeVisible();
});

test('staff tell apart a player and a guest of the same name', async ({ api, page }) => {
  const { organizer, addGuest, pairRound } = await createTournament(api, 1);
  await addGuest('NovaFinch');
  await pairRound();
  await openRoundManagement(page, organizer);
  await pressButton(page, /^Table 1/);

  await selectRadio(page, 'NovaFinch #2 won');
  await pressButton(page, 'Save result');

  await pressButton(page, 'Standings and drops');
  await expect(page.getByRole('button', { name: /^1 NovaFinch #2 Guest.*3 pts/ })).toBeVisible();
});

test('edited placements survive a second Fill in results', async ({ api, page }) => {
  const { organizer, pairRound, reportResult } = await createTournament(api, 2, { roundCount: 1 });
  const { matches } = await pairRound([[0, 1]]);
  await reportResult(organizer, matches[0], [2, 0]);
  await openRoundManagement(page, organizer);
  await pressButton(page, 'Fill in results');
  await page.getByLabel('Placement of NovaFinch').fill('2');
  await page.getByLabel('Placement of TopdeckTadhg').fill('1');
  await pressButton(page, 'Save');
  await expectText(page, 'Results saved');
  await pressButton(page, 'Back');
  await pressButton(page, /^Round/);

  await pressButton(page, 'Fill in results');
  await pressButton(page, 'Keep the saved placements');

  await expect(page.getByLabel('Placement of NovaFinch')).toHaveValue('2');
});

test('correcting an earlier round asks before replacing edited placements', async ({
  api,
  page,
}) => {
  const { organizer, event, players, pairRound, reportResult } = await createTournament(api, 2, {
    roundCount: 2,
  });
  for (const scores of [
    [1, 1],
    [1, 1],
  ]) {
    const { matches } = await pairRound([[0, 1]]);
    await reportResult(organizer, matches[0], scores);
  }
  const resultsPath = `/events/${event.id}/results`;
  const editedResults = await api.sendRequest(organizer, `PUT ${resultsPath}`, {
    results: [{ registrationId: players[1].registration.id, placement: 1 }],
  });
  await openRoundManagement(page, organizer);
  await selectRoundOption(page, 'Correct an earlier round');
  await pressButton(page, 'Round 1 of 2');
  await expectText(page, /Tap a table to correct it/);

  await saveWin(page, players);
  await pressButton(page, 'Keep the saved placements');

  expect(await api.sendRequest(organizer, `GET ${resultsPath}`)).toEqual(editedResults);
});

test('a late entry is paired in the next round', async ({ api, page }) => {
  const tournament = await createTournament(api, 3);
  const { matches } = await tournament.pairRound([[0, 1], [2]]);
  await tournament.reportResult(tournament.organizer, matches[0], [2, 0]);
  await openRoundManagement(page, tournament.organizer);
  await tournament.addGuest('Zed Latecomer');
  await expectText(page, '4 players still here');

  await pressButton(page, 'Pair round 2');

  await expect(page.getByRole('button', { name: /^Table.*Zed Latecomer/ })).toBeVisible();
});

test('correcting an earlier round changes the standings', async ({ api, page }) => {
  const { organizer, players, pairRound, reportResult } = await createTournament(api, 2);
  const { matches } = await pairRound([[0, 1]]);
  await reportResult(organizer, matches[0], [2, 0]);
  await pairRound();
  await openRoundManagement(page, organizer);
  await selectRoundOption(page, 'Correct an earlier round');
  await pressButton(page, 'Round 1 of 3');

  await saveWin(page, [players[1]]);

  await pressButton(page, 'Back');
  await pressButton(page, 'Standings and drops');
  await expect(page.getByRole('button', { name: /^1 TopdeckTadhg.*3 pts/ })).toBeVisible();
});

test('the television address shows the pairings', async ({ api, page }) => {
  const { organizer, pairRound } = await createTournament(api, 2);
  await pairRound();
  await openRoundManagement(page, organizer);
  await selectRoundOption(page, 'Show on a TV');

  await pressButton(page, 'Open on this phone');

  const [[url]] = await callControl(page, 'getCalls', 'links.openUrl');
  expect(await (await page.request.get(url)).text()).toContain('TopdeckTadhg');
});

test('the television keeps the number of a truncated duplicate name', async ({
  api,
  apiServer,
  page,
}) => {
  const { organizer, event, addGuest, pairRound } = await createTournament(api, 11);
  await addGuest('W'.repeat(24));
  await addGuest('W'.repeat(24));
  await pairRound();
  const { displayPath } = await api.sendRequest(organizer, `GET /events/${event.id}/rounds`);
  await page.setViewportSize({ width: 1920, height: 1080 });

  await page.goto(apiServer.url + displayPath);

  await expect(page.getByText('#2', { exact: true })).toBeInViewport({ ratio: 1 });
});
