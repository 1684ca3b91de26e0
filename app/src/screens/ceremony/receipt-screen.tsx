import type { Receipt } from '@handfast/core/api/views';
import { standingOf } from '@handfast/core/ceremony/standing';
import { showVerificationCode } from '@handfast/core/evidence/verification-code';
import { showDate } from '@handfast/core/lang/dates';
import { review } from '@handfast/core/lang/review';
import { signing } from '@handfast/core/lang/signing';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Card, Labelled } from '@/components/card';
import { Hash } from '@/components/hash';
import { CloseButton, RoundButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { Hero } from '@/components/states';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { useLanguage } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { ceremonyWords } from '@/lang/ceremony';
import { useAgreement, useRefreshAgreement } from '@/queries/agreement';
import { Layers } from './layers';
import { StoredSignature } from './stored-signature';

export function ReceiptScreen({ receipt }: { receipt: Receipt }): ReactNode {
  const language = useLanguage();
  const words = { ...signing[language], ...ceremonyWords[language] };
  const { agreementId, chainHead } = receipt;
  const { clipboard } = useServices();
  const toast = useToast();
  const { data: agreement } = useAgreement(agreementId, { live: true });
  const refresh = useRefreshAgreement();
  useEffect(() => void refresh(agreementId), [refresh, agreementId]);

  const title = (receipt.role === 'witness' ? words.witnessedTitle : words.signedTitle)(
    receipt.versionNumber,
  );
  // Until the refresh arrives, the agreement is still the one from before the signature.
  const next = agreement && !agreement.yourTurn ? standingOf(agreement, language)?.text : undefined;
  const facts = [
    [words.agreement, receipt.title],
    [words.signedAt, showDate(receipt.signedAt, 'full', language)],
    [words.verificationCode, showVerificationCode(receipt.verificationCode)],
  ] as const;
  const hashes = [
    [review[language].hash, receipt.versionSha256],
    [words.chainHead(chainHead.seq), chainHead.hash],
    [words.sealFingerprint, receipt.sealFingerprint],
  ] as const;
  const [versionHash, ...proofs] = hashes.map(([label, hash]) => (
    <Labelled key={label} label={label}>
      <Hash value={hash} />
    </Labelled>
  ));

  async function copy(): Promise<void> {
    await clipboard.copy([title, ...[...facts, ...hashes].map((fact) => fact.join('\n'))].join('\n\n'));
    toast({ message: words.receiptCopied });
  }

  return (
    <Screen
      leading={<CloseButton onPress={() => router.dismissTo(`/agreements/${agreementId}`)} />}
      trailing={<RoundButton icon="copy-outline" label={words.copyReceipt} onPress={copy} />}
      footer={
        <Button
          label={words.openCaseFile}
          onPress={() => router.replace(`/agreements/${agreementId}/case-file`)}
        />
      }
    >
      <Hero focus level={1} icon="checkmark-circle" tone="success" title={title} message={next} />
      <Card>
        <StoredSignature receipt={receipt} />
        {facts.map(([label, value]) => (
          <Labelled key={label} label={label}>
            {value}
          </Labelled>
        ))}
        {versionHash}
      </Card>
      <Layers of={receipt} />
      <Card>
        <Text variant="strong">{words.proof}</Text>
        {proofs}
      </Card>
    </Screen>
  );
}
