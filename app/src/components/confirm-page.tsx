import type { ReactNode } from 'react';
import { useWords } from '@/contexts/preferences';
import { common } from '@/lang/common';
import { Button } from './button';
import type { IconName } from './icon';
import { ErrorNotice } from './notice';
import { SheetPage, useDismissSheet } from './sheet';
import { Text } from './text';

interface ConfirmPageProps {
  title: string;
  message?: string;
  /** The labels of the two buttons. */
  confirm: string;
  decline?: string;
  icon?: IconName;
  danger?: boolean;
  /** Whether `children` hold unsaved input. */
  dirty?: boolean;
  /** A mutation fits as it is. */
  action: { mutate(): void; isPending?: boolean; error?: unknown };
  children?: ReactNode;
}

/** A `Sheet`'s page that asks before doing something, and stays open to say so if that fails. */
export function ConfirmPage({
  title,
  message,
  confirm,
  decline,
  icon,
  danger,
  dirty,
  action,
  children,
}: ConfirmPageProps): ReactNode {
  const { notNow } = useWords(common);
  const footer = (
    <>
      <ErrorNotice error={action.error} onRetry={action.mutate} />
      <Button label={confirm} icon={icon} danger={danger} busy={action.isPending} onPress={action.mutate} />
      <Button kind="plain" label={decline ?? notNow} onPress={useDismissSheet()} />
    </>
  );
  return (
    <SheetPage title={title} footer={footer} dirty={dirty}>
      {message ? <Text color="muted">{message}</Text> : null}
      {children}
    </SheetPage>
  );
}
