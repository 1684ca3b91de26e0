import type { Agreement } from '@handfast/core/agreement/model';
import { checkRecord } from '@handfast/core/checker/check-record';
import { allPassed } from '@handfast/core/checker/faults';
import { refuse } from '@handfast/core/errors';
import { buildVerificationUrl } from '@handfast/core/evidence/verification-code';
import type { Language } from '@handfast/core/lang/language';
import type { Context } from '../context';
import type { ExportSource } from './export-source';
import { readDrawings, readRecord, createCheckTools } from './records';

/** Refuses a record that fails the checker: a seal on a file would vouch for it. */
export async function loadExportSource(
  context: Context,
  agreement: Agreement,
  language: Language,
): Promise<ExportSource> {
  const [record, drawings] = await context.transaction(
    async (tx) =>
      [await readRecord(tx, agreement.verificationCode), await readDrawings(tx, agreement.id)] as const,
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  const madeAt = context.now();
  if (!allPassed(await checkRecord(record, madeAt, createCheckTools(record, context.seal))))
    refuse('integrity_error');
  return {
    record,
    version: record.versions.at(-1) ?? refuse('no_version'),
    drawings,
    language,
    madeAt,
    verifyUrl: buildVerificationUrl(context.settings.publicUrl, agreement.verificationCode),
    sealFingerprint: context.seal.certificate.fingerprint,
  };
}
