import type { AgreementView, ParticipantView } from '@handfast/core/api/views';
import { partiesOf } from '@handfast/core/ceremony/standing';
import { showDate } from '@handfast/core/lang/dates';
import { review } from '@handfast/core/lang/review';
import { terms } from '@handfast/core/lang/terms';
import type { Tone } from '@handfast/core/palette';
import type { VNode } from 'preact';
import type { IconName } from '../ui/icon-names';
import { useLanguage } from '../ui/language';
import { Pill } from '../ui/Notice';

const PILL_STYLES: Partial<Record<ParticipantView['label'], { tone: Tone; icon?: IconName }>> = {
  signed: { tone: 'success' },
  opened: { tone: 'primary', icon: 'mail-open' },
  sent: { tone: 'neutral', icon: 'paper-plane' },
  waiting: { tone: 'neutral' },
  declined: { tone: 'danger' },
};

export function Parties({ agreement }: { agreement: AgreementView }): VNode {
  const language = useLanguage();
  const messages = review[language];
  const termMessages = terms[language];
  const { signedCount, requiredCount, phase, expiresAt } = agreement;
  return (
    <section class="stack prose">
      <div class="split">
        <h2>{messages.parties}</h2>
        <span class="hint">{messages.progress(signedCount, requiredCount)}</span>
      </div>
      <ul class="card rows">
        {partiesOf(agreement).map(({ name, role, label, isYou }) => (
          <li class="row split">
            <div>
              <strong>
                <bdi>{name ?? termMessages.erasedPerson}</bdi>
                {isYou && ` (${messages.you})`}
              </strong>
              <p class="hint">{termMessages.role[role]}</p>
            </div>
            <Pill tone="warning" {...PILL_STYLES[label]} text={termMessages.label[label]} />
          </li>
        ))}
      </ul>
      {phase === 'pending' && expiresAt && (
        <p class="hint">{messages.signBy(showDate(expiresAt, 'full', language))}</p>
      )}
    </section>
  );
}
