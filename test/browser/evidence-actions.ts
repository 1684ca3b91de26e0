import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { getChromiumLaunchOptions } from '../support/chromium';

/** Runs `run` in a second Chromium, whose camera is granted and shows `png`. The capture file is a launch option. */
export async function runWithFakeCamera(png: Buffer, run: (page: Page) => Promise<void>) {
  const directory = await mkdtemp(join(tmpdir(), 'handfast-camera-'));
  const capturePath = join(directory, 'frame.mjpeg');
  await sharp({ create: { width: 1280, height: 720, channels: 3, background: 'white' } })
    .composite([{ input: await sharp(png).resize(160).toBuffer() }])
    .jpeg()
    .toFile(capturePath);
  const browser = await chromium.launch(
    getChromiumLaunchOptions([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${capturePath}`,
    ]),
  );
  try {
    const context = await browser.newContext({ permissions: ['camera'] });
    // Blocks every other host, so a scan succeeds only if the test server provides the decoder.
    await context.route(
      ({ hostname }) => hostname !== 'localhost',
      (route) => route.abort(),
    );
    await run(await context.newPage());
  } finally {
    await browser.close();
    await rm(directory, { recursive: true });
  }
}

/** Chromium denies every permission that is absent from a granted list. */
export function denyCamera(page: Page) {
  return page.context().grantPermissions([]);
}

/** Clicks the button named `buttonName` and selects a PDF file that contains `bytes`. */
export async function pickFile(page: Page, buttonName: string, bytes: Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'copy.pdf', mimeType: 'application/pdf', buffer: Buffer.from(bytes) });
}
