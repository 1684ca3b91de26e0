import { randomUUID } from 'node:crypto';
import { requireFreshSignIn } from '@handfast/core/accounts/codes';
import { buildPasskeyCreationOptions, parsePasskeyLabel } from '@handfast/core/accounts/passkeys';
import { refuse } from '@handfast/core/errors';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { passkeys } from '../db/schema';
import type { Handlers } from '../http/handler';
import { mintToken } from '../secrets';
import { lockAccount, updateSession } from './sessions';
import { checkRegistration, relyingPartyId } from './webauthn';

type Passkey = typeof passkeys.$inferSelect;

function passkeysOf(db: Db, userId: string): Promise<Passkey[]> {
  return db.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.createdAt);
}

export const passkeyHandlers = {
  async listPasskeys({ db }, { caller }) {
    return {
      items: (await passkeysOf(db, caller.userId)).map(({ id, label, createdAt }) => ({
        id,
        label,
        createdAt,
      })),
    };
  },

  async beginPasskey(context, { caller }) {
    requireFreshSignIn(caller.session.confirmedAt, context.now());
    const registered = await passkeysOf(context.db, caller.userId);
    const challenge = mintToken().token;
    await updateSession(context.db, caller.session, { passkeyChallenge: challenge });
    return buildPasskeyCreationOptions({ rpId: relyingPartyId(context), challenge, registered }, caller.user);
  },

  async addPasskey(context, { caller, input }) {
    requireFreshSignIn(caller.session.confirmedAt, context.now());
    const view = {
      id: randomUUID(),
      label: parsePasskeyLabel(input.label),
      createdAt: context.now(),
    };
    const key = await checkRegistration(context, input.credential, caller.session.passkeyChallenge);
    await context.transaction(async (tx) => {
      await lockAccount(tx, caller);
      const added = await tx
        .insert(passkeys)
        .values({ ...view, ...key, userId: caller.userId })
        .onConflictDoNothing();
      if (!added.rowCount) refuse('passkey_refused', { field: 'credential' });
      await updateSession(tx, caller.session, { passkeyChallenge: null });
    });
    return view;
  },

  async removePasskey({ db, now }, { caller, input }) {
    requireFreshSignIn(caller.session.confirmedAt, now());
    const removed = await db
      .delete(passkeys)
      .where(and(eq(passkeys.id, input.passkeyId), eq(passkeys.userId, caller.userId)));
    return removed.rowCount ? {} : refuse('not_found');
  },
} satisfies Partial<Handlers>;
