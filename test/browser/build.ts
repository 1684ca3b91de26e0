import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from '@handfast/dev/stack/expo';
import { buildWeb } from '@handfast/web/build';

/** Builds the guest pages and the app's dev entry once. If TEST_BUILD names a directory, an app build in it is reused. */
export default async function buildTestBundles() {
  const reusedDirectory = process.env.TEST_BUILD;
  const directory = (process.env.TEST_BUILD =
    reusedDirectory ?? (await mkdtemp(join(tmpdir(), 'handfast-build-'))));
  await mkdir(directory, { recursive: true });
  await buildWeb(join(directory, 'web'));
  if (!existsSync(join(directory, 'app'))) {
    const expo = runExpo(
      [
        'export',
        '--platform',
        'web',
        '--no-minify',
        '--max-workers',
        String(availableParallelism()),
        '--output-dir',
        join(directory, 'app'),
      ],
      { EXPO_PUBLIC_API_URL: '/api' },
    );
    expo.stdout?.resume();
    const [exitCode] = await once(expo, 'exit');
    if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}.`);
  }
  return async () => void (reusedDirectory || (await rm(directory, { recursive: true })));
}
