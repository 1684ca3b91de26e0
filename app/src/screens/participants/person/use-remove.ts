import { getDisplayName } from '@handfast/core/lang/glossary';
import { getErrorMessage } from '@handfast/core/lang/errors';
import type { UseMutationResult } from '@tanstack/react-query';
import { useToast } from '@/components/toast';
import { useLanguage, useWords } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { personWords } from '@/lang/person';
import { useAgreementChange } from '@/queries/agreement';
import { ignoreRefusal } from '@/queries/ignore-refusal';
import type { PersonPageProps } from '../sheet-page-types';

/** Someone who was not invited yet knows nothing of it, so their removal can be undone. */
export function useRemove({
  agreement: { id: agreementId },
  person,
  showPage,
}: PersonPageProps): UseMutationResult<unknown, Error, void> {
  const language = useLanguage();
  const words = useWords(personWords);
  const { crypto } = useServices();
  const toast = useToast();
  const { name, role, channel, contact, order } = person;
  const restoring = useAgreementChange(agreementId, (api, id: string) =>
    api.addParticipant({ agreementId, id, name: name ?? '', role, channel, contact: contact ?? '', order }),
  );

  function offerUndo(message: string, id: string): void {
    toast({
      message,
      undo: () =>
        restoring.mutateAsync(id).catch((error: unknown) => offerUndo(getErrorMessage(error, language), id)),
    });
  }

  return useAgreementChange(
    agreementId,
    (api) =>
      api.removeParticipant({ agreementId, participantId: person.id }).catch(ignoreRefusal('not_found')),
    () => {
      const message = words.removed(getDisplayName(name, language));
      showPage(null);
      if (!person.wasInvited && person.willBeInvited) offerUndo(message, crypto.randomId());
      else toast({ message });
    },
  );
}
