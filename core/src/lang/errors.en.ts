import type { ErrorCode, ErrorDetails } from '../errors';

type ErrorMessage = string | ((details: ErrorDetails) => string);
export type AccountErrorWording = Record<keyof typeof accountErrorsEn, ErrorMessage>;
export type ErrorWording = Record<Exclude<ErrorCode, keyof AccountErrorWording>, ErrorMessage>;

const FIELDS: Record<string, string> = {
  title: 'The title',
  body: 'The text',
  jurisdiction: 'The jurisdiction note',
  name: 'The name',
  legalName: 'The name',
  label: 'The label',
  note: 'The note',
  email: 'The e-mail address',
  contact: 'The contact',
  birthDate: 'The birth date',
  code: 'The code',
};

const formatFieldName = ({ field }: ErrorDetails): string =>
  field ? (FIELDS[field] ?? `The field “${field}”`) : 'The request';
const formatLimit = ({ limit = 0 }: ErrorDetails): string => limit.toLocaleString('en-GB');

function formatRetryAdvice({ retryAfterSeconds = 60 }: ErrorDetails): string {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  if (minutes > 90) return `Try again in ${Math.ceil(minutes / 60)} hours.`;
  return `Try again in ${minutes === 1 ? 'a minute' : `${minutes} minutes`}.`;
}

export const errorsEn: ErrorWording = {
  offline: 'Connection needed',
  timeout: 'The server is taking too long to answer. Nothing is lost: try again.',
  unauthorized: 'Your sign-in has ended. Sign in again to go on.',
  wrong_code: ({ attemptsLeft: left }) =>
    left
      ? `Wrong code. ${left} ${left === 1 ? 'try' : 'tries'} left.`
      : 'Wrong code, and no tries are left. Ask for a new code.',
  eligibility_needed: 'First confirm that you are an adult acting in your own name.',
  under_age: 'You must be 18 or over to use Handfast.',
  role_forbids: 'Your role in this agreement does not allow this.',
  not_found: 'This does not exist, or you no longer have access to it.',
  no_document: 'No document found',
  already_signed: 'Already signed',
  code_expired: 'This code has expired. Ask for a new code.',
  code_exhausted: 'This code had too many wrong tries. Ask for a new code.',
  link_expired: 'This link has expired. You can ask for a new one.',
  link_replaced: 'A newer link has replaced this one. Use the latest message, or ask for a new link.',
  link_revoked: 'This invitation was withdrawn.',
  link_corrected: 'The sender changed this invitation, so this link no longer works.',
  link_disowned: 'This invitation was reported as sent to the wrong person.',
  link_under_age: 'This invitation is closed: Handfast is for people aged 18 or over.',
  ceremony_expired: 'Nothing happened for an hour. Ask for a new code to go on.',
  ceremony_ended: 'This signing attempt has ended. Read the current version, then ask for a new code.',
  request_too_large: 'The request is larger than the limit of 1 MB.',
  image_too_large: 'The signature image is over the limit of 256 kB and 2,048 pixels a side.',
  invalid_input: (d) => `${formatFieldName(d)} is not valid.`,
  required: (d) => `${formatFieldName(d)} is missing.`,
  too_long: (d) => `${formatFieldName(d)} is over the limit of ${formatLimit(d)} characters.`,
  forbidden_character: (d) =>
    `${formatFieldName(d)} has a hidden or broken character on line ${d.line}. Type that line again.`,
  invalid_code: 'The code has six digits.',
  invalid_birth_date: 'Enter a birth date that exists and is in the past.',
  confirmation_needed: 'All three statements must be confirmed.',
  sms_unavailable: 'This server cannot send text messages. Invite by e-mail instead.',
  sms_country_refused: 'This server does not send text messages to that country. Invite by e-mail instead.',
  code_not_delivered: 'The code could not be delivered. Check the address or number, and try again.',
  being_revised: 'This agreement is being revised, so signing is paused.',
  agreement_completed: 'This agreement is completed and can no longer change.',
  agreement_cancelled: 'This agreement was cancelled.',
  agreement_expired: 'This agreement expired before everyone had signed.',
  participant_signed: 'This invitation has already been used to sign.',
  participant_declined: 'This invitation was declined. The sender can send it again.',
  link_still_valid: 'This link still works, so no new one is needed.',
  not_your_turn: 'Others sign before you. You will be told when it is your turn.',
  step_out_of_order: 'This step is not the next one. Go back and follow the steps in order.',
  factor_not_passed: 'The signature lists a step that was not passed.',
  passkey_required: 'Confirm with your passkey first. If you have lost it, remove it in Account.',
  passkey_refused: 'The passkey could not be verified. Try again.',
  hash_mismatch: 'This is not the current version. Read the current one before you sign.',
  signature_too_short: 'Signature too short',
  image_invalid: 'The signature image could not be read. Draw it again.',
  image_blank: 'The signature image is blank. Draw it again.',
  integrity_error:
    'Integrity error: the record of this agreement does not match its seal. Contact the operator.',
  too_many_codes: (d) => `Only ${formatLimit(d)} codes can be sent in 15 minutes. ${formatRetryAdvice(d)}`,
  too_many_misses: (d) =>
    `The limit of ${formatLimit(d)} wrong codes a day is reached. ${formatRetryAdvice(d)}`,
  too_many_resends: (d) =>
    `One person can be sent ${formatLimit(d)} new links a day. ${formatRetryAdvice(d)}`,
  too_many_requests: (d) =>
    `Your network has reached its limit of ${formatLimit(d)} tries. ${formatRetryAdvice(d)}`,
  server_error: 'Something went wrong on our side. Nothing is lost: try again.',
  unavailable: 'The server is not available just now. Nothing is lost: try again in a moment.',
};

/** Errors that only a signed-in account can receive. The guest pages' bundle omits them. */
export const accountErrorsEn = {
  fresh_code_needed: 'Enter a new code to confirm that it is you.',
  owner_only: 'Only the person who created the agreement can do this.',
  invalid_email: 'Enter one e-mail address, such as sam@example.org.',
  invalid_phone: 'This is not a whole phone number. Check its digits and its country code.',
  phone_needs_country: 'Start the number with its country code, such as +44.',
  invalid_deadline: 'Choose a deadline in the future, at most a year away.',
  duplicate_contact: ({ name }) => `${name} already has this contact. Each person needs their own.`,
  too_many_participants: (d) => `An agreement can have at most ${formatLimit(d)} participants.`,
  too_many_versions: (d) =>
    `An agreement can have at most ${formatLimit(d)} versions. Copy it to a new draft.`,
  too_many_passkeys: (d) => `An account can have at most ${formatLimit(d)} passkeys. Remove one first.`,
  version_conflict: 'Another version was frozen in the meantime. Check it, then freeze again.',
  nothing_changed: 'Nothing has changed since the last version.',
  no_version: 'Freeze a version first.',
  no_signer: 'Add at least one signer.',
  order_incomplete: 'Give every signer and witness one place in the signing order, or turn the order off.',
  roster_changed: 'The signers or witnesses have changed, so a new version is needed.',
  not_sent_yet: 'This agreement has not been sent yet.',
  out_for_signature: 'This agreement is out for signature. Revise it to make changes.',
  participant_not_invited: 'This person has not been invited yet.',
  participant_revoked: 'This invitation has already been revoked.',
  participant_wrong_contact:
    'This contact was reported as someone else’s. Correct it or, if it is right, revise the agreement, remove the person and add them again.',
  participant_cannot_sign: 'This person cannot sign. Revise the agreement to replace them.',
  participant_erased: 'This person deleted their account. They can only be replaced.',
  contact_locked:
    'This contact is already part of the evidence. Remove the person and add them again in a new version.',
  not_claimable: 'This invitation cannot be added to your account.',
  device_auth_required: 'Unlock your device first.',
  too_many_invitations: (d) => `You can send ${formatLimit(d)} invitations a day. ${formatRetryAdvice(d)}`,
} satisfies Partial<Record<ErrorCode, ErrorMessage>>;
