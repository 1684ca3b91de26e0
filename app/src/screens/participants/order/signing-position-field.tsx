import type { ParticipantView } from '@handfast/core/api/views';
import type { ReactNode } from 'react';
import { PickerField } from '@/components/picker-field';
import { useLanguage, useWords } from '@/contexts/preferences';
import { orderWords } from '@/lang/order';
import { shortNames } from '@/lang/format-names';

interface SigningPositionFieldProps {
  /** The steps of everyone else. */
  others: ParticipantView[][];
  slot: number;
  onChange(slot: number): void;
}

export function SigningPositionField({ others, slot, onChange }: SigningPositionFieldProps): ReactNode {
  const language = useLanguage();
  const words = useWords(orderWords);
  const labels = others.flatMap((step, index) => {
    const names = shortNames(
      step.map(({ name }) => name),
      language,
    );
    const after = index === others.length - 1 ? words.last : words.after;
    return [...(index === 0 ? [words.first(names)] : []), words.with(names), after(names)];
  });
  return (
    <PickerField
      label={words.signs}
      options={labels.map((label, index) => ({ label, value: String(index) }))}
      value={String(slot)}
      onChange={(value) => onChange(Number(value))}
    />
  );
}
