import type { AgreementState } from '@handfast/core/agreement/model';
import type { ExportedFile, ExportKind } from '@handfast/core/api/verify-views';
import { refuse } from '@handfast/core/errors';
import { eq } from 'drizzle-orm';
import { readMoment } from '../agreements/store';
import type { Context } from '../context';
import { sealedFiles } from '../db/schema';
import { sha256 } from '../secrets';
import { findExport, recordExport } from './export-records';
import { asFile } from './exported-file';
import { openEdition } from './load-export-source';
import { makePackage } from './package';
import { makePdf } from './render-pdf';

type Kept = Record<ExportKind, Uint8Array>;
type Files = Record<ExportKind, ExportedFile>;

/** Kept files are handed out only while each is the one that its sealed export record names. */
async function readKept(context: Context, { agreement }: AgreementState): Promise<Kept | undefined> {
  const [kept] = await context.db.select().from(sealedFiles).where(eq(sealedFiles.agreementId, agreement.id));
  if (!kept) return undefined;
  for (const kind of ['pdf', 'evidence'] as const) {
    const made = await findExport(context, agreement.verificationCode, sha256(kept[kind]));
    if (made?.kind !== kind || made.status !== 'completed') refuse('integrity_error');
  }
  return kept;
}

/** Gives nothing if another server kept its files first. Those are then the only ones that anyone sees. */
async function makeAndKeep(
  context: Context,
  { agreement, owner }: AgreementState,
): Promise<Kept | undefined> {
  const edition = await openEdition(context, agreement, owner.language);
  const pdf = Buffer.from(await makePdf(context, edition));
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
  const { state } = await readMoment(context, agreementId);
  const { pdf, evidence } =
    (await readKept(context, state)) ??
    (await makeAndKeep(context, state)) ??
    (await readKept(context, state)) ??
    refuse('not_found');
  return {
    pdf: asFile(state.agreement, 'pdf', pdf),
    evidence: asFile(state.agreement, 'evidence', evidence),
  };
}

const underWay = new WeakMap<Context, Map<string, Promise<Files>>>();

/** A completed agreement's files, made at the first call and kept. Calls that overlap share the work. */
export function completedFiles(context: Context, agreementId: string): Promise<Files> {
  const calls = underWay.get(context) ?? new Map<string, Promise<Files>>();
  const files =
    calls.get(agreementId) ?? fetchFiles(context, agreementId).finally(() => calls.delete(agreementId));
  underWay.set(context, calls.set(agreementId, files));
  return files;
}
