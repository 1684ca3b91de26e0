import type { ExportKind } from '@handfast/core/api/verify-views';
import type { AgreementView } from '@handfast/core/api/views';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/button';
import { ErrorNotice } from '@/components/notice';
import { useAnnounce } from '@/components/use-announce';
import { useWords } from '@/contexts/preferences';
import { caseFileWords } from '@/lang/case-file';
import { useExport } from '@/queries/case-file';

export function ExportFooter({ agreement }: { agreement: AgreementView }): ReactNode {
  const words = useWords(caseFileWords);
  const { mutate: exportFile, variables: lastKind = 'pdf', isPending, error } = useExport(agreement.id);
  useAnnounce(isPending ? words.preparing[lastKind] : null);

  function getButtonProps(kind: ExportKind): ButtonProps {
    const busy = isPending && kind === lastKind;
    return {
      busy,
      // expo-sharing rejects a second request on Android while the first is pending.
      disabled: isPending && !busy,
      label: busy ? words.preparing[kind] : words.export[kind],
      onPress: () => exportFile(kind),
    };
  }

  return (
    <>
      <ErrorNotice error={error} onRetry={() => exportFile(lastKind)} />
      <Button icon="document-outline" {...getButtonProps('pdf')} />
      {agreement.actions.includes('export_evidence') && (
        <Button kind="plain" {...getButtonProps('evidence')} />
      )}
    </>
  );
}
