// Draws the app's icons from the mark. Run `npm run icons -w dev/app` after a change to core/src/palette.ts.
import { writeFile } from 'node:fs/promises';
import { MARK, palette } from '@handfast/core/palette';
import sharp from 'sharp';

const ASSETS = new URL('../../app/assets/', import.meta.url);

const strokes = [MARK.posts, MARK.stroke]
  .map(({ path, color, width }) => `<path d="${path}" stroke="${color}" stroke-width="${width}"/>`)
  .join('');

function ground(radius: number): string {
  return `<rect width="${MARK.size}" height="${MARK.size}" rx="${radius}" fill="${MARK.ground}"/>`;
}

async function draw(name: string, shapes: string, margin = 0): Promise<void> {
  const side = MARK.size + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" fill="none" stroke-linecap="round"
    viewBox="${-margin} ${-margin} ${side} ${side}">${shapes}</svg>`;
  await writeFile(new URL(name, ASSETS), await sharp(Buffer.from(svg)).png({ palette: true }).toBuffer());
}

await draw('icon.png', ground(0) + strokes);
await draw('mark.png', ground(MARK.cornerRadius) + strokes);
// Android shows only the middle two thirds of an adaptive icon.
await draw('adaptive-icon.png', strokes, MARK.size / 4);

// Expo reads app.config.ts without a bundler, so it cannot import the palette itself.
const colors = { brand: MARK.ground, light: palette.light.background, dark: palette.dark.background };
await writeFile(new URL('colors.json', ASSETS), `${JSON.stringify(colors, null, 2)}\n`);
