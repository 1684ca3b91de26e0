import type { CeremonyView } from '@handfast/core/api/ceremony-views';
import type { AgreementView } from '@handfast/core/api/views';
import { nameAndRole, partiesOf, yourRow } from '@handfast/core/ceremony/standing';
import { isTransient } from '@handfast/core/api/transient';
import { review } from '@handfast/core/lang/review';
import { signing } from '@handfast/core/lang/signing';
import type { VNode } from 'preact';
import { Button } from '../ui/Button';
import { Fact, HashFact } from '../ui/Fact';
import { Title } from '../ui/Heading';
import { useLanguage } from '../ui/language';
import { Notice } from '../ui/Notice';
import { Layers } from './Layers';
import type { StepProps } from './step-props';

interface Props extends StepProps {
  view: CeremonyView;
  agreement: AgreementView;
}

export function ConfirmStep({ flow, state, fault, view, agreement }: Props): VNode | null {
  const language = useLanguage();
  const t = signing[language];
  const { reviewed, busy, problem } = state;
  const you = yourRow(agreement);
  if (!reviewed || !you) return null;
  return (
    <>
      <Title look="centred" text={t.confirmTitle(reviewed.number)} />
      <dl class="card facts">
        <Fact label={t.agreement}>{reviewed.title}</Fact>
        <Fact label={review[language].parties}>
          {partiesOf(agreement).map((party) => (
            <p>{nameAndRole(party, language)}</p>
          ))}
        </Fact>
        <Fact label={t.as}>
          {nameAndRole({ name: view.declaredName ?? you.name, role: you.role }, language)}
        </Fact>
        <HashFact label={review[language].hash} hash={reviewed.sha256} />
      </dl>
      <Layers of={view} />
      <p class="hint">{t.contactsShared}</p>
      <strong lang={view.language}>{view.consent}</strong>
      <div class="actions in-line">
        <Notice text={fault} />
        <Button busy={busy} onPress={flow.sign}>
          {isTransient(problem) ? t.retry : t.confirm}
        </Button>
        <Button look="plain" disabled={busy} onPress={flow.backToDrawing}>
          {t.redraw}
        </Button>
      </div>
    </>
  );
}
