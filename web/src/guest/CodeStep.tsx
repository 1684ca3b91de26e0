import { isTransient } from '@handfast/core/api/transient';
import { parseCodeInput } from '@handfast/core/ceremony/code-input';
import type { CeremonyState } from '@handfast/core/ceremony/state';
import { needsNewCode } from '@handfast/core/ceremony/describe-ceremony';
import { isRefusal } from '@handfast/core/errors';
import { formatCodeCountdown } from '@handfast/core/lang/code-countdown';
import { review } from '@handfast/core/lang/review';
import { signing } from '@handfast/core/lang/signing';
import { CODE_LENGTH } from '@handfast/core/people/one-time-code';
import type { VNode } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { guest } from '../lang/guest';
import { Button } from '../ui/Button';
import { Hero } from '../ui/Heading';
import { useLanguage, useWords } from '../ui/language';
import { Notice } from '../ui/Notice';
import type { StepProps } from './step-props';

function Countdown({ deadline }: { deadline: number }): VNode {
  const language = useLanguage();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return <p class="hint centred">{formatCodeCountdown(deadline - now, language)}</p>;
}

/** Chrome on Android reads a code from an SMS only through the WebOTP API. Safari uses `autocomplete`. */
function useSmsCode(isEnabled: boolean, onCode: (code: string) => unknown): void {
  useEffect(() => {
    if (!isEnabled || !('OTPCredential' in window)) return;
    const abortController = new AbortController();
    const options = { otp: { transport: ['sms'] }, signal: abortController.signal };
    navigator.credentials.get(options).then(
      (credential) => credential && onCode((credential as Credential & { code: string }).code),
      // The request was aborted or the user dismissed the prompt; the field remains available.
      () => undefined,
    );
    return () => abortController.abort();
  }, [isEnabled, onCode]);
}

export function CodeStep({
  flow,
  state,
  errorMessage,
  code,
}: StepProps & { code: NonNullable<CeremonyState['code']> }): VNode {
  const messages = { ...useWords(signing), ...useWords(review), ...useWords(guest) };
  const inputRef = useRef<HTMLInputElement>(null);
  const [digits, setDigits] = useState('');
  const isSms = code.channel === 'phone';

  useEffect(() => inputRef.current?.focus(), []);
  useSmsCode(isSms, flow.enterCode);

  async function handleInput(input: HTMLInputElement): Promise<void> {
    const value = parseCodeInput(input.value, digits);
    input.value = value;
    setDigits(value);
    if (value.length < CODE_LENGTH || value === digits) return;
    await flow.enterCode(value);
    if (isRefusal(flow.getState().problem, 'wrong_code')) setDigits('');
  }

  return (
    <>
      <Hero icon={isSms ? 'chatbox-ellipses' : 'mail-unread'} title={messages.codeTitle}>
        <p id="sent-to" class="muted">
          {messages.codeSentTo(code.maskedContact)}
        </p>
      </Hero>
      <div class="code">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <span aria-hidden="true" class={index === Math.min(digits.length, CODE_LENGTH - 1) ? 'next' : ''}>
            {digits[index]}
          </span>
        ))}
        <input
          ref={inputRef}
          value={digits}
          aria-label={messages.code}
          aria-describedby="sent-to"
          inputmode="numeric"
          autocomplete="one-time-code"
          onInput={(event) => handleInput(event.currentTarget)}
        />
      </div>
      <Notice text={errorMessage} />
      {isTransient(state.problem) && digits.length === CODE_LENGTH && (
        <Button onPress={() => flow.enterCode(digits)}>{messages.retry}</Button>
      )}
      {!needsNewCode(state.problem) && <Countdown deadline={code.deadline} />}
      <div class="spread">
        <Button look="plain" busy={state.busy} onPress={flow.sendCode}>
          {messages.newCode}
        </Button>
        <Button look="plain" onPress={flow.cancel}>
          {messages.goBack}
        </Button>
      </div>
    </>
  );
}
