import { LOCALES } from '@handfast/core/lang/language';
import { LIMITS } from '@handfast/core/limits';
import { countCharacters, normalizeText } from '@handfast/core/text/clean';
import { joinJurisdiction, type DraftText } from '@handfast/core/text/draft';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { useLanguage, useWords } from '@/contexts/preferences';
import { editorWords } from '@/lang/editor';
import { layout } from '@/theme';
import type { SaveState } from './use-autosave';

export function DraftStatus({ draft, saveState }: { draft: DraftText; saveState: SaveState }): ReactNode {
  const language = useLanguage();
  const words = useWords(editorWords);
  const numbers = useMemo(() => new Intl.NumberFormat(LOCALES[language]), [language]);
  const counted = useDeferredValue(draft);
  const count = useMemo(
    () => countCharacters(normalizeText(joinJurisdiction(counted, language))),
    [counted, language],
  );
  return (
    <View style={layout.fill}>
      <Text
        variant="caption"
        color={saveState === 'failed' ? 'danger' : 'muted'}
        numberOfLines={1}
        style={styles.end}
      >
        {words.saveState[saveState]}
      </Text>
      <Text variant="caption" color={count > LIMITS.body ? 'danger' : 'muted'} style={styles.end}>
        {numbers.format(count)} / {numbers.format(LIMITS.body)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ end: { textAlign: 'right' } });
