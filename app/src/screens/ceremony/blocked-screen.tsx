import { getErrorMessage } from '@handfast/core/lang/errors';
import { signing } from '@handfast/core/lang/signing';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { CloseButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useLanguage } from '@/contexts/preferences';

/** The agreement or the invitation changed during the ceremony. */
export function BlockedScreen({ reason, onLeave }: { reason: unknown; onLeave(): void }): ReactNode {
  const language = useLanguage();
  const words = signing[language];
  return (
    <Screen
      leading={<CloseButton onPress={onLeave} />}
      footer={<Button label={words.backToAgreement} onPress={onLeave} />}
    >
      <EmptyState
        focus
        level={1}
        icon="alert-circle"
        tone="warning"
        title={words.blockedTitle}
        message={getErrorMessage(reason, language)}
      />
    </Screen>
  );
}
