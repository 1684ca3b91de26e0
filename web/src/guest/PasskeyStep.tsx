import { signing } from '@handfast/core/lang/signing';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../ui/Button';
import { Hero } from '../ui/Heading';
import { useWords } from '../ui/language';
import { Notice } from '../ui/Notice';
import type { StepProps } from './step-props';

/** Offers to skip the passkey only after an attempt has failed, or if the browser has no WebAuthn. */
export function PasskeyStep({ flow, state, errorMessage }: StepProps): VNode {
  const messages = useWords(signing);
  const [hasFailed, setFailed] = useState(!window.PublicKeyCredential);
  return (
    <>
      <Hero icon="key" title={messages.passkeyTitle} text={messages.passkeyText} />
      <Notice text={errorMessage} />
      {hasFailed && <p class="hint centred">{messages.skipPasskeyNote}</p>}
      <div class="actions">
        <Button busy={state.busy} onPress={async () => setFailed(!(await flow.presentPasskey()))}>
          {messages.usePasskey}
        </Button>
        {hasFailed && (
          <Button look="plain" onPress={flow.skipPasskey}>
            {messages.skipPasskey}
          </Button>
        )}
      </div>
    </>
  );
}
