import { AGREEMENT_GUARDS, situationOf, type Moment, type Situation } from '../agreement/guards';
import type { Change } from '../agreement/change';
import type { Caller } from '../agreement/model';
import { closedAt, countingSignature, statusOf } from '../agreement/progress';
import type { AgreementAction, AgreementSummary, AgreementView } from '../api/views';
import { verifyUrl } from '../evidence/verification-code';
import { findBlocker, firstInTrouble } from './blocker';
import { placesOf, viewPlace, type Place } from './participants';
import { versionView } from './versions';

function summarize(at: Situation, places: Place[]): AgreementSummary {
  const { state, now, phase, isOwner } = at;
  const { id, title, updatedAt, expiresAt } = state.agreement;
  const required = places.filter(({ row }) => row.role !== 'viewer');
  return {
    id,
    title,
    status: statusOf(state.agreement, now),
    phase,
    isOwner,
    versionNumber: state.version?.number ?? null,
    signedCount: required.filter(({ row }) => countingSignature(state, row.id)).length,
    requiredCount: required.length,
    yourTurn: !AGREEMENT_GUARDS.sign(at),
    waitingFor: places.filter(({ theirTurn }) => theirTurn).map(({ row }) => row.name),
    trouble: (phase === 'pending' && firstInTrouble(at, places)?.label) || null,
    updatedAt,
    expiresAt,
  };
}

export function agreementSummary(moment: Moment, caller: Caller): AgreementSummary {
  const at = situationOf(moment, caller);
  return summarize(at, placesOf(at));
}

export function agreementView(change: Change, caller: Caller): AgreementView {
  const at = situationOf(change, caller);
  const { agreement, owner, version } = at.state;
  const places = placesOf(at);
  const actions = Object.keys(AGREEMENT_GUARDS) as AgreementAction[];
  return {
    ...summarize(at, places),
    ownerName: owner.legalName,
    verificationCode: version && agreement.verificationCode,
    verifyUrl: version && verifyUrl(change.context.publicUrl, agreement.verificationCode),
    createdAt: agreement.createdAt,
    closedAt: closedAt(agreement, at.now),
    currentVersion: version && versionView(version),
    participants: places.map((place) => viewPlace(at, caller, place)),
    actions: actions.filter((action) => !AGREEMENT_GUARDS[action](at)),
    blocker: findBlocker(at, places),
  };
}
