import type { DraftText } from '@handfast/core/text/draft';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Button } from '@/components/button';
import { Field, FieldError } from '@/components/field';
import { useColors, useWords } from '@/contexts/preferences';
import { editorWords } from '@/lang/editor';
import { NO_OUTLINE, layout, size, space, typography } from '@/theme';
import { toggleHeading } from './toggle-heading';

interface DraftFieldsProps {
  draft: DraftText;
  errors: Partial<DraftText>;
  readOnly: boolean;
  onChange(text: Partial<DraftText>): void;
  /** The rest of the toolbar. */
  children: ReactNode;
}

export function DraftFields({ draft, errors, readOnly, onChange, children }: DraftFieldsProps): ReactNode {
  const words = useWords(editorWords);
  const colors = useColors();
  const bodyInput = useRef<TextInput>(null);
  const caret = useRef(draft.body.length);
  // Set only for as long as it takes to put the caret back after a heading's mark has come or gone.
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const bare = { readOnly, placeholderTextColor: colors.muted };

  const markHeading = (): void => {
    const next = toggleHeading(draft.body, caret.current);
    caret.current = next.caret;
    onChange({ body: next.body });
    bodyInput.current?.focus();
    setSelection({ start: next.caret, end: next.caret });
  };
  return (
    <>
      <View style={layout.tight}>
        <TextInput
          {...bare}
          aria-label={words.title}
          aria-invalid={Boolean(errors.title)}
          placeholder={words.title}
          value={draft.title}
          onChangeText={(title) => onChange({ title })}
          onSubmitEditing={() => bodyInput.current?.focus()}
          enterKeyHint="next"
          style={[styles.title, { color: colors.text }]}
        />
        <FieldError error={errors.title} />
        <View style={styles.toolbar}>
          <Button kind="tinted" small icon="text" label={words.heading} onPress={markHeading} />
          {children}
        </View>
      </View>
      <FieldError error={errors.body} />
      <View style={[styles.page, { borderColor: colors.line }]}>
        <TextInput
          {...bare}
          ref={bodyInput}
          multiline
          aria-label={words.body}
          aria-invalid={Boolean(errors.body)}
          placeholder={words.bodyPlaceholder}
          value={draft.body}
          selection={selection}
          onChangeText={(body) => onChange({ body })}
          onSelectionChange={({ nativeEvent }) => {
            caret.current = nativeEvent.selection.start;
            setSelection(undefined);
          }}
          style={[StyleSheet.absoluteFill, styles.body, { color: colors.text }]}
        />
      </View>
      <Field
        label={words.jurisdiction}
        placeholder={words.jurisdictionPlaceholder}
        error={errors.jurisdiction}
        readOnly={readOnly}
        value={draft.jurisdiction}
        onChangeText={(jurisdiction) => onChange({ jurisdiction })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { ...typography.title, ...NO_OUTLINE, lineHeight: undefined, minHeight: size.target, padding: 0 },
  toolbar: { ...layout.row, gap: space.sm },
  page: { flexGrow: 1, minHeight: 180, borderTopWidth: 1 },
  body: { ...typography.prose, ...NO_OUTLINE, padding: 0, paddingTop: space.md, textAlignVertical: 'top' },
});
