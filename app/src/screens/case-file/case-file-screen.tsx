import type { AgreementView } from '@handfast/core/api/views';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/notice';
import { PhasePill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { Segments } from '@/components/segments';
import { Pending, StaleBanner } from '@/components/states';
import { Heading } from '@/components/text';
import { useWords } from '@/contexts/preferences';
import { caseFileWords } from '@/lang/case-file';
import { useAgreement } from '@/queries/agreement';
import { useRefreshOnUpdate } from '@/queries/case-file';
import { layout } from '@/theme';
import { CaseFileMenu } from './case-file-menu';
import { ExportFooter } from './export-footer';
import { SignatureList } from './signature-list';
import { Timeline } from './timeline';
import { VerificationCard } from './verification-card';
import { VersionCard, VersionList } from './version-list';

const TABS = ['timeline', 'versions', 'signatures'] as const;

function HistoryTabs({ agreement }: { agreement: AgreementView }): ReactNode {
  const words = useWords(caseFileWords);
  const [tab, setTab] = useState('timeline');
  useRefreshOnUpdate(agreement);
  return (
    <>
      <Segments
        value={tab}
        onChange={setTab}
        options={TABS.map((value) => ({ value, label: words.tabs[value] }))}
      />
      {tab === 'timeline' && <Timeline agreementId={agreement.id} />}
      {tab === 'versions' && <VersionList agreement={agreement} />}
      {tab === 'signatures' && <SignatureList agreementId={agreement.id} />}
    </>
  );
}

function ViewerSummary({ agreement }: { agreement: AgreementView }): ReactNode {
  const words = useWords(caseFileWords);
  return (
    <>
      {agreement.currentVersion && <VersionCard agreement={agreement} version={agreement.currentVersion} />}
      <Notice message={words.viewerNote} />
    </>
  );
}

export function CaseFileScreen({ agreementId }: { agreementId: string }): ReactNode {
  const words = useWords(caseFileWords);
  const query = useAgreement(agreementId, { live: true });
  const agreement = query.data;
  if (!agreement) {
    return (
      <Screen title={words.title}>
        <Pending query={query} />
      </Screen>
    );
  }
  const { actions, verificationCode, verifyUrl, updatedAt } = agreement;
  return (
    <Screen
      title={words.title}
      trailing={<CaseFileMenu agreement={agreement} />}
      footer={actions.includes('export_pdf') && <ExportFooter agreement={agreement} />}
    >
      <StaleBanner query={query} />
      <View style={layout.spread}>
        <Heading style={layout.lead}>{agreement.title}</Heading>
        <PhasePill phase={agreement.phase} />
      </View>
      {verificationCode && verifyUrl && (
        <VerificationCard code={verificationCode} url={verifyUrl} updatedAt={updatedAt} />
      )}
      {actions.includes('read_history') ? (
        <HistoryTabs agreement={agreement} />
      ) : (
        <ViewerSummary agreement={agreement} />
      )}
    </Screen>
  );
}
