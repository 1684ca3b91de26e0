import { authorizeAction, type AgreementSnapshot } from '@handfast/core/agreement/guards';
import type { Caller, Version } from '@handfast/core/agreement/model';
import type { VersionListing } from '@handfast/core/api/views';
import { diffVersions } from '@handfast/core/diff/diff-versions';
import { historyView, buildSignatureViews } from '@handfast/core/views/history';
import {
  listVersions,
  findPreviousReadableNumber,
  requireReadableVersion,
  versionView,
} from '@handfast/core/views/versions';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { signatures, versions } from '../db/schema';
import type { Handlers } from '../http/handler';
import { readEvents } from './event-log';
import { findVersion, loadAgreementSnapshot } from './store';

async function loadVersionListings(
  db: Db,
  snapshot: AgreementSnapshot,
  caller: Caller,
): Promise<VersionListing[]> {
  const { number, sha256, title, frozenAt, sentAt } = versions;
  const rows = await db
    .select({ number, sha256, title, frozenAt, sentAt })
    .from(versions)
    .where(eq(versions.agreementId, snapshot.state.agreement.id))
    .orderBy(number);
  return listVersions(snapshot, caller, rows);
}

async function getReadableVersion(
  db: Db,
  snapshot: AgreementSnapshot,
  caller: Caller,
  number: number,
): Promise<Version> {
  return requireReadableVersion(snapshot, caller, await findVersion(db, snapshot.state.agreement.id, number));
}

/** Refuses before anything large is fetched. */
async function authorizeHistoryAccess(
  context: Context,
  caller: Caller,
  agreementId: string,
): Promise<AgreementSnapshot> {
  const snapshot = await loadAgreementSnapshot(context, agreementId);
  authorizeAction(snapshot, caller, 'read_history');
  return snapshot;
}

export const historyHandlers = {
  async listVersions(context, { caller, input }) {
    return {
      items: await loadVersionListings(
        context.db,
        await loadAgreementSnapshot(context, input.agreementId),
        caller,
      ),
    };
  },

  async getVersion(context, { caller, input }) {
    return versionView(
      await getReadableVersion(
        context.db,
        await loadAgreementSnapshot(context, input.agreementId),
        caller,
        input.number,
      ),
    );
  },

  async getDiff(context, { caller, input }) {
    const { db } = context;
    const snapshot = await authorizeHistoryAccess(context, caller, input.agreementId);
    const to = await getReadableVersion(db, snapshot, caller, input.number);
    const from =
      input.from ?? findPreviousReadableNumber(await loadVersionListings(db, snapshot, caller), to.number);
    return { diff: from ? diffVersions(await getReadableVersion(db, snapshot, caller, from), to) : null };
  },

  async getHistory(context, { caller, input: { agreementId } }) {
    return historyView(
      await authorizeHistoryAccess(context, caller, agreementId),
      caller,
      await readEvents(context.db, agreementId),
    );
  },

  async listSignatures(context, { caller, input: { agreementId } }) {
    const snapshot = await authorizeHistoryAccess(context, caller, agreementId);
    const rows = await context.db
      .select()
      .from(signatures)
      .where(eq(signatures.agreementId, agreementId))
      .orderBy(signatures.headSeq);
    const encoded = rows.map((row) => ({
      ...row,
      drawnImagePng: row.drawnImagePng?.toString('base64') ?? null,
    }));
    return { items: buildSignatureViews(snapshot, caller, encoded) };
  },
} satisfies Partial<Handlers>;
