import { MARK } from '@handfast/core/palette';
import sharp from 'sharp';

/** The same address in every e-mail, so that loading it tells us nothing about who did. */
export const MARK_PATH = '/mark.png';

let drawn: Promise<Buffer> | undefined;

/** Mail programs show no SVG. */
export function markPng(): Promise<Buffer> {
  const { size, cornerRadius, ground, posts, stroke } = MARK;
  const paths = [posts, stroke].map(
    ({ path, color, width }) => `<path d="${path}" stroke="${color}" stroke-width="${width}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="108" height="108" viewBox="0 0 ${size} ${size}" fill="none" stroke-linecap="round">
    <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${ground}"/>${paths.join('')}</svg>`;
  return (drawn ??= sharp(Buffer.from(svg)).png().toBuffer());
}
