import { getSentName, hasActiveInvitation, sentRole } from '@handfast/core/agreement/access';
import type { AgreementSnapshot } from '@handfast/core/agreement/guards';
import type { Message } from '@handfast/core/agreement/messages';
import type { Participant, SignatureSummary } from '@handfast/core/agreement/model';
import {
  closedAt,
  listPartiesInTurn,
  statusOf,
  listUnsignedParties,
} from '@handfast/core/agreement/progress';
import type { ExportedFile } from '@handfast/core/api/verify-views';
import { formatVerificationCode, buildVerificationUrl } from '@handfast/core/evidence/verification-code';
import { formatDate } from '@handfast/core/lang/dates';
import type { Language } from '@handfast/core/lang/language';
import { getDisplayName, glossary } from '@handfast/core/lang/glossary';
import type { Fact, LabelledLink, MessageContent } from './message-content';
import { buildPrivacyLink, wording } from './wording';

interface MessageInput extends AgreementSnapshot {
  message: Message;
  /** The title of version `message.versionNumber`. */
  title: string;
  /** The reader's row; null when the reader is the owner. */
  row: Participant | null;
  link: string | null;
  attachments: ExportedFile[];
  publicUrl: string;
}

/** With these a party holds proof against the operator too. */
function receiptFacts(signature: SignatureSummary, language: Language): Fact[] {
  const { fact } = wording[language];
  const { factor, skipReason } = glossary[language];
  const skipped = signature.skips
    .map(({ step, reason }) => `${factor[step]} (${skipReason[reason]})`)
    .join(', ');
  return [
    { label: fact.signed, value: formatDate(signature.signedAt, 'full', language, 'UTC') },
    { label: fact.factors, value: signature.factors.map((passed) => factor[passed]).join(', ') },
    ...(skipped ? [{ label: fact.skipped, value: skipped }] : []),
    { label: fact.versionHash, value: signature.versionSha256, format: 'hash' },
    { label: fact.chainHead(signature.headSeq), value: signature.headHash, format: 'hash' },
    { label: fact.seal, value: signature.sealFingerprint, format: 'hash' },
  ];
}

function buildAgreementFacts(
  { state, now, message: { kind }, title, link }: MessageInput,
  language: Language,
): Fact[] {
  const { fact } = wording[language];
  const { agreement, owner, version } = state;
  const deadline = link && statusOf(agreement, now) === 'pending' && agreement.expiresAt;
  const facts: (Fact | false | '' | null)[] = [
    { label: fact.agreement, value: title },
    kind === 'invitation' && owner.legalName && { label: fact.from, value: owner.legalName },
    deadline && { label: fact.deadline, value: formatDate(deadline, 'full', language, 'UTC') },
    (kind === 'completed' || kind === 'receipt') && {
      label: fact.code,
      value: formatVerificationCode(agreement.verificationCode),
      format: 'code',
    },
    kind === 'completed' && version && { label: fact.versionHash, value: version.sha256, format: 'hash' },
  ];
  return facts.flatMap((optionalFact) => optionalFact || []);
}

function getTurnStatus({ state, now, row }: MessageInput): 'now' | 'later' | 'none' {
  const isReader = ({ id }: { id: string }): boolean => id === row?.id;
  if (statusOf(state.agreement, now) !== 'pending' || !listUnsignedParties(state).some(isReader))
    return 'none';
  return listPartiesInTurn(state).some(isReader) ? 'now' : 'later';
}

function getActionLink(input: MessageInput, language: Language): LabelledLink | undefined {
  const {
    state: { agreement },
    message: { kind },
    row,
    link,
    publicUrl,
  } = input;
  const { action } = wording[language];
  if (link && agreement.status === 'completed') return { label: action.copy, url: link };
  if (link) return { label: getTurnStatus(input) === 'now' ? action.sign : action.read, url: link };
  if (kind === 'receipt')
    return { label: action.verify, url: buildVerificationUrl(publicUrl, agreement.verificationCode) };
  return row ? undefined : { label: action.open, url: `${publicUrl}/app/agreements/${agreement.id}` };
}

export function composeMessage(input: MessageInput): MessageContent {
  const {
    state,
    message: { kind, aboutId, versionNumber },
    row,
    link,
    attachments,
    publicUrl,
  } = input;
  const language = row?.language ?? state.owner.language;
  const words = wording[language];
  const { deliveryFailure } = glossary[language];
  const about = state.participants.find(({ id }) => id === aboutId);
  const signature = state.signatures.find(({ id }) => id === aboutId);

  const [subject, ...paragraphs] = words.kinds[kind]({
    owner: getDisplayName(state.owner.legalName, language),
    title: input.title,
    person: getDisplayName(about && getSentName(state, about), language),
    role: signature?.role ?? (row ? sentRole(state, row) : 'viewer'),
    version: versionNumber,
  });
  const mustWait = link && getTurnStatus(input) === 'later' ? [words.mustWait] : [];
  if (kind === 'not_delivered' && about?.deliveryFailure) {
    const canResend = hasActiveInvitation(about) && !closedAt(state.agreement, input.now);
    paragraphs.push(
      deliveryFailure[about.channel][about.deliveryFailure],
      canResend ? words.resendAdvice : words.forwardAdvice,
    );
  }
  if (attachments.length > 0)
    paragraphs.push(attachments.length > 1 ? words.bothAttached : words.pdfAttached);

  const proof = signature ? receiptFacts(signature, language) : [];
  const action = getActionLink(input, language);
  const privacy = buildPrivacyLink(publicUrl, language);
  const smsLinks = [action, (kind === 'invitation' || kind === 'new_version') && privacy].flatMap((shown) =>
    shown ? `${shown.label}${words.colon}${shown.url}` : [],
  );
  return {
    language,
    subject,
    action,
    privacy,
    attachments,
    paragraphs: [...paragraphs, ...mustWait],
    quote: kind === 'someone_declined' ? about?.declineNotes.at(-1)?.text || undefined : undefined,
    facts: [...buildAgreementFacts(input, language), ...proof],
    footnotes: link ? [words.linkAdvice] : [],
    smsText: [
      `Handfast: ${subject}.`,
      ...mustWait,
      ...proof.map(({ label, value }) => `${label}${words.colon}${value}`),
      ...smsLinks,
    ].join('\n'),
  };
}
