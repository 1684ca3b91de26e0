import type { CeremonyView } from '@handfast/core/api/ceremony-views';
import { nameAndRole, listParties, findOwnParticipant } from '@handfast/core/review/describe-agreement';
import { review } from '@handfast/core/lang/review';
import { signing } from '@handfast/core/lang/signing';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Card, Labelled } from '@/components/card';
import { Hash } from '@/components/hash';
import { Pending } from '@/components/states';
import { Heading, Text } from '@/components/text';
import { useLanguage } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { useAgreement } from '@/queries/agreement';
import type { CeremonyProps } from '@/queries/ceremony';
import { FactorList } from './factor-list';
import { StepScreen } from './step-screen';

export function ConfirmStep({ flow, state, view }: CeremonyProps & { view: CeremonyView }): ReactNode {
  const language = useLanguage();
  const messages = signing[language];
  const { haptics } = useServices();
  const query = useAgreement(view.agreementId);
  const participant = query.data && findOwnParticipant(query.data);
  const { reviewed, busy, isConfirmDisabled } = state;

  async function submitSignature(): Promise<void> {
    if (await flow.sign()) haptics.success();
  }

  if (!query.data || !participant || !reviewed) {
    return (
      <StepScreen flow={flow} state={state}>
        <Pending query={query} />
      </StepScreen>
    );
  }
  const parties = listParties(query.data).map((party) => nameAndRole(party, language));
  // This button takes the position of the previous step's Continue, so it must also ignore a double tap.
  const redrawButton = (
    <Button
      kind="plain"
      label={messages.redraw}
      disabled={busy || isConfirmDisabled}
      onPress={flow.backToDrawing}
    />
  );
  return (
    <StepScreen
      flow={flow}
      state={state}
      action={{ label: messages.confirm, onPress: submitSignature }}
      secondaryAction={redrawButton}
    >
      <Heading center>{messages.confirmTitle(reviewed.number)}</Heading>
      {/* The button is always visible, so the consent sentence comes first. */}
      <Text center accessibilityLanguage={view.language}>
        {view.consent}
      </Text>
      <Card>
        <Labelled label={messages.as}>
          {nameAndRole({ name: view.declaredName, role: participant.role }, language)}
        </Labelled>
        <Labelled label={review[language].hash}>
          <Hash value={reviewed.sha256} />
        </Labelled>
        <Labelled label={review[language].parties}>{parties.join('\n')}</Labelled>
        <Text variant="caption" color="muted">
          {messages.contactsShared}
        </Text>
      </Card>
      <FactorList factors={[...view.factors, 'drawn']} skips={view.skips} />
    </StepScreen>
  );
}
