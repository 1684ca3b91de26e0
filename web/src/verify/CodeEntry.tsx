import { readVerificationCode } from '@handfast/core/evidence/verification-code';
import { verifyWords } from '@handfast/core/lang/verify';
import type { VNode } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Hero } from '../ui/Heading';
import { useWords } from '../ui/language';
import { Notice } from '../ui/Notice';
import { NoticeLinks } from '../ui/NoticeLinks';
import { Scanner } from './Scanner';
import type { ScanEnd } from './use-scan';

interface Props {
  /** What the address held in place of a code, so that it can be put right. */
  unread: string;
  onCode: (code: string) => void;
}

export function CodeEntry({ unread, onCode }: Props): VNode {
  const t = useWords(verifyWords);
  const input = useRef<HTMLInputElement>(null);
  const [typed, setTyped] = useState(unread);
  const [invalid, setInvalid] = useState(unread !== '');
  const [camera, setCamera] = useState<ScanEnd | 'open' | null>(null);

  useEffect(() => {
    if (camera && camera !== 'open') input.current?.focus();
  }, [camera]);

  function submit(event: Event): void {
    event.preventDefault();
    const code = readVerificationCode(typed);
    if (code) onCode(code);
    else setInvalid(true);
  }

  return (
    <>
      <Hero icon="shield-checkmark" title={t.title} text={t.intro} />
      <Notice tone="warning" text={(camera === 'denied' || camera === 'unavailable') && t.scan[camera]} />
      <form class="screen" onSubmit={submit}>
        <Field name="code" label={t.type.label} hint={t.type.hint} fault={invalid && t.type.invalid}>
          {(control) => (
            <input
              {...control}
              ref={input}
              class="mono"
              value={typed}
              autocomplete="off"
              autocapitalize="characters"
              spellcheck={false}
              enterkeyhint="go"
              onInput={({ currentTarget }) => {
                setTyped(currentTarget.value);
                setInvalid(false);
              }}
            />
          )}
        </Field>
        <div class="pair">
          <Button>{t.type.submit}</Button>
          <Button look="tinted" icon="scan-outline" onPress={() => setCamera('open')}>
            {t.scan.open}
          </Button>
        </div>
      </form>
      <NoticeLinks />
      {camera === 'open' && <Scanner onCode={onCode} onEnd={setCamera} />}
    </>
  );
}
