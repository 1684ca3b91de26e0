import { createRef, useImperativeHandle, useState, type ReactNode } from 'react';
import { ConfirmPage } from '@/components/confirm-page';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import type { Unlock, UnlockResult } from '@/device/unlock';

const prompt = createRef<Unlock>();

export const askToUnlock: Unlock = async (reason) => prompt.current?.(reason) ?? 'refused';

/** Stands in for a phone's lock, so that all five steps of the ceremony can be tried in a browser. */
export function UnlockPrompt(): ReactNode {
  const [request, setRequest] = useState<{ reason: string; resolve(result: UnlockResult): void } | null>(
    null,
  );
  useImperativeHandle(
    prompt,
    () => (reason) => new Promise((resolve) => setRequest({ reason, resolve })),
    [],
  );

  const answer = (result: UnlockResult): void => {
    request?.resolve(result);
    setRequest(null);
  };
  return (
    <Sheet onClose={() => answer('refused')}>
      {request && (
        <ConfirmPage
          title="Device unlock (stand-in)"
          message={request.reason}
          icon="finger-print"
          confirm="Unlock"
          decline="Refuse"
          action={{ mutate: () => answer('passed') }}
        >
          <Notice
            tone="warning"
            icon="construct"
            message="For development only. A phone asks for a face, a finger or its passcode here."
          />
        </ConfirmPage>
      )}
    </Sheet>
  );
}
