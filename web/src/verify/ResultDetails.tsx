import type { Verification } from '@handfast/core/api/verify-views';
import { formatDate } from '@handfast/core/lang/dates';
import { getDisplayName, glossary } from '@handfast/core/lang/glossary';
import { verifyWords } from '@handfast/core/lang/verify';
import type { VNode } from 'preact';
import { Fact, HashFact } from '../ui/Fact';
import { Icon } from '../ui/Icon';
import { useLanguage, useWords } from '../ui/language';

export function Summary({ signers, sha256, result }: Verification): VNode {
  const language = useLanguage();
  const words = verifyWords[language];
  return (
    <>
      <ul class="card rows">
        {signers.map(({ initials, role, signedAt }) => (
          <li class="row">
            <Icon
              name={signedAt ? 'checkmark-circle' : 'time'}
              tone={signedAt && result === 'match' ? 'success' : 'neutral'}
            />
            <div class="grow">
              <strong>
                <bdi>{getDisplayName(initials, language)}</bdi>
              </strong>
              <p class="hint">{signedAt ? formatDate(signedAt, 'full', language) : words.notSigned}</p>
            </div>
            <span class="hint">{glossary[language].role[role]}</span>
          </li>
        ))}
        {signers.length === 0 && <li class="row muted">{words.noSigners}</li>}
      </ul>
      <dl class="card facts">
        <HashFact label={words.versionHash} hash={sha256} />
      </dl>
    </>
  );
}

export function Checks({ checks, eventCount, sealFingerprint }: Verification): VNode {
  const words = useWords(verifyWords);
  return (
    <>
      <ul class="card rows">
        {checks.map(({ name, passed }) => (
          <li class="row">
            <Icon name={passed ? 'checkmark-circle' : 'close-circle'} tone={passed ? 'success' : 'danger'} />
            <div class="grow">
              <div class="split">
                <strong>{words.check[name].title}</strong>
                <span class={passed ? 'hint' : 'fault'}>{passed ? words.passed : words.failed}</span>
              </div>
              <p class="hint">{words.check[name][passed ? 'passed' : 'failed']}</p>
            </div>
          </li>
        ))}
      </ul>
      <dl class="card facts">
        <Fact label={words.check.chain.title}>{words.events(eventCount)}</Fact>
        <HashFact label={words.sealFingerprint} hash={sealFingerprint} />
      </dl>
    </>
  );
}
