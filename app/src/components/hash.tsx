import { splitHashIntoGroups } from '@handfast/core/evidence/format-hash';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from './text';

/** Room for four groups, so that a hash takes two even lines wherever they fit. */
const LINE_WIDTH = 300;

export function Hash({ value }: { value: string }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Text variant="mono" selectable style={{ maxWidth: LINE_WIDTH * fontScale }}>
      {splitHashIntoGroups(value).join(' ')}
    </Text>
  );
}
