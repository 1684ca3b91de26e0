import { review } from '@handfast/core/lang/review';
import type { ComponentChildren, VNode } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { Button } from '../ui/Button';
import { useWords } from '../ui/language';
import { Notice } from '../ui/Notice';

interface Props {
  end: string;
  intact: boolean;
  busy: boolean;
  errorMessage: string | null;
  onSign: () => unknown;
  children: ComponentChildren;
}

/** Renders the end marker, and enables Sign once the marker has been scrolled into view or focused. */
export function SignBar({ end, intact, busy, errorMessage, onSign, children }: Props): VNode {
  const messages = useWords(review);
  const markerRef = useRef<HTMLParagraphElement>(null);
  const barRef = useRef<HTMLDivElement>(null);
  const [progress, setProgress] = useState(0);
  const hasReachedEnd = progress >= 1;

  useEffect(() => {
    // Uses the marker's top edge, so that rounding on a zoomed page cannot make the end unreachable.
    function updateProgress(): void {
      if (!markerRef.current || !barRef.current) return;
      const visibleBottom = Math.min(innerHeight, barRef.current.getBoundingClientRect().top);
      const currentProgress =
        (scrollY + visibleBottom) / (scrollY + markerRef.current.getBoundingClientRect().top);
      setProgress((previous) => (previous >= 1 ? previous : currentProgress));
    }
    const resizeObserver = new ResizeObserver(updateProgress);
    resizeObserver.observe(document.body);
    addEventListener('scroll', updateProgress);
    addEventListener('resize', updateProgress);
    return () => {
      resizeObserver.disconnect();
      removeEventListener('scroll', updateProgress);
      removeEventListener('resize', updateProgress);
    };
  }, []);

  return (
    <>
      <p ref={markerRef} class="end hint" tabIndex={0} onFocus={() => setProgress(1)}>
        {end}
      </p>
      <div ref={barRef} class="actions">
        <div class="read" style={{ '--share': `${progress * 100}%` }} />
        <Notice text={errorMessage} />
        <p class="hint centred" role="status">
          {intact && (hasReachedEnd ? messages.readyToSign : messages.scrollToSign)}
        </p>
        <Button disabled={!hasReachedEnd || !intact} busy={busy} onPress={onSign}>
          {messages.sign}
        </Button>
        {children}
      </div>
    </>
  );
}
