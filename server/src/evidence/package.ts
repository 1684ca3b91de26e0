import { promisify } from 'node:util';
import { getDrawingPath, FILES } from '@handfast/core/checker/package-files';
import { buildEvidence } from '@handfast/core/checker/record';
import { zip, type AsyncZippable } from 'fflate';
import { sha256 } from '../secrets';
import { redactEvidence } from './redact-evidence';
import { formatExportStatus, type ExportSource } from './export-source';
import { readme } from './lang/readme';
import type { Seal } from './seal';

type Contents = [name: string, content: string | Uint8Array][];

const formatJson = (value: object): string => `${JSON.stringify(value, null, 2)}\n`;

/** Text is deflated, and off this thread when it is long. PDF and PNG are compressed already. */
function createZip(contents: Contents, mtime: string): Promise<Uint8Array> {
  const files: AsyncZippable = {};
  for (const [name, content] of contents) {
    const isText = typeof content === 'string';
    files[name] = [isText ? new TextEncoder().encode(content) : content, { level: isText ? 3 : 0, mtime }];
  }
  return promisify<AsyncZippable, Uint8Array>(zip)(files);
}

export function makePackage(source: ExportSource, pdf: Uint8Array, seal: Seal): Promise<Uint8Array> {
  const { record, version, madeAt } = source;
  // The head is sealed again, so that one certificate checks the whole package even after a change of key.
  const { sealSignature: signature, sealFingerprint: fingerprint } = seal.sealHead(record.agreement);
  const evidence = redactEvidence(
    buildEvidence(sha256, { ...record, seal: { signature, fingerprint } }, madeAt),
  );
  const explanation = readme[source.language]({
    status: formatExportStatus(source),
    versionNumber: version.number,
    sha256: version.sha256,
    url: source.verifyUrl,
    fingerprint,
  });
  const listed: Contents = [
    [FILES.pdf, pdf],
    [FILES.readme, explanation],
    [FILES.agreement, formatJson(evidence.agreement)],
    [FILES.versions, formatJson(evidence.versions)],
    [FILES.events, formatJson(evidence.events)],
    [FILES.signatures, formatJson(evidence.signatures)],
  ];
  for (const [id, png] of source.drawings) listed.push([getDrawingPath(id), png]);
  const sums = listed.map(([name, content]) => `${sha256(content)}  ${name}\n`).join('');
  return createZip(
    [
      ...listed,
      [FILES.sums, sums],
      [FILES.sumsSeal, seal.sign(sums)],
      [FILES.certificate, seal.certificate.pem],
    ],
    madeAt,
  );
}
