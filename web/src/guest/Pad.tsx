import {
  countPoints,
  PAD,
  padPoint,
  strokePath,
  type Drawing,
  type Point,
  type Stroke,
} from '@handfast/core/ceremony/drawing';
import { createPenController } from '@handfast/core/ceremony/pen';
import { signing } from '@handfast/core/lang/signing';
import { LIMITS } from '@handfast/core/limits';
import type { VNode } from 'preact';
import { useLayoutEffect, useMemo, useRef, useState } from 'preact/hooks';
import { useWords } from '../ui/language';

interface Props {
  drawing: Drawing;
  name: string | null;
  onStroke: (stroke: Stroke) => void;
}

/** Measures the pad on every event, because it moves when the address bar hides or the device rotates. */
function getPadPoint({ clientX, clientY, currentTarget }: PointerEvent): Point {
  const { left, top, width } = (currentTarget as Element).getBoundingClientRect();
  return padPoint(clientX - left, clientY - top, width);
}

export function Pad({ drawing, name, onStroke }: Props): VNode {
  const messages = useWords(signing);
  const controller = useMemo(() => createPenController(onStroke), [onStroke]);
  const [{ cursor, stroke }, setPen] = useState(controller.getState);
  useLayoutEffect(() => controller.subscribe(setPen), [controller]);
  const activePointerId = useRef<number | null>(null);
  const completedPath = useMemo(() => drawing.map(strokePath).join(''), [drawing]);
  const isPenDown = stroke.length > 0;

  function handlePointerDown(event: PointerEvent): void {
    if (activePointerId.current !== null || event.button !== 0) return;
    activePointerId.current = event.pointerId;
    (event.currentTarget as Element).setPointerCapture(event.pointerId);
    controller.addPoint(getPadPoint(event));
  }

  function handlePointerMove(event: PointerEvent): void {
    if (event.pointerId === activePointerId.current) controller.addPoint(getPadPoint(event));
  }

  function handlePointerEnd(event: PointerEvent): void {
    if (event.pointerId !== activePointerId.current) return;
    activePointerId.current = null;
    controller.endStroke();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (controller.handleKey(event.key)) event.preventDefault();
  }

  return (
    <>
      <div
        class="pad"
        role="application"
        tabIndex={0}
        aria-label={messages.pad}
        aria-describedby="pad-keys"
        onPointerDown={handlePointerDown}
        onPointerMove={handlePointerMove}
        onPointerUp={handlePointerEnd}
        onPointerCancel={handlePointerEnd}
        onKeyDown={handleKeyDown}
        onBlur={controller.endStroke}
      >
        <p class="pad-name" dir="auto">
          {name}
        </p>
        <svg viewBox={`0 0 ${PAD.width} ${PAD.height}`} aria-hidden="true">
          <path d={completedPath} stroke-width={PAD.penWidth} />
          <path d={strokePath(stroke)} stroke-width={PAD.penWidth} />
          <circle cx={cursor[0]} cy={cursor[1]} r={isPenDown ? 3 : 8} stroke-width={isPenDown ? 6 : 2} />
        </svg>
      </div>
      <p id="pad-keys" class="hint centred">
        {messages.padKeys}
      </p>
      <p class="spoken" role="status">
        {isPenDown ? messages.penDown : messages.penUp}{' '}
        {countPoints([...drawing, stroke]) >= LIMITS.minStrokePoints && messages.longEnough}
      </p>
    </>
  );
}
