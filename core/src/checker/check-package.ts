import { strFromU8 } from 'fflate';
import type { CheckName } from '../api/verify-views';
import { checkEvidence } from './check-evidence';
import { EVIDENCE_FORMAT, type CheckTools, type Evidence } from './evidence';
import { runCheck, unless, type Check, type Fault } from './faults';
import { drawingFile, FILES, NotCheckable, type PackageFiles } from './package-files';
import { extractFiles } from './unpack';

export interface Certificate {
  /** The lower-case hex SHA-256 of its DER. */
  fingerprint: string;
  /** Takes a DER signature, as bytes or in base64. */
  signed(data: string | Uint8Array, signature: string | Uint8Array): boolean;
}

export interface PackageTools extends Omit<CheckTools, 'sealHolds'> {
  readCertificate(pem: string): Certificate;
}

type PackageCheckName = 'files' | 'certificate' | CheckName;

export interface PackageReport {
  checks: Check<PackageCheckName>[];
  fingerprint: string | null;
  /** To be believed only if every check passed. */
  evidence: Evidence;
}

const UNLISTED: string[] = [FILES.sums, FILES.sumsSeal, FILES.certificate];
const NOTHING = new Uint8Array();

function readText(files: PackageFiles, name: string): string {
  return strFromU8(files.get(name) ?? NOTHING);
}

/** A file that is missing or broken reads as null, which fails each check that needs it. */
function read<T>(files: PackageFiles, name: string, parse: (text: string) => T): T | null {
  try {
    return parse(readText(files, name));
  } catch {
    return null;
  }
}

function checkFiles(hashes: Map<string, string>, sums: string): Fault[] {
  const lines = [...sums.matchAll(/^([\da-f]{64}) {2}(.+)$/gm)];
  const listed = new Map(lines.map(([, hash, name = '']) => [name, hash]));
  return [...new Set([...Object.values(FILES), ...listed.keys(), ...hashes.keys()])].flatMap((name) => {
    if (!hashes.has(name)) return unless(false, 'file_missing', name);
    if (!listed.has(name)) return unless(UNLISTED.includes(name), 'file_unlisted', name);
    return unless(hashes.get(name) === listed.get(name), 'file_altered', name);
  });
}

function readEvidence(files: PackageFiles, hashes: Map<string, string>): Evidence {
  return {
    agreement: read(files, FILES.agreement, JSON.parse),
    events: read(files, FILES.events, JSON.parse),
    versions: read(files, FILES.versions, JSON.parse),
    signatures: read(files, FILES.signatures, JSON.parse),
    drawingSha256: (signatureId) => hashes.get(drawingFile(signatureId)) ?? null,
  };
}

/** Checks an evidence package with no server and no network. */
export async function checkPackage(
  zip: Uint8Array,
  tools: PackageTools,
  expectedFingerprint?: string,
): Promise<PackageReport> {
  const files = extractFiles(zip);
  if (!files.has(FILES.agreement) && !files.has(FILES.sumsSeal)) throw new NotCheckable('not_a_package');
  const hashes = new Map([...files].map(([name, bytes]) => [name, tools.sha256(bytes)]));
  const evidence = readEvidence(files, hashes);
  if (evidence.agreement && evidence.agreement.format !== EVIDENCE_FORMAT)
    throw new NotCheckable('unknown_format');

  const certificate = read(files, FILES.certificate, tools.readCertificate);
  const { fingerprint = null, signed = (): boolean => false } = certificate ?? {};
  const checks = [
    await runCheck('files', () => checkFiles(hashes, readText(files, FILES.sums))),
    await runCheck('certificate', () => [
      ...unless(
        signed(files.get(FILES.sums) ?? NOTHING, files.get(FILES.sumsSeal) ?? NOTHING),
        'list_unsealed',
      ),
      ...unless(fingerprint === (expectedFingerprint ?? fingerprint), 'other_certificate'),
    ]),
    ...(await checkEvidence(evidence, { ...tools, sealHolds: signed })),
  ];
  return { checks, fingerprint, evidence };
}
