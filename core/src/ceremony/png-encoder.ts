import { PAPER } from '../palette';

export const MAX_ALPHA_LEVEL = 15;

/** One byte a pixel, row by row, from 0 for bare paper to `MAX_ALPHA_LEVEL`. */
export interface AlphaBitmap {
  width: number;
  height: number;
  ink: Uint8Array;
}

/** Compresses to the zlib format. It is handed in because browsers have one built in, and phones do not. */
export type Deflate = (bytes: Uint8Array<ArrayBuffer>) => Uint8Array | Promise<Uint8Array>;

const EIGHT_BIT_INDEXED = [8, 3, 0, 0, 0];

function encodeLatin1(text: string): number[] {
  return [...text].map((character) => character.charCodeAt(0));
}

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function encodeChunk(type: string, data: number[]): number[] {
  const content = encodeLatin1(type).concat(data);
  let crc = ~0;
  for (const byte of content) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  }
  return encodeUint32(data.length).concat(content, encodeUint32(~crc));
}

/** The bytes of a PNG whose palette is the ink's colour at each strength, on a transparent ground. */
export async function encodeIndexedPng(
  { width, height, ink }: AlphaBitmap,
  deflate: Deflate,
): Promise<number[]> {
  // Each row starts with its filter, and 0 is none.
  const rows = new Uint8Array((width + 1) * height);
  for (let row = 0; row < height; row++) {
    rows.set(ink.subarray(row * width, (row + 1) * width), row * (width + 1) + 1);
  }
  const colour = encodeUint32(parseInt(PAPER.ink.slice(1), 16)).slice(1);
  const opacities = Array.from(
    { length: MAX_ALPHA_LEVEL + 1 },
    (_, strength) => (strength * 255) / MAX_ALPHA_LEVEL,
  );
  return encodeLatin1('\x89PNG\r\n\x1a\n').concat(
    encodeChunk('IHDR', [...encodeUint32(width), ...encodeUint32(height), ...EIGHT_BIT_INDEXED]),
    encodeChunk(
      'PLTE',
      opacities.flatMap((opacity) => (opacity ? colour : [255, 255, 255])),
    ),
    encodeChunk('tRNS', opacities),
    encodeChunk('IDAT', Array.from(await deflate(rows))),
    encodeChunk('IEND', []),
  );
}
