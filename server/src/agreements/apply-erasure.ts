import { erasedSignatureFields, redactRosterEntry } from '@handfast/core/agreement/erasure';
import type { EventPayloads } from '@handfast/core/agreement/events';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { buildInputTable } from '../db/json-rows';
import { ceremonies, signatures, versions } from '../db/schema';

/** Applies `erasure` to the rows that `AgreementState` omits: whole signatures, earlier rosters and ceremonies. */
export async function applyErasure(
  tx: Db,
  agreementId: string,
  erasure: EventPayloads['person_erased'],
): Promise<void> {
  const { participantId, parts } = erasure;
  await tx
    .update(signatures)
    .set(erasedSignatureFields(parts))
    .where(and(eq(signatures.agreementId, agreementId), eq(signatures.participantId, participantId)));
  await tx
    .update(ceremonies)
    .set({ assertion: null })
    .where(and(eq(ceremonies.agreementId, agreementId), eq(ceremonies.participantId, participantId)));
  const rosterColumns = { id: versions.id, roster: versions.roster };
  const storedRosters = await tx
    .select(rosterColumns)
    .from(versions)
    .where(eq(versions.agreementId, agreementId));
  const erasedRosters = storedRosters.map(({ id, roster }) => ({
    id,
    roster: roster && redactRosterEntry(roster, erasure),
  }));
  await tx
    .update(versions)
    .set({ roster: sql`input.roster` })
    .from(buildInputTable(rosterColumns, 'rosters'))
    .where(and(eq(versions.agreementId, agreementId), eq(versions.id, sql`input.id`)))
    .execute({ rosters: JSON.stringify(erasedRosters) });
}
