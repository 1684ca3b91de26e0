import { listFactorRows, type FactorProgress } from '@handfast/core/ceremony/describe-ceremony';
import type { ReactNode } from 'react';
import { Icon } from '@/components/icon';
import { Row, RowGroup } from '@/components/rows';
import { useLanguage } from '@/contexts/preferences';

const STATUS_ICONS = {
  passed: <Icon name="checkmark-circle" color="success" />,
  skipped: <Icon name="remove-circle" color="muted" />,
  pending: <Icon name="ellipse-outline" color="outline" />,
};

export function FactorList(progress: FactorProgress): ReactNode {
  return (
    <RowGroup>
      {listFactorRows(progress, useLanguage()).map(({ icon, name, status, result, skipReason }) => (
        <Row
          key={name}
          compact
          icon={icon}
          label={name}
          detail={skipReason}
          value={result}
          trailing={STATUS_ICONS[status]}
        />
      ))}
    </RowGroup>
  );
}
