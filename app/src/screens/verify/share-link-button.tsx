import type { ReactNode } from 'react';
import { Share } from 'react-native';
import { RoundButton } from '@/components/round-button';
import { useWords } from '@/contexts/preferences';
import { appVerifyWords } from '@/lang/verify';

export function ShareLinkButton({ url }: { url: string }): ReactNode {
  const { shareLink } = useWords(appVerifyWords);
  // Android ignores the `url` option, so the URL is passed as `message`.
  return (
    <RoundButton icon="share-outline" label={shareLink} onPress={() => void Share.share({ message: url })} />
  );
}
