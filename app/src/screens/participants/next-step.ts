import type { AgreementView, Blocker } from '@handfast/core/api/views';
import { showDate } from '@handfast/core/lang/dates';
import type { Language } from '@handfast/core/lang/language';
import type { IconName } from '@/components/icon';
import { nextStepWords } from '@/lang/next-step';
import { participantsWords } from '@/lang/participants';
import { shortNames } from '@/lang/people';
import { sendingWords } from '@/lang/sending';
import type { Page } from './pages';

/** What holds the agreement up, and the one button that fits. */
interface NextStep {
  line: string;
  label: string;
  icon: IconName;
  /** A page of the sheet, a screen of this agreement, or a copy of it. */
  to: Page | 'edit' | 'review' | 'case-file' | 'copy';
  /** Waiting would do as well. */
  optional?: boolean;
}

function aboutSomeone(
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
    line: trouble ?? words.waitingFor(shortNames(agreement.waitingFor, language)),
    optional: !trouble,
  };
  switch (remedy) {
    case 'resend':
      return { ...step, label: words.resendTo(name), icon: 'refresh', to: { name: remedy, participantId } };
    case 'correct_contact':
      return {
        ...step,
        label: words.correct[person?.channel ?? 'email'],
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

function onceClosed({ status, closedAt, updatedAt }: AgreementView, language: Language): NextStep {
  const { closed, openCaseFile } = nextStepWords[language];
  const day = showDate(closedAt ?? updatedAt, 'day', language);
  if (status === 'completed')
    return { line: closed.completed(day), label: openCaseFile, icon: 'folder-outline', to: 'case-file' };
  const line = status === 'expired' ? closed.expired(day) : closed.cancelled(day);
  return { line, label: participantsWords[language].copy, icon: 'copy-outline', to: 'copy', optional: true };
}

/** `hasTextEdits` is local state, so `agreement.blocker` does not account for it. */
export function getNextStep(agreement: AgreementView, hasTextEdits: boolean, language: Language): NextStep {
  const messages = nextStepWords[language];
  const { send, resume, newVersion } = sendingWords[language];
  const { blocker } = agreement;
  if (!blocker) return onceClosed(agreement, language);
  if (blocker.kind === 'participant') return aboutSomeone(agreement, blocker, language);

  const line = messages[blocker.kind];
  const freeze = {
    label: newVersion.open((agreement.versionNumber ?? 0) + 1),
    icon: 'lock-closed',
    to: { name: 'new_version' },
  } as const;
  switch (blocker.kind) {
    case 'no_version':
      return { line, label: participantsWords[language].editText, icon: 'create-outline', to: 'edit' };
    case 'participant_erased': {
      const participantId = agreement.participants.find(({ label }) => label === 'erased')?.id ?? '';
      return {
        line,
        label: messages.removeErased,
        icon: 'person-remove-outline',
        to: { name: 'remove', participantId },
      };
    }
    case 'no_signer':
      return { line, label: messages.addSigner, icon: 'person-add-outline', to: { name: 'add' } };
    case 'order_incomplete':
      return { line, label: messages.setOrder, icon: 'swap-vertical', to: { name: 'order' } };
    case 'not_sent':
      return hasTextEdits
        ? { ...freeze, line: messages.textChanged, to: 'edit' }
        : { line, label: send.open, icon: 'paper-plane', to: { name: 'send' } };
    case 'your_turn':
      return { line, label: messages.reviewAndSign, icon: 'create', to: 'review' };
    case 'roster_changed':
      return { ...freeze, line };
    case 'being_revised':
      if (hasTextEdits) return { ...freeze, line: messages.textChanged };
      if (agreement.isOwner)
        return { line, label: resume.open, icon: 'play', to: { name: 'resume' }, optional: true };
      return {
        line: messages.revisedBy(shortNames([agreement.ownerName], language)),
        label: messages.read,
        icon: 'reader-outline',
        to: 'review',
        optional: true,
      };
  }
}
