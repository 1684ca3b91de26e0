import type { AgreementSnapshot } from '../agreement/guards';
import { requireInvitee } from '../agreement/links';
import type { CeremonyView } from '../api/ceremony-views';
import { glossary } from '../lang/glossary';
import { impliedSkips, nextFactor, findSigningError, type CeremonyContext } from '../signing/steps';
import { findReceipt } from './receipt';

export function ceremonyView(snapshot: AgreementSnapshot, attempt: CeremonyContext): CeremonyView {
  const { ceremony } = attempt;
  const { agreementId, participantId, versionId, surface, language, factors } = ceremony;
  const { row, role } = requireInvitee(snapshot, ceremony);
  const receipt = findReceipt(snapshot, participantId);
  const unsignedStep = row.declaredName ? nextFactor(attempt) : 'eligibility';
  return {
    ceremonyId: ceremony.id,
    agreementId,
    participantId,
    versionId,
    surface,
    language,
    step: receipt ? 'signed' : unsignedStep,
    factors,
    skips: [...ceremony.skips, ...impliedSkips(attempt)],
    declaredName: row.declaredName,
    consent: role === 'signer' || role === 'witness' ? glossary[language].consent[role] : null,
    blocked: findSigningError(snapshot, ceremony),
    receipt,
  };
}
