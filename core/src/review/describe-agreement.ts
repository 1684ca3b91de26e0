import type { AgreementView, ParticipantView, Party, VersionDiff } from '../api/views';
import type { Language } from '../lang/language';
import { review } from '../lang/review';
import { getDisplayName, glossary } from '../lang/glossary';
import type { Tone } from '../palette';

export function findOwnParticipant(agreement: AgreementView): ParticipantView | undefined {
  return agreement.participants.find(({ isYou }) => isYou);
}

export function listParties(agreement: AgreementView): ParticipantView[] {
  return agreement.participants.filter(({ role }) => role !== 'viewer');
}

export function nameAndRole(
  { name, role }: Pick<ParticipantView, 'name' | 'role'>,
  language: Language,
): string {
  return `${getDisplayName(name, language)}, ${glossary[language].role[role].toLowerCase()}`;
}

/** Each change of parties as what it was and what it is, in words. */
export function partyChanges({ parties }: VersionDiff, language: Language): VersionDiff['title'][] {
  const span = (change: 'added' | 'removed', party: Party | null): VersionDiff['title'] => {
    if (!party) return [];
    const step = party.order === null ? '' : `, ${review[language].signingStep(party.order)}`;
    return [{ change, text: nameAndRole(party, language) + step }];
  };
  return parties.map(({ before, after }) => [...span('removed', before), ...span('added', after)]);
}

/** What happens next for this reader, and who is waited for. Null when it is simply their turn. */
export function getStatusNotice(
  agreement: AgreementView,
  language: Language,
): { text: string; tone: Tone } | null {
  const t = review[language].standing;
  const you = findOwnParticipant(agreement);
  const { phase, waitingFor } = agreement;
  if (phase === 'completed') return { text: t.completed, tone: 'success' };
  if (phase !== 'pending') return { text: t[phase], tone: phase === 'draft' ? 'neutral' : 'warning' };
  if (you?.inviteState === 'declined') return { text: t.declined, tone: 'danger' };
  if (agreement.yourTurn)
    return you?.voidedVersion ? { text: t.signAgain(you.voidedVersion), tone: 'warning' } : null;

  const names = waitingFor.slice(0, 3).map((name) => getDisplayName(name, language));
  const waiting = names.length
    ? t.waitingFor(names.join(', '), waitingFor.length - names.length)
    : t.waitingForOwner;
  const next = you && (you.role === 'viewer' ? t.viewer : you.signedAt ? t.copyFollows : t.turnFollows);
  return { text: next ? `${waiting} ${next}` : waiting, tone: 'primary' };
}
