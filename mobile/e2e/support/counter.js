import { expect } from '@playwright/test';

import { callControl, openApp } from './device';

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

/** `scope` is a page or a locator. A string `name` must match exactly. */
export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function clickDialogButton(page, name) {
  return clickButton(page.getByRole('dialog').last(), name);
}

/** Finds `text` on the current screen; the screens below it stay mounted. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export async function openEventManagement(page, organizer, serviceOptions) {
  await openApp(page, organizer, serviceOptions);
  await clickButton(page, 'Manage');
}

export async function openScanner(page, organizer, serviceOptions) {
  await openApp(page, organizer, serviceOptions);
  await clickButton(page, 'Scan QR');
  await expect(getVisibleText(page, /\d+ of \d+ in/)).toBeVisible();
}

export async function openResultsEntry(page, organizer) {
  await openEventManagement(page, organizer);
  await clickButton(page, 'Enter results');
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
  await clickButton(page, 'Preview standings');
}

export async function finalizeResults(page) {
  await clickButton(page, 'Finalize');
  await clickDialogButton(page, 'Finalize');
  await expect(page.getByRole('button', { name: 'Reopen event' })).toBeVisible();
}

/** Lets the next `method` request to `urlPattern` reach the server, and drops its response. */
export function dropNextResponse(page, method, urlPattern) {
  return page.route(urlPattern, async function dropResponse(route) {
    if (route.request().method() !== method) {
      return route.fallback();
    }
    await route.fetch();
    await route.abort('connectionreset');
    return page.unroute(urlPattern, dropResponse);
  });
}

/** Reviews `name`-loading and `name`-error of the screen that `openScreen` opens, then retries. */
export async function reviewLoadFailure({ page, reviewScreen }, name, urlPattern, openScreen) {
  let failRequests;
  const failure = new Promise(resolve => {
    failRequests = resolve;
  });
  await page.route(urlPattern, route => failure.then(() => route.fulfill({ status: 500 })));
  await openScreen();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await reviewScreen(`${name}-loading`);

  failRequests();
  await expect(page.getByRole('heading', { name: 'That didn’t load' })).toBeVisible();
  await reviewScreen(`${name}-error`);

  await page.unroute(urlPattern);
  await clickButton(page, 'Try again');
}
