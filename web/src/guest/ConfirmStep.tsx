import type { CeremonyView } from '@handfast/core/api/ceremony-views';
import type { AgreementView } from '@handfast/core/api/views';
import { nameAndRole, listParties, findOwnParticipant } from '@handfast/core/review/describe-agreement';
import { isTransient } from '@handfast/core/api/transient';
import { review } from '@handfast/core/lang/review';
import { signing } from '@handfast/core/lang/signing';
import type { VNode } from 'preact';
import { Button } from '../ui/Button';
import { Fact, HashFact } from '../ui/Fact';
import { Title } from '../ui/Heading';
import { useLanguage } from '../ui/language';
import { Notice } from '../ui/Notice';
import { FactorList } from './FactorList';
import type { StepProps } from './step-props';

interface Props extends StepProps {
  view: CeremonyView;
  agreement: AgreementView;
}

export function ConfirmStep({ flow, state, errorMessage, view, agreement }: Props): VNode | null {
  const language = useLanguage();
  const messages = signing[language];
  const { reviewed, busy, problem } = state;
  const participant = findOwnParticipant(agreement);
  if (!reviewed || !participant) return null;
  return (
    <>
      <Title look="centred" text={messages.confirmTitle(reviewed.number)} />
      {/* The button is always visible, so the consent sentence comes first. */}
      <p class="centred" lang={view.language}>
        {view.consent}
      </p>
      <div class="card facts">
        <dl class="facts">
          <Fact label={messages.as}>
            {nameAndRole({ name: view.declaredName ?? participant.name, role: participant.role }, language)}
          </Fact>
          <HashFact label={review[language].hash} hash={reviewed.sha256} />
          <Fact label={review[language].parties}>
            {listParties(agreement).map((party) => (
              <p>{nameAndRole(party, language)}</p>
            ))}
          </Fact>
        </dl>
        <p class="hint">{messages.contactsShared}</p>
      </div>
      <FactorList factors={[...view.factors, 'drawn']} skips={view.skips} />
      <div class="actions">
        <Notice text={errorMessage} />
        <Button busy={busy} disabled={state.isConfirmDisabled} onPress={flow.sign}>
          {isTransient(problem) ? messages.retry : messages.confirm}
        </Button>
        {/* This button takes the position of the previous step's Continue, so it must also ignore a double tap. */}
        <Button look="plain" disabled={busy || state.isConfirmDisabled} onPress={flow.backToDrawing}>
          {messages.redraw}
        </Button>
      </div>
    </>
  );
}
