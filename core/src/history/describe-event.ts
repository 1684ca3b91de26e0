import type { AgreementEvent } from '../agreement/events';
import type { History } from '../api/views';
import { shortHash } from '../evidence/format-hash';
import { formatDate } from '../lang/dates';
import type { Language } from '../lang/language';
import { getDisplayName, glossary } from '../lang/glossary';
import { timelineWords } from '../lang/timeline';

export function getEventParticipantIds({ payload, actorParticipantId }: AgreementEvent): string[] {
  if ('participantId' in payload) return [payload.participantId];
  if ('participantIds' in payload) return payload.participantIds;
  if ('orders' in payload) return payload.orders.map(({ participantId }) => participantId);
  return actorParticipantId ? [actorParticipantId] : [];
}

export function formatParticipantNames(
  event: AgreementEvent,
  { people }: History,
  language: Language,
): string {
  return getEventParticipantIds(event)
    .map((id) => (id in people ? getDisplayName(people[id], language) : timelineWords[language].someone))
    .join(', ');
}

export function describeEvent(
  event: AgreementEvent,
  history: History,
  language: Language,
): [sentence: string, detail?: string] {
  const say = timelineWords[language];
  const name = formatParticipantNames(event, history, language);
  const { type, payload } = event;
  switch (type) {
    case 'agreement_created':
      return [say.created];
    case 'version_frozen':
      return [say.frozen(payload.number), say.hash(shortHash(payload.sha256))];
    case 'version_sent':
      return [say.sent(payload.number), say.deadline(formatDate(payload.expiresAt, 'day', language))];
    case 'revision_started':
      return [say.revising];
    case 'signing_resumed':
      return [say.resumed, say.deadline(formatDate(payload.expiresAt, 'day', language))];
    case 'agreement_completed':
      return [say.completed, say.allSigned(payload.number)];
    case 'agreement_cancelled':
      return [say.cancelled];
    case 'agreement_expired':
      return [say.expired];
    case 'participant_added':
      return [say.added(name, payload.role)];
    case 'participant_updated':
      return [say.updated(name), glossary[language].role[payload.role]];
    case 'contact_corrected':
      return [say.corrected(name), glossary[language].channel[payload.channel]];
    case 'participant_removed':
      return [say.removed(name)];
    case 'order_changed':
      return [payload.orders.some(({ order }) => order !== null) ? say.orderSet : say.orderOff];
    case 'invitations_sent':
      return [say.invited(payload.participantIds.length), name];
    case 'reminders_sent':
      return [say.reminded, name];
    case 'invitation_resent':
      return [say.resent(name)];
    case 'invitation_revoked':
      return [say.revoked(name)];
    case 'invitation_opened':
      return [say.opened(name)];
    case 'link_requested':
      return [say.linkRequested(name)];
    case 'account_joined':
      return [say.joined(name)];
    case 'delivery_failed':
      return [say.notDelivered(name)];
    case 'eligibility_declared':
      return [say.declared(name)];
    case 'declined': {
      const note = history.notes[event.seq];
      return [say.declined(name), note ? say.quote(note) : undefined];
    }
    case 'wrong_contact':
      return [say.wrongContact(name)];
    case 'cannot_sign':
      return [say.cannotSign(name)];
    case 'code_passed':
      return [say.code[payload.channel]];
    case 'passkey_passed':
      return [say.passkey];
    case 'browser_auth_passed':
      return [say.browserAuth];
    case 'device_auth_reported':
      return [say.deviceAuth];
    case 'step_skipped':
      return [
        say.skipped(glossary[language].factor[payload.step], glossary[language].skipReason[payload.reason]),
      ];
    case 'ceremony_abandoned':
      return [say.abandoned(name), say.leftAt[payload.step]];
    case 'signed':
      return [
        say.signed(name, payload.role, payload.versionNumber),
        payload.factors.map((factor) => say.factor[factor]).join(', '),
      ];
    case 'signature_voided':
      return [say.voided(name, payload.versionNumber)];
    case 'person_erased':
      return [say.erased];
    case 'owner_erased':
      return [say.ownerErased];
  }
}
