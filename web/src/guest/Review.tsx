import type { ApiClient } from '@handfast/core/api/client';
import type { AgreementView, VersionView } from '@handfast/core/api/views';
import { getStatusNotice, findOwnParticipant } from '@handfast/core/review/describe-agreement';
import { serializeVersion } from '@handfast/core/evidence/hashes';
import { review } from '@handfast/core/lang/review';
import { glossary } from '@handfast/core/lang/glossary';
import type { VNode } from 'preact';
import { useCallback } from 'preact/hooks';
import { guest } from '../lang/guest';
import { sha256 } from '../services';
import { Button } from '../ui/Button';
import { Title } from '../ui/Heading';
import { useLanguage } from '../ui/language';
import { Notice } from '../ui/Notice';
import { Pending } from '../ui/Pending';
import { useLoaded } from '../ui/use-loaded';
import { Downloads } from './Downloads';
import { Parties } from './Parties';
import { Decline, NotMe } from './Refusals';
import { SignBar } from './SignBar';
import type { StepProps } from './step-props';
import { VersionCard } from './VersionCard';
import { VersionText } from './VersionText';

interface Props extends StepProps {
  reader: ApiClient;
  agreement: AgreementView;
  version: VersionView;
  reloadAgreement: () => Promise<void>;
  onDisowned: () => void;
  onReceipt: () => void;
}

export function Review({
  flow,
  state,
  errorMessage,
  reader,
  agreement,
  version,
  reloadAgreement,
  onDisowned,
  onReceipt,
}: Props): VNode {
  const language = useLanguage();
  const { id: agreementId, actions } = agreement;
  const participant = findOwnParticipant(agreement);
  const content = serializeVersion(version);
  const hash = useLoaded(useCallback(() => sha256(content), [content]));
  if (!hash.value) return <Pending error={hash.error} onRetry={hash.reload} />;

  const secondaryActions = (actions.includes('decline') || actions.includes('disown')) && (
    <div class="spread">
      {actions.includes('decline') && (
        <Decline
          // Detects an expired token or a newer version before the guest types a note.
          onOpen={() => reader.getCeremony().then(reloadAgreement, flow.reportError)}
          onDecline={(note) => reader.decline({ agreementId, note }).then(reloadAgreement)}
        />
      )}
      {actions.includes('disown') && (
        <NotMe onDisown={() => reader.disown({ agreementId }).then(onDisowned)} />
      )}
    </div>
  );

  return (
    <>
      {/* Remounting scrolls to the top, where the notice confirms the decline. */}
      <Title key={participant?.inviteState === 'declined' ? 'declined' : 'open'} text={version.title} />
      <Notice {...getStatusNotice(agreement, language)} />
      <VersionCard version={version} computed={hash.value} />
      <VersionText
        reader={reader}
        agreement={agreement}
        version={version}
        signedVersion={participant?.voidedVersion ?? null}
      />
      <Parties agreement={agreement} />
      <p class="hint">{glossary[language].disclaimer}</p>
      {actions.includes('sign') && !state.receipt ? (
        <SignBar
          end={review[language].end(version.number)}
          intact={hash.value === version.sha256}
          busy={state.busy}
          errorMessage={errorMessage}
          onSign={() => flow.beginSigning(version)}
        >
          {secondaryActions}
        </SignBar>
      ) : (
        <div class="actions">
          <Notice text={errorMessage} />
          <Downloads reader={reader} agreement={agreement} />
          {state.receipt && (
            <Button look="plain" onPress={onReceipt}>
              {guest[language].backToReceipt}
            </Button>
          )}
          {secondaryActions}
        </div>
      )}
    </>
  );
}
