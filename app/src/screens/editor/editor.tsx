import type { AgreementView } from '@handfast/core/api/views';
import { glossary } from '@handfast/core/lang/glossary';
import { matchesVersionText, parseDraft, type DraftText } from '@handfast/core/text/draft';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/button';
import { ConfirmPage } from '@/components/confirm-page';
import { Notice, ErrorNotice } from '@/components/notice';
import { RoundButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useFieldErrors } from '@/components/use-field-errors';
import { useLanguage, useWords } from '@/contexts/preferences';
import { common } from '@/lang/common';
import { editorWords } from '@/lang/editor';
import { goBack } from '@/navigation/go-back';
import type { Draft } from '@/queries/drafts';
import { space } from '@/theme';
import { NewVersionPage } from '../participants/sending/new-version-page';
import { DraftFields } from './draft-fields';
import { DraftPreview } from './draft-preview';
import { useDraftSelector } from './draft-state';
import { DraftStatus } from './draft-status';
import { useAutosave } from './use-autosave';
import { useFreeze } from './use-freeze';
import { useKeyboardShown } from './use-keyboard-shown';

/** In a shorter window the disclaimer scrolls with the content, to leave room for the text. */
const MIN_HEIGHT_FOR_FIXED_DISCLAIMER = 700;

/** `agreement` is null until the first freeze. */
export function Editor({
  agreement,
  initial,
}: {
  agreement: AgreementView | null;
  initial: Draft;
}): ReactNode {
  const language = useLanguage();
  const messages = useWords(editorWords);
  const frozenVersion = agreement?.currentVersion ?? null;
  const { draftState, updateDraft, saveDraft, discardDraft } = useAutosave(initial, frozenVersion);
  const getDraft = (): Draft => draftState.getState().draft;
  const hasSaveFailed = useDraftSelector(draftState, ({ saveState }) => saveState === 'failed');
  const isBaseOutdated = useDraftSelector(
    draftState,
    ({ draft }) =>
      (frozenVersion?.number ?? 0) > draft.baseVersion && !matchesVersionText(draft, frozenVersion),
  );
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [sheet, setSheet] = useState<'new-version' | 'discard' | null>(null);
  const isKeyboardShown = useKeyboardShown();
  const { height, fontScale } = useWindowDimensions();
  const isDisclaimerFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_DISCLAIMER;

  const createExitHandler = (navigate: () => void) => (): void => {
    setSheet(null);
    discardDraft();
    navigate();
  };
  const exitToParticipants = createExitHandler(() => router.dismissTo(`/agreements/${initial.id}`));
  const directFreeze = useFreeze(getDraft, exitToParticipants);
  const confirmedFreeze = useMutation({
    mutationFn: async () => parseDraft(getDraft(), language),
    onSuccess: () => setSheet('new-version'),
  });
  const freezeMutation = agreement?.phase === 'revising' ? confirmedFreeze : directFreeze;
  const errors = useFieldErrors(freezeMutation.error, isPreviewing ? [] : ['title', 'body', 'jurisdiction']);
  const updateText = (text: Partial<DraftText>): void => {
    updateDraft(text);
    if (freezeMutation.isError) freezeMutation.reset();
  };

  const trailing = isKeyboardShown ? (
    <RoundButton filled icon="checkmark" label={messages.doneTyping} onPress={Keyboard.dismiss} />
  ) : (
    <RoundButton
      icon={isPreviewing ? 'create-outline' : 'eye-outline'}
      label={isPreviewing ? messages.edit : messages.preview}
      onPress={() => setIsPreviewing(!isPreviewing)}
    />
  );
  const disclaimer = (
    <Text variant="caption" color="muted" center>
      {glossary[language].disclaimer}
    </Text>
  );
  const footer = !isKeyboardShown && (
    <>
      {isDisclaimerFixed && disclaimer}
      <ErrorNotice error={errors.formError} onRetry={freezeMutation.mutate} />
      <Button
        icon="lock-closed"
        label={messages.freeze}
        busy={freezeMutation.isPending}
        onPress={freezeMutation.mutate}
      />
    </>
  );
  return (
    <Screen
      title={frozenVersion ? messages.draftOf(frozenVersion.number + 1) : messages.draft}
      trailing={trailing}
      footer={footer}
    >
      {hasSaveFailed && (
        <Notice
          alert
          tone="danger"
          icon="alert-circle"
          message={messages.deviceFull}
          action={{ label: common[language].retry, onPress: saveDraft }}
        />
      )}
      {frozenVersion && isBaseOutdated && (
        <Notice tone="warning" message={messages.overtaken(getDraft().baseVersion, frozenVersion.number)} />
      )}
      {isPreviewing && <DraftPreview draftState={draftState} />}
      {/* The fields stay mounted during the preview, to keep the caret and the scroll position. */}
      <View style={isPreviewing ? styles.hidden : styles.fields}>
        <DraftFields
          draftState={draftState}
          errors={errors.byField}
          readOnly={freezeMutation.isPending}
          onChange={updateText}
        >
          <DraftStatus draftState={draftState} />
          <RoundButton
            icon="trash-outline"
            label={(frozenVersion ? messages.dropEdits : messages.deleteDraft).confirm}
            onPress={() => setSheet('discard')}
          />
        </DraftFields>
      </View>
      {!isKeyboardShown && !isDisclaimerFixed && disclaimer}
      <Sheet onClose={() => setSheet(null)}>
        {sheet === 'discard' ? (
          <ConfirmPage
            danger
            {...(frozenVersion ? messages.dropEdits : messages.deleteDraft)}
            action={{ mutate: createExitHandler(goBack) }}
          />
        ) : (
          sheet &&
          agreement && (
            <NewVersionPage
              agreement={agreement}
              edits={matchesVersionText(getDraft(), frozenVersion) ? null : getDraft()}
              onDone={exitToParticipants}
            />
          )
        )}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, gap: space.md },
  hidden: { display: 'none' },
});
