import { isTransient } from '@handfast/core/api/transient';
import { isRefusal } from '@handfast/core/errors';
import { getErrorMessage } from '@handfast/core/lang/errors';
import type { Tone } from '@handfast/core/palette';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/contexts/connection';
import { useColors, useLanguage, useWords } from '@/contexts/preferences';
import { common } from '@/lang/common';
import { TONES, layout, radius, size, space } from '@/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useAnnounce } from './use-announce';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  /** Read out as soon as it appears. */
  alert?: boolean;
}

export function Notice({
  message,
  tone = 'primary',
  icon = 'information-circle',
  action,
  alert,
}: NoticeProps): ReactNode {
  const { ink, tint } = TONES[tone];
  useAnnounce(alert ? message : null);
  return (
    <View style={[styles.notice, { backgroundColor: useColors()[tint] }]}>
      <Icon name={icon} size={18} color={ink} />
      <Text role={alert ? 'alert' : undefined} variant="label" color={ink} style={styles.message}>
        {message}
      </Text>
      {action && <Button kind="plain" small danger={tone === 'danger'} {...action} />}
    </View>
  );
}

/** Why something failed, with Retry where trying again can help. Nothing while `error` is null. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?(): void }): ReactNode {
  const language = useLanguage();
  const { retry, backOnline } = useWords(common);
  const isOnline = useOnline();
  if (!error) return null;
  const action = onRetry && isTransient(error) ? { label: retry, onPress: onRetry } : undefined;
  if (isOnline && isRefusal(error, 'offline'))
    return <Notice alert tone="warning" icon="cloud-done" message={backOnline} action={action} />;
  return (
    <Notice
      alert
      tone="danger"
      icon="alert-circle"
      message={getErrorMessage(error, language)}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    ...layout.row,
    gap: space.sm,
    minHeight: size.target,
    borderRadius: radius.field,
    paddingHorizontal: space.md,
  },
  message: { flex: 1, paddingVertical: space.md },
});
