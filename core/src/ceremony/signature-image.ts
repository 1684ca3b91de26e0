import { buildCurves, PAD, type Curve, type Drawing, type Point } from './drawing';
import { encodeIndexedPng, MAX_ALPHA_LEVEL, type Deflate, type AlphaBitmap } from './png-encoder';

/** About two pixels per point of a phone's pad, and more than the PDF prints. */
const PIXELS_PER_UNIT = 1.5;
const MARGIN = 12;
const RADIUS = (PAD.penWidth * PIXELS_PER_UNIT) / 2;

/** Presses the round nib once. A pixel on its rim takes ink as far as it is covered. */
function drawDot({ width, ink }: AlphaBitmap, x: number, y: number): void {
  for (let row = Math.floor(y - RADIUS); row <= y + RADIUS + 1; row++) {
    for (let column = Math.floor(x - RADIUS); column <= x + RADIUS + 1; column++) {
      const cover = Math.min(1, RADIUS + 0.5 - Math.sqrt((column - x) ** 2 + (row - y) ** 2));
      const index = row * width + column;
      if (cover > 0) ink[index] = Math.max(ink[index] ?? 0, Math.round(cover * MAX_ALPHA_LEVEL));
    }
  }
}

function drawCurve(image: AlphaBitmap, { from, control, to }: Curve): void {
  const reach = ([x, y]: Point): number => Math.hypot(x - control[0], y - control[1]);
  const along = (t: number, axis: 0 | 1): number =>
    (1 - t) ** 2 * from[axis] + 2 * t * (1 - t) * control[axis] + t ** 2 * to[axis];
  const dabs = Math.ceil(reach(from) + reach(to)) || 1;
  for (let step = 0; step <= dabs; step++) drawDot(image, along(step / dabs, 0), along(step / dabs, 1));
}

function measureExtent(drawing: Drawing, axis: 0 | 1): { start: number; pixels: number } {
  const values = drawing.flat().map((point) => point[axis]);
  const start = values.reduce((a, b) => Math.min(a, b)) - MARGIN;
  const end = values.reduce((a, b) => Math.max(a, b)) + MARGIN;
  return { start, pixels: Math.ceil((end - start) * PIXELS_PER_UNIT) };
}

/**
 * A drawing as a base64 PNG, cropped to its ink. It is painted from the strokes and never read back from the
 * screen, so neither the theme, the pixel ratio nor a browser that scrambles canvases can change it.
 */
export async function signaturePng(drawing: Drawing, deflate: Deflate): Promise<string> {
  const [across, down] = [measureExtent(drawing, 0), measureExtent(drawing, 1)];
  const image = {
    width: across.pixels,
    height: down.pixels,
    ink: new Uint8Array(across.pixels * down.pixels),
  };
  const toPixels = ([x, y]: Point): Point => [
    (x - across.start) * PIXELS_PER_UNIT,
    (y - down.start) * PIXELS_PER_UNIT,
  ];
  for (const curve of drawing.flatMap((stroke) => buildCurves(stroke.map(toPixels)))) drawCurve(image, curve);
  return btoa(
    Array.from(await encodeIndexedPng(image, deflate), (byte) => String.fromCharCode(byte)).join(''),
  );
}
