import { hashGroups } from '@handfast/core/evidence/show-hash';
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
        {hashGroups(hash).map((group) => (
          <span>{group}</span>
        ))}
      </span>
    </Fact>
  );
}
