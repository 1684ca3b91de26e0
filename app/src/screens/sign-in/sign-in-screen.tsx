import { useState, type ReactNode } from 'react';
import { BackButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { Hero } from '@/components/states';
import { useLanguage, useWords } from '@/contexts/preferences';
import { useSession } from '@/contexts/session';
import { signInWords } from '@/lang/sign-in';
import { RedirectAfterSignIn } from '@/navigation/signed-in-only';
import { useAndroidBack } from '@/navigation/use-android-back';
import { useSendSignInCode } from '@/queries/sign-in-code';
import { EligibilityScreen } from '../eligibility/eligibility-screen';
import { CodeEntry } from './code-entry';
import { EmailStep } from './email-step';
import { useAwaitedCode } from './use-awaited-code';

interface CodeStepProps {
  email: string;
  onBack(): void;
  children: ReactNode;
}

function CodeStep({ email, onBack, children }: CodeStepProps): ReactNode {
  const messages = useWords(signInWords);
  useAndroidBack(onBack);
  return (
    <Screen leading={<BackButton onPress={onBack} />}>
      <Hero icon="mail-unread" level={1} title={messages.enterCode} message={messages.sentTo(email)} />
      {children}
    </Screen>
  );
}

function SignInSteps(): ReactNode {
  const language = useLanguage();
  const { api, startSession } = useSession();
  const sendSignInCode = useSendSignInCode();
  const [pendingCode, setPendingCode] = useAwaitedCode();
  const [previousEmail, setPreviousEmail] = useState('');

  async function requestCode(email: string): Promise<void> {
    setPendingCode({ email, expiresAt: await sendSignInCode(email) });
  }
  if (!pendingCode) return <EmailStep initialEmail={previousEmail} requestCode={requestCode} />;

  const { email, expiresAt } = pendingCode;
  async function verifyCode(code: string): Promise<void> {
    await startSession(await api.signIn({ email, code, language }));
    setPendingCode(null);
  }
  function editEmail(): void {
    setPreviousEmail(email);
    setPendingCode(null);
  }
  return (
    <CodeStep email={email} onBack={editEmail}>
      <CodeEntry expiresAt={expiresAt} check={verifyCode} resend={() => requestCode(email)} />
    </CodeStep>
  );
}

export function SignInScreen(): ReactNode {
  const { account } = useSession();
  if (!account) return <SignInSteps />;
  return account.user.eligibilityConfirmedAt ? <RedirectAfterSignIn /> : <EligibilityScreen />;
}
