import { findAccountParticipant } from '@handfast/core/agreement/access';
import { ACTIONS, type ActionName } from '@handfast/core/agreement/actions';
import { authorizeAction } from '@handfast/core/agreement/guards';
import { createAgreement } from '@handfast/core/agreement/lifecycle';
import type { Status, Version } from '@handfast/core/agreement/model';
import type { AgreementSummary, VersionListing } from '@handfast/core/api/views';
import { diffVersions } from '@handfast/core/diff/diff-versions';
import { refuse } from '@handfast/core/errors';
import { LIMITS } from '@handfast/core/limits';
import { agreementSummary, agreementView } from '@handfast/core/views/agreement';
import { historyView, buildSignatureViews } from '@handfast/core/views/history';
import {
  listVersions,
  findPreviousReadableNumber,
  requireReadableVersion,
  versionView,
} from '@handfast/core/views/versions';
import { requireEligibleAccount, requireParty, type Handlers } from './callers';
import type { Store } from './store';

const ruleHandlers = Object.fromEntries(
  Object.entries(ACTIONS).map(([name, action]) => [
    name,
    (store: Store, input: { agreementId: string }, token: string) => {
      const caller = requireParty(store, token);
      return store.applyChange(input.agreementId, (change) => action(change, caller, input as never));
    },
  ]),
) as unknown as Pick<Handlers, ActionName>;

function getListStatuses({ phase, isOwner }: AgreementSummary): Status[] {
  if (phase === 'revising') return [isOwner ? 'draft' : 'pending'];
  return phase === 'expired' ? ['cancelled', 'expired'] : [phase];
}

function listReadableVersions(store: Store, token: string, id: string): VersionListing[] {
  return listVersions(store.beginChange(id), requireParty(store, token), store.getAgreement(id).versions);
}

function getReadableVersion(store: Store, token: string, id: string, number: number): Version {
  return requireReadableVersion(
    store.beginChange(id),
    requireParty(store, token),
    store.getAgreement(id).versions[number - 1],
  );
}

export const agreementHandlers = {
  ...ruleHandlers,
  createAgreement(store, input, token) {
    const owner = requireEligibleAccount(store, token);
    if (!store.agreements.has(input.id))
      store.commit(createAgreement(store.createRuleContext(), owner.userId, owner.user, input));
    if (store.getAgreement(input.id).state.agreement.ownerId !== owner.userId)
      refuse('invalid_input', { field: 'id' });
    return agreementView(store.beginChange(input.id), owner);
  },
  deleteAgreement(store, { agreementId }, token) {
    authorizeAction(store.beginChange(agreementId), requireParty(store, token), 'delete');
    store.agreements.delete(agreementId);
    return {};
  },
  listAgreements(store, { status, cursor }, token) {
    const caller = requireEligibleAccount(store, token);
    const all = [...store.agreements.values()]
      .filter(
        ({ state }) => state.agreement.ownerId === caller.userId || findAccountParticipant(state, caller),
      )
      .map(({ state }) => agreementSummary({ state, now: store.now() }, caller))
      .filter((summary) => !status || getListStatuses(summary).includes(status))
      .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
    const start = Number(cursor ?? 0);
    const end = start + LIMITS.pageSize;
    return { items: all.slice(start, end), nextCursor: end < all.length ? String(end) : null };
  },
  listVersions: (store, { agreementId }, token) => ({
    items: listReadableVersions(store, token, agreementId),
  }),
  getVersion: (store, { agreementId, number }, token) =>
    versionView(getReadableVersion(store, token, agreementId, number)),
  getDiff(store, { agreementId, number, from }, token) {
    const earlier = findPreviousReadableNumber(listReadableVersions(store, token, agreementId), number);
    const [start, to] = [from ?? earlier, getReadableVersion(store, token, agreementId, number)];
    return { diff: start ? diffVersions(getReadableVersion(store, token, agreementId, start), to) : null };
  },
  getHistory: (store, { agreementId }, token) =>
    historyView(
      store.beginChange(agreementId),
      requireParty(store, token),
      store.getAgreement(agreementId).events,
    ),
  listSignatures: (store, { agreementId }, token) => ({
    items: buildSignatureViews(
      store.beginChange(agreementId),
      requireParty(store, token),
      store.getAgreement(agreementId).signatures,
    ),
  }),
} satisfies Partial<Handlers>;
