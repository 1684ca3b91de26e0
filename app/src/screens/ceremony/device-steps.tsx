import type { CeremonyView } from '@handfast/core/api/ceremony-views';
import { passkeySkipNote } from '@handfast/core/ceremony/summary';
import { signing } from '@handfast/core/lang/signing';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Hero } from '@/components/states';
import { Text } from '@/components/text';
import { useLanguage, useWords } from '@/contexts/preferences';
import { ceremonyWords } from '@/lang/ceremony';
import type { Ceremony } from '@/queries/ceremony';
import { StepScreen } from './step-screen';

export function Aside({ text }: { text: string | null | false }): ReactNode {
  return text ? (
    <Text variant="caption" color="muted" center>
      {text}
    </Text>
  ) : null;
}

/** Once the passkey has failed, a browser may go on without it. A phone must remove it from the account. */
export function PasskeyStep({ flow, state }: Ceremony): ReactNode {
  const words = { ...useWords(signing), ...useWords(ceremonyWords) };
  const [failed, setFailed] = useState(false);
  const inBrowser = flow.surface === 'web';
  const wayOut = inBrowser
    ? { label: words.skipPasskey, onPress: flow.skipPasskey }
    : { label: words.lostPasskey, onPress: () => router.dismissTo('/account') };
  return (
    <StepScreen
      flow={flow}
      state={state}
      action={{ label: words.usePasskey, onPress: async () => setFailed(!(await flow.presentPasskey())) }}
      alternative={failed && <Button kind="plain" {...wayOut} />}
    >
      <Hero icon="key" title={words.passkeyTitle} message={words.passkeyText} />
      <Aside text={failed && inBrowser && words.skipPasskeyNote} />
    </StepScreen>
  );
}

export function UnlockStep({ flow, state, view }: Ceremony & { view: CeremonyView }): ReactNode {
  const language = useLanguage();
  const words = ceremonyWords[language];
  return (
    <StepScreen flow={flow} state={state} action={{ label: words.unlock, onPress: flow.unlock }}>
      <Hero icon="finger-print" title={words.unlockTitle} message={words.unlockText} />
      <Aside text={passkeySkipNote(view, language)} />
    </StepScreen>
  );
}
