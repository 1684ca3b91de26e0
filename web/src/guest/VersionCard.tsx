import type { VersionView } from '@handfast/core/api/views';
import { shortHash } from '@handfast/core/evidence/show-hash';
import { showDate } from '@handfast/core/lang/dates';
import { review } from '@handfast/core/lang/review';
import type { VNode } from 'preact';
import { HashFact } from '../ui/Fact';
import { Icon } from '../ui/Icon';
import { useLanguage } from '../ui/language';
import { Notice } from '../ui/Notice';

/** `computed` is this device's own hash of the text that it shows. */
export function VersionCard({ version, computed }: { version: VersionView; computed: string }): VNode {
  const language = useLanguage();
  const t = review[language];
  const intact = computed === version.sha256;
  return (
    <>
      <details class="card">
        <summary class="row">
          <Icon name="lock-closed" tone={intact ? 'primary' : 'danger'} />
          <span class="grow">
            <span class="split">
              <strong>{t.version(version.number)}</strong>
              <span class="mono hint">{shortHash(computed)}</span>
            </span>
            <span class="hint">{t.frozen(showDate(version.frozenAt, 'short', language))}</span>
          </span>
          <Icon name="chevron-down" tone="neutral" />
        </summary>
        <div class="stack">
          <dl class="facts">
            <HashFact label={t.hash} hash={computed} />
          </dl>
          {intact && <p class="hint">{t.hashMatches}</p>}
        </div>
      </details>
      <Notice text={!intact && t.hashDiffers} />
    </>
  );
}
