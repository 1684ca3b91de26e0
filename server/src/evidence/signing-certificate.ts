import type { Signature } from '@handfast/core/agreement/model';
import { hashGroups } from '@handfast/core/evidence/show-hash';
import { terms } from '@handfast/core/lang/terms';
import { timelineWords } from '@handfast/core/lang/timeline';
import { maskContact } from '@handfast/core/people/contact';
import type { Fact, PdfContent } from '../pdf/content';
import { partiesOf, showTime, statusLine, written, type Edition, type Party } from './edition';
import { pdfWords } from './lang/pdf';

type Section = PdfContent['certificate']['sections'][number];

function fact(label: string, ...lines: (string | null | false)[]): Fact {
  return { label, lines: lines.flatMap((line) => (line ? written(line) : [])) };
}

function hashFact(label: string, hash: string | null): Fact {
  return { ...fact(label, hash && hashGroups(hash).join(' ')), mono: true };
}

/** A fact with nothing to say is left out. */
function section(heading: string, facts: Fact[], tag: string | null = null): Section {
  return { heading: written(heading), tag, facts: facts.filter(({ lines }) => lines.length > 0) };
}

function signingFacts(edition: Edition, signature: Signature): Fact[] {
  const { language } = edition;
  const say = pdfWords[language];
  const { factor, skipReason } = terms[language];
  const { channel, contact, factors } = signature;
  const passedCode = say.passedCode[channel](contact ? maskContact(channel, contact) : say.erased);
  return [
    fact(say.signed, showTime(edition, signature.signedAt)),
    fact(say.checked, passedCode, factors.includes('passkey') && say.passkey),
    fact(say.reported, say.surface[signature.surface], factors.includes('device_auth') && say.unlocked),
    fact(say.declared, say.eligible, timelineWords[language].quote(signature.consent)),
    fact(say.legalName, signature.declaredName),
    fact(
      say.skipped,
      ...signature.skips.map(({ step, reason }) => say.skip(factor[step], skipReason[reason])),
    ),
  ];
}

function partySection(edition: Edition, { id, name, role, signature }: Party): Section {
  const { record, language } = edition;
  const say = pdfWords[language];
  const corrections = record.events.filter(
    (event) => event.type === 'contact_corrected' && event.payload.participantId === id,
  );
  const voided = record.signatures.filter(({ participantId, voidedAt }) => participantId === id && voidedAt);
  const facts = [
    ...(signature ? signingFacts(edition, signature) : [fact(say.status, say.notSigned)]),
    fact(say.corrected, ...corrections.map(({ at }) => showTime(edition, at))),
    fact(say.earlier, ...voided.map(({ versionNumber }) => terms[language].voided(versionNumber))),
  ];
  return section(name.text, facts, terms[language].role[role]);
}

/** The PDF's last part: who signed, when and how, for a reader who knows nothing of Handfast. */
export function signingCertificate(edition: Edition): PdfContent['certificate'] {
  const { version, verifyUrl } = edition;
  const { status, expiresAt, headSeq, headHash } = edition.record.agreement;
  const say = pdfWords[edition.language];
  const parties = partiesOf(edition);
  const progress = say.progress(parties.filter(({ signature }) => signature).length, parties.length);
  return {
    heading: say.certificate,
    intro: say.intro(new URL(verifyUrl).host),
    sections: [
      section(say.document, [
        fact(say.title, version.title),
        fact(say.status, parties.length > 0 ? `${statusLine(edition)} · ${progress}` : statusLine(edition)),
        fact(say.sent, version.sentAt && showTime(edition, version.sentAt)),
        fact(say.deadline, status === 'pending' && expiresAt && showTime(edition, expiresAt)),
        fact(say.made, showTime(edition, edition.madeAt)),
      ]),
      ...parties.map((party) => partySection(edition, party)),
      section(say.record, [
        hashFact(say.textHash, version.sha256),
        hashFact(say.rosterHash, version.rosterSha256),
        hashFact(say.head(headSeq), headHash),
        hashFact(say.fingerprint, edition.sealFingerprint),
      ]),
      section(say.meaning, [
        fact(say.shows, say.showsText),
        fact(say.limits, say.limitsText),
        fact(say.check, say.checkText(verifyUrl)),
      ]),
    ],
  };
}
