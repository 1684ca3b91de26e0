/** Every pad has this shape whatever its size on screen, so resizing or turning it keeps the ink in place. */
export const PAD = { width: 480, height: 300, penWidth: 3.5 } as const;

/** In the pad's own units. */
export type Point = readonly [x: number, y: number];
export type Stroke = readonly Point[];
export type Drawing = readonly Stroke[];

/** A quadratic Bézier curve. */
export interface Curve {
  from: Point;
  control: Point;
  to: Point;
}

function clampCoordinate(value: number, side: number): number {
  return Math.round(Math.min(Math.max(value, PAD.penWidth), side - PAD.penWidth) * 10) / 10;
}

/** From a place on a pad that is `shownWidth` wide. A finger that leaves the pad draws along its edge. */
export function padPoint(x: number, y: number, shownWidth: number = PAD.width): Point {
  const scale = PAD.width / shownWidth;
  return [clampCoordinate(x * scale, PAD.width), clampCoordinate(y * scale, PAD.height)];
}

/** A resting finger adds no points. */
export function extendStroke(stroke: Stroke, point: Point): Stroke {
  const last = stroke[stroke.length - 1];
  return last && Math.hypot(point[0] - last[0], point[1] - last[1]) < 1 ? stroke : [...stroke, point];
}

export function countPoints(drawing: Drawing): number {
  return drawing.reduce((count, stroke) => count + stroke.length, 0);
}

function midpoint(a: Point, b: Point = a): Point {
  return [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2];
}

/** Bends around each point from one midpoint to the next, which leaves no corners. */
export function buildCurves(stroke: Stroke): Curve[] {
  return stroke.map((control, index) => ({
    from: midpoint(control, stroke[index - 1]),
    control,
    to: midpoint(control, stroke[index + 1]),
  }));
}

/** SVG path data. The first tiny line makes a single tap show as a dot on every renderer. */
export function strokePath(stroke: Stroke): string {
  const curves = buildCurves(stroke).map(({ control, to }) => `Q${control} ${to.map((n) => n.toFixed(2))}`);
  return stroke.length ? `M${stroke[0]}h0.01${curves.join('')}` : '';
}
