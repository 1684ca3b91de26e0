import { PAPER } from '@handfast/core/palette';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { openApp } from './app-actions';
import { expect, test } from './app-fixtures';
import { GUEST_WALKTHROUGHS } from './guest-walkthroughs';
import {
  drawAndConfirm,
  drawSignature,
  enterSigningCode,
  getButton,
  getHeading,
  getSignaturePad,
  openGuestLink,
  openGuestReview,
  scrollReviewToEnd,
  startSigningFromReview,
  unlockDevice,
} from './signing-actions';
import { createLoan, LONG_BODY } from './signing-scenarios';

/** Opens Review as a signer who has an account, and therefore needs no eligibility step. */
async function openReview(surface, page, backend, body?) {
  const user = await signUp(backend, createPerson('Jonas Lindqvist'));
  const loan = await createLoan(backend, { guest: user, body });
  if (surface === 'app') await openApp(page, backend, user, `/agreements/${loan.agreementId}/review`);
  else await openGuestReview(page, backend, user);
  return loan;
}

async function openDrawStep(surface, page, backend) {
  const loan = await openReview(surface, page, backend);
  await startSigningFromReview(page);
  if (surface === 'app') {
    await enterSigningCode(page, backend, loan.guest);
    await unlockDevice(page);
  }
  await getSignaturePad(page).waitFor();
  return loan;
}

/** Touches a diagonal line and returns the largest distance in pixels between its ends and the rendered ends. */
async function drawTouchStroke(page: Page) {
  const pad = getSignaturePad(page);
  await pad.scrollIntoViewIfNeeded();
  await pad.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y, height } = (await pad.boundingBox())!;
  const points = Array.from({ length: 14 }, (_, index) => ({
    x: x + 20 + index * 18,
    y: y + height / 3 + index * 3,
  }));
  const cdp = await page.context().newCDPSession(page);
  for (const [index, point] of points.entries()) {
    await cdp.send('Input.dispatchTouchEvent', {
      type: index ? 'touchMove' : 'touchStart',
      touchPoints: [point],
    });
  }
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  const bounds = await pad
    .locator('path')
    .last()
    .evaluate((path) => path.getBoundingClientRect().toJSON());
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  const [start, end] = [points[0], points.at(-1)!];
  return Math.max(
    Math.hypot(bounds.left - start.x, bounds.top - start.y),
    Math.hypot(bounds.right - end.x, bounds.bottom - end.y),
  );
}

async function tabTo(page: Page, target: Locator) {
  await target.waitFor();
  for (let pressCount = 0; pressCount < 20; pressCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`20 Tab presses did not focus ${target}.`);
}

async function activateWithKeyboard(page: Page, buttonName: string | RegExp) {
  await tabTo(page, getButton(page, buttonName));
  await page.keyboard.press('Enter');
}

async function drawAndConfirmWithKeyboard(page: Page) {
  await tabTo(page, getSignaturePad(page));
  const arrowKeys = Array(10).fill(['ArrowRight', 'ArrowUp']).flat();
  for (const key of ['Space', ...arrowKeys, 'Space']) await page.keyboard.press(key);
  await activateWithKeyboard(page, 'Continue');
  await expect(getButton(page, 'Confirm and sign')).toBeEnabled();
  await activateWithKeyboard(page, 'Confirm and sign');
}

const getCompletedPath = (page: Page) => getSignaturePad(page).locator('path').first();
const getEndAnnouncement = (page: Page) => page.getByRole('status').filter({ hasText: 'reached the end' });

for (const surface of ['guest pages', 'app']) {
  test.describe(`${surface}, touch screen at pixel ratio 3 in dark mode`, () => {
    test.use({ deviceScaleFactor: 3, hasTouch: true, isMobile: true, colorScheme: 'dark' });

    test('strokes stay, and follow the finger, after a resize and a rotation', async ({ page, backend }) => {
      await openDrawStep(surface, page, backend);
      for (const [width, height] of [
        [390, 690],
        [390, 844],
        [844, 390],
      ]) {
        await page.setViewportSize({ width, height });
        expect(await drawTouchStroke(page)).toBeLessThan(3);
      }
      await expect(getCompletedPath(page)).toHaveAttribute('d', /^(M[^M]+){3}$/);
    });

    test('the stored PNG has dark ink, even if reading a canvas is blocked', async ({ page, backend }) => {
      await page.addInitScript(() => {
        const throwSecurityError = () => {
          throw new DOMException('Canvas readback is blocked.', 'SecurityError');
        };
        Object.assign(HTMLCanvasElement.prototype, {
          toDataURL: throwSecurityError,
          toBlob: throwSecurityError,
        });
        CanvasRenderingContext2D.prototype.getImageData = throwSecurityError;
      });
      const loan = await openDrawStep(surface, page, backend);
      await drawAndConfirm(page);
      const [{ drawnImagePng }] = await loan.listSignatures();
      const pixels = await sharp(Buffer.from(drawnImagePng!, 'base64')).raw().toBuffer();
      const opaqueInk = `${PAPER.ink.slice(1).toLowerCase()}ff`;
      expect(
        pixels
          .toString('hex')
          .match(/.{8}/g)!
          .filter((pixel) => pixel === opaqueInk).length,
      ).toBeGreaterThan(5_000);
    });
  });

  test.describe(`${surface} at 110% zoom`, () => {
    test.use({ deviceScaleFactor: 1.1, viewport: { width: 355, height: 767 } });

    test('a long text enables Sign only at its end, and announces it', async ({ page, backend }) => {
      await openReview(surface, page, backend, LONG_BODY);
      await getHeading(page, 'Clause 118').scrollIntoViewIfNeeded();
      await expect(getButton(page, 'Sign')).toBeDisabled();
      await scrollReviewToEnd(page);
      await expect(getEndAnnouncement(page)).toBeVisible();
    });
  });

  test(`${surface}: a one-line text enables Sign without scrolling`, async ({ page, backend }) => {
    await openReview(surface, page, backend, 'Agreed.');
    await expect(getEndAnnouncement(page)).toBeVisible();
    await expect(getButton(page, 'Sign')).toBeEnabled();
  });

  test(`${surface}: a reload returns to the pad with the same drawing`, async ({ page, backend }) => {
    await openDrawStep(surface, page, backend);
    await drawSignature(page, 5);
    await expect(getCompletedPath(page)).toHaveAttribute('d', /Q/);
    const pathData = await getCompletedPath(page).getAttribute('d');
    await page.reload();
    await expect(getCompletedPath(page)).toHaveAttribute('d', pathData!);
  });
}

test('app: Sign stays disabled if only the first rendered batch fits the window', async ({
  page,
  backend,
}) => {
  await page.setViewportSize({ width: 1024, height: 1366 });
  // On a phone, each batch is measured before the next frame. Slow frames give the same order here.
  await page.addInitScript(() => {
    window.requestAnimationFrame = (callback) => window.setTimeout(callback, 300);
    window.cancelAnimationFrame = (id) => window.clearTimeout(id);
  });
  await openReview(
    'app',
    page,
    backend,
    `Cover page${'\n'.repeat(40)}${'A clause.\n'.repeat(38)}Last clause.`,
  );
  await page.getByText('Last clause.').waitFor();
  await expect(getButton(page, 'Sign')).toBeDisabled();
});

test('app: the pad works with the keyboard alone', async ({ page, backend }) => {
  await openDrawStep('app', page, backend);
  await drawAndConfirmWithKeyboard(page);
  await expect(getHeading(page, 'You signed version 1')).toBeVisible();
});

test('a guest signs a long text with the keyboard alone', async ({ page, backend }) => {
  const { guest } = await createLoan(backend, { body: LONG_BODY });
  await openGuestLink(page, backend, guest);
  await activateWithKeyboard(page, /^Send a code/);
  await expect(page.getByLabel('Six-digit code')).toBeFocused();
  await page.keyboard.type(backend.mailbox.getLastCode(guest.contact));
  await tabTo(page, page.getByLabel('Full legal name'));
  await page.keyboard.type(guest.name);
  await tabTo(page, page.getByLabel('Date of birth'));
  await page.keyboard.type('04041988');
  for (const checkbox of await page.getByRole('checkbox').all()) {
    await tabTo(page, checkbox);
    await page.keyboard.press('Space');
  }
  await activateWithKeyboard(page, 'Continue');
  await activateWithKeyboard(page, 'Sign');
  await drawAndConfirmWithKeyboard(page);
  await expect(getHeading(page, 'You signed version 1')).toBeFocused();
});

test('a guest finishes every step at 320 × 568 with 200% text, with no horizontal overflow', async ({
  page,
  backend,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Page.enable');
  await cdp.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await GUEST_WALKTHROUGHS['a signer, from the link to the downloads'](page, backend, async (stateName) => {
    await expect(page.locator('html'), stateName).toHaveCSS('font-size', '32px');
    await expect(page.locator('html'), stateName).toHaveJSProperty('scrollWidth', 320);
  });
});
