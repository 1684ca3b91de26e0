import type { Input } from '../api/requests';
import { refuse, refuseIf } from '../errors';
import { versionJson } from '../evidence/hashes';
import { LIMITS } from '../limits';
import { readDraft } from '../text/draft';
import { standingOf } from './access';
import type { Change } from './change';
import { allow } from './guards';
import { sendVersion } from './lifecycle';
import type { Caller, SignatureMark } from './model';
import { rosterChanged, findRosterError } from './roster';

export function voidSignatures(change: Change, chosen: (signature: SignatureMark) => boolean): void {
  const { signatures } = change.state;
  const voided = signatures.filter((signature) => !signature.voidedAt && chosen(signature));
  change.set({
    signatures: signatures.map((mark) => (voided.includes(mark) ? { ...mark, voidedAt: change.now } : mark)),
  });
  for (const { id, participantId, versionNumber } of voided) {
    change.log('signature_voided', { signatureId: id, participantId, versionNumber });
  }
}

/** Makes version n+1. During a revision it also voids the earlier signatures and sends the new version. */
export function freeze(change: Change, caller: Caller, input: Input<'freeze'>): void {
  const { agreement, owner, version: previous } = change.state;
  if (!standingOf(change.state, caller).isOwner) refuse('owner_only');
  const text = readDraft(
    { ...input, jurisdiction: input.jurisdiction ?? '' },
    input.language ?? owner.language,
  );
  const hashAs = (number: number): string =>
    change.context.sha256(versionJson({ agreementId: agreement.id, number, ...text }));
  const sameText = previous !== null && hashAs(previous.number) === previous.sha256;
  // The same request again, as after a time-out.
  if (sameText && input.number === previous.number) return;

  const revising = allow(change, caller, 'freeze').phase === 'revising';
  const number = (previous?.number ?? 0) + 1;
  if (input.number !== number) refuse('version_conflict', { field: 'number' });
  if (number > LIMITS.versions) refuse('too_many_versions', { limit: LIMITS.versions });
  if (sameText && !(revising && rosterChanged(change.state))) refuse('nothing_changed');
  if (revising) refuseIf(findRosterError(change.state));

  const id = change.context.newId();
  const sha256 = hashAs(number);
  change.set({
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
  change.log('version_frozen', { number, sha256 });
  if (!revising) return;
  voidSignatures(change, () => true);
  sendVersion(change, input.expiresAt);
}
