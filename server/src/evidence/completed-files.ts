import type { AgreementState } from '@handfast/core/agreement/model';
import type { ExportedFile, ExportKind } from '@handfast/core/api/verify-views';
import { refuse } from '@handfast/core/errors';
import { eq } from 'drizzle-orm';
import { loadAgreementSnapshot } from '../agreements/store';
import type { Context } from '../context';
import { sealedFiles } from '../db/schema';
import { sha256 } from '../secrets';
import { findExport, recordExport } from './export-records';
import { toExportedFile } from './exported-file';
import { loadExportSource } from './load-export-source';
import { makePackage } from './package';
import { renderPdf } from './render-pdf';

type SealedFileBytes = Record<ExportKind, Uint8Array>;
type Files = Record<ExportKind, ExportedFile>;

/** Kept files are handed out only while each is the one that its sealed export record names. */
async function loadSealedFiles(
  context: Context,
  { agreement }: AgreementState,
): Promise<SealedFileBytes | undefined> {
  const [kept] = await context.db.select().from(sealedFiles).where(eq(sealedFiles.agreementId, agreement.id));
  if (!kept) return undefined;
  for (const kind of ['pdf', 'evidence'] as const) {
    const made = await findExport(context, agreement.verificationCode, sha256(kept[kind]));
    if (made?.kind !== kind || made.status !== 'completed') refuse('integrity_error');
  }
  return kept;
}

/** Gives nothing if another server kept its files first. Those are then the only ones that anyone sees. */
async function createSealedFiles(
  context: Context,
  { agreement, owner }: AgreementState,
): Promise<SealedFileBytes | undefined> {
  const edition = await loadExportSource(context, agreement, owner.language);
  const pdf = Buffer.from(await renderPdf(context, edition));
  const evidence = Buffer.from(await makePackage(edition, pdf, context.seal));
  const subject = { agreement, version: edition.version, now: edition.madeAt };
  return context.transaction(async (db) => {
    const { rowCount } = await db
      .insert(sealedFiles)
      .values({ agreementId: agreement.id, pdf, evidence })
      .onConflictDoNothing();
    if (!rowCount) return undefined;
    await recordExport({ ...context, db }, subject, 'pdf', pdf);
    await recordExport({ ...context, db }, subject, 'evidence', evidence);
    return { pdf, evidence };
  });
}

async function fetchFiles(context: Context, agreementId: string): Promise<Files> {
  const { state } = await loadAgreementSnapshot(context, agreementId);
  const { pdf, evidence } =
    (await loadSealedFiles(context, state)) ??
    (await createSealedFiles(context, state)) ??
    (await loadSealedFiles(context, state)) ??
    refuse('not_found');
  return {
    pdf: toExportedFile(state.agreement, 'pdf', pdf),
    evidence: toExportedFile(state.agreement, 'evidence', evidence),
  };
}

const inFlightRequests = new WeakMap<Context, Map<string, Promise<Files>>>();

/** A completed agreement's files, made at the first call and kept. Calls that overlap share the work. */
export function getOrCreateSealedFiles(context: Context, agreementId: string): Promise<Files> {
  const calls = inFlightRequests.get(context) ?? new Map<string, Promise<Files>>();
  const files =
    calls.get(agreementId) ?? fetchFiles(context, agreementId).finally(() => calls.delete(agreementId));
  inFlightRequests.set(context, calls.set(agreementId, files));
  return files;
}
