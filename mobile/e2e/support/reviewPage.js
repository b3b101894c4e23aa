import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';

import { SMALL_PHONE_VIEWPORT } from './viewports';

const SHEET_GAP = 16;
const SHEET_BACKGROUND = Buffer.from([96, 100, 108, 255]);
const MAX_CAPTURE_COUNT = 4;

async function findSeriousViolations(page) {
  // The legacy mode scans in the page itself, without opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Captures `page` until two frames match, so that a transition has ended. Loops never match. */
export async function captureSettledPage(page) {
  let previous = await page.screenshot();
  for (let count = 1; count < MAX_CAPTURE_COUNT; count += 1) {
    const current = await page.screenshot();
    if (current.equals(previous)) {
      break;
    }
    previous = current;
  }
  return previous;
}

/** Writes PNG `screenshots` side by side to `outputPath`. */
export function writeSheet(outputPath, screenshots, background = SHEET_BACKGROUND) {
  const images = screenshots.map(screenshot => PNG.sync.read(screenshot));
  const sheet = new PNG({
    width: images.reduce((width, image) => width + image.width + SHEET_GAP, SHEET_GAP),
    height: Math.max(...images.map(image => image.height)) + 2 * SHEET_GAP,
  });
  sheet.data.fill(background);
  let x = SHEET_GAP;
  for (const image of images) {
    PNG.bitblt(image, sheet, 0, 0, image.width, image.height, x, SHEET_GAP);
    x += image.width + SHEET_GAP;
  }
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, PNG.sync.write(sheet));
}

/**
 * Fails on a serious accessibility violation in either theme. With SCREENSHOT_DIRECTORY set, also
 * saves `name`.png there: the light theme, the dark theme and a small phone.
 */
export async function reviewPage(page, name) {
  const screenshots = [];
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    screenshots.push(await captureSettledPage(page));
    expect.soft(await findSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (outputDirectory) {
    const viewport = page.viewportSize();
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    screenshots.push(await captureSettledPage(page));
    await page.setViewportSize(viewport);
    writeSheet(path.join(outputDirectory, `${name}.png`), screenshots);
  }
}
