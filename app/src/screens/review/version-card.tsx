import type { VersionView } from '@handfast/core/api/views';
import { shortHash } from '@handfast/core/evidence/show-hash';
import { showDate } from '@handfast/core/lang/dates';
import { review } from '@handfast/core/lang/review';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Card, Labelled } from '@/components/card';
import { Hash } from '@/components/hash';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useLanguage } from '@/contexts/preferences';
import { layout, size, space } from '@/theme';

/** `computed` is this device's own hash of the text that it shows. */
export function VersionCard({ version, computed }: { version: VersionView; computed?: string }): ReactNode {
  const language = useLanguage();
  const words = review[language];
  const [open, setOpen] = useState(false);
  const differs = computed !== undefined && computed !== version.sha256;
  return (
    <>
      <Card style={styles.card}>
        <Pressable
          role="button"
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={({ pressed }) => [styles.summary, pressed && layout.pressed]}
        >
          <Icon name="lock-closed" color={differs ? 'danger' : 'primary'} />
          <View style={layout.fill}>
            <View style={layout.spread}>
              <Text variant="strong">{words.version(version.number)}</Text>
              <Text variant="mono" color="muted">
                {shortHash(computed ?? '')}
              </Text>
            </View>
            <Text variant="caption" color="muted">
              {words.frozen(showDate(version.frozenAt, 'short', language))}
            </Text>
          </View>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        </Pressable>
        {open && computed && (
          <Labelled label={words.hash}>
            <Hash value={computed} />
            {!differs && (
              <Text variant="caption" color="muted">
                {words.hashMatches}
              </Text>
            )}
          </Labelled>
        )}
      </Card>
      {differs && <Notice alert tone="danger" icon="alert-circle" message={words.hashDiffers} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  summary: { ...layout.row, minHeight: size.target },
});
