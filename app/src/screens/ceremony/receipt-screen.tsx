import type { Receipt } from '@handfast/core/api/views';
import { getStatusNotice } from '@handfast/core/review/describe-agreement';
import { Refusal } from '@handfast/core/errors';
import { formatVerificationCode } from '@handfast/core/evidence/verification-code';
import { formatDate } from '@handfast/core/lang/dates';
import { getErrorMessage } from '@handfast/core/lang/errors';
import { review } from '@handfast/core/lang/review';
import { signing } from '@handfast/core/lang/signing';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Card, Labelled } from '@/components/card';
import { Hash } from '@/components/hash';
import { Pill } from '@/components/pill';
import { CloseButton, RoundButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { Hero } from '@/components/states';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { VerificationCode } from '@/components/verification-code';
import { useLanguage } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { ceremonyWords } from '@/lang/ceremony';
import { useAgreement, useRefreshAgreement } from '@/queries/agreement';
import { FactorList } from './factor-list';
import { StoredSignature } from './stored-signature';

interface ReceiptScreenProps {
  receipt: Receipt;
  wasAlreadySigned: boolean;
}

export function ReceiptScreen({ receipt, wasAlreadySigned }: ReceiptScreenProps): ReactNode {
  const language = useLanguage();
  const messages = { ...signing[language], ...ceremonyWords[language] };
  const { agreementId, chainHead } = receipt;
  const { clipboard } = useServices();
  const toast = useToast();
  const { data: agreement } = useAgreement(agreementId, { live: true });
  const refresh = useRefreshAgreement();
  useEffect(() => void refresh(agreementId), [refresh, agreementId]);

  const title = (receipt.role === 'witness' ? messages.witnessedTitle : messages.signedTitle)(
    receipt.versionNumber,
  );
  // Until the refresh arrives, the agreement is still the one from before the signature.
  const statusText =
    agreement && !agreement.yourTurn ? getStatusNotice(agreement, language)?.text : undefined;
  const fields = [
    [messages.agreement, receipt.title],
    [messages.signedAt, formatDate(receipt.signedAt, 'full', language)],
  ] as const;
  const hashes = [
    [review[language].hash, receipt.versionSha256],
    [messages.chainHead(chainHead.seq), chainHead.hash],
    [messages.sealFingerprint, receipt.sealFingerprint],
  ] as const;
  const [versionHash, ...proofs] = hashes.map(([label, hash]) => (
    <Labelled key={label} label={label}>
      <Hash value={hash} />
    </Labelled>
  ));

  async function copyReceipt(): Promise<void> {
    const codeField = [messages.verificationCode, formatVerificationCode(receipt.verificationCode)];
    const paragraphs = [...fields, codeField, ...hashes].map((field) => field.join('\n'));
    const isCopied = await clipboard.copy([title, ...paragraphs].join('\n\n'));
    toast({ message: isCopied ? messages.receiptCopied : messages.copyFailed });
  }

  return (
    <Screen
      leading={<CloseButton onPress={() => router.dismissTo(`/agreements/${agreementId}`)} />}
      trailing={<RoundButton icon="copy-outline" label={messages.copyReceipt} onPress={copyReceipt} />}
      footer={
        <Button
          label={messages.openCaseFile}
          onPress={() => router.replace(`/agreements/${agreementId}/case-file`)}
        />
      }
    >
      <Hero focus level={1} icon="checkmark-circle" tone="success" title={title} message={statusText}>
        {wasAlreadySigned && (
          <Pill
            tone="success"
            icon="checkmark-circle"
            label={getErrorMessage(new Refusal('already_signed'), language)}
          />
        )}
      </Hero>
      <Card>
        <StoredSignature receipt={receipt} />
        {fields.map(([label, value]) => (
          <Labelled key={label} label={label}>
            {value}
          </Labelled>
        ))}
        <Labelled label={messages.verificationCode}>
          <VerificationCode code={receipt.verificationCode} />
        </Labelled>
        {versionHash}
      </Card>
      <FactorList factors={receipt.factors} skips={receipt.skips} />
      <Card>
        <Text variant="strong">{messages.proof}</Text>
        {proofs}
      </Card>
    </Screen>
  );
}
