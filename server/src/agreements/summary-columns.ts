import { sql } from 'drizzle-orm';
import { buildJsonObject, selectJsonRow, selectJsonRows } from '../db/json-rows';
import { agreements, participants, signatures, versions } from '../db/schema';

/**
 * The fields of `AgreementState` that `agreementSummary` reads. Selecting all of them would double a page's time.
 * The contract and action sequence tests compare each list item with the summary of the whole state.
 */
export const SUMMARY_COLUMNS = {
  agreement: buildJsonObject({
    id: agreements.id,
    ownerId: agreements.ownerId,
    title: agreements.title,
    status: agreements.status,
    updatedAt: agreements.updatedAt,
    firstSentAt: agreements.firstSentAt,
    expiresAt: agreements.expiresAt,
  }),
  version: selectJsonRow(
    { number: versions.number, sha256: versions.sha256, roster: versions.roster },
    sql`from ${versions} where ${versions.id} = ${agreements.currentVersionId}`,
  ),
  participants: selectJsonRows(
    {
      id: participants.id,
      userId: participants.userId,
      addedSeq: participants.addedSeq,
      role: participants.role,
      channel: participants.channel,
      contact: participants.contact,
      order: participants.order,
      inviteState: participants.inviteState,
      bar: participants.bar,
      deliveryFailure: participants.deliveryFailure,
      linkSentAt: participants.linkSentAt,
      removedAt: participants.removedAt,
      erasedAt: participants.erasedAt,
    },
    sql`from ${participants} where ${participants.agreementId} = ${agreements.id}`,
  ),
  signatures: selectJsonRows(
    {
      participantId: signatures.participantId,
      versionNumber: signatures.versionNumber,
      versionSha256: signatures.versionSha256,
      voidedAt: signatures.voidedAt,
    },
    sql`from ${signatures} where ${signatures.agreementId} = ${agreements.id}`,
  ),
};
