import { parseVerificationCode } from '@handfast/core/evidence/verification-code';
import { verifyWords } from '@handfast/core/lang/verify';
import type { VNode } from 'preact';
import { useCallback, useEffect, useRef, useState } from 'preact/hooks';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Hero } from '../ui/Heading';
import { useWords } from '../ui/language';
import { Notice } from '../ui/Notice';
import { NoticeLinks } from '../ui/NoticeLinks';
import { Scanner } from './Scanner';
import type { ScanEndReason } from './use-scan';

interface Props {
  /** The URL's code segment that failed to parse. It prefills the field for correction. */
  invalidCode: string;
  onCode: (code: string) => void;
}

export function CodeEntry({ invalidCode, onCode }: Props): VNode {
  const words = useWords(verifyWords);
  const input = useRef<HTMLInputElement>(null);
  const [typed, setTyped] = useState(invalidCode);
  const [invalid, setInvalid] = useState(invalidCode !== '');
  const [camera, setCamera] = useState<ScanEndReason | 'open' | null>(null);

  useEffect(() => {
    if (camera && camera !== 'open') input.current?.focus();
  }, [camera]);

  // Unmounting the scanner's dialog also reports 'closed', which must not replace the first reason.
  const endScan = useCallback(
    (reason: ScanEndReason) => setCamera((state) => (state === 'open' ? reason : state)),
    [],
  );

  function submitCode(event: Event): void {
    event.preventDefault();
    const code = parseVerificationCode(typed);
    if (code) onCode(code);
    else setInvalid(true);
  }

  return (
    <>
      <Hero icon="shield-checkmark" title={words.title} text={words.intro} />
      <Notice tone="warning" text={(camera === 'denied' || camera === 'unavailable') && words.scan[camera]} />
      <form class="screen" onSubmit={submitCode}>
        <Field
          name="code"
          label={words.type.label}
          hint={words.type.hint}
          fault={invalid && words.type.invalid}
        >
          {(control) => (
            <input
              {...control}
              ref={input}
              class="mono"
              placeholder="XXXX-XXXX-XXXX"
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
          <Button>{words.type.submit}</Button>
          <Button look="tinted" icon="scan-outline" onPress={() => setCamera('open')}>
            {words.scan.open}
          </Button>
        </div>
      </form>
      <NoticeLinks />
      {camera === 'open' && <Scanner onCode={onCode} onEnd={endScan} />}
    </>
  );
}
