import { strFromU8 } from 'fflate';
import type { CheckName } from '../api/verify-views';
import { checkEvidence } from './check-evidence';
import { EVIDENCE_FORMAT, type CheckTools, type Evidence } from './evidence';
import { runCheck, createFaultUnless, type Check, type Fault } from './faults';
import { getDrawingPath, FILES, UncheckablePackageError, type PackageFiles } from './package-files';
import { extractFiles } from './unpack';

export interface Certificate {
  /** The lower-case hex SHA-256 of its DER. */
  fingerprint: string;
  /** Takes a DER signature, as bytes or in base64. */
  verifySignature(data: string | Uint8Array, signature: string | Uint8Array): boolean;
}

export interface PackageTools extends Omit<CheckTools, 'verifySeal'> {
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
const EMPTY_BYTES = new Uint8Array();

function readText(files: PackageFiles, name: string): string {
  return strFromU8(files.get(name) ?? EMPTY_BYTES);
}

/** A file that is missing or broken reads as null, which fails each check that needs it. */
function parseFile<T>(files: PackageFiles, name: string, parse: (text: string) => T): T | null {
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
    if (!hashes.has(name)) return createFaultUnless(false, 'file_missing', name);
    if (!listed.has(name)) return createFaultUnless(UNLISTED.includes(name), 'file_unlisted', name);
    return createFaultUnless(hashes.get(name) === listed.get(name), 'file_altered', name);
  });
}

function readEvidence(files: PackageFiles, hashes: Map<string, string>): Evidence {
  return {
    agreement: parseFile(files, FILES.agreement, JSON.parse),
    events: parseFile(files, FILES.events, JSON.parse),
    versions: parseFile(files, FILES.versions, JSON.parse),
    signatures: parseFile(files, FILES.signatures, JSON.parse),
    drawingSha256: (signatureId) => hashes.get(getDrawingPath(signatureId)) ?? null,
  };
}

/** Checks an evidence package with no server and no network. */
export async function checkPackage(
  zip: Uint8Array,
  tools: PackageTools,
  expectedFingerprint?: string,
): Promise<PackageReport> {
  const files = extractFiles(zip);
  if (!files.has(FILES.agreement) && !files.has(FILES.sumsSeal))
    throw new UncheckablePackageError('not_a_package');
  const hashes = new Map([...files].map(([name, bytes]) => [name, tools.sha256(bytes)]));
  const evidence = readEvidence(files, hashes);
  if (evidence.agreement && evidence.agreement.format !== EVIDENCE_FORMAT)
    throw new UncheckablePackageError('unknown_format');

  const certificate = parseFile(files, FILES.certificate, tools.readCertificate);
  const { fingerprint = null, verifySignature = (): boolean => false } = certificate ?? {};
  const checks = [
    await runCheck('files', () => checkFiles(hashes, readText(files, FILES.sums))),
    await runCheck('certificate', () => [
      ...createFaultUnless(
        verifySignature(files.get(FILES.sums) ?? EMPTY_BYTES, files.get(FILES.sumsSeal) ?? EMPTY_BYTES),
        'list_unsealed',
      ),
      ...createFaultUnless(fingerprint === (expectedFingerprint ?? fingerprint), 'other_certificate'),
    ]),
    ...(await checkEvidence(evidence, { ...tools, verifySeal: verifySignature })),
  ];
  return { checks, fingerprint, evidence };
}
