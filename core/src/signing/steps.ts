import type { Change } from '../agreement/change';
import { AGREEMENT_GUARDS, type AgreementSnapshot } from '../agreement/guards';
import { requireInvitee } from '../agreement/links';
import type { Assertion, Ceremony, Skip } from '../agreement/model';
import { sealedRoster } from '../agreement/progress';
import { refuse, type ErrorCode } from '../errors';
import type { StatementSource } from '../evidence/hashes';
import { glossary } from '../lang/glossary';
import { findReceipt } from '../views/receipt';

/** A ceremony, with whether the invited person's account has a passkey now. */
export interface CeremonyContext {
  ceremony: Ceremony;
  hasPasskey: boolean;
}

type FactorStep = 'passkey' | 'device_auth' | 'drawn';

function isPasskeyStepDone({ factors, skips }: Ceremony): boolean {
  return factors.includes('passkey') || skips.some(({ step }) => step === 'passkey');
}

export function nextFactor({ ceremony, hasPasskey }: CeremonyContext): FactorStep {
  if (hasPasskey && !isPasskeyStepDone(ceremony)) return 'passkey';
  return ceremony.surface === 'app' && !ceremony.factors.includes('device_auth') ? 'device_auth' : 'drawn';
}

/** In a browser, its own authentication is the passkey's user verification, and goes where the passkey goes. */
function passkeySkips({ surface }: Ceremony, reason: Skip['reason']): Skip[] {
  const passkey: Skip = { step: 'passkey', reason };
  return surface === 'web' ? [passkey, { step: 'browser_auth', reason: 'unavailable' }] : [passkey];
}

/** The skips that need no call: the next step logs them. */
export function impliedSkips({ ceremony, hasPasskey }: CeremonyContext): Skip[] {
  return hasPasskey || isPasskeyStepDone(ceremony) ? [] : passkeySkips(ceremony, 'not_registered');
}

export function logSkips(change: Change, ceremony: Ceremony, skips: Skip[]): Ceremony {
  for (const skip of skips)
    change.appendEvent('step_skipped', { ceremonyId: ceremony.id, ...skip }, ceremony.participantId);
  return { ...ceremony, skips: [...ceremony.skips, ...skips] };
}

/** Why this ceremony cannot sign now. */
export function findSigningError(snapshot: AgreementSnapshot, ceremony: Ceremony): ErrorCode | null {
  const invitee = requireInvitee(snapshot, ceremony);
  const ended = ceremony.abandonedAt || ceremony.round !== snapshot.state.agreement.round;
  return (
    AGREEMENT_GUARDS.sign(invitee) ??
    (ended ? 'ceremony_ended' : null) ??
    (invitee.row.declaredName ? null : 'eligibility_needed')
  );
}

/** "Already signed" carries the receipt, so that a retry after a time-out ends well. */
export function throwIfSigningRefused(
  snapshot: AgreementSnapshot,
  participantId: string,
  reason: ErrorCode | null,
): void {
  if (reason) refuse(reason, { receipt: findReceipt(snapshot, participantId) ?? undefined });
}

export function requireCanSign(snapshot: AgreementSnapshot, ceremony: Ceremony): void {
  throwIfSigningRefused(snapshot, ceremony.participantId, findSigningError(snapshot, ceremony));
}

export function getStatementSource(
  { state }: AgreementSnapshot,
  { participantId, language, nonce }: Ceremony,
): StatementSource {
  const role = sealedRoster(state).find(({ id }) => id === participantId)?.role;
  if (!role || !state.version?.rosterSha256) refuse('role_forbids');
  const { sha256: versionSha256, rosterSha256 } = state.version;
  return {
    versionSha256,
    rosterSha256,
    participantId,
    role,
    consent: glossary[language].consent[role],
    nonce,
  };
}

/** The statement that the passkey is to sign, if that is the next step. */
export function passkeyStatement(snapshot: AgreementSnapshot, attempt: CeremonyContext): StatementSource {
  requireCanSign(snapshot, attempt.ceremony);
  if (nextFactor(attempt) !== 'passkey') refuse('step_out_of_order');
  return getStatementSource(snapshot, attempt.ceremony);
}

// Each step gives the ceremony as it stands afterwards.

/** Takes an assertion that has been checked against `passkeyStatement`. */
export function passPasskey(change: Change, attempt: CeremonyContext, assertion: Assertion): Ceremony {
  const { ceremony } = attempt;
  passkeyStatement(change, attempt);
  change.appendEvent('passkey_passed', { ceremonyId: ceremony.id }, ceremony.participantId);
  if (ceremony.surface === 'web')
    change.appendEvent('browser_auth_passed', { ceremonyId: ceremony.id }, ceremony.participantId);
  return { ...ceremony, assertion, factors: [...ceremony.factors, 'passkey'] };
}

export function skipPasskey(change: Change, attempt: CeremonyContext): Ceremony {
  const { ceremony } = attempt;
  requireCanSign(change, ceremony);
  if (nextFactor(attempt) !== 'passkey') return logSkips(change, ceremony, impliedSkips(attempt));
  if (ceremony.surface === 'app') refuse('passkey_required');
  return logSkips(change, ceremony, passkeySkips(ceremony, 'unusable_in_browser'));
}

export function reportDeviceAuth(change: Change, attempt: CeremonyContext): Ceremony {
  requireCanSign(change, attempt.ceremony);
  if (attempt.ceremony.surface === 'web') refuse('step_out_of_order');
  const next = nextFactor(attempt);
  if (next === 'passkey') refuse('passkey_required');
  if (next === 'drawn') return attempt.ceremony;
  const ceremony = logSkips(change, attempt.ceremony, impliedSkips(attempt));
  change.appendEvent('device_auth_reported', { ceremonyId: ceremony.id }, ceremony.participantId);
  return { ...ceremony, factors: [...ceremony.factors, 'device_auth'] };
}
