import { replacePasteArtifacts } from '@handfast/core/text/clean';
import type { DraftText } from '@handfast/core/text/draft';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextStyle } from 'react-native';
import { Button } from '@/components/button';
import { Field, FieldError } from '@/components/field';
import { useColors, useWords } from '@/contexts/preferences';
import { editorWords } from '@/lang/editor';
import { MAX_FONT_SCALE, NO_OUTLINE, layout, size, space, typography } from '@/theme';
import { toggleHeading } from './toggle-heading';

/** A multiline input grows with its text on a phone. A browser needs this CSS property. */
const AUTO_HEIGHT = Platform.select({ web: { fieldSizing: 'content' } as TextStyle });

interface DraftFieldsProps {
  draft: DraftText;
  errors: Partial<DraftText>;
  readOnly: boolean;
  onChange(text: Partial<DraftText>): void;
  /** The rest of the toolbar. */
  children: ReactNode;
}

export function DraftFields({ draft, errors, readOnly, onChange, children }: DraftFieldsProps): ReactNode {
  const messages = useWords(editorWords);
  const colors = useColors();
  const bodyInput = useRef<TextInput>(null);
  const caret = useRef(draft.body.length);
  // Controlled only from a heading toggle until the next selection change, to restore the caret.
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const sharedInputProps = { readOnly, placeholderTextColor: colors.muted };

  const toggleCurrentHeading = (): void => {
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
          {...sharedInputProps}
          aria-label={messages.title}
          aria-invalid={Boolean(errors.title)}
          placeholder={messages.title}
          value={draft.title}
          onChangeText={(title) => onChange({ title })}
          onSubmitEditing={() => bodyInput.current?.focus()}
          enterKeyHint="next"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline
          submitBehavior="submit"
          // React Native for Web reads this prop instead of `submitBehavior`.
          blurOnSubmit
          style={[styles.title, AUTO_HEIGHT, { color: colors.text }]}
        />
        <FieldError error={errors.title} />
        <View style={styles.toolbar}>
          <Button kind="tinted" small icon="text" label={messages.heading} onPress={toggleCurrentHeading} />
          {children}
        </View>
      </View>
      <FieldError error={errors.body} />
      <View style={[styles.page, { borderColor: colors.line }]}>
        <TextInput
          {...sharedInputProps}
          ref={bodyInput}
          multiline
          aria-label={messages.body}
          aria-invalid={Boolean(errors.body)}
          placeholder={messages.bodyPlaceholder}
          value={draft.body}
          selection={selection}
          onChangeText={(body) => onChange({ body: replacePasteArtifacts(body) })}
          onSelectionChange={({ nativeEvent }) => {
            caret.current = nativeEvent.selection.start;
            setSelection(undefined);
          }}
          style={[StyleSheet.absoluteFill, styles.body, { color: colors.text }]}
        />
      </View>
      <Field
        label={messages.jurisdiction}
        placeholder={messages.jurisdictionPlaceholder}
        error={errors.jurisdiction}
        readOnly={readOnly}
        value={draft.jurisdiction}
        onChangeText={(jurisdiction) => onChange({ jurisdiction })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    ...typography.title,
    ...NO_OUTLINE,
    minHeight: size.target,
    padding: 0,
    paddingTop: space.sm,
    paddingBottom: space.sm,
  },
  toolbar: { ...layout.row, gap: space.sm },
  page: { flexGrow: 1, minHeight: 180, borderTopWidth: 1 },
  body: { ...typography.prose, ...NO_OUTLINE, padding: 0, paddingTop: space.md, textAlignVertical: 'top' },
});
