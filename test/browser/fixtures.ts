import { once } from 'node:events';
import { join } from 'node:path';
import { findFreePort } from '@handfast/dev/stack/ports';
import { createApp } from '@handfast/server/http/app';
import { test as baseTest, type Page } from '@playwright/test';
import express from 'express';
import { startTestServer, type TestServer } from '../support/server';

export { expect } from '@playwright/test';

export type BrowserTestServer = TestServer & { appUrl: string };

/** `backend` is the real server, with the guest pages at `url` and the app's dev entry at `appUrl`. */
export const test = baseTest.extend<object, { backend: BrowserTestServer }>({
  backend: [
    async ({ browserName: _browserName }, provideFixture) => {
      const buildDirectory = process.env.TEST_BUILD!;
      const appPort = await findFreePort();
      const appUrl = `http://localhost:${appPort}`;
      const backend = await startTestServer({
        webDirectory: join(buildDirectory, 'web'),
        appOrigins: [appUrl],
      });
      // All workers share one build with the API base URL /api. Each worker mounts its own server there.
      const appHost = express()
        .use('/api', createApp(backend.server.context))
        .use(express.static(join(buildDirectory, 'app')))
        .use((_request, response) => response.sendFile('app/index.html', { root: buildDirectory }))
        .listen(appPort, '127.0.0.1');
      await once(appHost, 'listening');
      await provideFixture({ ...backend, appUrl });
      appHost.close().closeAllConnections();
      await backend.stop();
    },
    { scope: 'worker' },
  ],
});

/** Adds a CDP virtual platform authenticator with user verification enabled. */
export async function addVirtualAuthenticator(page: Page) {
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('WebAuthn.enable');
  const { authenticatorId } = await cdp.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return { cdp, authenticatorId };
}
