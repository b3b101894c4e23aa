import { expect } from '@playwright/test';

import { openApp } from './device';
import { pressButton, selectRadio } from './pageActions';

const PLAYER_NAMES = [
  'NovaFinch',
  'TopdeckTadhg',
  'Bramblejack',
  'mothlight',
  'Quillon',
  'Emberwick',
  'GoblinAunt',
  'PixelDruid',
  'Wolfeschlegelsteinhausen',
  'Мария Ильина',
  'Saltmarsh',
];

/** Creates an event with round settings and `playerCount` checked-in players. */
export async function createTournament(api, playerCount, settings) {
  const organizer = await api.createOrganizer();
  const event = await api.createEvent(organizer, { startsInHours: 1 });
  const sendRequest = (route, body) => api.sendRequest(organizer, route, body);
  await sendRequest(`PUT /events/${event.id}/round-settings`, {
    pairingSystem: 'swiss',
    scoringPreset: 'best_of_three',
    roundCount: 3,
    roundDurationMinutes: 50,
    topCutSize: 0,
    ...settings,
  });
  const players = await api.createRegisteredPlayers(event, PLAYER_NAMES.slice(0, playerCount));
  for (const { registration } of players) {
    await api.checkInRegistration(organizer, registration);
  }

  /** `tables` holds indexes into `players`. */
  async function pairRound(tables) {
    await api.startEvent(organizer, event);
    return sendRequest(`POST /events/${event.id}/rounds`, {
      tables: tables?.map(table => table.map(index => players[index].registration.id)),
    });
  }

  function reportResult(account, match, scores) {
    return api.sendRequest(account, `PUT /matches/${match.id}/result`, {
      scores: match.registrationIds.map((registrationId, index) => ({
        registrationId,
        score: scores[index],
      })),
    });
  }

  /** Returns the current round's tables without byes, each in the order of `players`. */
  async function getCurrentTables() {
    const { rounds } = await sendRequest(`GET /events/${event.id}/rounds`);
    return rounds
      .at(-1)
      .matches.map(match =>
        players.filter(player => match.registrationIds.includes(player.registration.id)),
      )
      .filter(table => table.length > 1);
  }

  async function getLeader() {
    const { items } = await sendRequest(`GET /events/${event.id}/rounds/standings`);
    return players.find(player => player.registration.id === items[0].registrationId);
  }

  const addGuest = displayName => sendRequest(`POST /events/${event.id}/guests`, { displayName });

  return {
    organizer,
    event,
    players,
    addGuest,
    pairRound,
    reportResult,
    getCurrentTables,
    getLeader,
  };
}

export async function openRoundManagement(page, organizer) {
  await openApp(page, organizer);
  await pressButton(page, 'Manage');
  await pressButton(page, /^Round/);
}

export async function openLiveRound(page, player) {
  await openApp(page, player);
  await page.getByRole('tab', { name: 'My events' }).click();
  await pressButton(page, /Round \d/);
}

export async function saveTableResult(page, displayName, enterResult) {
  await pressButton(page, new RegExp(`^Table.*${displayName}`));
  await enterResult();
  await pressButton(page, 'Save result');
  await expect(page.getByRole('button', { name: 'Save result' })).toBeHidden();
}

export function saveWin(page, [{ displayName }]) {
  return saveTableResult(page, displayName, () => selectRadio(page, `${displayName} won`));
}

export async function selectRoundOption(page, name) {
  await pressButton(page, 'Round options');
  await pressButton(page, name);
}
