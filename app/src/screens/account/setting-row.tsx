import { useState, type ReactNode } from 'react';
import { ChoiceRow } from '@/components/choice-row';
import type { IconName } from '@/components/icon';
import { Row, RowGroup } from '@/components/rows';
import { Sheet, SheetPage } from '@/components/sheet';

interface SettingRowProps<T extends string> {
  icon: IconName;
  title: string;
  values: readonly T[];
  names: Record<T, string>;
  value: T;
  onChange(value: T): void;
}

export function SettingRow<T extends string>({
  icon,
  title,
  values,
  names,
  value,
  onChange,
}: SettingRowProps<T>): ReactNode {
  const [open, setOpen] = useState(false);
  const choose = (chosen: T): void => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <Row icon={icon} label={title} value={names[value]} onPress={() => setOpen(true)} />
      <Sheet onClose={() => setOpen(false)}>
        {open && (
          <SheetPage title={title}>
            <RowGroup>
              {values.map((each) => (
                <ChoiceRow
                  key={each}
                  role="radio"
                  label={names[each]}
                  checked={each === value}
                  onPress={() => choose(each)}
                />
              ))}
            </RowGroup>
          </SheetPage>
        )}
      </Sheet>
    </>
  );
}
