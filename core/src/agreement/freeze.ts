import type { Input } from '../api/requests';
import { refuse, refuseIf } from '../errors';
import { serializeVersion } from '../evidence/hashes';
import { LIMITS } from '../limits';
import { parseDraft } from '../text/draft';
import { requireCallerAccess } from './access';
import type { Change } from './change';
import { authorizeAction } from './guards';
import { sendVersion } from './lifecycle';
import type { Caller, SignatureSummary } from './model';
import { rosterChanged, findRosterError } from './roster';

export function voidSignatures(change: Change, chosen: (signature: SignatureSummary) => boolean): void {
  const { signatures } = change.state;
  const voided = signatures.filter((signature) => !signature.voidedAt && chosen(signature));
  change.updateState({
    signatures: signatures.map((mark) => (voided.includes(mark) ? { ...mark, voidedAt: change.now } : mark)),
  });
  for (const { id, participantId, versionNumber } of voided) {
    change.appendEvent('signature_voided', { signatureId: id, participantId, versionNumber });
  }
}

/** Makes version n+1. During a revision it also voids the earlier signatures and sends the new version. */
export function freeze(change: Change, caller: Caller, input: Input<'freeze'>): void {
  const { agreement, owner, version: previous } = change.state;
  if (!requireCallerAccess(change.state, caller).isOwner) refuse('owner_only');
  const text = parseDraft(
    { ...input, jurisdiction: input.jurisdiction ?? '' },
    input.language ?? owner.language,
  );
  const hashAs = (number: number): string =>
    change.context.sha256(serializeVersion({ agreementId: agreement.id, number, ...text }));
  const sameText = previous !== null && hashAs(previous.number) === previous.sha256;
  // The same request again, as after a time-out.
  if (sameText && input.number === previous.number) return;

  const revising = authorizeAction(change, caller, 'freeze').phase === 'revising';
  const number = (previous?.number ?? 0) + 1;
  if (input.number !== number) refuse('version_conflict', { field: 'number' });
  if (number > LIMITS.versions) refuse('too_many_versions', { limit: LIMITS.versions });
  if (sameText && !(revising && rosterChanged(change.state))) refuse('nothing_changed');
  if (revising) refuseIf(findRosterError(change.state));

  const id = change.context.newId();
  const sha256 = hashAs(number);
  change.updateState({
    version: {
      id,
      agreementId: agreement.id,
      number,
      ...text,
      sha256,
      frozenAt: change.now,
      createdBy: agreement.ownerId,
      sentAt: null,
      roster: null,
      rosterSha256: null,
    },
  });
  change.setAgreement({ title: text.title, currentVersionId: id });
  change.appendEvent('version_frozen', { number, sha256 });
  if (!revising) return;
  voidSignatures(change, () => true);
  sendVersion(change, input.expiresAt);
}
