import { randomUUID } from 'node:crypto';
import { readEmail } from '@handfast/core/people/email';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { sessions, users } from '../db/schema';
import type { Handlers } from '../http/handler';
import { mintToken } from '../secrets';
import { sendCode, useCode, type CodeAddress } from './codes';
import { updateSession, userView } from './sessions';

function signInAddress(email: string): CodeAddress {
  return { purpose: 'sign_in', holder: email, ceremonyId: null, channel: 'email', contact: email };
}

async function passSignInCode(context: Context, email: string, code: string): Promise<void> {
  const miss = await context.transaction((tx) => useCode(context, tx, signInAddress(email), code));
  if (miss) throw miss;
}

export const signInHandlers = {
  async requestSignInCode(context, { input, ip }) {
    const to = signInAddress(readEmail(input.email, 'email'));
    return { expiresAt: await sendCode(context, to, input.language ?? 'en', ip) };
  },

  async signIn(context, { input }) {
    const email = readEmail(input.email, 'email');
    await passSignInCode(context, email, input.code);
    const now = context.now();
    const [row] = await context.db
      .insert(users)
      .values({ id: randomUUID(), email, language: input.language ?? 'en', createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { email, language: input.language } })
      .returning();
    const user = userView(row);
    const { token, tokenHash } = mintToken();
    await context.db
      .insert(sessions)
      .values({ tokenHash, userId: user.id, confirmedAt: now, lastUsedAt: now });
    return { token, user };
  },

  async confirmSignIn(context, { caller, input }) {
    await passSignInCode(context, caller.email, input.code);
    await updateSession(context.db, caller.session, { confirmedAt: context.now() });
    return {};
  },

  async signOut({ db }, { caller }) {
    await db.delete(sessions).where(eq(sessions.tokenHash, caller.session.tokenHash));
    return {};
  },
} satisfies Partial<Handlers>;
