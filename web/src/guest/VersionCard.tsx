import type { VersionView } from '@handfast/core/api/views';
import { shortHash } from '@handfast/core/evidence/format-hash';
import { formatDate } from '@handfast/core/lang/dates';
import { review } from '@handfast/core/lang/review';
import type { VNode } from 'preact';
import { HashFact } from '../ui/Fact';
import { Icon } from '../ui/Icon';
import { useLanguage } from '../ui/language';
import { Notice } from '../ui/Notice';

/** `computed` is the hash that this browser computed from the displayed text. */
export function VersionCard({ version, computed }: { version: VersionView; computed: string }): VNode {
  const language = useLanguage();
  const messages = review[language];
  const hashMatches = computed === version.sha256;
  return (
    <>
      <details class="card">
        <summary class="row">
          <Icon name="lock-closed" tone={hashMatches ? 'primary' : 'danger'} />
          <span class="grow split">
            <span class="version-label">
              <strong>{messages.version(version.number)}</strong>
              <span class="hint">{messages.frozen(formatDate(version.frozenAt, 'short', language))}</span>
            </span>
            <span class="mono hint">{shortHash(computed)}</span>
          </span>
          <Icon name="chevron-down" tone="neutral" />
        </summary>
        <div class="stack">
          <dl class="facts">
            <HashFact label={messages.hash} hash={computed} />
          </dl>
          {hashMatches && <p class="hint">{messages.hashMatches}</p>}
        </div>
      </details>
      <Notice text={!hashMatches && messages.hashDiffers} />
    </>
  );
}
