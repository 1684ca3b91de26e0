import type { AgreementView } from '@handfast/core/api/views';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RoundButton } from '@/components/round-button';
import { Row, RowGroup } from '@/components/rows';
import { Sheet, SheetPage } from '@/components/sheet';
import { useWords } from '@/contexts/preferences';
import { caseFileWords } from '@/lang/case-file';
import { participantsWords } from '@/lang/participants';
import { useCopyToDraft } from '@/queries/new-draft';
import { useCopyLink } from '../verify/use-copy-link';

export function CaseFileMenu({ agreement }: { agreement: AgreementView }): ReactNode {
  const words = useWords(caseFileWords);
  const { title: participants, more, copy: copyToDraft } = useWords(participantsWords);
  const [isOpen, setIsOpen] = useState(false);
  const draftCopy = useCopyToDraft();
  const copyLink = useCopyLink();
  const { id, verifyUrl, currentVersion, actions } = agreement;

  const closeAndRun = (action: () => unknown) => (): void => {
    setIsOpen(false);
    action();
  };

  return (
    <>
      <RoundButton icon="ellipsis-horizontal" label={more} onPress={() => setIsOpen(true)} />
      <Sheet onClose={() => setIsOpen(false)}>
        {isOpen && (
          <SheetPage title={agreement.title}>
            <RowGroup>
              {currentVersion && (
                <Row
                  icon="reader-outline"
                  label={words.readText}
                  onPress={closeAndRun(() => router.push(`/agreements/${id}/review`))}
                />
              )}
              <Row
                icon="people-outline"
                label={participants}
                onPress={closeAndRun(() => router.dismissTo(`/agreements/${id}`))}
              />
              {verifyUrl && (
                <Row
                  icon="link-outline"
                  tone="primary"
                  label={words.copyLink}
                  onPress={closeAndRun(() => copyLink(verifyUrl))}
                />
              )}
              {actions.includes('copy') && (
                <Row
                  icon="copy-outline"
                  tone="primary"
                  label={copyToDraft}
                  onPress={closeAndRun(() => draftCopy.mutate(agreement))}
                />
              )}
            </RowGroup>
          </SheetPage>
        )}
      </Sheet>
    </>
  );
}
