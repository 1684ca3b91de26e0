import type { ApiClient } from '@handfast/core/api/client';
import type { ExportedFile } from '@handfast/core/api/verify-views';
import type { AgreementView } from '@handfast/core/api/views';
import { MINUTE } from '@handfast/core/time';
import type { VNode } from 'preact';
import { guest } from '../lang/guest';
import { Button } from '../ui/Button';
import { useWords } from '../ui/language';
import { Notice } from '../ui/Notice';
import { useAction } from '../ui/use-action';

function save({ name, mediaType, bytes }: ExportedFile): void {
  const href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mediaType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the file only once its own question has been answered.
  setTimeout(() => URL.revokeObjectURL(href), 5 * MINUTE);
}

export function Downloads({ reader, agreement }: { reader: ApiClient; agreement: AgreementView }): VNode {
  const t = useWords(guest);
  const { id: agreementId, actions, status } = agreement;
  const pdf = useAction(() => reader.exportFile({ agreementId, kind: 'pdf' }).then(save));
  const evidence = useAction(() => reader.exportFile({ agreementId, kind: 'evidence' }).then(save));
  const completed = status === 'completed';
  return (
    <>
      <Notice text={pdf.errorMessage ?? evidence.errorMessage} />
      {actions.includes('export_pdf') && (
        <Button
          look={completed ? 'filled' : 'tinted'}
          icon="download-outline"
          busy={pdf.busy}
          onPress={pdf.run}
        >
          {t.pdf}
        </Button>
      )}
      {completed && actions.includes('export_evidence') && (
        <Button look="plain" busy={evidence.busy} onPress={evidence.run}>
          {t.evidence}
        </Button>
      )}
    </>
  );
}
