import type { PackageReport } from '@handfast/core/checker/check-package';
import type { Evidence } from '@handfast/core/checker/evidence';
import { allPassed } from '@handfast/core/checker/faults';
import { formatVerificationCode } from '@handfast/core/evidence/verification-code';
import { formatDate } from '@handfast/core/lang/dates';
import type { Language } from '@handfast/core/lang/language';
import { getDisplayName, glossary } from '@handfast/core/lang/glossary';
import { verifyWords } from '@handfast/core/lang/verify';
import { pdfWords } from './lang/pdf';
import { reportWords } from './lang/report';

function formatSummary({ agreement, versions, signatures }: Evidence, language: Language): string[] {
  const say = pdfWords[language];
  const { phase, role: roles } = glossary[language];
  const { entries = [], names } = agreement.rosters.at(-1) ?? {};
  const parties = entries.map(({ id, role }) => {
    const signature = signatures.find(
      ({ statement, voidedAt }) => statement.participantId === id && !voidedAt,
    );
    const state = signature
      ? say.signedOn(formatDate(signature.signedAt, 'full', language, 'UTC'))
      : say.notSigned;
    return `  ${getDisplayName(signature?.declaredName?.value ?? names?.[id]?.value, language)} · ${roles[role]} · ${state}`;
  });
  return versions
    .slice(-1)
    .flatMap((version) => [
      ['title' in version ? version.title : [], phase[agreement.status]].flat().join(' · '),
      ...parties,
      `${say.code}: ${formatVerificationCode(agreement.verificationCode)}`,
      `${say.hashOf(version.number)}: ${version.sha256}`,
      `${say.head(agreement.head.seq)}: ${agreement.head.hash}`,
    ]);
}

/** The checker's findings as text for a terminal. */
export function formatReport(report: PackageReport, wasExpected: boolean, language: Language): string {
  const say = reportWords[language];
  const { passed, failed, check, sealFingerprint } = verifyWords[language];
  const wording = { ...check, ...say.check };
  const intact = allPassed(report.checks);
  const checks = report.checks.flatMap(({ name, faults }) =>
    faults.length === 0
      ? `${passed.padEnd(8)}${wording[name].title.padEnd(13)}${wording[name].passed}`
      : faults.map(
          ({ code, subject }) =>
            `${failed.toUpperCase().padEnd(8)}${wording[name].title.padEnd(13)}${say.fault[code](subject)}`,
        ),
  );
  const lines = [
    ...checks,
    '',
    ...(intact ? formatSummary(report.evidence, language) : []),
    ...(report.fingerprint ? [`${sealFingerprint}: ${report.fingerprint}`] : []),
    ...(intact ? [wasExpected ? say.expectedSeal : say.compareSeal] : []),
    '',
    intact ? say.intact : say.altered,
  ];
  // Names in a package must not be able to move the cursor or start a line of their own.
  return lines.map((line) => line.replace(/[\p{Cc}\p{Bidi_Control}]/gu, '\uFFFD')).join('\n');
}
