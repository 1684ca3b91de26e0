import { refuse } from '@handfast/core/errors';
import { LIMITS } from '@handfast/core/limits';
import sharp from 'sharp';

const field = 'drawnImagePng';
/** On white paper, a grey level below this is ink. */
const INK_LEVEL = 200;
const LEAST_INK_PIXELS = 20;
/** A browser that blocks canvas reading gives noise or one flat colour, either of which is mostly "ink". */
const MOST_INK_SHARE = 0.6;

const invalid = (): never => refuse('image_invalid', { field });

/** Decodes the whole image, so that what is stored can always be printed, and shows a mark. */
export async function readSignatureImage(base64: string): Promise<Buffer> {
  const png = Buffer.from(base64.replace(/^data:image\/png;base64,/, ''), 'base64');
  if (png.length > LIMITS.imageBytes) refuse('image_too_large', { field, limit: LIMITS.imageBytes });
  // Checked here so that sharp never hands the bytes to another format's decoder.
  if (png.toString('latin1', 0, 8) !== '\x89PNG\r\n\x1a\n') invalid();

  const { width, height } = await sharp(png, { limitInputPixels: false }).metadata().catch(invalid);
  if (Math.max(width, height) > LIMITS.imageSide)
    refuse('image_too_large', { field, limit: LIMITS.imageSide });
  const pixels = await sharp(png, { limitInputPixels: LIMITS.imageSide ** 2 })
    .flatten({ background: 'white' })
    .toColourspace('b-w')
    .raw()
    .toBuffer()
    .catch(invalid);

  let ink = 0;
  for (let index = 0; index < pixels.length; index++) if ((pixels[index] as number) < INK_LEVEL) ink++;
  if (ink < LEAST_INK_PIXELS || ink === pixels.length) refuse('image_blank', { field });
  return ink > pixels.length * MOST_INK_SHARE ? invalid() : png;
}
