import type { ParticipantView } from '@handfast/core/api/views';
import type { Language } from '@handfast/core/lang/language';
import type { Tone } from '@handfast/core/palette';
import type { IconName } from '@/components/icon';
import { participantsWords } from '@/lang/participants';
import { shortNames } from '@/lang/format-names';
import { groupBySigningStep } from './order/steps';

export interface Group {
  title: string;
  /** A step's number, or an icon. */
  badge: { text: string } | { icon: IconName };
  tone: Tone;
  note?: string;
  people: ParticipantView[];
}

function haveAllSigned(people: ParticipantView[]): boolean {
  return people.every(({ signedAt }) => signedAt);
}

function getGroupTone(people: ParticipantView[]): Tone {
  if (haveAllSigned(people)) return 'success';
  return people.some(({ theirTurn }) => theirTurn) ? 'primary' : 'neutral';
}

/** People by signing step, with viewers apart. Some groups may be empty. */
export function groupParticipants(participants: ParticipantView[], language: Language): Group[] {
  const words = participantsWords[language].step;
  const steps = groupBySigningStep(participants);

  function noteOf(people: ParticipantView[], before: ParticipantView[] = []): string | undefined {
    const inTurn = people.filter(({ theirTurn }) => theirTurn);
    if (inTurn.length > 0) return inTurn.some(({ isYou }) => isYou) ? words.yourTurn : words.theirTurn;
    const awaited = before.filter(({ signedAt }) => !signedAt).map(({ name }) => name);
    return awaited.length > 0 ? words.after(shortNames(awaited, language)) : undefined;
  }

  const ordered = steps.map((people, index): Group => {
    const position = index === 0 ? 'first' : index === steps.length - 1 ? 'last' : 'next';
    return {
      title: haveAllSigned(people) ? words.signed[position] : words[position](people.length),
      badge: { text: String(index + 1) },
      tone: getGroupTone(people),
      note: noteOf(people, steps[index - 1]),
      people,
    };
  });
  const rest = participants.filter(({ role, order }) => role !== 'viewer' && order === null);
  const restTitle = steps.length > 0 ? words.unplaced : rest.length > 1 ? words.any : words.only;
  const viewers = participants.filter(({ role }) => role === 'viewer');
  return [
    ...ordered,
    {
      title: steps.length === 0 && haveAllSigned(rest) ? words.signed.only : restTitle,
      badge: { icon: 'create' },
      tone: steps.length > 0 ? 'warning' : getGroupTone(rest),
      people: rest,
    },
    { title: words.viewers, badge: { icon: 'eye' }, tone: 'neutral', people: viewers },
  ];
}
