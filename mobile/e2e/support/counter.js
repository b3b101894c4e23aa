import { expect } from '@playwright/test';

import { callControl, openApp } from './device';
import { getVisibleText, pressButton, pressDialogButton } from './pageActions';

/** Creates an event that is open for check-in, with one registered player per display name. */
export async function createOpenEvent(api, displayNames, eventFields) {
  const organizer = await api.createOrganizer();
  const event = await api.createEvent(organizer, { startsInHours: 1, ...eventFields });
  const players = await api.createRegisteredPlayers(event, displayNames);
  return { organizer, event, players, registrations: players.map(player => player.registration) };
}

/** Like `createOpenEvent`, with every player checked in and the event started. */
export async function createRunningEvent(api, displayNames, eventFields) {
  const scenario = await createOpenEvent(api, displayNames, eventFields);
  await api.startEvent(scenario.organizer, scenario.event, scenario.registrations);
  return scenario;
}

/** Returns the server's registrations by display name. */
export async function fetchRegistrations(api, { organizer, event }) {
  const { items } = await api.sendRequest(organizer, `GET /events/${event.id}/registrations`);
  return Object.fromEntries(items.map(item => [item.displayName, item]));
}

export async function openEventManagement(page, organizer, serviceOptions) {
  await openApp(page, organizer, serviceOptions);
  await pressButton(page, 'Manage');
}

export async function openScanner(page, organizer, serviceOptions) {
  await openApp(page, organizer, serviceOptions);
  await pressButton(page, 'Scan QR');
  await expect(getVisibleText(page, /\d+ of \d+ in/)).toBeVisible();
}

export async function openResultsEntry(page, organizer) {
  await openEventManagement(page, organizer);
  await pressButton(page, 'Enter results');
}

export async function scanCode(page, code) {
  await expect.poll(() => callControl(page, 'isScannerActive')).toBe(true);
  await callControl(page, 'scanCode', code);
}

export function scanPass(page, { eventId, checkInToken }) {
  return scanCode(page, `${eventId}:${checkInToken}`);
}

export function getScanResult(page) {
  return page.getByRole('status', { name: 'Scan result' });
}

export async function previewPastedStandings(page, text) {
  await page.getByLabel('Or paste the standings').fill(text);
  await pressButton(page, 'Preview standings');
}

export async function finalizeResults(page) {
  await pressButton(page, 'Finalize');
  await pressDialogButton(page, 'Finalize');
  await expect(page.getByRole('button', { name: 'Reopen event' })).toBeVisible();
}
