import type { VNode } from 'preact';

interface Props {
  labels: string[];
  chosen: number;
  onChoose: (index: number) => void;
}

export function Segments({ labels, chosen, onChoose }: Props): VNode {
  return (
    <div class="segments">
      {labels.map((label, index) => (
        <button aria-pressed={index === chosen} onClick={() => onChoose(index)}>
          {label}
        </button>
      ))}
    </div>
  );
}
