import { verifyRecord } from '@handfast/core/checker/verify-record';
import { refuse } from '@handfast/core/errors';
import { parseVerificationCode } from '@handfast/core/evidence/verification-code';
import type { Handlers } from '../http/handler';
import { limitVerifyMisses } from '../quotas';
import { findExport } from './export-records';
import { readRecord, createCheckTools } from './records';

function requireVerificationCode(typedCode: string): string {
  return parseVerificationCode(typedCode) ?? refuse('no_document');
}

export const verifyHandlers = {
  verify: (context, { input, ip }) =>
    limitVerifyMisses(context, ip, async () => {
      const record = await readRecord(context.db, requireVerificationCode(input.code));
      return verifyRecord(record, context.now(), createCheckTools(record, context.seal));
    }),

  checkCopy: (context, { input, ip }) =>
    limitVerifyMisses(context, ip, async () => ({
      file: await findExport(context, requireVerificationCode(input.code), input.sha256),
    })),
} satisfies Partial<Handlers>;
