import type { MessageKind } from '@handfast/core/agreement/messages';
import type { Role } from '@handfast/core/agreement/model';

interface MessageParameters {
  owner: string;
  title: string;
  /** Whom the news is about. */
  person: string;
  role: Role;
  version: number;
}

/** A subject, which is also the heading and the SMS, and then the paragraphs. */
type MessageTemplate = (particulars: MessageParameters) => [string, ...string[]];

const INVITED_TO: Record<Role, string> = { signer: 'sign', witness: 'witness', viewer: 'read' };

const ASKED: Record<Role, string> = {
  signer: 'You are asked to read this agreement and, if you agree, to sign it as a party.',
  witness:
    'You are asked to read this agreement and to sign it as a witness. That does not make you a party to it.',
  viewer: 'You are a viewer: you can read this agreement and follow its progress. You have nothing to sign.',
};

const kinds: Record<MessageKind, MessageTemplate> = {
  invitation: ({ owner, title, role }) => [
    `${owner} invites you to ${INVITED_TO[role]} "${title}"`,
    ASKED[role],
    'You need no app and no account.',
  ],
  new_version: ({ owner, title, role, version }) => [
    `${owner} sent version ${version} of "${title}"`,
    'The agreement has changed. Signatures on earlier versions no longer count.',
    ASKED[role],
  ],
  new_link: ({ title }) => [
    `Your new link to "${title}"`,
    'A new link was asked for. If that was not you, you can ignore this message.',
  ],
  your_turn: ({ title }) => [
    `It is your turn to sign "${title}"`,
    'The agreement is waiting for your signature.',
  ],
  reminder: ({ title }) => [
    `Reminder: "${title}" expires soon`,
    'It is your turn, and the agreement expires unless everyone signs before the deadline.',
  ],
  completed: ({ title }) => [`Everyone has signed "${title}"`, 'The agreement is completed.'],
  receipt: ({ title, role, version }) => [
    `Receipt: you signed version ${version} of "${title}"${role === 'witness' ? ' as a witness' : ''}`,
    'Keep this receipt. It lets you show later exactly what you signed, without relying on us.',
  ],
  revoked: ({ owner, title }) => [
    `${owner} withdrew your invitation to "${title}"`,
    'Your link no longer works. You have nothing to do.',
  ],
  removed: ({ owner, title }) => [
    `${owner} removed you from "${title}"`,
    'Your link no longer works, and no signature of yours will count towards this agreement.',
  ],
  cancelled: ({ title }) => [
    `"${title}" was cancelled`,
    'It can no longer be signed. You have nothing to do.',
  ],
  expired: ({ title }) => [
    `"${title}" has expired`,
    'The deadline passed before everyone had signed, so it can no longer be signed.',
  ],
  someone_signed: ({ person, title }) => [
    `${person} signed "${title}"`,
    'We will send you the final copy when everyone has signed.',
  ],
  someone_declined: ({ person, title }) => [
    `${person} declined to sign "${title}"`,
    'The agreement stays open, but cannot be completed as it stands.',
  ],
  someone_left: ({ title }) => [
    `A participant has left "${title}"`,
    'They deleted their account, so no signature of theirs counts. Revise the agreement to replace them.',
  ],
  contact_corrected: ({ owner, person, title }) => [
    `${owner} corrected the contact of ${person} in "${title}"`,
    'This does not affect your signature. The correction is listed in the evidence.',
  ],
  wrong_contact: ({ person, title }) => [
    `The invitation for ${person} to "${title}" reached someone else`,
    'Correct the contact to invite them again.',
  ],
  cannot_sign: ({ person, title }) => [
    `${person} cannot take part in "${title}"`,
    'Their link no longer works. If their signature is needed, revise the agreement to replace them.',
  ],
  not_delivered: ({ person, title }) => [`A message to ${person} about "${title}" was not delivered`],
};

export const wordingEn = {
  kinds,
  code: {
    sign_in: {
      heading: 'Your sign-in code',
      line: (code: string): string => `${code} is your Handfast sign-in code`,
    },
    signing: {
      heading: 'Your signing code',
      line: (code: string): string => `${code} is your Handfast signing code`,
    },
    advice: 'It is valid for 10 minutes. Never tell it to anyone.',
    notYou: 'If you did not ask for it, you can ignore this message.',
  },
  resendAdvice: 'Check their contact, then correct it or send the invitation again.',
  forwardAdvice: 'Tell them yourself where the agreement stands. If it is completed, pass on your copy.',
  colon: ': ',
  mustWait: 'Others sign before you. You can read it now, and we will tell you when it is your turn.',
  pdfAttached: 'The sealed PDF is attached.',
  bothAttached:
    'The sealed PDF and the evidence package are attached. Keep both: they can be checked even without our server.',
  linkAdvice: 'This link is for you alone, and works for 14 days. After that it lets you ask for a new one.',
  action: {
    sign: 'Read and sign',
    read: 'Read the agreement',
    copy: 'Get your copy',
    verify: 'Verify this agreement',
    open: 'Open in Handfast',
  },
  fact: {
    agreement: 'Agreement',
    from: 'Sent by',
    deadline: 'Deadline',
    signed: 'Signed',
    factors: 'Factors',
    skipped: 'Skipped',
    versionHash: 'Version hash',
    chainHead: (seq: number): string => `Hash of the event log, at event ${seq}`,
    seal: 'Seal fingerprint',
    code: 'Verification code',
  },
  privacy: 'Privacy notice',
};
