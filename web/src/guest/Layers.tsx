import type { Receipt } from '@handfast/core/api/views';
import { layersOf } from '@handfast/core/ceremony/summary';
import type { VNode } from 'preact';
import { Icon } from '../ui/Icon';
import { useLanguage } from '../ui/language';

export function Layers({ of }: { of: Pick<Receipt, 'factors' | 'skips'> }): VNode {
  return (
    <ul class="card rows">
      {layersOf(of, useLanguage()).map(({ icon, name, outcome, passed }) => (
        <li class="row">
          <Icon name={icon} tone="neutral" />
          <div class="grow split">
            {name}
            <span class="hint">{outcome}</span>
          </div>
          <Icon name={passed ? 'checkmark-circle' : 'remove-circle'} tone={passed ? 'success' : 'neutral'} />
        </li>
      ))}
    </ul>
  );
}
