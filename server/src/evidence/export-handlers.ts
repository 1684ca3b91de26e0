import { allow, type Situation } from '@handfast/core/agreement/guards';
import type { ExportedFile, ExportKind } from '@handfast/core/api/verify-views';
import { readMoment } from '../agreements/store';
import type { Context } from '../context';
import type { Handlers } from '../http/handler';
import { completedFiles } from './completed-files';
import { recordExport } from './export-records';
import { asFile } from './exported-file';
import { openEdition } from './load-export-source';
import { makePackage } from './package';
import { makePdf } from './render-pdf';

/** Made afresh, in the caller's language. Null if the agreement is completed, even if only since it was read. */
async function exportUnfinished(
  context: Context,
  at: Situation,
  kind: ExportKind,
): Promise<ExportedFile | null> {
  if (at.phase === 'completed') return null;
  const language = (!at.isOwner && at.row?.language) || at.state.owner.language;
  const edition = await openEdition(context, at.state.agreement, language);
  const { agreement } = edition.record;
  if (agreement.status === 'completed') return null;
  const pdf = await makePdf(context, edition);
  const bytes = kind === 'pdf' ? pdf : await makePackage(edition, pdf, context.seal);
  const subject = { agreement, version: edition.version, now: edition.madeAt };
  // The PDF inside a package is a true copy too.
  await recordExport(context, subject, 'pdf', pdf);
  if (kind === 'evidence') await recordExport(context, subject, kind, bytes);
  return asFile(agreement, kind, bytes);
}

async function exportCompleted(
  context: Context,
  situation: Situation,
  kind: ExportKind,
): Promise<ExportedFile> {
  const agreementId = situation.state.agreement.id;
  const file = (await completedFiles(context, agreementId))[kind];
  // `situation` is stale if the agreement completed after it was read.
  const { state, now } = situation.phase === 'completed' ? situation : await readMoment(context, agreementId);
  await recordExport(context, { ...state, now }, kind, file.bytes);
  return file;
}

export const exportHandlers = {
  async exportFile(context, { caller, input: { agreementId, kind } }) {
    const situation = allow(await readMoment(context, agreementId), caller, `export_${kind}`);
    return (await exportUnfinished(context, situation, kind)) ?? exportCompleted(context, situation, kind);
  },
} satisfies Partial<Handlers>;
