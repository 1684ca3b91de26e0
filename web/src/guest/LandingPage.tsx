import type { Landing } from '@handfast/core/api/views';
import { greetingOf } from '@handfast/core/ceremony/landing';
import { showDate } from '@handfast/core/lang/dates';
import { links } from '@handfast/core/lang/links';
import { signing } from '@handfast/core/lang/signing';
import { terms } from '@handfast/core/lang/terms';
import type { VNode } from 'preact';
import { guest } from '../lang/guest';
import { Button } from '../ui/Button';
import { Fact } from '../ui/Fact';
import { Hero } from '../ui/Heading';
import { Icon } from '../ui/Icon';
import { useLanguage } from '../ui/language';
import { Notice } from '../ui/Notice';
import { NoticeLinks } from '../ui/NoticeLinks';
import { NotMe } from './Refusals';
import type { StepProps } from './step-props';

const JOURNEY = [
  ['code', 'chatbox-ellipses-outline'],
  ['read', 'reader-outline'],
  ['sign', 'create-outline'],
] as const;

interface Props extends StepProps {
  landing: Landing;
  onDisown: () => Promise<void>;
}

export function LandingPage({ flow, state, fault, landing, onDisown }: Props): VNode {
  const language = useLanguage();
  const t = links[language];
  const { title, note } = greetingOf(landing, language);
  const { role, phase } = landing;
  const settled = phase === 'completed' || (phase === 'pending' && landing.inviteState === 'signed');
  return (
    <>
      <Hero
        icon={settled ? 'checkmark-circle' : 'document-text'}
        tone={settled ? 'success' : 'primary'}
        title={title}
        text={note ?? landing.ownerEmail}
      />
      <dl class="card facts">
        <Fact label={signing[language].agreement}>{landing.title}</Fact>
        <Fact label={t.invitationFor}>{landing.name ?? terms[language].erasedPerson}</Fact>
        <Fact label={t.validUntil}>{showDate(landing.linkExpiresAt, 'day', language)}</Fact>
      </dl>
      {!note && (
        <>
          <ol class="spread journey hint">
            {JOURNEY.filter(([step]) => step !== 'sign' || role !== 'viewer').map(([step, icon]) => (
              <li>
                <Icon name={icon} tone="primary" />
                {guest[language].journey[step]}
              </li>
            ))}
          </ol>
          <p class="hint centred">
            {t.yourRole[role]} {guest[language].noAccount}
          </p>
        </>
      )}
      <NoticeLinks />
      <div class="actions">
        <Notice text={fault} />
        <Button busy={state.busy} onPress={flow.sendCode}>
          {t.sendCode(landing.maskedContact)}
        </Button>
        {!note && <NotMe onDisown={onDisown} />}
      </div>
    </>
  );
}
