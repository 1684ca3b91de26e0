import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useLanguage } from '@/contexts/preferences';
import { useTextEdits } from '@/queries/drafts';
import { useCopyToDraft } from '@/queries/new-draft';
import { getNextStep } from './next-step';
import type { PageProps } from './sheet-page-types';

export function NextStepFooter({ agreement, showPage }: PageProps): ReactNode {
  const language = useLanguage();
  const copyMutation = useCopyToDraft();
  const hasTextEdits = useTextEdits(agreement) !== null;
  const {
    statusText,
    label,
    icon,
    to: destination,
    optional,
  } = getNextStep(agreement, hasTextEdits, language);
  const openDestination = (): void => {
    if (typeof destination === 'object') showPage(destination);
    else if (destination === 'copy') copyMutation.mutate(agreement);
    else router.push(`/agreements/${agreement.id}/${destination}`);
  };
  return (
    <>
      <Text aria-live="polite" variant="labelStrong" center>
        {statusText}
      </Text>
      <Button kind={optional ? 'tinted' : 'filled'} icon={icon} label={label} onPress={openDestination} />
    </>
  );
}
