import { splitHashIntoGroups } from '@handfast/core/evidence/format-hash';
import type { ComponentChildren, VNode } from 'preact';

/** A small label over a strong value, inside a `dl.facts`. */
export function Fact({ label, children }: { label: string; children: ComponentChildren }): VNode {
  return (
    <div>
      <dt>{label}</dt>
      <dd>{typeof children === 'string' ? <bdi>{children}</bdi> : children}</dd>
    </div>
  );
}

export function HashFact({ label, hash }: { label: string; hash: string }): VNode {
  return (
    <Fact label={label}>
      <span class="hash mono" translate={false}>
        {splitHashIntoGroups(hash).map((group) => (
          <span>{group}</span>
        ))}
      </span>
    </Fact>
  );
}
