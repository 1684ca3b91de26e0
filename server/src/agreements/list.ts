import { STATUSES, type AgreementState, type Status } from '@handfast/core/agreement/model';
import { refuse } from '@handfast/core/errors';
import { LIMITS } from '@handfast/core/limits';
import { agreementSummary } from '@handfast/core/views/agreement';
import {
  and,
  desc,
  eq,
  gt,
  isNull,
  lte,
  ne,
  notInArray,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { cachePerConnection } from '../db/database';
import { agreements, participants } from '../db/schema';
import type { Handlers } from '../http/handler';
import { SUMMARY_COLUMNS } from './summary-columns';

// These conditions are the SQL equivalents of core's `belongsTo`, `hasAccess` and `statusOf`, so that a page is
// selected by index. The contract tests check that both agree.

export function buildInviteeCondition({
  userId,
  email,
}: Record<'userId' | 'email', string | Placeholder>): SQL | undefined {
  return and(
    or(eq(participants.contact, email), eq(participants.userId, userId)),
    isNull(participants.erasedAt),
  );
}

const HAS_ACCESS = and(
  isNull(participants.removedAt),
  isNull(participants.bar),
  notInArray(participants.inviteState, ['not_sent', 'revoked']),
);

/** `revisionTab` is where an agreement under revision is listed: `draft` for its owner, `pending` for others. */
function buildTabCondition(tab: Status | undefined, revisionTab: 'draft' | 'pending'): SQL | undefined {
  if (!tab) return undefined;
  const now = sql.placeholder('now');
  const hasStatus = (status: Status): SQL => eq(agreements.status, status);
  const drafts = tab === revisionTab ? hasStatus('draft') : sql`false`;
  const expired = or(hasStatus('expired'), and(hasStatus('pending'), lte(agreements.expiresAt, now)));
  return {
    draft: drafts,
    pending: or(drafts, and(hasStatus('pending'), gt(agreements.expiresAt, now))),
    completed: hasStatus('completed'),
    cancelled: or(hasStatus('cancelled'), expired),
    expired,
  }[tab];
}

/** One extra row shows whether a next page exists. */
const ROW_LIMIT = LIMITS.pageSize + 1;

function buildPageIdQuery(tab: Status | undefined): SQL {
  const { id, ownerId, updatedAt } = agreements;
  const account = { userId: sql.placeholder('userId'), email: sql.placeholder('email') };
  const isAfterCursor = sql`(${updatedAt}, ${id}) < (${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')})`;
  const isOwned = and(eq(ownerId, account.userId), buildTabCondition(tab, 'draft'), isAfterCursor);
  const isInvited = and(
    buildInviteeCondition(account),
    HAS_ACCESS,
    ne(ownerId, account.userId),
    buildTabCondition(tab, 'pending'),
    isAfterCursor,
  );
  // A literal limit lets PostgreSQL reuse the statement's plan.
  const newestRows = sql.raw(`order by 1 desc, 2 desc limit ${ROW_LIMIT}`);
  return sql`
    select id from (
      (select ${updatedAt}, ${id} from ${agreements} where ${isOwned} ${newestRows})
      union all
      (select distinct ${updatedAt}, ${id} from ${participants} join ${agreements} on ${id} = ${participants.agreementId}
        where ${isInvited} ${newestRows})
      ${newestRows}
    ) as page`;
}

const getPageStatements = cachePerConnection(
  (db) =>
    new Map(
      [undefined, ...STATUSES].map((tab) => [
        tab,
        db
          .select(SUMMARY_COLUMNS)
          .from(agreements)
          .where(sql`${agreements.id} = any(array(${buildPageIdQuery(tab)}))`)
          .orderBy(desc(agreements.updatedAt), desc(agreements.id))
          .prepare(`list_agreements_${tab ?? 'all'}`),
      ]),
    ),
);

function parseCursor(cursor: string | undefined): { cursorTime: string; cursorId: string | null } {
  if (!cursor) return { cursorTime: 'infinity', cursorId: null };
  const [, timestamp, cursorId = null] =
    /^(\d{1,13})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/.exec(cursor) ??
    refuse('invalid_input', { field: 'cursor' });
  return { cursorTime: new Date(Number(timestamp)).toISOString(), cursorId };
}

export const listHandlers = {
  async listAgreements(context, { caller, input: { status, cursor } }) {
    const now = context.now();
    const statement =
      getPageStatements(context.db).get(status) ?? refuse('invalid_input', { field: 'status' });
    const states = await statement.execute({
      userId: caller.userId,
      email: caller.email,
      now,
      ...parseCursor(cursor),
    });
    const items = states
      .slice(0, LIMITS.pageSize)
      .map((state) => agreementSummary({ state: state as AgreementState, now }, caller));
    const lastItem = items.at(-1);
    const hasNextPage = lastItem && states.length === ROW_LIMIT;
    return { items, nextCursor: hasNextPage ? `${Date.parse(lastItem.updatedAt)}_${lastItem.id}` : null };
  },
} satisfies Partial<Handlers>;
