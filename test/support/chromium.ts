import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // These start extra renderers for every browser context, at about a second of CPU time each test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // The switch replaces Playwright's own list, so those that affect input or use the network are repeated.
  'PaintHolding',
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

/** Playwright's launch options for the installed Chromium. */
export function getChromiumLaunchOptions(args: string[] = []): { executablePath: string; args: string[] } {
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    (process.env.PATH ?? '').split(delimiter).map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: [`--disable-features=${DISABLED_FEATURES.join(',')}`, ...args] };
}
