import type { Moment } from '../agreement/guards';
import { inviteeOf } from '../agreement/links';
import type { CeremonyView } from '../api/ceremony-views';
import { terms } from '../lang/terms';
import { impliedSkips, nextFactor, signingRefusal, type Attempt } from '../signing/steps';
import { receiptOf } from './receipt';

export function ceremonyView(moment: Moment, attempt: Attempt): CeremonyView {
  const { ceremony } = attempt;
  const { agreementId, participantId, versionId, surface, language, factors } = ceremony;
  const { row, role } = inviteeOf(moment, ceremony);
  const receipt = receiptOf(moment, participantId);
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
    consent: role === 'signer' || role === 'witness' ? terms[language].consent[role] : null,
    blocked: signingRefusal(moment, ceremony),
    receipt,
  };
}
