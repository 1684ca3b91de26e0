import type { CeremonyState } from '@handfast/core/ceremony/state';
import { review } from '@handfast/core/lang/review';
import { signing } from '@handfast/core/lang/signing';
import { isRefusal } from '@handfast/core/errors';
import { CODE_LENGTH, codeDigits } from '@handfast/core/people/one-time-code';
import { isTransient } from '@handfast/core/api/transient';
import { codeIsDead } from '@handfast/core/ceremony/summary';
import type { VNode } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { guest } from '../lang/guest';
import { Button } from '../ui/Button';
import { Hero } from '../ui/Heading';
import { useWords } from '../ui/language';
import { Notice } from '../ui/Notice';
import type { StepProps } from './step-props';

function Countdown({ deadline }: { deadline: number }): VNode {
  const t = useWords(guest);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const left = new Date(deadline - now).toISOString().slice(14, 19).replace(/^0/, '');
  return <p class="hint centred">{now < deadline ? t.validFor(left) : t.codeRanOut}</p>;
}

export function CodeStep({
  flow,
  state,
  fault,
  code,
}: StepProps & { code: NonNullable<CeremonyState['code']> }): VNode {
  const t = useWords(signing);
  const { goBack } = useWords(review);
  const label = useWords(guest).code;
  const input = useRef<HTMLInputElement>(null);
  const [digits, setDigits] = useState('');

  useEffect(() => input.current?.focus(), []);

  async function take(field: HTMLInputElement): Promise<void> {
    const typed = (field.value = codeDigits(field.value).slice(0, CODE_LENGTH));
    setDigits(typed);
    if (typed.length < CODE_LENGTH || typed === digits) return;
    await flow.enterCode(typed);
    if (isRefusal(flow.getState().problem, 'wrong_code')) setDigits('');
  }

  return (
    <>
      <Hero icon="mail-unread" title={t.codeTitle}>
        <p id="sent-to" class="muted">
          {t.codeSentTo(code.maskedContact)}
        </p>
      </Hero>
      <div class="code">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <span aria-hidden="true" class={index === Math.min(digits.length, CODE_LENGTH - 1) ? 'next' : ''}>
            {digits[index]}
          </span>
        ))}
        <input
          ref={input}
          value={digits}
          aria-label={label}
          aria-describedby="sent-to"
          inputmode="numeric"
          autocomplete="one-time-code"
          onInput={(event) => take(event.currentTarget)}
        />
      </div>
      <Notice text={fault} />
      {isTransient(state.problem) && digits.length === CODE_LENGTH && (
        <Button onPress={() => flow.enterCode(digits)}>{t.retry}</Button>
      )}
      {!codeIsDead(state.problem) && <Countdown deadline={code.deadline} />}
      <div class="spread">
        <Button look="plain" busy={state.busy} onPress={flow.sendCode}>
          {t.newCode}
        </Button>
        <Button look="plain" onPress={flow.cancel}>
          {goBack}
        </Button>
      </div>
    </>
  );
}
