import type { ReactNode } from 'react';
import { RoundButton } from '@/components/round-button';
import { useWords } from '@/contexts/preferences';
import { caseFileWords } from '@/lang/case-file';
import { useCopyLink } from './use-copy-link';

/** Copies `url`, because many desktop browsers lack the Web Share API. */
export function ShareLinkButton({ url }: { url: string }): ReactNode {
  const words = useWords(caseFileWords);
  const copyLink = useCopyLink();
  return <RoundButton icon="link-outline" label={words.copyLink} onPress={() => copyLink(url)} />;
}
