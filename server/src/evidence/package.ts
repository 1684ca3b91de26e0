import { promisify } from 'node:util';
import { drawingFile, FILES } from '@handfast/core/checker/package-files';
import { evidenceOf } from '@handfast/core/checker/record';
import { zip, type AsyncZippable } from 'fflate';
import { sha256 } from '../secrets';
import { disclose } from './disclose';
import { statusLine, type Edition } from './edition';
import { readme } from './lang/readme';
import type { Seal } from './seal';

type Contents = [name: string, content: string | Uint8Array][];

const json = (value: object): string => `${JSON.stringify(value, null, 2)}\n`;

/** Text is deflated, and off this thread when it is long. PDF and PNG are compressed already. */
function zipped(contents: Contents, mtime: string): Promise<Uint8Array> {
  const files: AsyncZippable = {};
  for (const [name, content] of contents) {
    const isText = typeof content === 'string';
    files[name] = [isText ? new TextEncoder().encode(content) : content, { level: isText ? 3 : 0, mtime }];
  }
  return promisify<AsyncZippable, Uint8Array>(zip)(files);
}

export function makePackage(edition: Edition, pdf: Uint8Array, seal: Seal): Promise<Uint8Array> {
  const { record, version, madeAt } = edition;
  // The head is sealed again, so that one certificate checks the whole package even after a change of key.
  const { sealSignature: signature, sealFingerprint: fingerprint } = seal.sealHead(record.agreement);
  const evidence = disclose(evidenceOf(sha256, { ...record, seal: { signature, fingerprint } }, madeAt));
  const explanation = readme[edition.language]({
    status: statusLine(edition),
    versionNumber: version.number,
    sha256: version.sha256,
    url: edition.verifyUrl,
    fingerprint,
  });
  const listed: Contents = [
    [FILES.pdf, pdf],
    [FILES.readme, explanation],
    [FILES.agreement, json(evidence.agreement)],
    [FILES.versions, json(evidence.versions)],
    [FILES.events, json(evidence.events)],
    [FILES.signatures, json(evidence.signatures)],
  ];
  for (const [id, png] of edition.drawings) listed.push([drawingFile(id), png]);
  const sums = listed.map(([name, content]) => `${sha256(content)}  ${name}\n`).join('');
  return zipped(
    [
      ...listed,
      [FILES.sums, sums],
      [FILES.sumsSeal, seal.sign(sums)],
      [FILES.certificate, seal.certificate.pem],
    ],
    madeAt,
  );
}
