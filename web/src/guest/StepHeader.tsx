import { progressOf } from '@handfast/core/ceremony/state';
import { shortHash } from '@handfast/core/evidence/show-hash';
import { review } from '@handfast/core/lang/review';
import { signing } from '@handfast/core/lang/signing';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon } from '../ui/Icon';
import { useWords } from '../ui/language';
import type { StepProps } from './step-props';

export function StepHeader({ flow, state }: StepProps): VNode {
  const t = useWords(signing);
  const { version } = useWords(review);
  const [asking, setAsking] = useState(false);
  const { number, bars } = progressOf(state, flow.surface);
  const { reviewed } = state;
  return (
    <div class="stack">
      <div class="step-header">
        <button class="round" aria-label={t.cancel} disabled={state.busy} onClick={() => setAsking(true)}>
          <Icon name="close" />
        </button>
        <strong>{t.step(number, bars.length)}</strong>
      </div>
      <div class="bars">
        {bars.map((tone) => (
          <span class={tone ?? ''} />
        ))}
      </div>
      {reviewed && (
        <p class="hint centred">
          <bdi>{reviewed.title}</bdi> · {version(reviewed.number)} ·{' '}
          <span class="mono">{shortHash(reviewed.sha256)}</span>
        </p>
      )}
      {asking && (
        <ConfirmSheet
          title={t.cancelTitle}
          text={t.cancelText}
          confirm={t.cancelConfirm}
          dismiss={t.cancelKeep}
          onConfirm={flow.cancel}
          onClose={() => setAsking(false)}
        />
      )}
    </div>
  );
}
