import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Returns the text of the QR code in a screenshot of `page`, waiting for one to appear. */
export async function decodeQrCode(page) {
  let code;
  await expect(async () => {
    const { data, width, height } = PNG.sync.read(await page.screenshot());
    code = jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' });
    expect(code, 'a QR code in the screenshot').not.toBeNull();
  }).toPass({ timeout: 15_000 });
  return code.data;
}
