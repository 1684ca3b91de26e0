import type { AgreementView, ParticipantView } from '@handfast/core/api/views';
import { listParties } from '@handfast/core/review/describe-agreement';
import { formatDate } from '@handfast/core/lang/dates';
import { review } from '@handfast/core/lang/review';
import { getDisplayName, glossary } from '@handfast/core/lang/glossary';
import { LABEL_TONES } from '@handfast/core/views/label-tones';
import type { VNode } from 'preact';
import type { IconName } from '../ui/icon-names';
import { useLanguage } from '../ui/language';
import { Pill } from '../ui/Pill';

/** Other labels use the default icon of their tone. */
const LABEL_ICONS: Partial<Record<ParticipantView['label'], IconName>> = {
  opened: 'mail-open',
  sent: 'paper-plane',
};

export function Parties({ agreement }: { agreement: AgreementView }): VNode {
  const language = useLanguage();
  const messages = review[language];
  const termMessages = glossary[language];
  const { signedCount, requiredCount, phase, expiresAt } = agreement;
  return (
    <section class="stack prose">
      <div class="split">
        <h2>{messages.parties}</h2>
        <span class="hint">{messages.progress(signedCount, requiredCount)}</span>
      </div>
      <ul class="card rows">
        {listParties(agreement).map(({ name, role, label, isYou }) => (
          <li class="row split">
            <div>
              <strong>
                <bdi>{getDisplayName(name, language)}</bdi>
                {isYou && ` (${messages.you})`}
              </strong>
              <p class="hint">{termMessages.role[role]}</p>
            </div>
            <Pill tone={LABEL_TONES[label]} icon={LABEL_ICONS[label]} text={termMessages.label[label]} />
          </li>
        ))}
      </ul>
      {phase === 'pending' && expiresAt && (
        <p class="hint">{messages.signBy(formatDate(expiresAt, 'full', language))}</p>
      )}
    </section>
  );
}
