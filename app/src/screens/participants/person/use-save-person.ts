import type { Channel, Role } from '@handfast/core/agreement/model';
import type { ApiClient } from '@handfast/core/api/client';
import type { AgreementView, ParticipantView } from '@handfast/core/api/views';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useToast } from '@/components/toast';
import { useWords } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { useAccount } from '@/contexts/session';
import { participantsWords } from '@/lang/participants';
import { useAgreementChange } from '@/queries/agreement';
import {
  assignMissingSteps,
  toStepIds,
  insertAtSlot,
  findSlotIndex,
  groupBySigningStep,
  getDefaultSlot,
  removeFromSteps,
} from '../order/steps';

export interface PersonValues {
  /** Chosen on the device for someone new, so that a retry cannot add them twice. */
  id: string;
  name: string;
  role: Role;
  channel: Channel;
  contact: string;
  /** Their place in the signing order; null leaves it to their role. */
  slot: number | null;
}

type SaveMutation = UseMutationResult<ParticipantView, Error, void>;

/** The steps among which this person takes a place. Empty while the order is off, and for a viewer. */
export function getOtherSigningSteps(
  { participants }: AgreementView,
  { id, role }: PersonValues,
): ParticipantView[][] {
  const ordered = role !== 'viewer' && groupBySigningStep(participants).length > 0;
  return ordered ? removeFromSteps(assignMissingSteps(participants), id) : [];
}

async function saveParticipant(
  api: ApiClient,
  agreement: AgreementView,
  values: PersonValues,
  { region, isEdit }: { region?: string; isEdit: boolean },
): Promise<ParticipantView> {
  const { id: agreementId, participants } = agreement;
  const { id, slot: chosenSlot, ...details } = values;
  const existing = participants.find((person) => person.id === id);
  const saved = await (existing
    ? api.updateParticipant({ agreementId, participantId: id, region, ...details })
    : api.addParticipant({ agreementId, id, region, ...details }));
  // "Save and invite" must also invite when the contact is unchanged.
  if (agreement.status === 'pending' && isEdit && saved.contact === existing?.contact) {
    return api.resend({ agreementId, participantId: id });
  }

  const others = getOtherSigningSteps(agreement, values);
  const slot = chosenSlot ?? getDefaultSlot(others, values.role);
  if (others.length > 0 && slot !== findSlotIndex(groupBySigningStep(participants), id)) {
    await api.setOrder({ agreementId, steps: toStepIds(insertAtSlot(others, saved, slot)) });
  }
  return saved;
}

export function useSavePerson(
  agreement: AgreementView,
  values: PersonValues,
  onSaved: (person: ParticipantView) => void,
): SaveMutation {
  const { locale } = useServices();
  // Fixed on mount: after a lost response, a newly added participant is in `agreement` too.
  const [isEdit] = useState(agreement.participants.some(({ id }) => id === values.id));
  return useAgreementChange(
    agreement.id,
    (api) => saveParticipant(api, agreement, values, { region: locale.region(), isEdit }),
    onSaved,
  );
}

export function useAddMe(agreement: AgreementView): SaveMutation {
  const { user } = useAccount();
  const { crypto } = useServices();
  const words = useWords(participantsWords);
  const toast = useToast();
  const [id, setId] = useState(crypto.randomId);
  const me = {
    id,
    name: user.legalName ?? '',
    role: 'signer',
    channel: 'email',
    contact: user.email,
    slot: null,
  } as const;
  return useSavePerson(agreement, me, () => {
    setId(crypto.randomId());
    toast({ message: words.youWereAdded });
  });
}
