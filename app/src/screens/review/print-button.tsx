import type { AgreementView, VersionView } from '@handfast/core/api/views';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { RoundButton } from '@/components/round-button';
import { useToast } from '@/components/toast';
import { useLanguage } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { ceremonyWords } from '@/lang/ceremony';
import { renderReadingCopyHtml } from './reading-copy';

export function PrintButton({
  agreement,
  version,
}: {
  agreement: AgreementView;
  version: VersionView;
}): ReactNode {
  const language = useLanguage();
  const words = ceremonyWords[language];
  const { print } = useServices();
  const toast = useToast();
  const printing = useMutation({
    mutationFn: async () => print(await renderReadingCopyHtml(agreement, version, language)),
    onError: () => toast({ message: words.printFailed }),
  });
  return (
    <RoundButton
      icon="print-outline"
      label={words.print}
      disabled={printing.isPending}
      onPress={printing.mutate}
    />
  );
}
