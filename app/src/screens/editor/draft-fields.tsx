import type { Observable } from '@handfast/core/observable';
import type { DraftText } from '@handfast/core/text/draft';
import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextStyle } from 'react-native';
import { Button } from '@/components/button';
import { Field, FieldError } from '@/components/field';
import { useNarrowWindow } from '@/components/use-narrow-window';
import { useColors, useWords } from '@/contexts/preferences';
import { editorWords } from '@/lang/editor';
import { MAX_FONT_SCALE, NO_OUTLINE, layout, size, space, typography } from '@/theme';
import { BodyInput, type BodyInputHandle } from './body-input';
import { useDraftSelector, type DraftState } from './draft-state';

/** A multiline input grows with its text on a phone. A browser needs this CSS property. */
const AUTO_HEIGHT = Platform.select({ web: { fieldSizing: 'content' } as TextStyle });

interface DraftFieldsProps {
  draftState: Observable<DraftState>;
  errors: Partial<DraftText>;
  readOnly: boolean;
  onChange(text: Partial<DraftText>): void;
  /** The rest of the toolbar. */
  children: ReactNode;
}

export function DraftFields({
  draftState,
  errors,
  readOnly,
  onChange,
  children,
}: DraftFieldsProps): ReactNode {
  const messages = useWords(editorWords);
  const colors = useColors();
  const isNarrow = useNarrowWindow();
  const title = useDraftSelector(draftState, ({ draft }) => draft.title);
  const jurisdiction = useDraftSelector(draftState, ({ draft }) => draft.jurisdiction);
  const bodyInput = useRef<BodyInputHandle>(null);
  return (
    <>
      <View style={layout.tight}>
        <TextInput
          readOnly={readOnly}
          autoFocus={!title}
          aria-label={messages.title}
          aria-invalid={Boolean(errors.title)}
          placeholder={messages.title}
          placeholderTextColor={colors.muted}
          value={title}
          onChangeText={(text) => onChange({ title: text })}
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
        <View style={[styles.toolbar, Boolean(errors.title) && styles.belowError]}>
          <Button
            kind="tinted"
            small
            icon={isNarrow ? undefined : 'text'}
            label={messages.heading}
            onPress={() => bodyInput.current?.toggleHeading()}
          />
          {children}
        </View>
      </View>
      <FieldError error={errors.body} />
      <View style={[styles.page, { borderColor: colors.line }]}>
        <BodyInput
          ref={bodyInput}
          draftState={draftState}
          isInvalid={Boolean(errors.body)}
          readOnly={readOnly}
          onChange={(body) => onChange({ body })}
        />
      </View>
      <Field
        label={messages.jurisdiction}
        placeholder={messages.jurisdictionPlaceholder}
        error={errors.jurisdiction}
        readOnly={readOnly}
        value={jurisdiction}
        onChangeText={(text) => onChange({ jurisdiction: text })}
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
  belowError: { marginTop: space.sm },
  page: { flexGrow: 1, minHeight: 180, borderTopWidth: 1 },
});
