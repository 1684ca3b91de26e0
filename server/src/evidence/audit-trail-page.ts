import type { Signature } from '@handfast/core/agreement/model';
import { splitHashIntoGroups } from '@handfast/core/evidence/format-hash';
import { glossary } from '@handfast/core/lang/glossary';
import { timelineWords } from '@handfast/core/lang/timeline';
import { maskContact } from '@handfast/core/people/contact';
import type { Fact, PdfContent } from '../pdf/content';
import {
  listExportParties,
  formatUtcTime,
  formatExportStatus,
  toDirectionalText,
  type ExportSource,
  type Party,
} from './export-source';
import { pdfWords } from './lang/pdf';

type Section = PdfContent['certificate']['sections'][number];

function createFact(label: string, ...lines: (string | null | false)[]): Fact {
  return { label, lines: lines.flatMap((line) => (line ? toDirectionalText(line) : [])) };
}

function hashFact(label: string, hash: string | null): Fact {
  return { ...createFact(label, hash && splitHashIntoGroups(hash).join(' ')), mono: true };
}

/** A fact with nothing to say is left out. */
function createSection(heading: string, facts: Fact[], tag: string | null = null): Section {
  return { heading: toDirectionalText(heading), tag, facts: facts.filter(({ lines }) => lines.length > 0) };
}

function signingFacts(source: ExportSource, signature: Signature): Fact[] {
  const { language } = source;
  const say = pdfWords[language];
  const { factor, skipReason } = glossary[language];
  const { channel, contact, factors } = signature;
  const passedCode = say.passedCode[channel](contact ? maskContact(channel, contact) : say.erased);
  return [
    createFact(say.signed, formatUtcTime(source, signature.signedAt)),
    createFact(say.checked, passedCode, factors.includes('passkey') && say.passkey),
    createFact(say.reported, say.surface[signature.surface], factors.includes('device_auth') && say.unlocked),
    createFact(say.declared, say.eligible, timelineWords[language].quote(signature.consent)),
    createFact(say.legalName, signature.declaredName),
    createFact(
      say.skipped,
      ...signature.skips.map(({ step, reason }) => say.skip(factor[step], skipReason[reason])),
    ),
  ];
}

function partySection(source: ExportSource, { id, name, role, signature }: Party): Section {
  const { record, language } = source;
  const say = pdfWords[language];
  const corrections = record.events.filter(
    (event) => event.type === 'contact_corrected' && event.payload.participantId === id,
  );
  const voided = record.signatures.filter(({ participantId, voidedAt }) => participantId === id && voidedAt);
  const facts = [
    ...(signature ? signingFacts(source, signature) : [createFact(say.status, say.notSigned)]),
    createFact(say.corrected, ...corrections.map(({ at }) => formatUtcTime(source, at))),
    createFact(say.earlier, ...voided.map(({ versionNumber }) => glossary[language].voided(versionNumber))),
  ];
  return createSection(name.text, facts, glossary[language].role[role]);
}

/** The PDF's last part: who signed, when and how, for a reader who knows nothing of Handfast. */
export function buildAuditTrailPage(source: ExportSource): PdfContent['certificate'] {
  const { version, verifyUrl } = source;
  const { status, expiresAt, headSeq, headHash } = source.record.agreement;
  const say = pdfWords[source.language];
  const parties = listExportParties(source);
  const progress = say.progress(parties.filter(({ signature }) => signature).length, parties.length);
  return {
    heading: say.certificate,
    intro: say.intro(new URL(verifyUrl).host),
    sections: [
      createSection(say.document, [
        createFact(say.title, version.title),
        createFact(
          say.status,
          parties.length > 0 ? `${formatExportStatus(source)} · ${progress}` : formatExportStatus(source),
        ),
        createFact(say.sent, version.sentAt && formatUtcTime(source, version.sentAt)),
        createFact(say.deadline, status === 'pending' && expiresAt && formatUtcTime(source, expiresAt)),
        createFact(say.made, formatUtcTime(source, source.madeAt)),
      ]),
      ...parties.map((party) => partySection(source, party)),
      createSection(say.record, [
        hashFact(say.textHash, version.sha256),
        hashFact(say.rosterHash, version.rosterSha256),
        hashFact(say.head(headSeq), headHash),
        hashFact(say.fingerprint, source.sealFingerprint),
      ]),
      createSection(say.meaning, [
        createFact(say.shows, say.showsText),
        createFact(say.limits, say.limitsText),
        createFact(say.check, say.checkText(verifyUrl)),
      ]),
    ],
  };
}
