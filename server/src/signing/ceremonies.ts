import type { Change } from '@handfast/core/agreement/change';
import type { Ceremony } from '@handfast/core/agreement/model';
import { refuse } from '@handfast/core/errors';
import { requireActive } from '@handfast/core/signing/lifecycle';
import type { CeremonyContext } from '@handfast/core/signing/steps';
import { addMilliseconds } from '@handfast/core/time';
import { and, eq, getTableColumns, or, sql } from 'drizzle-orm';
import { changeAgreement } from '../agreements/save';
import type { Context } from '../context';
import { getChangedFields } from '../db/changed-fields';
import { cachePerConnection, type Db } from '../db/database';
import { buildJsonObject, prepareInsert, selectJsonRows } from '../db/json-rows';
import { ceremonies, participants, passkeys, users } from '../db/schema';
import { sha256 } from '../secrets';

/** With what the invited person's account, if there is one, brings to it. */
export interface AccountCeremonyContext extends CeremonyContext {
  accountName: string | null;
  passkeys: (typeof passkeys.$inferSelect)[];
}

/** Tells a ceremony's token from a sign-in's without a look-up. */
export const CEREMONY_TOKEN_PREFIX = 'ceremony.';
const LAST_ACTIVE_UPDATE_INTERVAL_MS = 10_000;

const byToken = cachePerConnection((db) =>
  db
    .select()
    .from(ceremonies)
    .where(eq(ceremonies.tokenHash, sql.placeholder('tokenHash')))
    .prepare('ceremony_by_token'),
);
const byId = cachePerConnection((db) =>
  db
    .select()
    .from(ceremonies)
    .where(eq(ceremonies.id, sql.placeholder('id')))
    .prepare('ceremony_by_id'),
);

const getAttemptStatement = cachePerConnection((db) =>
  db
    .select({
      ceremony: buildJsonObject(getTableColumns(ceremonies)),
      accountName: users.legalName,
      passkeys: selectJsonRows(
        getTableColumns(passkeys),
        sql`from ${passkeys} where ${passkeys.userId} = ${users.id}`,
      ),
    })
    .from(ceremonies)
    .innerJoin(
      participants,
      and(
        eq(participants.agreementId, ceremonies.agreementId),
        eq(participants.id, ceremonies.participantId),
      ),
    )
    .leftJoin(users, or(eq(users.email, participants.contact), eq(users.id, participants.userId)))
    .where(eq(ceremonies.id, sql.placeholder('ceremonyId')))
    .prepare('read_attempt'),
);

export const insertCeremony = prepareInsert(ceremonies);

export function isCeremonyToken(token: string | null): token is `${typeof CEREMONY_TOKEN_PREFIX}${string}` {
  return token?.startsWith(CEREMONY_TOKEN_PREFIX) ?? false;
}

/** A ceremony that is no longer stored was cleared away for its age. */
export async function findCeremony(db: Db, id: string): Promise<Ceremony> {
  const [ceremony] = await byId(db).execute({ id });
  return ceremony ?? refuse('ceremony_expired');
}

export async function saveCeremony(
  db: Db,
  before: Ceremony,
  after: Ceremony & { tokenHash?: string | null },
): Promise<void> {
  const fields = getChangedFields(before, after);
  if (fields) await db.update(ceremonies).set(fields).where(eq(ceremonies.id, before.id));
}

/** Does not reset the idle timeout. */
export async function findActiveCeremony(context: Context, token: string | null): Promise<Ceremony> {
  if (!isCeremonyToken(token)) refuse('unauthorized');
  const [ceremony] = await byToken(context.db).execute({ tokenHash: sha256(token) });
  if (!ceremony) refuse('ceremony_expired');
  requireActive(ceremony, context.now());
  return ceremony;
}

/** Resets the idle timeout. */
export async function authenticateCeremony(context: Context, token: string | null): Promise<Ceremony> {
  const ceremony = await findActiveCeremony(context, token);
  const now = context.now();
  if (addMilliseconds(ceremony.lastActiveAt, LAST_ACTIVE_UPDATE_INTERVAL_MS) <= now)
    await saveCeremony(context.db, ceremony, { ...ceremony, lastActiveAt: now });
  return ceremony;
}

export async function loadCeremonyContext(db: Db, ceremonyId: string): Promise<AccountCeremonyContext> {
  const [attempt] = await getAttemptStatement(db).execute({ ceremonyId });
  if (!attempt) refuse('ceremony_expired');
  return { ...attempt, hasPasskey: attempt.passkeys.length > 0 };
}

/** The agreement's lock guards its ceremonies too, so the ceremony is read again under it. */
export function changeAgreementInCeremony<T>(
  context: Context,
  { id, agreementId }: Ceremony,
  apply: (change: Change, attempt: AccountCeremonyContext, tx: Db) => T | Promise<T>,
): Promise<T> {
  return changeAgreement(context, agreementId, async (change, tx) =>
    apply(change, await loadCeremonyContext(tx, id), tx),
  );
}
