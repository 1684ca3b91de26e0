import type { Evidence, SignatureEvidence } from '@handfast/core/checker/evidence';

/**
 * What a package may hold: the text of sent versions, the names of the current roster and, once the agreement
 * is completed, that roster's contacts. Other names and contacts stay commitments. A voided signature keeps its
 * drawing and assertion, which the parties also see in the Case file.
 */
export function redactEvidence(evidence: Evidence): Evidence {
  const { agreement, versions, signatures } = evidence;
  const current = agreement.rosters.at(-1);
  const wasSent = (number: number): boolean =>
    agreement.rosters.some(({ versionNumber }) => versionNumber === number);

  function discloseSignature({
    declaredName,
    contact,
    userAgent,
    ...rest
  }: SignatureEvidence): SignatureEvidence {
    if (!current?.entries.some(({ id }) => id === rest.statement.participantId)) return rest;
    return { ...rest, declaredName, ...(agreement.status === 'completed' && { contact, userAgent }) };
  }

  const rosters = agreement.rosters.map((roster) =>
    roster === current ? roster : { ...roster, names: undefined },
  );
  return {
    ...evidence,
    agreement: { ...agreement, rosters },
    versions: versions.map((version) =>
      wasSent(version.number) ? version : { number: version.number, sha256: version.sha256 },
    ),
    signatures: signatures.map(discloseSignature),
  };
}
