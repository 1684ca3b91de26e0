import { serializeVersion } from '@handfast/core/evidence/hashes';
import { splitHashIntoGroups } from '@handfast/core/evidence/format-hash';
import { formatVerificationCode } from '@handfast/core/evidence/verification-code';
import { glossary } from '@handfast/core/lang/glossary';
import { toBlocks } from '@handfast/core/text/blocks';
import type { PdfJob, SignatureBlock } from '../pdf/content';
import {
  listExportParties,
  formatUtcTime,
  formatExportStatus,
  toDirectionalText,
  type ExportSource,
} from './export-source';
import { pdfWords } from './lang/pdf';
import { buildAuditTrailPage } from './audit-trail-page';

export function buildPdfJob(source: ExportSource): PdfJob {
  const { record, version, language, madeAt, verifyUrl } = source;
  const messages = pdfWords[language];
  const images: Uint8Array[] = [];
  const blocks = listExportParties(source).map(({ name, role, signature }): SignatureBlock => {
    const png = signature && source.drawings.get(signature.id);
    return {
      name: signature?.declaredName ? toDirectionalText(signature.declaredName) : name,
      role: glossary[language].role[role],
      note: signature ? messages.signedOn(formatUtcTime(source, signature.signedAt)) : messages.notSigned,
      drawing: png ? { index: images.push(png) - 1, alt: glossary[language].factor.drawn } : null,
    };
  });
  const content = {
    title: toDirectionalText(version.title),
    subtitle: messages.frozen(version.number, formatUtcTime(source, version.frozenAt)),
    status: { completed: record.agreement.status === 'completed', text: formatExportStatus(source) },
    blocks: toBlocks(version.body),
    endOfText: messages.endOfText(version.number),
    signatures: { heading: messages.signatures, blocks },
    disclaimer: glossary[language].disclaimer,
    certificate: buildAuditTrailPage(source),
    footer: {
      hashLabel: messages.hashOf(version.number),
      hash: splitHashIntoGroups(version.sha256).join(' '),
      codeLabel: messages.code,
      code: formatVerificationCode(record.agreement.verificationCode),
      page: messages.page,
      of: messages.of,
    },
  };
  return { content, language, madeAt, verifyUrl, versionJson: serializeVersion(version), images };
}
