import type { Verification } from '@handfast/core/api/verify-views';
import { describeCopyCheck, type CopyCheckDescription } from '@handfast/core/checker/describe-result';
import { verifyWords } from '@handfast/core/lang/verify';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Disc } from '@/components/disc';
import { Notice, Problem } from '@/components/notice';
import { Text } from '@/components/text';
import { useAnnounce } from '@/components/use-announce';
import { useLanguage } from '@/contexts/preferences';
import { useCopyCheck } from '@/queries/verification';
import { layout } from '@/theme';

const TONE_ICONS = { success: 'checkmark-circle', warning: 'time', danger: 'close-circle' } as const;

function CopyCheckResult({ tone, title, text }: CopyCheckDescription): ReactNode {
  useAnnounce(`${title}. ${text}`);
  return (
    <View role="alert" style={layout.row}>
      <Disc icon={TONE_ICONS[tone]} tone={tone} size={44} />
      <View style={layout.fill}>
        <Text variant="strong" color={tone}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {text}
        </Text>
      </View>
    </View>
  );
}

export function CopyCheckFooter({
  code,
  verification,
}: {
  code: string;
  verification: Verification;
}): ReactNode {
  const language = useLanguage();
  const words = verifyWords[language].copy;
  const { data: outcome, error, isPending, mutate: checkCopy } = useCopyCheck(code);
  return (
    <>
      <Problem error={error} />
      {outcome === 'unreadable' && (
        <Notice alert tone="danger" icon="alert-circle" message={words.unreadable} />
      )}
      {typeof outcome === 'object' && (
        <CopyCheckResult {...describeCopyCheck(outcome, verification, language)} />
      )}
      <Button
        kind="tinted"
        icon="document-attach-outline"
        label={words.action}
        busy={isPending}
        onPress={checkCopy}
      />
    </>
  );
}
