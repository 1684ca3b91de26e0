import { LOCALES } from '@handfast/core/lang/language';
import { LIMITS } from '@handfast/core/limits';
import type { Observable } from '@handfast/core/observable';
import { countCharacters, normalizeText } from '@handfast/core/text/normalize';
import { joinJurisdiction, type DraftText } from '@handfast/core/text/draft';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { useLanguage, useWords } from '@/contexts/preferences';
import { editorWords } from '@/lang/editor';
import { layout } from '@/theme';
import { useDraftSelector, type DraftState } from './draft-state';

/** Long enough that the typed character is drawn before the text is counted. */
const UPDATE_DELAY_MS = 80;

function useThrottledDraft(draftState: Observable<DraftState>): DraftText {
  const [draft, setDraft] = useState(draftState.getState().draft);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = draftState.subscribe(() => {
      timer ??= setTimeout(() => {
        timer = undefined;
        setDraft(draftState.getState().draft);
      }, UPDATE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [draftState]);
  return draft;
}

export function DraftStatus({ draftState }: { draftState: Observable<DraftState> }): ReactNode {
  const language = useLanguage();
  const messages = useWords(editorWords);
  const numberFormat = useMemo(() => new Intl.NumberFormat(LOCALES[language]), [language]);
  const saveState = useDraftSelector(draftState, (state) => state.saveState);
  const draft = useThrottledDraft(draftState);
  const characterCount = useMemo(
    () => countCharacters(normalizeText(joinJurisdiction(draft, language))),
    [draft, language],
  );
  return (
    <View style={layout.fill}>
      <Text
        variant="caption"
        color={saveState === 'failed' ? 'danger' : 'muted'}
        numberOfLines={1}
        style={styles.end}
      >
        {messages.saveState[saveState]}
      </Text>
      <Text variant="caption" color={characterCount > LIMITS.body ? 'danger' : 'muted'} style={styles.end}>
        {numberFormat.format(characterCount)} / {numberFormat.format(LIMITS.body)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ end: { textAlign: 'right' } });
