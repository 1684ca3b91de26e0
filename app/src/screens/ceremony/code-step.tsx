import { signing } from '@handfast/core/lang/signing';
import type { ReactNode } from 'react';
import { Hero } from '@/components/states';
import { useWords } from '@/contexts/preferences';
import { ceremonyWords } from '@/lang/ceremony';
import { throwOnStepError, type CeremonyProps } from '@/queries/ceremony';
import { CodeEntry } from '../sign-in/code-entry';
import { StepScreen } from './step-screen';

export function AwaitedCode({ flow, state: { code }, level }: CeremonyProps & { level?: number }): ReactNode {
  const words = useWords(signing);
  if (!code) return null;
  return (
    <>
      <Hero
        level={level}
        icon={code.channel === 'email' ? 'mail-unread' : 'chatbox-ellipses'}
        title={words.codeTitle}
        message={words.codeSentTo(code.maskedContact)}
      />
      <CodeEntry
        expiresAt={new Date(code.deadline).toISOString()}
        check={(typed) => throwOnStepError(flow, flow.enterCode(typed))}
        resend={() => throwOnStepError(flow, flow.sendCode())}
      />
    </>
  );
}

export function CodeStep(ceremony: CeremonyProps): ReactNode {
  return (
    <StepScreen {...ceremony}>
      <AwaitedCode {...ceremony} />
    </StepScreen>
  );
}

/** The code or the ceremony ran out while nothing happened. */
export function NewCodeStep({ flow, state }: CeremonyProps): ReactNode {
  const words = useWords(ceremonyWords);
  return (
    <StepScreen
      flow={flow}
      state={state}
      action={{ label: useWords(signing).newCode, onPress: flow.sendCode }}
    >
      <Hero
        icon="time"
        tone="warning"
        title={words.newCodeTitle}
        message={state.drawing.length ? words.drawingKept : undefined}
      />
    </StepScreen>
  );
}
