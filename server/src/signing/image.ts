import { refuse } from '@handfast/core/errors';
import { LIMITS } from '@handfast/core/limits';
import sharp from 'sharp';

const field = 'drawnImagePng';
/** A pixel is ink if, composited on white, it is darker than white by more than this, out of 255. */
const MIN_INK_DARKNESS = 55;
const MIN_INK_PIXEL_COUNT = 20;
/** A browser that blocks canvas reading gives noise or one flat colour, either of which is mostly "ink". */
const MAX_INK_RATIO = 0.6;

// Each image is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);

const refuseInvalidImage = (): never => refuse('image_invalid', { field });

function countInkPixels(rgbaBytes: Buffer): number {
  let inkPixelCount = 0;
  for (let offset = 0; offset < rgbaBytes.length; offset += 4) {
    // The green channel approximates luminance.
    const green = rgbaBytes[offset + 1] as number;
    const alpha = rgbaBytes[offset + 3] as number;
    if ((255 - green) * alpha > MIN_INK_DARKNESS * 255) inkPixelCount++;
  }
  return inkPixelCount;
}

/** Decodes the whole image, so that what is stored can always be printed, and shows a mark. */
export async function decodeSignatureImage(base64: string): Promise<Buffer> {
  const png = Buffer.from(base64.replace(/^data:image\/png;base64,/, ''), 'base64');
  if (png.length > LIMITS.imageBytes) refuse('image_too_large', { field, limit: LIMITS.imageBytes });
  // Checked here so that sharp never hands the bytes to another format's decoder.
  if (png.toString('latin1', 0, 8) !== '\x89PNG\r\n\x1a\n') refuseInvalidImage();

  const { width, height } = await sharp(png, { limitInputPixels: false })
    .metadata()
    .catch(refuseInvalidImage);
  if (Math.max(width, height) > LIMITS.imageSide)
    refuse('image_too_large', { field, limit: LIMITS.imageSide });
  const rgbaBytes = await sharp(png, { limitInputPixels: LIMITS.imageSide ** 2 })
    .ensureAlpha()
    .raw()
    .toBuffer()
    .catch(refuseInvalidImage);

  const inkPixelCount = countInkPixels(rgbaBytes);
  if (inkPixelCount < MIN_INK_PIXEL_COUNT || inkPixelCount === width * height)
    refuse('image_blank', { field });
  return inkPixelCount > width * height * MAX_INK_RATIO ? refuseInvalidImage() : png;
}
