import type { CopyCheck } from '@handfast/core/api/verify-views';
import { MAX_PACKAGE_BYTES } from '@handfast/core/checker/package-files';
import { verifyWords } from '@handfast/core/lang/verify';
import type { VNode } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { api, sha256 } from '../services';
import { Button } from '../ui/Button';
import { useWords } from '../ui/language';
import { Notice } from '../ui/Notice';
import { useAction } from '../ui/use-action';

interface CheckCopyProps {
  code: string;
  label: string;
  /** Called with null when a check starts, then with its result. */
  onResult: (result: CopyCheck | null) => void;
}

/** Hashes the selected file in the browser. The request contains only the hash. */
export function CheckCopy({ code, label, onResult }: CheckCopyProps): VNode {
  const words = useWords(verifyWords).copy;
  const picker = useRef<HTMLInputElement>(null);
  const [isUnreadable, setIsUnreadable] = useState(false);

  const check = useAction(async (input: HTMLInputElement) => {
    const [file] = input.files ?? [];
    if (!file) return;
    // Without this reset, selecting the same file again fires no change event.
    input.value = '';
    setIsUnreadable(false);
    if (file.size > MAX_PACKAGE_BYTES) return onResult({ file: null });
    onResult(null);
    const bytes = await file.arrayBuffer().catch(() => null);
    if (!bytes) return setIsUnreadable(true);
    onResult(await api.checkCopy({ code, sha256: await sha256(bytes) }));
  });

  return (
    <>
      <Notice text={isUnreadable ? words.unreadable : check.errorMessage} />
      <input
        ref={picker}
        type="file"
        accept=".pdf,.zip"
        hidden
        onChange={(event) => check.run(event.currentTarget)}
      />
      <Button look="tinted" icon="reader-outline" busy={check.busy} onPress={() => picker.current?.click()}>
        {label}
      </Button>
    </>
  );
}
