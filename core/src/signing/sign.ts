import { isOwnerParticipant } from '../agreement/access';
import type { Change } from '../agreement/change';
import type { EventPayloads } from '../agreement/events';
import { listActiveIdsInTurn, notifyParticipantsAndOwner } from '../agreement/invitations';
import type { Factor, Signature } from '../agreement/model';
import { listUnsignedParties } from '../agreement/progress';
import type { Input } from '../api/requests';
import { refuse } from '../errors';
import { canonicalJson, hashStatement } from '../evidence/hashes';
import { LIMITS } from '../limits';
import {
  impliedSkips,
  logSkips,
  nextFactor,
  requireCanSign,
  getStatementSource,
  type CeremonyContext,
} from './steps';

type SignRequest = Omit<Input<'sign'>, 'drawnImagePng'>;
/** What the server itself knows of the request, the image having been checked. */
type RequestMetadata = Pick<Signature, 'imageSha256' | 'ipHash' | 'userAgent' | 'sealFingerprint'>;

/** Gives the factors that the server saw pass, which are the ones recorded, or refuses the claim. */
function validateSignRequest({ state }: Change, attempt: CeremonyContext, claim: SignRequest): Factor[] {
  if (claim.versionId !== state.version?.id) refuse('hash_mismatch', { field: 'versionId' });
  if (claim.versionSha256 !== state.version.sha256) refuse('hash_mismatch', { field: 'versionSha256' });
  const factors: Factor[] = [...attempt.ceremony.factors, 'drawn'];
  if (claim.factors.some((factor) => !factors.includes(factor)))
    refuse('factor_not_passed', { field: 'factors' });
  if (!claim.factors.includes('otp') || !claim.factors.includes('drawn'))
    refuse('invalid_input', { field: 'factors' });
  const next = nextFactor(attempt);
  if (next !== 'drawn') refuse(`${next}_required`);
  if (claim.strokePoints < LIMITS.minStrokePoints) refuse('signature_too_short', { field: 'strokePoints' });
  return factors;
}

function signedPayload(change: Change, ceremonyId: string, signature: Signature): EventPayloads['signed'] {
  const { sha256 } = change.context;
  const {
    versionNumber,
    versionSha256,
    rosterSha256,
    role,
    factors,
    skips,
    surface,
    channel,
    imageSha256,
    ipHash,
  } = signature;
  return {
    ...{ ceremonyId, signatureId: signature.id, versionNumber, versionSha256, rosterSha256, role },
    ...{ factors, skips, surface, channel, imageSha256, ipHash },
    statementSha256: hashStatement(sha256, signature),
    assertionSha256: signature.assertion && sha256(canonicalJson(signature.assertion)),
    contactCommitment: change.computeCommitment(signature.contact, signature.contactSalt),
    declaredNameCommitment: change.computeCommitment(signature.declaredName, signature.declaredNameSalt),
    userAgentCommitment: change.computeCommitment(signature.userAgent, signature.userAgentSalt),
  };
}

function complete(change: Change, { versionNumber, versionSha256 }: Signature): void {
  change.setAgreement({ status: 'completed', closedAt: change.now, remindAt: null });
  change.appendEvent('agreement_completed', { number: versionNumber, sha256: versionSha256 });
  notifyParticipantsAndOwner(change, 'completed');
}

/** Records one signature and, if it is the last, completes the agreement in the same change. */
export function sign(
  change: Change,
  attempt: CeremonyContext,
  claim: SignRequest,
  observed: RequestMetadata,
): Signature {
  requireCanSign(change, attempt.ceremony);
  const factors = validateSignRequest(change, attempt, claim);
  const ceremony = logSkips(change, attempt.ceremony, impliedSkips(attempt));
  const alreadyInTurn = listActiveIdsInTurn(change);
  const row = change.setParticipant(ceremony.participantId, { inviteState: 'signed' });
  const signature: Signature = {
    ...getStatementSource(change, ceremony),
    ...observed,
    id: change.context.newId(),
    agreementId: row.agreementId,
    versionId: claim.versionId,
    versionNumber: change.state.version?.number ?? refuse('no_version'),
    factors,
    skips: ceremony.skips,
    surface: ceremony.surface,
    assertion: ceremony.assertion,
    channel: row.channel,
    contact: row.contact,
    contactSalt: row.contactSalt,
    declaredName: row.declaredName,
    declaredNameSalt: change.newSalt(),
    userAgentSalt: change.newSalt(),
    signedAt: change.now,
    voidedAt: null,
    headSeq: 0,
    headHash: '',
  };
  const earlierSignatures = change.state.signatures;
  change.updateState({ signatures: [...earlierSignatures, signature] });
  change.appendEvent('signed', signedPayload(change, ceremony.id, signature), row.id);
  change.notifyParticipant(row.id, 'receipt', signature.id);

  if (listUnsignedParties(change.state).length === 0) complete(change, signature);
  else {
    if (!isOwnerParticipant(change.state, row)) change.notifyOwner('someone_signed', row.id);
    for (const id of listActiveIdsInTurn(change))
      if (!alreadyInTurn.includes(id)) change.notifyParticipant(id, 'your_turn');
  }
  // The receipt names the chain head after all of this change's events.
  const { headSeq, headHash } = change.state.agreement;
  const finalSignature = { ...signature, headSeq, headHash };
  change.updateState({ signatures: [...earlierSignatures, finalSignature] });
  return finalSignature;
}
