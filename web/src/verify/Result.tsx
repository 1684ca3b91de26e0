import type { CopyCheck, Verification } from '@handfast/core/api/verify-views';
import { describeCopyCheck, formatStatusLine } from '@handfast/core/checker/describe-result';
import { isRefusal } from '@handfast/core/errors';
import { formatVerificationCode } from '@handfast/core/evidence/verification-code';
import { verifyWords } from '@handfast/core/lang/verify';
import type { VNode } from 'preact';
import { useCallback, useState } from 'preact/hooks';
import { api } from '../services';
import { Button } from '../ui/Button';
import { Hero } from '../ui/Heading';
import { useLanguage, useWords } from '../ui/language';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Pending } from '../ui/Pending';
import { Segments } from '../ui/Segments';
import { useLoaded } from '../ui/use-loaded';
import { CheckCopy } from './CheckCopy';
import { Checks, Summary } from './ResultDetails';

function RecordResult({ verification }: { verification: Verification }): VNode {
  const language = useLanguage();
  const words = verifyWords[language];
  const isMatch = verification.result === 'match';
  const tone = isMatch ? 'success' : 'danger';
  const [tabIndex, setTabIndex] = useState(isMatch ? 0 : 1);
  return (
    <>
      <Hero icon={isMatch ? 'shield-checkmark' : 'alert-circle'} tone={tone} title={verification.title}>
        <strong class="status-line">{formatStatusLine(verification, language)}</strong>
        <Pill tone={tone} text={words.result[verification.result].title} />
        <p class="hint">{words.result[verification.result].explanation}</p>
      </Hero>
      <Notice tone="warning" text={isMatch && verification.status !== 'completed' && words.notCompleted} />
      <Segments labels={[words.summary, words.checks]} chosen={tabIndex} onChoose={setTabIndex} />
      {tabIndex === 0 ? <Summary {...verification} /> : <Checks {...verification} />}
      <p class="hint centred">
        {words.copy.invite} {words.copy.privacy}
      </p>
    </>
  );
}

function CopyResult({
  copyCheck,
  verification,
}: {
  copyCheck: CopyCheck;
  verification: Verification;
}): VNode {
  return (
    <Hero {...describeCopyCheck(copyCheck, verification, useLanguage())}>
      {copyCheck.file && (
        <strong class="card" dir="auto">
          {verification.title}
        </strong>
      )}
    </Hero>
  );
}

export function Result({ code, onAnother }: { code: string; onAnother: () => void }): VNode {
  const words = useWords(verifyWords);
  const [copyCheck, setCopyCheck] = useState<CopyCheck | null>(null);
  const { value: verification, error, reload } = useLoaded(useCallback(() => api.verify({ code }), [code]));

  if (isRefusal(error, 'no_document')) {
    const { title, explanation } = words.result.no_document;
    return (
      <>
        <Hero icon="alert-circle" tone="warning" title={title} text={explanation}>
          <strong class="card mono">{formatVerificationCode(code)}</strong>
        </Hero>
        <div class="actions">
          <Button onPress={onAnother}>{words.another}</Button>
        </div>
      </>
    );
  }
  if (!verification) return <Pending error={error} onRetry={reload} />;

  // The file's result replaces the record's, so that "Match" is never shown beside a forged file.
  return (
    <>
      {copyCheck ? (
        <CopyResult copyCheck={copyCheck} verification={verification} />
      ) : (
        <RecordResult verification={verification} />
      )}
      <div class="actions">
        <CheckCopy
          code={code}
          label={copyCheck ? words.copy.another : words.copy.action}
          onResult={setCopyCheck}
        />
        <Button look="plain" onPress={copyCheck ? () => setCopyCheck(null) : onAnother}>
          {copyCheck ? words.copy.back : words.another}
        </Button>
      </div>
    </>
  );
}
