import type { Verification } from '@handfast/core/api/verify-views';
import { formatStatusLine } from '@handfast/core/checker/describe-result';
import { isRefusal } from '@handfast/core/errors';
import { formatVerificationCode, buildVerificationUrl } from '@handfast/core/evidence/verification-code';
import { verifyWords } from '@handfast/core/lang/verify';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Pill } from '@/components/pill';
import { BackButton, CloseButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { Segments } from '@/components/segments';
import { EmptyState, Hero, Pending } from '@/components/states';
import { Text } from '@/components/text';
import { useAnnounce } from '@/components/use-announce';
import { VerificationCode } from '@/components/verification-code';
import { useLanguage, useWords } from '@/contexts/preferences';
import { useSession } from '@/contexts/session';
import { goBack } from '@/navigation/go-back';
import { useService } from '@/queries/service';
import { useCopyCheck, useVerification } from '@/queries/verification';
import { CopyCheckButton, CopyCheckResult } from './copy-check';
import { CheckList, Summary } from './result-details';
import { ShareLinkButton } from './share-link-button';

function Result({ verification }: { verification: Verification }): ReactNode {
  const language = useLanguage();
  const words = verifyWords[language];
  const isMatch = verification.result === 'match';
  const [tab, setTab] = useState(isMatch ? 'summary' : 'checks');
  const tone = isMatch ? 'success' : 'danger';
  const { title, explanation } = words.result[verification.result];
  useAnnounce(title);
  return (
    <>
      <Hero
        focus
        level={1}
        icon={isMatch ? 'shield-checkmark' : 'warning'}
        tone={tone}
        title={verification.title}
      >
        <Text variant="labelStrong" center>
          {formatStatusLine(verification, language)}
        </Text>
        <Pill large tone={tone} icon={isMatch ? 'checkmark-circle' : 'close-circle'} label={title} />
        <Text variant="label" color="muted" center>
          {explanation}
        </Text>
      </Hero>
      {isMatch && verification.status !== 'completed' && (
        <Notice tone="warning" icon="alert-circle" message={words.notCompleted} />
      )}
      <Segments
        value={tab}
        onChange={setTab}
        options={[
          { value: 'summary', label: words.summary },
          { value: 'checks', label: words.checks },
        ]}
      />
      {tab === 'summary' ? <Summary {...verification} /> : <CheckList {...verification} />}
      <Text variant="caption" color="muted" center>
        {words.copy.invite} {words.copy.privacy}
      </Text>
    </>
  );
}

export function ResultScreen({ code }: { code: string }): ReactNode {
  const words = useWords(verifyWords);
  const { account } = useSession();
  const { data: service } = useService();
  const query = useVerification(code);
  const copyCheck = useCopyCheck(code);
  const closeResult = (): void => goBack(account ? '/verify' : '/v');
  const closeButton = <CloseButton onPress={closeResult} />;

  if (isRefusal(query.error, 'no_document')) {
    const { title, explanation } = words.result.no_document;
    return (
      <Screen leading={closeButton} footer={<Button label={words.another} onPress={closeResult} />}>
        <EmptyState focus level={1} icon="search" tone="warning" title={title} message={explanation}>
          <Card>
            <VerificationCode center code={code} />
          </Card>
        </EmptyState>
      </Screen>
    );
  }
  if (!query.data) {
    return (
      <Screen title={formatVerificationCode(code)} leading={closeButton}>
        <Pending query={query} />
      </Screen>
    );
  }
  // The file's result replaces the record's, so that "Match" is never shown beside a forged file.
  if (typeof copyCheck.data === 'object') {
    return (
      <Screen
        leading={<BackButton onPress={copyCheck.reset} />}
        footer={<CopyCheckButton label={words.copy.another} mutation={copyCheck} />}
      >
        <CopyCheckResult outcome={copyCheck.data} verification={query.data} />
      </Screen>
    );
  }
  return (
    <Screen
      leading={closeButton}
      trailing={service && <ShareLinkButton url={buildVerificationUrl(service.publicUrl, code)} />}
      footer={<CopyCheckButton label={words.copy.action} mutation={copyCheck} />}
    >
      <Result verification={query.data} />
    </Screen>
  );
}
