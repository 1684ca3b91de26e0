import {
  countPoints,
  extendStroke,
  PAD,
  padPoint,
  strokePath,
  type Drawing,
  type Point,
  type Stroke,
} from '@handfast/core/ceremony/drawing';
import { pressKey, RESTING_PEN, type Pen } from '@handfast/core/ceremony/keyboard-pen';
import { signing } from '@handfast/core/lang/signing';
import { LIMITS } from '@handfast/core/limits';
import type { VNode } from 'preact';
import { useMemo, useRef, useState } from 'preact/hooks';
import { useWords } from '../ui/language';

const BASELINE = PAD.height * 0.8;

/** The pad is measured at every event, as it moves when the address bar hides or the phone is turned. */
function placeOf({ clientX, clientY, currentTarget }: PointerEvent): Point {
  const { left, top, width } = (currentTarget as Element).getBoundingClientRect();
  return padPoint(clientX - left, clientY - top, width);
}

export function Pad({ drawing, onStroke }: { drawing: Drawing; onStroke: (stroke: Stroke) => void }): VNode {
  const t = useWords(signing);
  const [pen, setPen] = useState(RESTING_PEN);
  const finger = useRef<number | null>(null);
  const dried = useMemo(() => drawing.map(strokePath).join(''), [drawing]);
  const down = pen.stroke.length > 0;

  function move(next: Pen): void {
    if (down && !next.stroke.length) onStroke(pen.stroke);
    setPen(next);
  }

  function follow(event: PointerEvent): void {
    if (event.pointerId === finger.current)
      move({ ...pen, stroke: extendStroke(pen.stroke, placeOf(event)) });
  }

  function touch(event: PointerEvent): void {
    if (finger.current !== null || event.button !== 0) return;
    finger.current = event.pointerId;
    (event.currentTarget as Element).setPointerCapture(event.pointerId);
    follow(event);
  }

  function lift(event: PointerEvent): void {
    if (event.pointerId !== finger.current) return;
    finger.current = null;
    move({ ...pen, stroke: [] });
  }

  function press(event: KeyboardEvent): void {
    const next = pressKey(pen, event.key);
    if (!next) return;
    event.preventDefault();
    move(next);
  }

  return (
    <>
      <div
        class="pad"
        role="application"
        tabIndex={0}
        aria-label={t.pad}
        aria-describedby="pad-keys"
        onPointerDown={touch}
        onPointerMove={follow}
        onPointerUp={lift}
        onPointerCancel={lift}
        onKeyDown={press}
        onBlur={() => move({ ...pen, stroke: [] })}
      >
        <svg viewBox={`0 0 ${PAD.width} ${PAD.height}`} aria-hidden="true">
          <line x1={24} x2={PAD.width - 24} y1={BASELINE} y2={BASELINE} />
          <path d={dried} stroke-width={PAD.penWidth} />
          <path d={strokePath(pen.stroke)} stroke-width={PAD.penWidth} />
          <circle cx={pen.at[0]} cy={pen.at[1]} r={down ? 3 : 8} stroke-width={down ? 6 : 2} />
        </svg>
      </div>
      <p id="pad-keys" class="hint centred">
        {t.padKeys}
      </p>
      <p class="spoken" role="status">
        {down ? t.penDown : t.penUp}{' '}
        {countPoints([...drawing, pen.stroke]) >= LIMITS.minStrokePoints && t.longEnough}
      </p>
    </>
  );
}
