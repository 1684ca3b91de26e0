import type { Observable } from '@handfast/core/observable';
import { replacePasteArtifacts } from '@handfast/core/text/normalize';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useColors, useWords } from '@/contexts/preferences';
import { editorWords } from '@/lang/editor';
import { NO_OUTLINE, space, typography } from '@/theme';
import { useDraftSelector, type DraftState } from './draft-state';
import { toggleHeading } from './toggle-heading';

export interface BodyInputHandle {
  focus(): void;
  /** Adds or removes the heading mark on the caret's line. */
  toggleHeading(): void;
}

interface BodyInputProps {
  ref: Ref<BodyInputHandle>;
  draftState: Observable<DraftState>;
  isInvalid: boolean;
  readOnly: boolean;
  onChange(body: string): void;
}

export function BodyInput({ ref, draftState, isInvalid, readOnly, onChange }: BodyInputProps): ReactNode {
  const messages = useWords(editorWords);
  const colors = useColors();
  const body = useDraftSelector(draftState, ({ draft }) => draft.body);
  const inputRef = useRef<TextInput>(null);
  const caret = useRef(body.length);
  // Controlled only from a heading toggle until the next selection change, to restore the caret.
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    toggleHeading() {
      const next = toggleHeading(body, caret.current);
      caret.current = next.caret;
      onChange(next.body);
      inputRef.current?.focus();
      setSelection({ start: next.caret, end: next.caret });
    },
  }));
  return (
    <TextInput
      ref={inputRef}
      multiline
      readOnly={readOnly}
      aria-label={messages.body}
      aria-invalid={isInvalid}
      placeholder={messages.bodyPlaceholder}
      placeholderTextColor={colors.muted}
      value={body}
      selection={selection}
      onChangeText={(text) => onChange(replacePasteArtifacts(text))}
      onSelectionChange={({ nativeEvent }) => {
        caret.current = nativeEvent.selection.start;
        if (selection) setSelection(undefined);
      }}
      style={[StyleSheet.absoluteFill, styles.body, { color: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  body: { ...typography.prose, ...NO_OUTLINE, padding: 0, paddingTop: space.md, textAlignVertical: 'top' },
});
