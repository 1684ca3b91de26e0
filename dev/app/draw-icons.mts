// Draws the app's icons from the logo. Run `npm run icons -w dev/app` after a change to the logo or palette.
import { writeFile } from 'node:fs/promises';
import { LOGO, renderLogoSvg } from '@handfast/core/logo';
import { palette } from '@handfast/core/palette';
import sharp from 'sharp';

const ASSETS = new URL('../../app/assets/', import.meta.url);

const ICON_PIXELS = 1024;

async function writePng(fileName: string, svg: string): Promise<void> {
  await writeFile(new URL(fileName, ASSETS), await sharp(Buffer.from(svg)).png({ palette: true }).toBuffer());
}

await writePng('icon.png', renderLogoSvg(ICON_PIXELS, { cornerRadius: 0 }));
await writePng('mark.png', renderLogoSvg(ICON_PIXELS));
// Android shows only the middle two thirds of an adaptive icon.
await writePng(
  'adaptive-icon.png',
  renderLogoSvg(ICON_PIXELS, { background: 'none', margin: LOGO.size / 4 }),
);

// Expo reads app.config.ts without a bundler, so it cannot import the palette itself.
const colors = { brand: LOGO.background, light: palette.light.background, dark: palette.dark.background };
await writeFile(new URL('colors.json', ASSETS), `${JSON.stringify(colors, null, 2)}\n`);
