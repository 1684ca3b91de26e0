import type { PasskeyView } from '@handfast/core/api/views';
import { isRefusal } from '@handfast/core/errors';
import { LIMITS } from '@handfast/core/limits';
import { parseSingleLine } from '@handfast/core/text/normalize';
import { useState, type ReactNode } from 'react';
import { ConfirmPage } from '@/components/confirm-page';
import { Field } from '@/components/field';
import { Notice } from '@/components/notice';
import { useFieldErrors } from '@/components/use-field-errors';
import { useWords } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { passkeyWords } from '@/lang/passkeys';
import { usePasskeyChange } from '@/queries/passkeys';
import { ignoreRefusal } from '@/queries/ignore-refusal';
import { WithFreshCode } from './with-fresh-code';

export function RegisterPasskeyPage({ onDone }: { onDone(): void }): ReactNode {
  const words = useWords(passkeyWords);
  const { passkeys } = useServices();
  const [typed, setTyped] = useState(passkeys.deviceName() || words.thisDevice);
  const action = usePasskeyChange(async (api) => {
    // Read first: a label that the server refused would leave a passkey on the device that it does not know.
    const label = parseSingleLine(typed, 'label', LIMITS.passkeyLabel);
    await api.addPasskey({ label, credential: await passkeys.create(await api.beginPasskey()) });
  }, onDone);
  const errors = useFieldErrors(isRefusal(action.error) ? action.error : null, ['label']);
  return (
    <WithFreshCode action={action}>
      <ConfirmPage
        title={words.register}
        message={words.why}
        icon="key"
        confirm={words.create}
        action={{ ...action, error: errors.formError }}
      >
        <Field label={words.label} error={errors.byField.label} value={typed} onChangeText={setTyped} />
        {action.isError && !isRefusal(action.error) && (
          <Notice alert tone="warning" message={words.notMade} />
        )}
      </ConfirmPage>
    </WithFreshCode>
  );
}

export function RemovePasskeyPage({ passkey, onDone }: { passkey: PasskeyView; onDone(): void }): ReactNode {
  const words = useWords(passkeyWords);
  const action = usePasskeyChange(
    (api) => api.removePasskey({ passkeyId: passkey.id }).catch(ignoreRefusal('not_found')),
    onDone,
  );
  return (
    <WithFreshCode action={action}>
      <ConfirmPage {...words.removal(passkey.label)} danger action={action} />
    </WithFreshCode>
  );
}
