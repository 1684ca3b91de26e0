import type { AgreementEvent, EventType } from '../agreement/events';
import type { History } from '../api/views';
import type { Language } from '../lang/language';
import { timelineWords } from '../lang/timeline';
import type { Tone } from '../palette';
import type { Instant } from '../time';
import { describeEvent, formatParticipantNames, getEventParticipantIds } from './describe-event';

/** Each event's Ionicons name and tone. */
const EVENT_STYLES = {
  agreement_created: ['document-text', 'neutral'],
  version_frozen: ['lock-closed', 'primary'],
  version_sent: ['paper-plane', 'primary'],
  revision_started: ['pause', 'warning'],
  signing_resumed: ['play', 'primary'],
  agreement_completed: ['ribbon', 'success'],
  agreement_cancelled: ['ban', 'danger'],
  agreement_expired: ['hourglass', 'warning'],
  participant_added: ['person-add', 'neutral'],
  participant_updated: ['person', 'neutral'],
  contact_corrected: ['at', 'warning'],
  participant_removed: ['person-remove', 'neutral'],
  order_changed: ['swap-vertical', 'neutral'],
  invitations_sent: ['mail', 'primary'],
  reminders_sent: ['notifications', 'primary'],
  invitation_resent: ['refresh', 'primary'],
  invitation_revoked: ['ban', 'danger'],
  invitation_opened: ['mail-open', 'primary'],
  link_requested: ['link', 'neutral'],
  account_joined: ['person-circle', 'neutral'],
  delivery_failed: ['alert-circle', 'danger'],
  eligibility_declared: ['id-card', 'neutral'],
  declined: ['close', 'danger'],
  wrong_contact: ['help-circle', 'danger'],
  cannot_sign: ['remove-circle', 'danger'],
  code_passed: ['keypad', 'neutral'],
  passkey_passed: ['key', 'neutral'],
  browser_auth_passed: ['finger-print', 'neutral'],
  device_auth_reported: ['finger-print', 'neutral'],
  step_skipped: ['play-skip-forward', 'neutral'],
  ceremony_abandoned: ['exit', 'warning'],
  signed: ['create', 'success'],
  signature_voided: ['arrow-undo', 'warning'],
  person_erased: ['trash', 'neutral'],
  owner_erased: ['trash', 'neutral'],
} as const satisfies Record<EventType, readonly [string, Tone]>;

export interface TimelineStep {
  seq: number;
  at: Instant;
  icon: (typeof EVENT_STYLES)[EventType][0];
  sentence: string;
}

export interface TimelineEntry extends TimelineStep {
  tone: Tone;
  detail: string | null;
  participantIds: string[];
  /** A ceremony's steps, oldest first. Empty for anything else. */
  steps: TimelineStep[];
}

type Group = [AgreementEvent, ...AgreementEvent[]];

/** The events of one ceremony go together; every other event stands alone. */
function groupCeremonies(events: AgreementEvent[]): Group[] {
  const groups = new Map<string | number, Group>();
  for (const event of events) {
    const key = 'ceremonyId' in event.payload ? event.payload.ceremonyId : event.seq;
    const earlier = groups.get(key);
    groups.set(key, earlier ? [...earlier, event] : [event]);
  }
  return [...groups.values()];
}

/** Newest first, with each ceremony's steps folded under its result. */
export function buildTimeline(history: History, language: Language): TimelineEntry[] {
  const say = timelineWords[language];

  function toEntry(event: AgreementEvent): TimelineEntry {
    const [icon, tone] = EVENT_STYLES[event.type];
    const [sentence, detail = null] = describeEvent(event, history, language);
    const { seq, at } = event;
    return {
      seq,
      at,
      icon,
      tone,
      sentence,
      detail,
      participantIds: getEventParticipantIds(event),
      steps: [],
    };
  }

  function fold(group: Group): TimelineEntry {
    const [first] = group;
    if (!('ceremonyId' in first.payload)) return toEntry(first);
    const result = group.find(({ type }) => type === 'signed' || type === 'ceremony_abandoned');
    const steps = group.filter((event) => event !== result).map(toEntry);
    if (!result)
      return {
        ...toEntry(first),
        sentence: say.passedCode(formatParticipantNames(first, history, language)),
        steps,
      };
    if (result.type === 'signed') steps.push({ ...toEntry(result), sentence: say.confirmed });
    return { ...toEntry(result), steps };
  }

  return groupCeremonies(history.items)
    .map(fold)
    .sort((a, b) => b.seq - a.seq);
}
