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

/** Marks the end of the text, and offers Sign once that mark has been reached, by scrolling or by Tab. */
export function SignBar({ end, intact, busy, errorMessage, onSign, children }: Props): VNode {
  const t = useWords(review);
  const mark = useRef<HTMLParagraphElement>(null);
  const bar = useRef<HTMLDivElement>(null);
  const [share, setShare] = useState(0);
  const reached = share >= 1;

  useEffect(() => {
    // The mark's top edge counts, so that the rounding of a zoomed page can never leave the end out of reach.
    function measure(): void {
      if (!mark.current || !bar.current) return;
      const seenTo = Math.min(innerHeight, bar.current.getBoundingClientRect().top);
      const now = (scrollY + seenTo) / (scrollY + mark.current.getBoundingClientRect().top);
      setShare((before) => (before >= 1 ? before : now));
    }
    const resizes = new ResizeObserver(measure);
    resizes.observe(document.body);
    addEventListener('scroll', measure);
    addEventListener('resize', measure);
    return () => {
      resizes.disconnect();
      removeEventListener('scroll', measure);
      removeEventListener('resize', measure);
    };
  }, []);

  return (
    <>
      <p ref={mark} class="end hint" tabIndex={0} onFocus={() => setShare(1)}>
        {end}
      </p>
      <div ref={bar} class="actions">
        <div class="read" style={{ '--share': `${share * 100}%` }} />
        <Notice text={errorMessage} />
        <p class="hint centred" role="status">
          {intact && (reached ? t.readyToSign : t.scrollToSign)}
        </p>
        <Button disabled={!reached || !intact} busy={busy} onPress={onSign}>
          {t.sign}
        </Button>
        {children}
      </div>
    </>
  );
}
