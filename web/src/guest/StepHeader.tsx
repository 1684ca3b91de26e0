import { getStepProgress } from '@handfast/core/ceremony/state';
import { shortHash } from '@handfast/core/evidence/format-hash';
import { review } from '@handfast/core/lang/review';
import { signing } from '@handfast/core/lang/signing';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon } from '../ui/Icon';
import { useWords } from '../ui/language';
import type { StepProps } from './step-props';

export function StepHeader({ flow, state }: StepProps): VNode {
  const messages = useWords(signing);
  const { version } = useWords(review);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { stepNumber, stepCount } = getStepProgress(state, flow.surface);
  const { reviewed } = state;
  return (
    <div class="stack">
      <div class="step-header">
        <button
          class="round"
          aria-label={messages.cancel}
          disabled={state.busy}
          onClick={() => setSheetOpen(true)}
        >
          <Icon name="close" />
        </button>
        <strong>{messages.step(stepNumber, stepCount)}</strong>
      </div>
      <div class="bars">
        {Array.from({ length: stepCount }, (_, index) => (
          <span class={index + 1 === stepNumber ? 'primary' : index < stepNumber ? 'success' : ''} />
        ))}
      </div>
      {reviewed && (
        <p class="hint centred">
          <bdi>{reviewed.title}</bdi> · {version(reviewed.number)} ·{' '}
          <span class="mono">{shortHash(reviewed.sha256)}</span>
        </p>
      )}
      {isSheetOpen && (
        <ConfirmSheet
          title={messages.cancelTitle}
          text={messages.cancelText}
          confirm={messages.cancelConfirm}
          dismiss={messages.cancelKeep}
          onConfirm={flow.cancel}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </div>
  );
}
