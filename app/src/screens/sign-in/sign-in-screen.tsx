import type { ReactNode } from 'react';
import { BackButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { Hero } from '@/components/states';
import { useLanguage, useWords } from '@/contexts/preferences';
import { useSession } from '@/contexts/session';
import { signInWords } from '@/lang/sign-in';
import { Onward } from '@/navigation/signed-in-only';
import { EligibilityScreen } from '../eligibility/eligibility-screen';
import { CodeEntry } from './code-entry';
import { EmailStep } from './email-step';
import { useAwaitedCode } from './use-awaited-code';

function SignIn(): ReactNode {
  const words = useWords(signInWords);
  const language = useLanguage();
  const { api, start } = useSession();
  const [awaited, setAwaited] = useAwaitedCode();

  async function send(email: string): Promise<void> {
    setAwaited({ email, ...(await api.requestSignInCode({ email, language })) });
  }
  if (!awaited) return <EmailStep send={send} />;

  const { email, expiresAt } = awaited;
  async function check(code: string): Promise<void> {
    await start(await api.signIn({ email, code, language }));
    setAwaited(null);
  }
  return (
    <Screen leading={<BackButton onPress={() => setAwaited(null)} />}>
      <Hero icon="mail-unread" level={1} title={words.enterCode} message={words.sentTo(email)} />
      <CodeEntry expiresAt={expiresAt} check={check} resend={() => send(email)} />
    </Screen>
  );
}

export function SignInScreen(): ReactNode {
  const { account } = useSession();
  if (!account) return <SignIn />;
  return account.user.eligibilityConfirmedAt ? <Onward /> : <EligibilityScreen />;
}
