import { parseEligibility } from '../accounts/eligibility';
import { hasActiveInvitation, findAccountParticipant } from '../agreement/access';
import type { Change, RuleContext } from '../agreement/change';
import type { CeremonyStep } from '../agreement/events';
import { AGREEMENT_GUARDS, requireGuardContext, type AgreementSnapshot } from '../agreement/guards';
import { requireValidLink, requireInvitee, type InviteeContext } from '../agreement/links';
import type { AccountCaller, AgreementState, Ceremony, GuestCaller, Link } from '../agreement/model';
import { listUnsignedParties } from '../agreement/progress';
import { blockParticipant, markOpened } from '../agreement/invitee-actions';
import type { Input } from '../api/requests';
import { refuse } from '../errors';
import { LIFETIME } from '../limits';
import { addMilliseconds, type Instant } from '../time';
import { throwIfSigningRefused } from './steps';

// How a ceremony begins and ends. What lies between is in steps.ts and sign.ts.

/** A link opens a ceremony in any status, since a guest needs one to read. An account needs one only to sign. */
function resolveInvitee(snapshot: AgreementSnapshot, from: Link | AccountCaller): InviteeContext {
  if (!('kind' in from)) return requireValidLink(snapshot, from);
  const situation = requireGuardContext(snapshot, from);
  const row = situation.row ?? refuse('role_forbids');
  throwIfSigningRefused(snapshot, row.id, AGREEMENT_GUARDS.sign(situation));
  return requireInvitee(snapshot, { participantId: row.id, accessEpoch: row.accessEpoch });
}

export function startCeremony(
  context: RuleContext,
  state: AgreementState,
  from: Link | AccountCaller,
  { surface, language }: Input<'startCeremony'>,
): { ceremony: Ceremony; invitee: InviteeContext } {
  const invitee = resolveInvitee({ state, now: context.now }, from);
  const ceremony: Ceremony = {
    id: context.newId(),
    agreementId: state.agreement.id,
    participantId: invitee.row.id,
    versionId: state.version?.id ?? refuse('no_version'),
    linkId: 'kind' in from ? null : from.id,
    round: state.agreement.round,
    accessEpoch: invitee.row.accessEpoch,
    surface,
    language: language ?? invitee.row.language ?? state.owner.language,
    nonce: context.randomHex(32),
    factors: [],
    skips: [],
    assertion: null,
    lastActiveAt: context.now,
    abandonedAt: null,
  };
  return { ceremony, invitee };
}

export function requireActive(ceremony: Ceremony, now: Instant): void {
  if (addMilliseconds(ceremony.lastActiveAt, LIFETIME.idleCeremony) <= now) refuse('ceremony_expired');
}

export function toGuestCaller({ participantId, accessEpoch, versionId }: Ceremony): GuestCaller {
  return { kind: 'guest', participantId, accessEpoch, versionId };
}

/** Only what may end in a signature is logged step by step. Coming back to read is not an attempt to sign. */
function isAttemptToSign({ state, phase, row }: InviteeContext): boolean {
  return phase === 'pending' && listUnsignedParties(state).some(({ id }) => id === row.id);
}

/** Follows a correct code. `accountName` is the legal name of the row's account, whose eligibility then stands. */
export function passCode(change: Change, ceremony: Ceremony, accountName: string | null): Ceremony {
  const invitee = requireInvitee(change, ceremony);
  const { row } = invitee;
  if (ceremony.abandonedAt) refuse('ceremony_ended');
  change.setParticipant(row.id, {
    codePassedAt: change.now,
    language: ceremony.language,
    declaredName: row.declaredName ?? accountName,
    deliveryFailure: null,
  });
  markOpened(change, row.id);
  if (isAttemptToSign(invitee))
    change.appendEvent('code_passed', { ceremonyId: ceremony.id, channel: row.channel }, row.id);
  return { ...ceremony, factors: ['otp'], lastActiveAt: change.now };
}

/** False means under 18: the change must be stored, and the call then refused. The birth date is never kept. */
export function declareEligibility(
  change: Change,
  ceremony: Ceremony,
  answers: Input<'declareEligibility'>,
): boolean {
  const { row } = requireInvitee(change, ceremony);
  const eligibility = parseEligibility(answers, change.now);
  if (!eligibility && hasActiveInvitation(row)) blockParticipant(change, row, 'cannot_sign');
  if (eligibility && !row.declaredName) {
    change.setParticipant(row.id, { declaredName: eligibility.legalName });
    change.appendEvent('eligibility_declared', { participantId: row.id }, row.id);
  }
  return eligibility !== null;
}

/** A signed-in person who passed a phone row's code says that the number is theirs. */
export function claimInvitation(change: Change, ceremony: Ceremony, account: AccountCaller): void {
  const { row } = requireInvitee(change, ceremony);
  const own = findAccountParticipant(change.state, account);
  if (own?.id === row.id) return;
  if (own || row.channel !== 'phone' || row.userId) refuse('not_claimable');
  change.setParticipant(row.id, { userId: account.userId });
  change.appendEvent('account_joined', { participantId: row.id }, row.id);
}

export function abandon(change: Change, ceremony: Ceremony, step: CeremonyStep | undefined): Ceremony {
  if (ceremony.abandonedAt || !isAttemptToSign(requireInvitee(change, ceremony))) return ceremony;
  const reached = ceremony.factors.includes('otp') ? (step ?? 'drawn') : 'otp';
  change.appendEvent(
    'ceremony_abandoned',
    { ceremonyId: ceremony.id, step: reached },
    ceremony.participantId,
  );
  return { ...ceremony, abandonedAt: change.now };
}
