import { versionJson } from '@handfast/core/evidence/hashes';
import { hashGroups } from '@handfast/core/evidence/show-hash';
import { showVerificationCode } from '@handfast/core/evidence/verification-code';
import { terms } from '@handfast/core/lang/terms';
import { toBlocks } from '@handfast/core/text/blocks';
import type { PdfJob, SignatureBlock } from '../pdf/content';
import { partiesOf, showTime, statusLine, written, type Edition } from './edition';
import { pdfWords } from './lang/pdf';
import { signingCertificate } from './signing-certificate';

export function buildPdfJob(edition: Edition): PdfJob {
  const { record, version, language, madeAt, verifyUrl } = edition;
  const messages = pdfWords[language];
  const images: Uint8Array[] = [];
  const blocks = partiesOf(edition).map(({ name, role, signature }): SignatureBlock => {
    const png = signature && edition.drawings.get(signature.id);
    return {
      name: signature?.declaredName ? written(signature.declaredName) : name,
      role: terms[language].role[role],
      note: signature ? messages.signedOn(showTime(edition, signature.signedAt)) : messages.notSigned,
      drawing: png ? { index: images.push(png) - 1, alt: terms[language].factor.drawn } : null,
    };
  });
  const content = {
    title: written(version.title),
    subtitle: messages.frozen(version.number, showTime(edition, version.frozenAt)),
    status: { completed: record.agreement.status === 'completed', text: statusLine(edition) },
    blocks: toBlocks(version.body),
    endOfText: messages.endOfText(version.number),
    signatures: { heading: messages.signatures, blocks },
    disclaimer: terms[language].disclaimer,
    certificate: signingCertificate(edition),
    footer: {
      hashLabel: messages.hashOf(version.number),
      hash: hashGroups(version.sha256).join(' '),
      codeLabel: messages.code,
      code: showVerificationCode(record.agreement.verificationCode),
      page: messages.page,
      of: messages.of,
    },
  };
  return { content, language, madeAt, verifyUrl, versionJson: versionJson(version), images };
}
