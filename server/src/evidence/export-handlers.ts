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
  guardContext: GuardContext,
  kind: ExportKind,
): Promise<ExportedFile | null> {
  if (guardContext.phase === 'completed') return null;
  const language = (!guardContext.isOwner && guardContext.row?.language) || guardContext.state.owner.language;
  const source = await loadExportSource(context, guardContext.state.agreement, language);
  const { agreement } = source.record;
  if (agreement.status === 'completed') return null;
  const pdf = await renderPdf(context, source);
  const bytes = kind === 'pdf' ? pdf : await makePackage(source, pdf, context.seal);
  const subject = { agreement, version: source.version, now: source.madeAt };
  // The PDF inside a package is a true copy too.
  await recordExport(context, subject, 'pdf', pdf);
  if (kind === 'evidence') await recordExport(context, subject, kind, bytes);
  return toExportedFile(agreement, kind, bytes);
}

async function exportCompleted(
  context: Context,
  guardContext: GuardContext,
  kind: ExportKind,
): Promise<ExportedFile> {
  const agreementId = guardContext.state.agreement.id;
  const file = (await getOrCreateSealedFiles(context, agreementId))[kind];
  // `guardContext` is stale if the agreement completed after it was read.
  const { state, now } =
    guardContext.phase === 'completed' ? guardContext : await loadAgreementSnapshot(context, agreementId);
  await recordExport(context, { ...state, now }, kind, file.bytes);
  return file;
}

export const exportHandlers = {
  async exportFile(context, { caller, input: { agreementId, kind } }) {
    const guardContext = authorizeAction(
      await loadAgreementSnapshot(context, agreementId),
      caller,
      `export_${kind}`,
    );
    return (
      (await exportUnfinished(context, guardContext, kind)) ?? exportCompleted(context, guardContext, kind)
    );
  },
} satisfies Partial<Handlers>;
