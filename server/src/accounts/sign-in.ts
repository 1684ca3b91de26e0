import { parseEmail } from '@handfast/core/people/email';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { sessions } from '../db/schema';
import type { Handlers } from '../http/handler';
import { sendCode, consumeCode, type CodeRecipient } from './codes';
import { openSession, updateSession } from './sessions';

function getSignInRecipient(email: string): CodeRecipient {
  return { purpose: 'sign_in', holder: email, ceremonyId: null, channel: 'email', contact: email };
}

async function verifySignInCode(context: Context, email: string, code: string): Promise<void> {
  const miss = await context.transaction((tx) => consumeCode(context, tx, getSignInRecipient(email), code));
  if (miss) throw miss;
}

export const signInHandlers = {
  async requestSignInCode(context, { input, ip }) {
    const to = getSignInRecipient(parseEmail(input.email, 'email'));
    return { expiresAt: await sendCode(context, to, input.language ?? 'en', ip) };
  },

  async signIn(context, { input }) {
    const email = parseEmail(input.email, 'email');
    await verifySignInCode(context, email, input.code);
    return openSession(context, email, input.language);
  },

  async confirmSignIn(context, { caller, input }) {
    await verifySignInCode(context, caller.email, input.code);
    await updateSession(context.db, caller.session, { confirmedAt: context.now() });
    return {};
  },

  async signOut({ db }, { caller }) {
    await db.delete(sessions).where(eq(sessions.tokenHash, caller.session.tokenHash));
    return {};
  },
} satisfies Partial<Handlers>;
