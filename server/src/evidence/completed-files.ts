import type { AgreementState } from '@handfast/core/agreement/model';
import type { ExportedFile, ExportKind } from '@handfast/core/api/verify-views';
import { refuse } from '@handfast/core/errors';
import { eq, sql } from 'drizzle-orm';
import { loadAgreementSnapshot } from '../agreements/store';
import type { Context } from '../context';
import { cachePerConnection } from '../db/database';
import { buildPlaceholders } from '../db/placeholders';
import { sealedFiles } from '../db/schema';
import { sha256 } from '../secrets';
import { findExport, recordExport } from './export-records';
import { toExportedFile } from './exported-file';
import { loadExportSource } from './load-export-source';
import { makePackage } from './package';
import { renderPdf } from './render-pdf';

type SealedFileBytes = Record<ExportKind, Uint8Array>;
type Files = Record<ExportKind, ExportedFile>;

const getStatements = cachePerConnection((db) => ({
  select: db
    .select()
    .from(sealedFiles)
    .where(eq(sealedFiles.agreementId, sql.placeholder('agreementId')))
    .prepare('read_sealed_files'),
  insert: db
    .insert(sealedFiles)
    .values(buildPlaceholders(sealedFiles))
    .onConflictDoNothing()
    .prepare('insert_sealed_files'),
}));

/** Refuses with `integrity_error` unless each stored file's hash is in a sealed export record. */
async function loadSealedFiles(
  context: Context,
  { agreement }: AgreementState,
): Promise<SealedFileBytes | undefined> {
  const [storedFiles] = await getStatements(context.db).select.execute({ agreementId: agreement.id });
  if (!storedFiles) return undefined;
  for (const kind of ['pdf', 'evidence'] as const) {
    const exportRecord = await findExport(context, agreement.verificationCode, sha256(storedFiles[kind]));
    if (exportRecord?.kind !== kind || exportRecord.status !== 'completed') refuse('integrity_error');
  }
  return storedFiles;
}

/** Gives nothing if another server kept its files first. Those are then the only ones that anyone sees. */
async function createSealedFiles(
  context: Context,
  { agreement, owner }: AgreementState,
): Promise<SealedFileBytes | undefined> {
  const source = await loadExportSource(context, agreement, owner.language);
  const pdf = Buffer.from(await renderPdf(context, source));
  const evidence = Buffer.from(await makePackage(source, pdf, context.seal));
  const subject = { agreement, version: source.version, now: source.madeAt };
  return context.transaction(async (db) => {
    const { rowCount } = await getStatements(db).insert.execute({ agreementId: agreement.id, pdf, evidence });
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
