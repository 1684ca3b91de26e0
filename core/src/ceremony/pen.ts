import { extendStroke, PAD, padPoint, type Point, type Stroke } from './drawing';

interface PenState {
  /** The keyboard cursor. */
  cursor: Point;
  /** The stroke in progress. Empty while the pen is up. */
  stroke: Stroke;
}

export interface PenController {
  getState(): PenState;
  subscribe(listener: (state: PenState) => void): () => void;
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
  let state = INITIAL_PEN_STATE;
  const listeners = new Set<(state: PenState) => void>();

  function updateState(change: Partial<PenState>): void {
    state = { ...state, ...change };
    listeners.forEach((listener) => listener(state));
  }

  function addPoint(point: Point): void {
    updateState({ stroke: extendStroke(state.stroke, point) });
  }

  function endStroke(): void {
    if (state.stroke.length === 0) return;
    onStrokeEnd(state.stroke);
    updateState({ stroke: [] });
  }

  function handleKey(key: string): boolean {
    const isDown = state.stroke.length > 0;
    if (key === ' ' || key === 'Enter') {
      if (isDown) endStroke();
      else addPoint(state.cursor);
      return true;
    }
    const offset = KEY_OFFSETS[key];
    if (!offset) return false;
    updateState({ cursor: padPoint(state.cursor[0] + offset[0], state.cursor[1] + offset[1]) });
    if (isDown) addPoint(state.cursor);
    return true;
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    addPoint,
    endStroke,
    handleKey,
  };
}
