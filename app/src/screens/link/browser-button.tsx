import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/button';
import { ErrorNotice } from '@/components/notice';
import { useLanguage } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';

/** Opens the guest pages at `/guest`, since the phone would hand `/s` straight back to this app. */
export function BrowserButton({
  linkToken,
  ...look
}: Pick<ButtonProps, 'kind' | 'label'> & { linkToken: string }): ReactNode {
  const { api } = useServices();
  const language = useLanguage();
  const opening = useMutation({
    mutationFn: async () =>
      openURL(`${(await api.getService()).publicUrl}/guest?lang=${language}#${linkToken}`),
  });
  return (
    <>
      <ErrorNotice error={opening.error} onRetry={opening.mutate} />
      <Button {...look} icon="open-outline" busy={opening.isPending} onPress={opening.mutate} />
    </>
  );
}
