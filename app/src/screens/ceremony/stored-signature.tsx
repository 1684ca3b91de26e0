import type { Receipt } from '@handfast/core/api/views';
import { signing } from '@handfast/core/lang/signing';
import type { ReactNode } from 'react';
import { SignatureImage } from '@/components/signature-image';
import { useWords } from '@/contexts/preferences';
import { useSignatures } from '@/queries/signatures';

/** Shows the server's image, which differs from the local drawing after an `already_signed` response. */
export function StoredSignature({ receipt }: { receipt: Receipt }): ReactNode {
  const { yourSignature } = useWords(signing);
  const { data: signatures } = useSignatures(receipt.agreementId);
  const png = signatures?.find(({ id }) => id === receipt.signatureId)?.drawnImagePng;
  return png ? <SignatureImage png={png} label={yourSignature} /> : null;
}
