import type { CeremonyView } from '@handfast/core/api/ceremony-views';
import { listSteps } from '@handfast/core/ceremony/state';
import { signing } from '@handfast/core/lang/signing';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/button';
import { Hero } from '@/components/states';
import { useWords } from '@/contexts/preferences';
import { ceremonyWords } from '@/lang/ceremony';
import type { CeremonyProps } from '@/queries/ceremony';
import { FactorList } from './factor-list';
import { StepHint } from './step-hint';
import { StepScreen } from './step-screen';

function FactorChecklist({ view: { factors, skips, surface } }: { view: CeremonyView }): ReactNode {
  return <FactorList factors={factors} skips={skips} expectedSteps={listSteps(surface)} />;
}

/** After a failed attempt, surface `web` can skip the passkey. Surface `app` must remove it from the account. */
export function PasskeyStep({ flow, state, view }: CeremonyProps & { view: CeremonyView }): ReactNode {
  const messages = { ...useWords(signing), ...useWords(ceremonyWords) };
  const [hasFailed, setFailed] = useState(false);
  const isBrowser = flow.surface === 'web';
  const fallbackAction = isBrowser
    ? { label: messages.skipPasskey, onPress: flow.skipPasskey }
    : { label: messages.lostPasskey, onPress: () => router.dismissTo('/account') };
  return (
    <StepScreen
      flow={flow}
      state={state}
      action={{ label: messages.usePasskey, onPress: async () => setFailed(!(await flow.presentPasskey())) }}
      secondaryAction={hasFailed && <Button kind="plain" {...fallbackAction} />}
    >
      <Hero icon="key" title={messages.passkeyTitle} message={messages.passkeyText} />
      {/* On iOS, react-native-passkeys rejects without a prompt if the app cannot use biometrics. */}
      <StepHint text={hasFailed && Platform.OS === 'ios' && messages.passkeyNeedsBiometrics} />
      <FactorChecklist view={view} />
      <StepHint text={hasFailed && isBrowser && messages.skipPasskeyNote} />
    </StepScreen>
  );
}

export function UnlockStep({ flow, state, view }: CeremonyProps & { view: CeremonyView }): ReactNode {
  const messages = useWords(ceremonyWords);
  return (
    <StepScreen flow={flow} state={state} action={{ label: messages.unlock, onPress: flow.unlock }}>
      <Hero icon="finger-print" title={messages.unlockTitle} message={messages.unlockText} />
      <FactorChecklist view={view} />
    </StepScreen>
  );
}
