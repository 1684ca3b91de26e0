import { randomUUID } from 'node:crypto';
import type { AccountCaller } from '@handfast/core/agreement/model';
import type { UserView } from '@handfast/core/api/views';
import { refuse } from '@handfast/core/errors';
import type { Language } from '@handfast/core/lang/language';
import { LIFETIME } from '@handfast/core/limits';
import { addMilliseconds, MINUTE } from '@handfast/core/time';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { cachePerConnection, type Db } from '../db/database';
import { sessions, users } from '../db/schema';
import { mintToken, sha256 } from '../secrets';

type Session = typeof sessions.$inferSelect;

export interface Account extends AccountCaller {
  user: UserView;
  session: Session;
}

/** Noting every use would make each read a write. */
const LAST_USED_UPDATE_INTERVAL_MS = 10 * MINUTE;

const findSession = cachePerConnection((db) =>
  db
    .select({ session: sessions, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

/** A deleted account has no address, and is nobody. */
export function userView(row: typeof users.$inferSelect | undefined): UserView {
  if (!row?.email) refuse('unauthorized');
  const { deletionRequestedAt, ...user } = row;
  return { ...user, email: row.email };
}

/** For someone who has shown that the address is theirs. The first sign-in makes the account. */
export async function openSession(
  context: Context,
  email: string,
  language?: Language,
): Promise<{ token: string; user: UserView }> {
  const now = context.now();
  const [row] = await context.db
    .insert(users)
    .values({ id: randomUUID(), email, language: language ?? 'en', createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { email, language } })
    .returning();
  const user = userView(row);
  const { token, tokenHash } = mintToken(`${user.id}.`);
  await context.db.insert(sessions).values({ tokenHash, userId: user.id, confirmedAt: now, lastUsedAt: now });
  return { token, user };
}

export async function updateSession(db: Db, { tokenHash }: Session, fields: Partial<Session>): Promise<void> {
  await db.update(sessions).set(fields).where(eq(sessions.tokenHash, tokenHash));
}

/** Deletion removes the session rows, so the account is identified by the user id that `token` starts with. */
async function isAccountDeleted(db: Db, token: string | null): Promise<boolean> {
  const userId = token?.match(/^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\./)?.[1];
  if (!userId) return false;
  return (await db.$count(users, and(eq(users.id, userId), isNotNull(users.deletionRequestedAt)))) > 0;
}

export async function authenticateSession(context: Context, token: string | null): Promise<Account> {
  const [found] = token ? await findSession(context.db).execute({ tokenHash: sha256(token) }) : [];
  if (!found && (await isAccountDeleted(context.db, token))) refuse('unauthorized', { accountDeleted: true });
  const now = context.now();
  if (!found || addMilliseconds(found.session.lastUsedAt, LIFETIME.idleSignIn) <= now) refuse('unauthorized');
  const { session } = found;
  if (addMilliseconds(session.lastUsedAt, LAST_USED_UPDATE_INTERVAL_MS) <= now)
    await updateSession(context.db, session, { lastUsedAt: now });
  const user = userView(found.user);
  return { kind: 'account', userId: user.id, email: user.email, user, session };
}

/** Takes turns with the account's deletion, so that nothing is added behind it. */
export async function lockAccount(tx: Db, { userId }: AccountCaller): Promise<void> {
  const open = and(eq(users.id, userId), isNull(users.deletionRequestedAt));
  const found = await tx.select({ id: users.id }).from(users).where(open).for('no key update');
  if (found.length === 0) refuse('unauthorized');
}
