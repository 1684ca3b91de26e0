import { extendStroke, PAD, padPoint, type Point, type Stroke } from './drawing';

/** The pen is down while its stroke has points. */
export interface Pen {
  at: Point;
  stroke: Stroke;
}

export const RESTING_PEN: Pen = { at: [PAD.width / 6, PAD.height / 2], stroke: [] };

const STEP = 10;
const MOVES: Record<string, Point> = {
  ArrowLeft: [-STEP, 0],
  ArrowRight: [STEP, 0],
  ArrowUp: [0, -STEP],
  ArrowDown: [0, STEP],
};

/** Arrows move the pen, and Space or Enter lowers and lifts it. Null for any other key. */
export function pressKey({ at, stroke }: Pen, key: string): Pen | null {
  if (key === ' ' || key === 'Enter') return { at, stroke: stroke.length ? [] : [at] };
  const move = MOVES[key];
  if (!move) return null;
  const next = padPoint(at[0] + move[0], at[1] + move[1]);
  return { at: next, stroke: stroke.length ? extendStroke(stroke, next) : stroke };
}
