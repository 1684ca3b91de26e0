import { gzipSync } from 'node:zlib';
import type { Page, Request } from '@playwright/test';
import { expect, test } from './app-fixtures';
import { openGuestLink, openGuestReview, signOnGuestPages } from './signing-actions';
import { createLoan } from './signing-scenarios';

function recordRequests(page: Page) {
  const requests: Request[] = [];
  page.on('request', (request) => requests.push(request));
  return requests;
}

test('the signing page script is under 35 kB with gzip', async ({ page, backend }) => {
  const requests = recordRequests(page);
  await openGuestLink(page, backend, (await createLoan(backend)).guest);
  const scripts = requests.filter((request) => request.resourceType() === 'script');
  expect(scripts).toHaveLength(1);
  const byteCount = gzipSync(await (await scripts[0].response())!.body()).length;
  expect(byteCount).toBeLessThan(35_000);
});

test('all responses from the link to the readable text total under 130 kB', async ({ page, backend }) => {
  const requests = recordRequests(page);
  await openGuestReview(page, backend, (await createLoan(backend)).guest);
  await page.evaluate(() => document.fonts.ready);
  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  const byteCount = sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0);
  expect(byteCount).toBeLessThan(130_000);
});

test('signing makes no request to another origin', async ({ page, backend }) => {
  const requests = recordRequests(page);
  await signOnGuestPages(page, backend, (await createLoan(backend)).guest);
  expect(new Set(requests.map((request) => new URL(request.url()).origin))).toEqual(new Set([backend.url]));
});
