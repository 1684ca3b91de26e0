import type { CopyCheck, Verification } from '@handfast/core/api/verify-views';
import { showDate } from '@handfast/core/lang/dates';
import { terms } from '@handfast/core/lang/terms';
import { verifyWords } from '@handfast/core/lang/verify';
import type { VNode } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { api, sha256 } from '../services';
import { Button } from '../ui/Button';
import { useLanguage, useWords } from '../ui/language';
import { Notice } from '../ui/Notice';
import { useAction } from '../ui/use-action';

function Verdict({ file, current }: CopyCheck & { current: Verification }): VNode {
  const language = useLanguage();
  const t = verifyWords[language].copy;
  if (!file) return <Notice title={t.altered.title} text={t.altered.explanation} />;
  const outdated = file.versionNumber !== current.versionNumber || file.status !== current.status;
  const made = t.made(
    file.versionNumber,
    showDate(file.createdAt, 'day', language),
    terms[language].phase[file.status],
  );
  return (
    <Notice
      tone={outdated ? 'warning' : 'success'}
      title={t.genuine[file.kind]}
      text={outdated ? `${made} ${t.outdated}` : made}
    />
  );
}

/** The file is hashed here, and only its hash is sent. */
export function CheckCopy({ code, current }: { code: string; current: Verification }): VNode {
  const t = useWords(verifyWords).copy;
  const picker = useRef<HTMLInputElement>(null);
  const [answer, setAnswer] = useState<CopyCheck | 'unreadable' | null>(null);

  const check = useAction(async (input: HTMLInputElement) => {
    const [file] = input.files ?? [];
    if (!file) return;
    // Otherwise choosing the same file again would go unnoticed.
    input.value = '';
    setAnswer(null);
    const bytes = await file.arrayBuffer().catch(() => null);
    setAnswer(bytes ? await api.checkCopy({ code, sha256: await sha256(bytes) }) : 'unreadable');
  });

  return (
    <>
      <Notice text={answer === 'unreadable' ? t.unreadable : check.fault} />
      {answer && answer !== 'unreadable' && <Verdict {...answer} current={current} />}
      <input
        ref={picker}
        type="file"
        accept=".pdf,.zip"
        hidden
        onChange={(event) => check.run(event.currentTarget)}
      />
      <Button look="tinted" icon="reader-outline" busy={check.busy} onPress={() => picker.current?.click()}>
        {t.action}
      </Button>
    </>
  );
}
