import type { AgreementView } from '@handfast/core/api/views';
import { terms } from '@handfast/core/lang/terms';
import { readDraft, type DraftText } from '@handfast/core/text/draft';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/button';
import { ConfirmPage } from '@/components/confirm-page';
import { Notice, Problem } from '@/components/notice';
import { RoundButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useFieldErrors } from '@/components/use-field-errors';
import { useLanguage, useWords } from '@/contexts/preferences';
import { common } from '@/lang/common';
import { editorWords } from '@/lang/editor';
import { goBack } from '@/navigation/go-back';
import { isSameText, type Draft } from '@/queries/drafts';
import { NewVersionPage } from '../participants/sending/new-version-page';
import { DraftFields } from './draft-fields';
import { DraftPreview } from './draft-preview';
import { DraftStatus } from './draft-status';
import { useAutosave } from './use-autosave';
import { useFreeze } from './use-freeze';
import { useKeyboardShown } from './use-keyboard-shown';

/** `agreement` is null until the first freeze. */
export function Editor({
  agreement,
  initial,
}: {
  agreement: AgreementView | null;
  initial: Draft;
}): ReactNode {
  const language = useLanguage();
  const words = useWords(editorWords);
  const frozen = agreement?.currentVersion ?? null;
  const { draft, saveState, change, saveNow, discard } = useAutosave(initial, frozen);
  const [previewing, setPreviewing] = useState(false);
  const [sheet, setSheet] = useState<'new-version' | 'discard' | null>(null);
  const typing = useKeyboardShown();

  const leave = (go: () => void) => (): void => {
    setSheet(null);
    discard();
    go();
  };
  const toParticipants = leave(() => router.dismissTo(`/agreements/${draft.id}`));
  const freezeNow = useFreeze(draft, toParticipants);
  const askFirst = useMutation({
    mutationFn: async () => readDraft(draft, language),
    onSuccess: () => setSheet('new-version'),
  });
  const freeze = agreement?.phase === 'revising' ? askFirst : freezeNow;
  const errors = useFieldErrors(freeze.error, previewing ? [] : ['title', 'body', 'jurisdiction']);
  const edit = (text: Partial<DraftText>): void => {
    change(text);
    if (freeze.isError) freeze.reset();
  };

  const trailing = typing ? (
    <RoundButton filled icon="checkmark" label={words.doneTyping} onPress={Keyboard.dismiss} />
  ) : (
    <RoundButton
      icon={previewing ? 'create-outline' : 'eye-outline'}
      label={previewing ? words.edit : words.preview}
      onPress={() => setPreviewing(!previewing)}
    />
  );
  // With the keyboard up, the text needs the room.
  const footer = !typing && (
    <>
      <Text variant="caption" color="muted" center>
        {terms[language].disclaimer}
      </Text>
      <Problem error={errors.elsewhere} onRetry={freeze.mutate} />
      <Button icon="lock-closed" label={words.freeze} busy={freeze.isPending} onPress={freeze.mutate} />
    </>
  );
  return (
    <Screen
      title={frozen ? words.draftOf(frozen.number + 1) : words.draft}
      trailing={trailing}
      footer={footer}
    >
      {saveState === 'failed' && (
        <Notice
          alert
          tone="danger"
          icon="alert-circle"
          message={words.deviceFull}
          action={{ label: common[language].retry, onPress: saveNow }}
        />
      )}
      {frozen && frozen.number > draft.baseVersion && !isSameText(draft, frozen) && (
        <Notice tone="warning" message={words.overtaken(draft.baseVersion, frozen.number)} />
      )}
      {previewing ? (
        <DraftPreview draft={draft} />
      ) : (
        <DraftFields draft={draft} errors={errors.at} readOnly={freeze.isPending} onChange={edit}>
          <DraftStatus draft={draft} saveState={saveState} />
          <RoundButton
            icon="trash-outline"
            label={(frozen ? words.dropEdits : words.deleteDraft).confirm}
            onPress={() => setSheet('discard')}
          />
        </DraftFields>
      )}
      <Sheet onClose={() => setSheet(null)}>
        {sheet === 'discard' ? (
          <ConfirmPage
            danger
            {...(frozen ? words.dropEdits : words.deleteDraft)}
            action={{ mutate: leave(goBack) }}
          />
        ) : (
          sheet &&
          agreement && (
            <NewVersionPage
              agreement={agreement}
              edits={isSameText(draft, frozen) ? null : draft}
              onDone={toParticipants}
            />
          )
        )}
      </Sheet>
    </Screen>
  );
}
