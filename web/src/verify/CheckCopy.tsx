import type { CopyCheck, Verification } from '@handfast/core/api/verify-views';
import { describeCopyCheck } from '@handfast/core/checker/describe-result';
import { MAX_PACKAGE_BYTES } from '@handfast/core/checker/package-files';
import { verifyWords } from '@handfast/core/lang/verify';
import type { VNode } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { api, sha256 } from '../services';
import { Button } from '../ui/Button';
import { useLanguage } from '../ui/language';
import { Notice } from '../ui/Notice';
import { useAction } from '../ui/use-action';

/** The file is hashed here, and only its hash is sent. */
export function CheckCopy({ code, current }: { code: string; current: Verification }): VNode {
  const language = useLanguage();
  const words = verifyWords[language].copy;
  const picker = useRef<HTMLInputElement>(null);
  const [outcome, setOutcome] = useState<CopyCheck | 'unreadable' | null>(null);

  const check = useAction(async (input: HTMLInputElement) => {
    const [file] = input.files ?? [];
    if (!file) return;
    // Otherwise choosing the same file again would go unnoticed.
    input.value = '';
    if (file.size > MAX_PACKAGE_BYTES) return setOutcome({ file: null });
    setOutcome(null);
    const bytes = await file.arrayBuffer().catch(() => null);
    setOutcome(bytes ? await api.checkCopy({ code, sha256: await sha256(bytes) }) : 'unreadable');
  });

  return (
    <>
      <Notice text={outcome === 'unreadable' ? words.unreadable : check.fault} />
      {outcome && outcome !== 'unreadable' && <Notice {...describeCopyCheck(outcome, current, language)} />}
      <input
        ref={picker}
        type="file"
        accept=".pdf,.zip"
        hidden
        onChange={(event) => check.run(event.currentTarget)}
      />
      <Button look="tinted" icon="reader-outline" busy={check.busy} onPress={() => picker.current?.click()}>
        {words.action}
      </Button>
    </>
  );
}
