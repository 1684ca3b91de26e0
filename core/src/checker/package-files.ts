export const FILES = {
  pdf: 'agreement.pdf',
  agreement: 'agreement.json',
  events: 'events.json',
  versions: 'versions.json',
  signatures: 'signatures.json',
  readme: 'README.txt',
  sums: 'SHA256SUMS',
  sumsSeal: 'SHA256SUMS.sig',
  certificate: 'seal.pem',
} as const;

export function getDrawingPath(signatureId: string): string {
  return `signatures/${signatureId}.png`;
}

export const MAX_PACKAGE_BYTES = 256_000_000;

export type PackageFiles = Map<string, Uint8Array>;

/** A file that cannot be checked at all, as against a package that fails a check. */
export class UncheckablePackageError extends Error {
  constructor(readonly reason: 'not_a_package' | 'too_large' | 'unknown_format') {
    super(reason);
  }
}
