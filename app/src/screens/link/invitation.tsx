import type { Landing } from '@handfast/core/api/views';
import { getLandingIcon, getLandingText } from '@handfast/core/review/landing';
import { formatDate } from '@handfast/core/lang/dates';
import { links } from '@handfast/core/lang/links';
import { signing } from '@handfast/core/lang/signing';
import { getDisplayName } from '@handfast/core/lang/glossary';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Card, Labelled } from '@/components/card';
import { Notice } from '@/components/notice';
import { CloseButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Hero } from '@/components/states';
import { useLanguage } from '@/contexts/preferences';
import { NotMePage } from '../review/refusal-sheet';

export interface InvitationProps {
  landing: Landing;
  /** Omitted for another account's invitation, where "This isn't me" would close it for the right person. */
  disown?(): Promise<unknown>;
}

/** `children` are the footer's buttons. */
export function Invitation({
  landing,
  disown,
  advice,
  children,
}: InvitationProps & { advice?: string; children: ReactNode }): ReactNode {
  const language = useLanguage();
  const messages = links[language];
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { title, note } = getLandingText(landing, language);
  return (
    <Screen leading={<CloseButton />} footer={children}>
      <Hero
        focus
        level={1}
        {...getLandingIcon(landing)}
        title={title}
        message={note ?? landing.ownerEmail ?? undefined}
      />
      <Card>
        <Labelled label={signing[language].agreement}>{landing.title}</Labelled>
        <Labelled label={messages.invitationFor}>{getDisplayName(landing.name, language)}</Labelled>
        <Labelled label={messages.validUntil}>{formatDate(landing.linkExpiresAt, 'day', language)}</Labelled>
      </Card>
      {advice && <Notice message={advice} />}
      {!note && disown && <Button kind="plain" label={messages.notMe} onPress={() => setSheetOpen(true)} />}
      <Sheet onClose={() => setSheetOpen(false)}>
        {isSheetOpen && disown && <NotMePage disown={disown} />}
      </Sheet>
    </Screen>
  );
}
