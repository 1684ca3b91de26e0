import { requireFreshSignIn } from '@handfast/core/accounts/codes';
import type { Change } from '@handfast/core/agreement/change';
import {
  isErasurePending,
  detachDeletedAccount,
  eraseDeletedParticipants,
  shouldDeleteAgreement,
} from '@handfast/core/agreement/erasure';
import type { AccountCaller } from '@handfast/core/agreement/model';
import { eq } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { buildInviteeCondition } from '../agreements/list';
import { beginChange } from '../agreements/rule-context';
import { saveChange } from '../agreements/save';
import { lockAgreement } from '../agreements/store';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { agreements, participants, passkeys, sealedFiles, sessions, users } from '../db/schema';
import type { Handlers } from '../http/handler';
import { lockAccount } from './sessions';

/** Unlike any other change, erasure goes ahead under a broken seal. The seal then stays broken. */
async function eraseFromAgreement(
  context: Context,
  tx: Db,
  agreementId: string,
  first?: (change: Change) => void,
): Promise<void> {
  const stored = await lockAgreement(tx, agreementId);
  if (!stored) return;
  const change = beginChange(context, stored.state);
  first?.(change);
  if (shouldDeleteAgreement(change))
    return void (await tx.delete(agreements).where(eq(agreements.id, agreementId)));
  if (change.state.participants.some(isErasurePending)) {
    const filesToCome =
      change.state.agreement.status === 'completed' &&
      !(await tx.$count(sealedFiles, eq(sealedFiles.agreementId, agreementId)));
    if (!filesToCome) eraseDeletedParticipants(change);
  }
  await saveChange(context, tx, stored, change, 'keep_broken');
}

/** Completes an erasure that had to wait for the sealed files or for the cancellation notices. */
export function finishErasure(context: Context, agreementId: string): Promise<void> {
  return context.transaction((tx) => eraseFromAgreement(context, tx, agreementId));
}

/** In one fixed order, so that two deletions never wait for each other. */
async function agreementsOf(tx: Db, account: AccountCaller): Promise<string[]> {
  const rows = await union(
    tx.select({ id: agreements.id }).from(agreements).where(eq(agreements.ownerId, account.userId)),
    tx.select({ id: participants.agreementId }).from(participants).where(buildInviteeCondition(account)),
  );
  return rows.map(({ id }) => id).sort();
}

export const deletionHandlers = {
  async deleteMe(context, { caller }) {
    requireFreshSignIn(caller.session.confirmedAt, context.now());
    const { userId } = caller;
    await context.transaction(async (tx) => {
      await lockAccount(tx, caller);
      for (const id of await agreementsOf(tx, caller))
        await eraseFromAgreement(context, tx, id, (change) => detachDeletedAccount(change, caller));
      await tx.delete(sessions).where(eq(sessions.userId, userId));
      await tx.delete(passkeys).where(eq(passkeys.userId, userId));
      await tx
        .update(users)
        .set({
          email: null,
          legalName: null,
          birthDate: null,
          eligibilityConfirmedAt: null,
          deletionRequestedAt: context.now(),
        })
        .where(eq(users.id, userId));
    });
    return {};
  },
} satisfies Partial<Handlers>;
