import type { AgreementView, ParticipantView } from '@handfast/core/api/views';
import { partiesOf } from '@handfast/core/ceremony/standing';
import { showDate } from '@handfast/core/lang/dates';
import { review } from '@handfast/core/lang/review';
import { terms } from '@handfast/core/lang/terms';
import type { Tone } from '@handfast/core/palette';
import type { VNode } from 'preact';
import { useLanguage } from '../ui/language';
import { Pill } from '../ui/Notice';

const TONES: Partial<Record<ParticipantView['label'], Tone>> = {
  signed: 'success',
  opened: 'primary',
  sent: 'neutral',
  waiting: 'neutral',
  declined: 'danger',
};

export function Parties({ agreement }: { agreement: AgreementView }): VNode {
  const language = useLanguage();
  const t = review[language];
  const words = terms[language];
  const { signedCount, requiredCount, phase, expiresAt } = agreement;
  return (
    <section class="stack prose">
      <div class="split">
        <h2>{t.parties}</h2>
        <span class="hint">{t.progress(signedCount, requiredCount)}</span>
      </div>
      <ul class="card rows">
        {partiesOf(agreement).map(({ name, role, label, isYou }) => (
          <li class="row split">
            <div>
              <strong>
                <bdi>{name ?? words.erasedPerson}</bdi>
                {isYou && ` (${t.you})`}
              </strong>
              <p class="hint">{words.role[role]}</p>
            </div>
            <Pill tone={TONES[label] ?? 'warning'} text={words.label[label]} />
          </li>
        ))}
      </ul>
      {phase === 'pending' && expiresAt && (
        <p class="hint">{t.signBy(showDate(expiresAt, 'full', language))}</p>
      )}
    </section>
  );
}
