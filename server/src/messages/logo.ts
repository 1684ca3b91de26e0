import { renderLogoSvg } from '@handfast/core/logo';
import sharp from 'sharp';

/** The same address in every e-mail, so that loading it tells us nothing about who did. */
export const LOGO_PATH = '/mark.png';

let cachedPng: Promise<Buffer> | undefined;

/** Mail programs show no SVG. */
export function renderLogoPng(): Promise<Buffer> {
  return (cachedPng ??= sharp(Buffer.from(renderLogoSvg(108)))
    .png()
    .toBuffer());
}
