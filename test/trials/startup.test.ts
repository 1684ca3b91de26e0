import { join } from 'node:path';
import { ensureSealKey } from '@handfast/dev/stack/seal-key';
import { findFreePort } from '@handfast/dev/stack/ports';
import { buildDevEnvironment } from '@handfast/dev/stack/start';
import { readSettings } from '@handfast/server/settings';
import { afterAll, describe, expect, test } from 'vitest';
import { createDeployment } from '../support/server-process';

const deployment = await createDeployment();
afterAll(() => deployment.dispose());

describe('readSettings', () => {
  const readSettingsWith = (env) => readSettings(buildDevEnvironment({ ...deployment, port: 3000, env }));

  test.each([
    'DATABASE_URL',
    'PUBLIC_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'SECRET',
    'SEAL_KEY_FILE',
    'SEAL_CERT_FILE',
  ])('requires %s', (name) => {
    expect(() => readSettingsWith({ [name]: '' })).toThrow(`${name} is not set.`);
  });

  test.each([
    ['DATABASE_URL', 'mysql://localhost/handfast'],
    ['PUBLIC_URL', 'http://sign.example.org'],
    ['PUBLIC_URL', 'https://example.org/handfast'],
    ['SMTP_URL', 'mail.example.org'],
    ['MAIL_FROM', 'Handfast'],
    ['SECRET', 'short'],
    ['SEAL_KEY_FILE', deployment.sealFiles.SEAL_CERT_FILE],
    ['SEAL_CERT_FILE', 'missing.pem'],
    ['PORT', 'http'],
    ['TRUST_PROXY', 'true'],
    ['SMS_COUNTRIES', 'France'],
    ['SMS_COUNTRIES', 'FR,UK'],
  ])('refuses %s=%s with one line that names the setting', (name, value) => {
    expect(() => readSettingsWith({ [name]: value })).toThrow(new RegExp(`^${name} must .*$`));
  });

  test('refuses a certificate that does not match the key', async () => {
    const { SEAL_CERT_FILE } = await ensureSealKey(join(deployment.tempDirectory, 'other-key'));
    expect(() => readSettingsWith({ SEAL_CERT_FILE })).toThrow('is not the certificate of the key');
  });
});

describe('the production server exits with code 1 and one line', () => {
  test.each([
    ['SECRET is missing', { SECRET: '' }, /^SECRET is not set\.\n$/],
    ['the port is in use', { PORT: new URL(deployment.inbox.url).port }, /^Cannot listen on .*PORT.*\n$/],
  ])('when %s', async (_name, env, expectedOutput) => {
    const server = await deployment.spawnServer({ env });
    expect(await server.exitCode).toBe(1);
    expect(server.getErrorOutput()).toMatch(expectedOutput);
  });

  test('when the database is unreachable', async () => {
    const server = await deployment.spawnServer({
      env: { DATABASE_URL: `postgres://user:hunter2@127.0.0.1:${await findFreePort()}/handfast` },
    });
    expect(await server.exitCode).toBe(1);
    expect(server.getErrorOutput()).toMatch(/^DATABASE_URL (?!.*hunter2).*\n$/);
  });
});
