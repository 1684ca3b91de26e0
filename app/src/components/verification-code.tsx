import { formatVerificationCode } from '@handfast/core/evidence/verification-code';
import type { ReactNode } from 'react';
import { font } from '@/theme';
import { Text } from './text';

export function VerificationCode({ code, center }: { code: string; center?: boolean }): ReactNode {
  return (
    <Text variant="heading" selectable center={center} style={{ fontFamily: font.mono }}>
      {formatVerificationCode(code)}
    </Text>
  );
}
