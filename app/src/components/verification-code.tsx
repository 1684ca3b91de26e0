import { showVerificationCode } from '@handfast/core/evidence/verification-code';
import type { ReactNode } from 'react';
import { font } from '@/theme';
import { Text } from './text';

export function VerificationCode({ code }: { code: string }): ReactNode {
  return (
    <Text variant="heading" selectable style={{ fontFamily: font.mono }}>
      {showVerificationCode(code)}
    </Text>
  );
}
