import type { Receipt } from '@handfast/core/api/views';
import { layersOf } from '@handfast/core/ceremony/summary';
import type { ReactNode } from 'react';
import { Icon } from '@/components/icon';
import { Row, RowGroup } from '@/components/rows';
import { useLanguage } from '@/contexts/preferences';

export function Layers({ of }: { of: Pick<Receipt, 'factors' | 'skips'> }): ReactNode {
  return (
    <RowGroup>
      {layersOf(of, useLanguage()).map(({ icon, name, outcome, passed }) => (
        <Row
          key={name}
          icon={icon}
          label={name}
          value={outcome}
          trailing={
            <Icon name={passed ? 'checkmark-circle' : 'remove-circle'} color={passed ? 'success' : 'muted'} />
          }
        />
      ))}
    </RowGroup>
  );
}
