import { deflateSync } from 'node:zlib';
import { extendStroke, PAD, padPoint } from '@handfast/core/ceremony/drawing';
import { signaturePng } from '@handfast/core/ceremony/signature-image';
import { LIMITS } from '@handfast/core/limits';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';

async function decode(drawing) {
  const png = Buffer.from(await signaturePng(drawing, deflateSync), 'base64');
  const { data, info } = await sharp(png).raw().toBuffer({ resolveWithObject: true });
  const at = (x, y) => [...data.subarray((y * info.width + x) * 4).subarray(0, 4)];
  return { bytes: png.length, width: info.width, height: info.height, at };
}

test('a stroke is unbroken dark ink on a clear ground, cropped to its extent', async () => {
  const image = await decode([
    [
      [100, 50],
      [200, 50],
      [300, 50],
    ],
  ]);
  expect([image.width, image.height]).toEqual([336, 36]);
  for (let x = 18; x <= 318; x++) expect(image.at(x, 18)).toEqual([0x10, 0x26, 0x4a, 255]);
  expect(image.at(200, 10)[3]).toBe(0);
});

test.each([100, 400])('a scribble of %i points over the whole pad keeps to the limits', async (numRuns) => {
  const places = fc.sample(fc.noBias(fc.tuple(fc.nat(PAD.width + 200), fc.nat(PAD.height + 200))), {
    numRuns,
    seed: 1,
  });
  const image = await decode([places.map(([x, y]) => padPoint(x - 100, y - 100))]);
  expect(image.bytes).toBeLessThan(LIMITS.imageBytes);
  expect(Math.max(image.width, image.height)).toBeLessThan(LIMITS.imageSide);
});

test('a place is the same on a pad of any size, and a resting finger adds no points', () => {
  expect(padPoint(60, 30, 240)).toEqual(padPoint(240, 120, 960));
  expect(extendStroke([[10, 10]], [10.3, 10])).toHaveLength(1);
});
