import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Row } from './rows';

const ICONS = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['ellipse-outline', 'checkmark-circle'],
} as const;

interface ChoiceRowProps {
  role: keyof typeof ICONS;
  label: string;
  detail?: string;
  checked: boolean;
  onPress(): void;
}

export function ChoiceRow({ checked, ...row }: ChoiceRowProps): ReactNode {
  const [off, on] = ICONS[row.role];
  // In a browser, Pressable takes the space bar only for buttons.
  const spaceBar = {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      row.onPress();
    },
  };
  const mark = <Icon name={checked ? on : off} size={24} color={checked ? 'primary' : 'outline'} />;
  return <Row {...row} {...spaceBar} aria-checked={checked} leading={mark} trailing={null} />;
}
