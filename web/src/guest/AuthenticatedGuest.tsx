import type { CeremonyView } from '@handfast/core/api/ceremony-views';
import { stageOf } from '@handfast/core/ceremony/state';
import { getGuestErrorMessage } from '@handfast/core/lang/errors';
import { Refusal } from '@handfast/core/errors';
import { signing } from '@handfast/core/lang/signing';
import type { VNode } from 'preact';
import { useMemo, useState } from 'preact/hooks';

import { Button } from '../ui/Button';
import { Hero } from '../ui/Heading';
import { useLanguage } from '../ui/language';
import { Pending } from '../ui/Pending';
import { ConfirmStep } from './ConfirmStep';
import { Done } from './Done';
import { DrawStep } from './DrawStep';
import { createGuestClient } from './guest-client';
import { PasskeyStep } from './PasskeyStep';
import { Review } from './Review';
import type { StepProps } from './step-props';
import { StepHeader } from './StepHeader';
import { useAgreement } from './use-agreement';

interface Props extends StepProps {
  token: string;
  view: CeremonyView;
  onDisowned: () => void;
}

/** What a guest sees once their code and their eligibility have passed. */
export function AuthenticatedGuest({ token, view, onDisowned, ...step }: Props): VNode {
  const { flow, state } = step;
  const language = useLanguage();
  const messages = signing[language];
  const reader = useMemo(() => createGuestClient(token, flow), [token, flow]);
  const stage = stageOf(state);
  const { value: agreement, error, reload } = useAgreement(reader, view.agreementId, step);
  // The signature whose receipt the guest left in order to read the agreement.
  const [hiddenReceiptId, setHiddenReceiptId] = useState<string>();

  if (!agreement?.currentVersion) return <Pending error={error} onRetry={reload} />;
  if (state.receipt && state.receipt.signatureId !== hiddenReceiptId) {
    return (
      <Done
        reader={reader}
        agreement={agreement}
        receipt={state.receipt}
        wasAlreadySigned={state.wasAlreadySigned}
        onRead={() => setHiddenReceiptId(state.receipt?.signatureId)}
      />
    );
  }
  if (stage === 'review' || stage === 'done') {
    return (
      <Review
        {...step}
        key={agreement.currentVersion.id}
        reader={reader}
        agreement={agreement}
        version={agreement.currentVersion}
        reloadAgreement={reload}
        onDisowned={onDisowned}
        onReceipt={() => setHiddenReceiptId(undefined)}
      />
    );
  }
  if (view.blocked) {
    return (
      <>
        <Hero
          icon="alert-circle"
          tone="warning"
          title={messages.blockedTitle}
          text={getGuestErrorMessage(new Refusal(view.blocked), language)}
        />
        <div class="actions">
          <Button onPress={flow.backToReview}>{messages.backToAgreement}</Button>
        </div>
      </>
    );
  }
  return (
    <>
      <StepHeader {...step} />
      {stage === 'passkey' && <PasskeyStep {...step} />}
      {stage === 'drawn' && <DrawStep {...step} view={view} />}
      {stage === 'confirm' && <ConfirmStep {...step} view={view} agreement={agreement} />}
    </>
  );
}
