import type { Receipt } from './api/views';

/** Every way in which a call can fail, with its HTTP status. Status 0 never travels: the client raises it. */
export const ERROR_STATUS = {
  offline: 0,
  timeout: 0,

  unauthorized: 401,
  wrong_code: 401,

  eligibility_needed: 403,
  under_age: 403,
  fresh_code_needed: 403,
  owner_only: 403,
  role_forbids: 403,

  not_found: 404,
  no_document: 404,

  already_signed: 409,

  code_expired: 410,
  code_exhausted: 410,
  link_expired: 410,
  link_replaced: 410,
  link_revoked: 410,
  link_corrected: 410,
  link_disowned: 410,
  link_under_age: 410,
  ceremony_expired: 410,
  ceremony_ended: 410,

  request_too_large: 413,
  image_too_large: 413,

  invalid_input: 422,
  required: 422,
  too_long: 422,
  forbidden_character: 422,
  invalid_email: 422,
  invalid_phone: 422,
  phone_needs_country: 422,
  invalid_code: 422,
  invalid_birth_date: 422,
  invalid_deadline: 422,
  confirmation_needed: 422,
  sms_unavailable: 422,
  sms_country_refused: 422,
  code_not_delivered: 422,
  duplicate_contact: 422,
  too_many_participants: 422,
  too_many_versions: 422,
  too_many_passkeys: 422,
  version_conflict: 422,
  nothing_changed: 422,
  no_version: 422,
  no_signer: 422,
  order_incomplete: 422,
  roster_changed: 422,
  not_sent_yet: 422,
  out_for_signature: 422,
  being_revised: 422,
  agreement_completed: 422,
  agreement_cancelled: 422,
  agreement_expired: 422,
  participant_not_invited: 422,
  participant_signed: 422,
  participant_declined: 422,
  participant_revoked: 422,
  participant_wrong_contact: 422,
  participant_cannot_sign: 422,
  participant_erased: 422,
  contact_locked: 422,
  link_still_valid: 422,
  not_claimable: 422,
  not_your_turn: 422,
  step_out_of_order: 422,
  factor_not_passed: 422,
  passkey_required: 422,
  passkey_refused: 422,
  device_auth_required: 422,
  hash_mismatch: 422,
  signature_too_short: 422,
  image_invalid: 422,
  image_blank: 422,
  integrity_error: 422,

  too_many_codes: 429,
  too_many_misses: 429,
  too_many_resends: 429,
  too_many_invitations: 429,
  too_many_requests: 429,

  server_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorDetails {
  /** The request's field that is at fault. */
  field?: string;
  limit?: number;
  line?: number;
  attemptsLeft?: number;
  retryAfterSeconds?: number;
  /** The participant who already has this contact. */
  name?: string;
  receipt?: Receipt;
  /** With `unauthorized`: the token's account was deleted, so the device should erase its local data. */
  accountDeleted?: boolean;
}

/** A named "no". Rules throw it, the server sends it, and the clients throw it again. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(code);
  }
}

export function refuse(code: ErrorCode, details?: ErrorDetails): never {
  throw new Refusal(code, details);
}

export function refuseIf(code: ErrorCode | null): void {
  if (code) refuse(code);
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): error is Refusal {
  return error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
}
