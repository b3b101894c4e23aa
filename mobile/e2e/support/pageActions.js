import { expect } from '@playwright/test';

/** `scope` is a page or a locator. A string `name` must match exactly. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Presses the topmost button named `name`; a dialog's buttons follow the screen's. */
export function pressButton(scope, name) {
  return getButton(scope, name).last().click();
}

export function pressDialogButton(page, name) {
  return pressButton(page.getByRole('dialog').last(), name);
}

export function fillField(page, name, value) {
  return page.getByRole('textbox', { name, exact: true }).fill(value);
}

export function selectRadio(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Finds `text` on the current screen; the screens below it stay mounted. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function expectText(page, text) {
  return expect(getVisibleText(page, text).first()).toBeVisible();
}
