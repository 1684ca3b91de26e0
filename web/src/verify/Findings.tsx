import type { Verification } from '@handfast/core/api/verify-views';
import { showDate } from '@handfast/core/lang/dates';
import { terms } from '@handfast/core/lang/terms';
import { verifyWords } from '@handfast/core/lang/verify';
import type { VNode } from 'preact';
import { Fact, HashFact } from '../ui/Fact';
import { Icon } from '../ui/Icon';
import { useLanguage, useWords } from '../ui/language';

export function Summary({ signers, sha256 }: Verification): VNode {
  const language = useLanguage();
  const t = verifyWords[language];
  return (
    <>
      <ul class="card rows">
        {signers.map(({ initials, role, signedAt }) => (
          <li class="row">
            <Icon name={signedAt ? 'checkmark-circle' : 'time'} tone={signedAt ? 'success' : 'neutral'} />
            <div class="grow">
              <strong>
                <bdi>{initials ?? terms[language].erasedPerson}</bdi>
              </strong>
              <p class="hint">{signedAt ? showDate(signedAt, 'full', language) : t.notSigned}</p>
            </div>
            <span class="hint">{terms[language].role[role]}</span>
          </li>
        ))}
        {signers.length === 0 && <li class="row muted">{t.noSigners}</li>}
      </ul>
      <dl class="card facts">
        <HashFact label={t.versionHash} hash={sha256} />
      </dl>
    </>
  );
}

export function Checks({ checks, eventCount, sealFingerprint }: Verification): VNode {
  const t = useWords(verifyWords);
  return (
    <>
      <ul class="card rows">
        {checks.map(({ name, passed }) => (
          <li class="row">
            <Icon name={passed ? 'checkmark-circle' : 'close-circle'} tone={passed ? 'success' : 'danger'} />
            <div class="grow">
              <div class="split">
                <strong>{t.check[name].title}</strong>
                <span class={passed ? 'hint' : 'fault'}>{passed ? t.passed : t.failed}</span>
              </div>
              <p class="hint">{t.check[name][passed ? 'passed' : 'failed']}</p>
            </div>
          </li>
        ))}
      </ul>
      <dl class="card facts">
        <Fact label={t.check.chain.title}>{t.events(eventCount)}</Fact>
        <HashFact label={t.sealFingerprint} hash={sealFingerprint} />
      </dl>
    </>
  );
}
