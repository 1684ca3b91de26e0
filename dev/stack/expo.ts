import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT_DIRECTORY } from './start';

/** Runs Expo's command line on the dev entry of the app, with no network and no prompts. */
export function runExpo(args: string[], env: Record<string, string>): ChildProcess {
  return spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    cwd: join(ROOT_DIRECTORY, 'dev/app'),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DEPENDENCY_VALIDATION: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  });
}
