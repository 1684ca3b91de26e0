import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { checkPackage } from '@handfast/core/checker/check-package';
import { allPassed } from '@handfast/core/checker/faults';
import { MAX_PACKAGE_BYTES, UncheckablePackageError } from '@handfast/core/checker/package-files';
import { pickLanguage } from '@handfast/core/lang/language';
import { reportWords } from './evidence/lang/report';
import { packageTools } from './evidence/package-tools';
import { formatReport } from './evidence/report';

// Exits with 0 if the package is intact, 1 if it is not, and 2 if it could not be checked.

const language = pickLanguage([new Intl.DateTimeFormat().resolvedOptions().locale]);
const say = reportWords[language];

function exitWithError(message: string): never {
  console.error(message);
  process.exit(2);
}

function readArguments(): { path: string; fingerprint?: string } {
  try {
    const { values, positionals } = parseArgs({
      options: { fingerprint: { type: 'string' } },
      allowPositionals: true,
    });
    const [path, ...rest] = positionals;
    if (!path || (rest.length > 0 && !values.fingerprint)) exitWithError(say.usage);
    // A receipt prints the fingerprint in groups, which a shell splits; OpenSSL prints it with colons.
    return {
      path,
      fingerprint: values.fingerprint
        ?.concat(...rest)
        .replace(/[\s:]/g, '')
        .toLowerCase(),
    };
  } catch {
    return exitWithError(say.usage);
  }
}

async function readPackage(path: string): Promise<Uint8Array> {
  if ((await stat(path)).size > MAX_PACKAGE_BYTES) exitWithError(say.refusal.too_large);
  return readFile(path);
}

const { path, fingerprint } = readArguments();
if (fingerprint !== undefined && !/^[\da-f]{64}$/.test(fingerprint))
  exitWithError(say.refusal.bad_fingerprint);
const zip = await readPackage(path).catch(() => exitWithError(say.refusal.unreadable));
const report = await checkPackage(zip, packageTools, fingerprint).catch((error: unknown) => {
  if (error instanceof UncheckablePackageError) exitWithError(say.refusal[error.reason]);
  throw error;
});
console.log(formatReport(report, fingerprint !== undefined, language));
process.exitCode = allPassed(report.checks) ? 0 : 1;
