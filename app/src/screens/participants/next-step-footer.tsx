import { showDate } from '@handfast/core/lang/dates';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useLanguage, useWords } from '@/contexts/preferences';
import { nextStepWords } from '@/lang/next-step';
import { useCopyToDraft, useTextEdits } from '@/queries/drafts';
import { nextStepOf } from './next-step';
import type { PageProps } from './pages';

export function NextStepFooter({ agreement, show }: PageProps): ReactNode {
  const language = useLanguage();
  const words = useWords(nextStepWords);
  const copying = useCopyToDraft();
  const { line, label, icon, to, optional } = nextStepOf(
    agreement,
    useTextEdits(agreement) !== null,
    language,
  );
  const deadline = agreement.phase === 'pending' && agreement.expiresAt;
  const go = (): void => {
    if (typeof to === 'object') show(to);
    else if (to === 'copy') copying.mutate(agreement);
    else router.push(`/agreements/${agreement.id}/${to}`);
  };
  return (
    <>
      <Text aria-live="polite" variant="label" color="muted" center>
        {deadline ? `${line} · ${words.expires(showDate(deadline, 'day', language))}` : line}
      </Text>
      <Button kind={optional ? 'tinted' : 'filled'} icon={icon} label={label} onPress={go} />
    </>
  );
}
