import type { Landing } from '@handfast/core/api/views';
import { getLandingIcon, getLandingText } from '@handfast/core/review/landing';
import { formatDate } from '@handfast/core/lang/dates';
import { links } from '@handfast/core/lang/links';
import { signing } from '@handfast/core/lang/signing';
import { getDisplayName } from '@handfast/core/lang/glossary';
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

export function LandingPage({ flow, state, errorMessage, landing, onDisown }: Props): VNode {
  const language = useLanguage();
  const messages = links[language];
  const { title, note } = getLandingText(landing, language);
  const { role } = landing;
  return (
    <>
      <Hero {...getLandingIcon(landing)} title={title} text={note ?? landing.ownerEmail} />
      <dl class="card facts">
        <Fact label={signing[language].agreement}>{landing.title}</Fact>
        <Fact label={messages.invitationFor}>{getDisplayName(landing.name, language)}</Fact>
        <Fact label={messages.validUntil}>{formatDate(landing.linkExpiresAt, 'day', language)}</Fact>
      </dl>
      {!note && (
        <>
          <ol class="journey hint">
            {JOURNEY.filter(([step]) => step !== 'sign' || role !== 'viewer').map(([step, icon]) => (
              <li>
                <Icon name={icon} tone="primary" />
                {guest[language].journey[step]}
              </li>
            ))}
          </ol>
          <p class="hint centred">
            {messages.yourRole[role]}
            <br />
            {guest[language].noAccount}
          </p>
        </>
      )}
      <NoticeLinks />
      <div class="actions">
        <Notice text={errorMessage} />
        <Button busy={state.busy} onPress={flow.sendCode}>
          {messages.sendCode(landing.maskedContact)}
        </Button>
        {!note && <NotMe onDisown={onDisown} />}
      </div>
    </>
  );
}
