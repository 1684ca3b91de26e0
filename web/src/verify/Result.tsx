import { isRefusal } from '@handfast/core/errors';
import { showVerificationCode } from '@handfast/core/evidence/verification-code';
import { showDate } from '@handfast/core/lang/dates';
import { terms } from '@handfast/core/lang/terms';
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
  const t = verifyWords[language];
  const [tab, setTab] = useState<number>();
  const { value: found, error, reload } = useLoaded(useCallback(() => api.verify({ code }), [code]));

  if (isRefusal(error, 'no_document')) {
    const { title, explanation } = t.result.no_document;
    return (
      <>
        <Hero icon="alert-circle" tone="warning" title={title} text={explanation} />
        <strong class="card mono centred">{showVerificationCode(code)}</strong>
        <div class="actions">
          <Button onPress={onAnother}>{t.another}</Button>
        </div>
      </>
    );
  }
  if (!found) return <Pending error={error} onRetry={reload} />;

  const match = found.result === 'match';
  const tone = match ? 'success' : 'danger';
  const shown = tab ?? (match ? 0 : 1);
  return (
    <>
      <Hero icon={match ? 'shield-checkmark' : 'alert-circle'} tone={tone} title={found.title}>
        <strong>
          {terms[language].phase[found.phase]} {found.closedAt && showDate(found.closedAt, 'day', language)} ·{' '}
          {t.version(found.versionNumber)}
        </strong>
        <Pill tone={tone} text={t.result[found.result].title} />
        <p class="hint">{t.result[found.result].explanation}</p>
      </Hero>
      <Notice tone="warning" text={match && found.status !== 'completed' && t.notCompleted} />
      <Segments labels={[t.summary, t.checks]} chosen={shown} onChoose={setTab} />
      {shown === 0 ? <Summary {...found} /> : <Checks {...found} />}
      <p class="hint centred">
        {t.copy.invite} {t.copy.privacy}
      </p>
      <div class="actions">
        <CheckCopy code={code} current={found} />
        <Button look="plain" onPress={onAnother}>
          {t.another}
        </Button>
      </div>
    </>
  );
}
