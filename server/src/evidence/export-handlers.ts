import { authorizeAction, type GuardContext } from '@handfast/core/agreement/guards';
import type { ExportedFile, ExportKind } from '@handfast/core/api/verify-views';
import { loadAgreementSnapshot } from '../agreements/store';
import type { Context } from '../context';
import type { Handlers } from '../http/handler';
import { getOrCreateSealedFiles } from './completed-files';
import { recordExport } from './export-records';
import { toExportedFile } from './exported-file';
import { loadExportSource } from './load-export-source';
import { makePackage } from './package';
import { renderPdf } from './render-pdf';

/** Made afresh, in the caller's language. Null if the agreement is completed, even if only since it was read. */
async function exportUnfinished(
  context: Context,
  at: GuardContext,
  kind: ExportKind,
): Promise<ExportedFile | null> {
  if (at.phase === 'completed') return null;
  const language = (!at.isOwner && at.row?.language) || at.state.owner.language;
  const edition = await loadExportSource(context, at.state.agreement, language);
  const { agreement } = edition.record;
  if (agreement.status === 'completed') return null;
  const pdf = await renderPdf(context, edition);
  const bytes = kind === 'pdf' ? pdf : await makePackage(edition, pdf, context.seal);
  const subject = { agreement, version: edition.version, now: edition.madeAt };
  // The PDF inside a package is a true copy too.
  await recordExport(context, subject, 'pdf', pdf);
  if (kind === 'evidence') await recordExport(context, subject, kind, bytes);
  return toExportedFile(agreement, kind, bytes);
}

async function exportCompleted(
  context: Context,
  situation: GuardContext,
  kind: ExportKind,
): Promise<ExportedFile> {
  const agreementId = situation.state.agreement.id;
  const file = (await getOrCreateSealedFiles(context, agreementId))[kind];
  // `situation` is stale if the agreement completed after it was read.
  const { state, now } =
    situation.phase === 'completed' ? situation : await loadAgreementSnapshot(context, agreementId);
  await recordExport(context, { ...state, now }, kind, file.bytes);
  return file;
}

export const exportHandlers = {
  async exportFile(context, { caller, input: { agreementId, kind } }) {
    const situation = authorizeAction(
      await loadAgreementSnapshot(context, agreementId),
      caller,
      `export_${kind}`,
    );
    return (await exportUnfinished(context, situation, kind)) ?? exportCompleted(context, situation, kind);
  },
} satisfies Partial<Handlers>;
