import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT_DIRECTORY } from '@handfast/dev/stack/start';
import { describe, expect, test } from 'vitest';

// Reads the output of `npm run build` and `npm run build:phone -w app -- --no-bytecode`.

const BUNDLE_DIRECTORIES = [
  'server/dist',
  'web/dist',
  'app/dist',
  'app/phone/dist/_expo/static/js/ios',
  'app/phone/dist/_expo/static/js/android',
];

/** A string literal from each part of dev/. Minification keeps string literals. */
const DEV_MARKERS = [
  ['dev/app/test-logins.tsx', 'Test logins'],
  ['dev/app/unlock-prompt.tsx', 'Device unlock (stand-in)'],
  ['dev/inbox/mailbox.ts', 'matched no message sent to'],
  ['dev/memory-api/store.ts', 'handfast.test'],
  ['dev/samples/seed.ts', 'marta@example.org'],
  ['dev/scenarios/users.ts', '1988-04-12'],
  ['dev/stack/start.ts', 'for development only'],
];

function readScripts(directory: string): string {
  const paths = readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' });
  return paths
    .filter((path) => path.endsWith('.js'))
    .map((path) => readFileSync(join(ROOT_DIRECTORY, directory, path), 'utf8'))
    .join('\n');
}

test.each(DEV_MARKERS)('%s contains its marker', (sourceFile, marker) => {
  expect(readFileSync(join(ROOT_DIRECTORY, sourceFile), 'utf8')).toContain(marker);
});

describe.each(BUNDLE_DIRECTORIES)('%s', (directory) => {
  const scripts = readScripts(directory);

  test('contains product code', () => {
    expect(scripts.includes('Signature too short')).toBe(true);
  });

  test('contains no marker from dev/', () => {
    expect(DEV_MARKERS.filter(([, marker]) => scripts.includes(marker))).toEqual([]);
  });
});
