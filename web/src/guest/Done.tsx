import type { ApiClient } from '@handfast/core/api/client';
import type { AgreementView, Receipt } from '@handfast/core/api/views';
import { getStatusNotice } from '@handfast/core/review/describe-agreement';
import { Refusal } from '@handfast/core/errors';
import { formatVerificationCode } from '@handfast/core/evidence/verification-code';
import { formatDate } from '@handfast/core/lang/dates';
import { getGuestErrorMessage } from '@handfast/core/lang/errors';
import { review } from '@handfast/core/lang/review';
import { signing } from '@handfast/core/lang/signing';
import type { VNode } from 'preact';
import { useCallback } from 'preact/hooks';
import { guest } from '../lang/guest';
import { Button } from '../ui/Button';
import { Fact, HashFact } from '../ui/Fact';
import { Hero } from '../ui/Heading';
import { Icon } from '../ui/Icon';
import { buildPageUrl, useLanguage } from '../ui/language';
import { Pill } from '../ui/Pill';
import { useLoaded } from '../ui/use-loaded';
import { Downloads } from './Downloads';
import { FactorList } from './FactorList';

interface Props {
  reader: ApiClient;
  agreement: AgreementView;
  receipt: Receipt;
  wasAlreadySigned: boolean;
  onRead: () => void;
}

export function Done({ reader, agreement, receipt, wasAlreadySigned, onRead }: Props): VNode {
  const language = useLanguage();
  const messages = signing[language];
  const { agreementId, verificationCode, chainHead } = receipt;
  const signatures = useLoaded(
    useCallback(() => reader.listSignatures({ agreementId }), [reader, agreementId]),
  );
  const image = signatures.value?.items.find(({ id }) => id === receipt.signatureId)?.drawnImagePng;
  const title = (receipt.role === 'witness' ? messages.witnessedTitle : messages.signedTitle)(
    receipt.versionNumber,
  );
  return (
    <>
      <Hero
        icon="checkmark-circle"
        tone="success"
        title={title}
        text={getStatusNotice(agreement, language)?.text}
      >
        {wasAlreadySigned && (
          <Pill tone="success" text={getGuestErrorMessage(new Refusal('already_signed'), language)} />
        )}
      </Hero>
      <div class="card facts">
        {image && (
          <img class="signature" src={`data:image/png;base64,${image}`} alt={messages.yourSignature} />
        )}
        <dl class="facts">
          <Fact label={messages.agreement}>{receipt.title}</Fact>
          <Fact label={messages.signedAt}>{formatDate(receipt.signedAt, 'full', language)}</Fact>
          <HashFact label={review[language].hash} hash={receipt.versionSha256} />
          <Fact label={messages.verificationCode}>
            <a class="mono reach" href={buildPageUrl(`/v/${verificationCode}`)}>
              {formatVerificationCode(verificationCode)}
            </a>
          </Fact>
        </dl>
      </div>
      <FactorList factors={receipt.factors} skips={receipt.skips} />
      <details class="card">
        <summary class="row">
          <Icon name="shield-checkmark" tone="primary" />
          <strong class="grow">{messages.proof}</strong>
          <Icon name="chevron-down" tone="neutral" />
        </summary>
        <dl class="facts">
          <HashFact label={messages.chainHead(chainHead.seq)} hash={chainHead.hash} />
          <HashFact label={messages.sealFingerprint} hash={receipt.sealFingerprint} />
        </dl>
      </details>
      <Button look="tinted" icon="reader-outline" onPress={onRead}>
        {guest[language].readAgreement}
      </Button>
      <div class="actions">
        {agreement.status === 'completed' && <Downloads reader={reader} agreement={agreement} />}
      </div>
    </>
  );
}
