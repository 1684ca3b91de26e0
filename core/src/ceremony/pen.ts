import { createObservable, type Observable } from '../observable';
import { extendStroke, PAD, padPoint, type Point, type Stroke } from './drawing';

interface PenState {
  /** The keyboard cursor. */
  cursor: Point;
  /** The stroke in progress. Empty while the pen is up. */
  stroke: Stroke;
}

export interface PenController extends Observable<PenState> {
  addPoint(point: Point): void;
  endStroke(): void;
  /** Arrow keys move the cursor; Space and Enter start or end a stroke. Returns false for any other `key`. */
  handleKey(key: string): boolean;
}

const INITIAL_PEN_STATE: PenState = { cursor: [PAD.width / 6, PAD.height / 2], stroke: [] };

const KEY_STEP = 10;
const KEY_OFFSETS: Record<string, Point> = {
  ArrowLeft: [-KEY_STEP, 0],
  ArrowRight: [KEY_STEP, 0],
  ArrowUp: [0, -KEY_STEP],
  ArrowDown: [0, KEY_STEP],
};

/** Holds the pen's state outside the view, because input events can arrive faster than renders. */
export function createPenController(onStrokeEnd: (stroke: Stroke) => void): PenController {
  const { getState, subscribe, updateState } = createObservable(INITIAL_PEN_STATE);

  function addPoint(point: Point): void {
    updateState({ stroke: extendStroke(getState().stroke, point) });
  }

  function endStroke(): void {
    const { stroke } = getState();
    if (stroke.length === 0) return;
    onStrokeEnd(stroke);
    updateState({ stroke: [] });
  }

  function handleKey(key: string): boolean {
    const { cursor, stroke } = getState();
    const isDown = stroke.length > 0;
    if (key === ' ' || key === 'Enter') {
      if (isDown) endStroke();
      else addPoint(cursor);
      return true;
    }
    const offset = KEY_OFFSETS[key];
    if (!offset) return false;
    const nextCursor = padPoint(cursor[0] + offset[0], cursor[1] + offset[1]);
    updateState({ cursor: nextCursor });
    if (isDown) addPoint(nextCursor);
    return true;
  }

  return { getState, subscribe, addPoint, endStroke, handleKey };
}
