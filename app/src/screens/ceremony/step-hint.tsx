import type { ReactNode } from 'react';
import { Text } from '@/components/text';

export function StepHint({ text }: { text: string | null | false }): ReactNode {
  return text ? (
    <Text variant="caption" color="muted" center>
      {text}
    </Text>
  ) : null;
}
