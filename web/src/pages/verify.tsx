import { parseVerificationCode } from '@handfast/core/evidence/verification-code';
import type { VNode } from 'preact';
import { useCallback, useEffect, useState } from 'preact/hooks';
import { buildPageUrl } from '../ui/language';
import { mount } from '../ui/mount';
import { CodeEntry } from '../verify/CodeEntry';
import { Result } from '../verify/Result';

function VerifyPage(): VNode {
  const [path, setPath] = useState(location.pathname);
  const typed = path.split('/')[2]?.replace(/%20/g, ' ') ?? '';
  const code = parseVerificationCode(typed);

  useEffect(() => addEventListener('popstate', () => setPath(location.pathname)), []);

  const open = useCallback((next?: string) => {
    history.pushState(null, '', buildPageUrl(next ? `/v/${next}` : '/v'));
    setPath(location.pathname);
  }, []);

  return code ? (
    <Result key={code} code={code} onAnother={() => open()} />
  ) : (
    <CodeEntry invalidCode={typed} onCode={open} />
  );
}

mount(<VerifyPage />);
