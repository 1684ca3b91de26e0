import type { Receipt } from '@handfast/core/api/views';
import { listFactorRows } from '@handfast/core/ceremony/describe-ceremony';
import type { VNode } from 'preact';
import { Icon } from '../ui/Icon';
import { useLanguage } from '../ui/language';

export function FactorList(progress: Pick<Receipt, 'factors' | 'skips'>): VNode {
  return (
    <ul class="card rows">
      {listFactorRows(progress, useLanguage()).map(({ icon, name, status, result, skipReason }) => (
        <li class="row">
          <Icon name={icon} tone="neutral" />
          <div class="grow split">
            <div>
              {name}
              {skipReason && <p class="hint">{skipReason}</p>}
            </div>
            {result && <span class="hint">{result}</span>}
          </div>
          {status === 'passed' ? (
            <Icon name="checkmark-circle" tone="success" />
          ) : (
            <Icon name="remove-circle" tone="neutral" />
          )}
        </li>
      ))}
    </ul>
  );
}
