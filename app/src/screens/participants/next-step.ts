import type { AgreementView, Blocker } from '@handfast/core/api/views';
import { formatDate } from '@handfast/core/lang/dates';
import type { Language } from '@handfast/core/lang/language';
import type { IconName } from '@/components/icon';
import { nextStepWords } from '@/lang/next-step';
import { participantsWords } from '@/lang/participants';
import { shortNames } from '@/lang/format-names';
import { sendingWords } from '@/lang/sending';
import type { Page } from './sheet-page-types';

/** What holds the agreement up, and the one button that fits. */
interface NextStep {
  statusText: string;
  label: string;
  icon: IconName;
  /** A page of the sheet, a screen of this agreement, or a copy of it. */
  to: Page | 'edit' | 'review' | 'case-file' | 'copy';
  /** Waiting would do as well. */
  optional?: boolean;
}

function getParticipantNextStep(
  agreement: AgreementView,
  { participantId, remedy }: Extract<Blocker, { kind: 'participant' }>,
  language: Language,
): NextStep {
  const words = nextStepWords[language];
  const person = agreement.participants.find(({ id }) => id === participantId);
  const name = shortNames([person?.name ?? null], language);
  const troubles: Partial<Record<string, (name: string) => string>> = words.trouble;
  const trouble =
    person?.isYou && person.label === 'declined' ? words.youDeclined : troubles[person?.label ?? '']?.(name);
  const step = {
    statusText: trouble ?? words.waitingFor(shortNames(agreement.waitingFor, language)),
    optional: !trouble,
  };
  switch (remedy) {
    case 'resend':
      return { ...step, label: words.resendTo(name), icon: 'refresh', to: { name: remedy, participantId } };
    case 'correct_contact':
      return {
        ...step,
        label: participantsWords[language].fix.correct_contact[person?.channel ?? 'email'],
        icon: 'create-outline',
        to: { name: remedy, participantId },
      };
    case 'revise':
      return {
        ...step,
        label: sendingWords[language].revise.open,
        icon: 'create-outline',
        to: { name: remedy },
      };
    case null:
      return { ...step, label: words.read, icon: 'reader-outline', to: 'review', optional: true };
  }
}

function getClosedNextStep({ status, closedAt, updatedAt }: AgreementView, language: Language): NextStep {
  const { closed, openCaseFile } = nextStepWords[language];
  const day = formatDate(closedAt ?? updatedAt, 'day', language);
  if (status === 'completed')
    return {
      statusText: closed.completed(day),
      label: openCaseFile,
      icon: 'folder-outline',
      to: 'case-file',
    };
  const statusText = status === 'expired' ? closed.expired(day) : closed.cancelled(day);
  return {
    statusText,
    label: participantsWords[language].copy,
    icon: 'copy-outline',
    to: 'copy',
    optional: true,
  };
}

/** `hasTextEdits` is local state, so `agreement.blocker` does not account for it. */
export function getNextStep(agreement: AgreementView, hasTextEdits: boolean, language: Language): NextStep {
  const messages = nextStepWords[language];
  const { send, resume, newVersion } = sendingWords[language];
  const { blocker } = agreement;
  if (!blocker) return getClosedNextStep(agreement, language);
  if (blocker.kind === 'participant') return getParticipantNextStep(agreement, blocker, language);

  const statusText = messages[blocker.kind];
  const freeze = {
    label: newVersion.open((agreement.versionNumber ?? 0) + 1),
    icon: 'lock-closed',
    to: { name: 'new_version' },
  } as const;
  switch (blocker.kind) {
    case 'no_version':
      return { statusText, label: participantsWords[language].editText, icon: 'create-outline', to: 'edit' };
    case 'participant_erased': {
      const participantId = agreement.participants.find(({ label }) => label === 'erased')?.id ?? '';
      return {
        statusText,
        label: messages.removeErased,
        icon: 'person-remove-outline',
        to: { name: 'remove', participantId },
      };
    }
    case 'no_signer':
      return { statusText, label: messages.addSigner, icon: 'person-add-outline', to: { name: 'add' } };
    case 'order_incomplete':
      return { statusText, label: messages.setOrder, icon: 'swap-vertical', to: { name: 'order' } };
    case 'not_sent':
      return hasTextEdits
        ? { ...freeze, statusText: messages.textChanged, to: 'edit' }
        : { statusText, label: send.open, icon: 'paper-plane', to: { name: 'send' } };
    case 'your_turn':
      return { statusText, label: messages.reviewAndSign, icon: 'create', to: 'review' };
    case 'roster_changed':
      return { ...freeze, statusText };
    case 'being_revised':
      if (hasTextEdits) return { ...freeze, statusText: messages.textChanged };
      if (agreement.isOwner)
        return { statusText, label: resume.open, icon: 'play', to: { name: 'resume' }, optional: true };
      return {
        statusText: messages.revisedBy(shortNames([agreement.ownerName], language)),
        label: messages.read,
        icon: 'reader-outline',
        to: 'review',
        optional: true,
      };
  }
}
