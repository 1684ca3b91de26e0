import { signing } from '@handfast/core/lang/signing';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../ui/Button';
import { Hero } from '../ui/Heading';
import { useWords } from '../ui/language';
import { Notice } from '../ui/Notice';
import type { StepProps } from './step-props';

/** Going on without the passkey is offered only once it has proved unusable. */
export function PasskeyStep({ flow, state, fault }: StepProps): VNode {
  const t = useWords(signing);
  const [failed, setFailed] = useState(!window.PublicKeyCredential);
  return (
    <>
      <Hero icon="key-outline" title={t.passkeyTitle} text={t.passkeyText} />
      <Notice text={fault} />
      {failed && <p class="hint centred">{t.skipPasskeyNote}</p>}
      <div class="actions">
        <Button busy={state.busy} onPress={async () => setFailed(!(await flow.presentPasskey()))}>
          {t.usePasskey}
        </Button>
        {failed && (
          <Button look="plain" onPress={flow.skipPasskey}>
            {t.skipPasskey}
          </Button>
        )}
      </div>
    </>
  );
}
