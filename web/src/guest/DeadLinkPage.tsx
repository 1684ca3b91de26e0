import { DEAD_LINKS, type DeadLink } from '@handfast/core/review/landing';
import { links } from '@handfast/core/lang/links';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { api } from '../services';
import { Button } from '../ui/Button';
import { Hero } from '../ui/Heading';
import { useWords } from '../ui/language';
import { Notice } from '../ui/Notice';
import { NoticeLinks } from '../ui/NoticeLinks';
import { useAction } from '../ui/use-action';

export function DeadLinkPage({ why, linkToken }: { why: DeadLink; linkToken: string }): VNode {
  const t = useWords(links);
  const [sentTo, setSentTo] = useState<string>();
  const renew = useAction(async () => setSentTo((await api.renewLink({ linkToken })).maskedContact));
  const { icon, renewable } = DEAD_LINKS[why];
  return (
    <>
      {sentTo ? (
        <Hero
          key="renewed"
          icon="mail-unread"
          tone="success"
          title={t.renewedTitle}
          text={t.renewedText(sentTo)}
        />
      ) : (
        <Hero icon={icon} tone="warning" {...t.dead[why]} />
      )}
      <NoticeLinks />
      {renewable && !sentTo && (
        <div class="actions">
          <Notice text={renew.errorMessage} />
          <Button busy={renew.busy} onPress={renew.run}>
            {t.renew}
          </Button>
        </div>
      )}
    </>
  );
}
