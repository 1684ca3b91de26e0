import { versionJson } from '@handfast/core/evidence/hashes';
import { hashGroups } from '@handfast/core/evidence/show-hash';
import { showVerificationCode } from '@handfast/core/evidence/verification-code';
import { terms } from '@handfast/core/lang/terms';
import { toBlocks } from '@handfast/core/text/blocks';
import type { PdfJob, SignatureBlock } from '../pdf/content';
import { partiesOf, showTime, statusLine, written, type Edition } from './edition';
import { pdfWords } from './lang/pdf';
import { signingCertificate } from './signing-certificate';

export function pdfJob(edition: Edition): PdfJob {
  const { record, version, language, madeAt, verifyUrl } = edition;
  const say = pdfWords[language];
  const images: Uint8Array[] = [];
  const blocks = partiesOf(edition).map(({ name, role, signature }): SignatureBlock => {
    const png = signature && edition.drawings.get(signature.id);
    return {
      name,
      role: terms[language].role[role],
      note: signature ? say.signedOn(showTime(edition, signature.signedAt)) : say.notSigned,
      drawing: png ? { index: images.push(png) - 1, alt: terms[language].factor.drawn } : null,
    };
  });
  const content = {
    title: written(version.title),
    subtitle: say.frozen(version.number, showTime(edition, version.frozenAt)),
    status: { completed: record.agreement.status === 'completed', text: statusLine(edition) },
    blocks: toBlocks(version.body),
    endOfText: say.endOfText(version.number),
    signatures: { heading: say.signatures, blocks },
    disclaimer: terms[language].disclaimer,
    certificate: signingCertificate(edition),
    footer: {
      hashLabel: say.hashOf(version.number),
      hash: hashGroups(version.sha256).join(' '),
      codeLabel: say.code,
      code: showVerificationCode(record.agreement.verificationCode),
      page: say.page,
      of: say.of,
    },
  };
  return { content, language, madeAt, verifyUrl, versionJson: versionJson(version), images };
}
