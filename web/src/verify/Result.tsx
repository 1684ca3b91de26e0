import { formatStatusLine } from '@handfast/core/checker/describe-result';
import { isRefusal } from '@handfast/core/errors';
import { showVerificationCode } from '@handfast/core/evidence/verification-code';
import { verifyWords } from '@handfast/core/lang/verify';
import type { VNode } from 'preact';
import { useCallback, useState } from 'preact/hooks';
import { api } from '../services';
import { Button } from '../ui/Button';
import { Hero } from '../ui/Heading';
import { useLanguage } from '../ui/language';
import { Notice, Pill } from '../ui/Notice';
import { Pending } from '../ui/Pending';
import { Segments } from '../ui/Segments';
import { useLoaded } from '../ui/use-loaded';
import { CheckCopy } from './CheckCopy';
import { Checks, Summary } from './Findings';

export function Result({ code, onAnother }: { code: string; onAnother: () => void }): VNode {
  const language = useLanguage();
  const words = verifyWords[language];
  const [tab, setTab] = useState<number>();
  const { value: verification, error, reload } = useLoaded(useCallback(() => api.verify({ code }), [code]));

  if (isRefusal(error, 'no_document')) {
    const { title, explanation } = words.result.no_document;
    return (
      <>
        <Hero icon="alert-circle" tone="warning" title={title} text={explanation} />
        <strong class="card mono centred">{showVerificationCode(code)}</strong>
        <div class="actions">
          <Button onPress={onAnother}>{words.another}</Button>
        </div>
      </>
    );
  }
  if (!verification) return <Pending error={error} onRetry={reload} />;

  const match = verification.result === 'match';
  const tone = match ? 'success' : 'danger';
  const tabIndex = tab ?? (match ? 0 : 1);
  return (
    <>
      <Hero icon={match ? 'shield-checkmark' : 'alert-circle'} tone={tone} title={verification.title}>
        <strong>{formatStatusLine(verification, language)}</strong>
        <Pill tone={tone} text={words.result[verification.result].title} />
        <p class="hint">{words.result[verification.result].explanation}</p>
      </Hero>
      <Notice tone="warning" text={match && verification.status !== 'completed' && words.notCompleted} />
      <Segments labels={[words.summary, words.checks]} chosen={tabIndex} onChoose={setTab} />
      {tabIndex === 0 ? <Summary {...verification} /> : <Checks {...verification} />}
      <p class="hint centred">
        {words.copy.invite} {words.copy.privacy}
      </p>
      <div class="actions">
        <CheckCopy code={code} current={verification} />
        <Button look="plain" onPress={onAnother}>
          {words.another}
        </Button>
      </div>
    </>
  );
}
