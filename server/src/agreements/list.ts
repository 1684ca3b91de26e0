import type { AccountCaller, Status } from '@handfast/core/agreement/model';
import { refuse } from '@handfast/core/errors';
import { LIMITS } from '@handfast/core/limits';
import type { Instant } from '@handfast/core/time';
import { agreementSummary } from '@handfast/core/views/agreement';
import { and, desc, eq, gt, inArray, isNull, lte, ne, notInArray, or, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { agreements, participants } from '../db/schema';
import type { Handlers } from '../http/handler';
import { WITH_STATE } from './store';

// These conditions say in SQL what core's `belongsTo`, `hasAccess` and `statusOf` say, so that a page is
// picked by index. The contract tests hold the two together.

export function invitedAs({ userId, email }: AccountCaller): SQL | undefined {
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

/** An agreement being revised is a draft to its owner, and still awaits signatures for everyone else. */
function listedUnder(
  tab: Status | undefined,
  now: Instant,
  revisingAs: 'draft' | 'pending',
): SQL | undefined {
  if (!tab) return undefined;
  const stored = (status: Status): SQL => eq(agreements.status, status);
  const drafts = tab === revisingAs ? stored('draft') : sql`false`;
  const expired = or(stored('expired'), and(stored('pending'), lte(agreements.expiresAt, now)));
  return {
    draft: drafts,
    pending: or(drafts, and(stored('pending'), gt(agreements.expiresAt, now))),
    completed: stored('completed'),
    cancelled: or(stored('cancelled'), expired),
    expired,
  }[tab];
}

function after(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const [, time, id] =
    /^(\d{1,13})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/.exec(cursor) ??
    refuse('invalid_input', { field: 'cursor' });
  return sql`(${agreements.updatedAt}, ${agreements.id}) < (${new Date(Number(time)).toISOString()}, ${id})`;
}

const NEWEST_FIRST = [desc(agreements.updatedAt), desc(agreements.id)];

export const listHandlers = {
  async listAgreements(context, { caller, input: { status, cursor } }) {
    const { db } = context;
    const now = context.now();
    const limit = LIMITS.pageSize + 1;
    const { id, ownerId } = agreements;
    const owned = db
      .select({ id })
      .from(agreements)
      .where(and(eq(ownerId, caller.userId), listedUnder(status, now, 'draft'), after(cursor)))
      .orderBy(...NEWEST_FIRST)
      .limit(limit);
    const invited = db
      .select({ id })
      .from(participants)
      .innerJoin(agreements, eq(id, participants.agreementId))
      .where(
        and(
          invitedAs(caller),
          HAS_ACCESS,
          ne(ownerId, caller.userId),
          listedUnder(status, now, 'pending'),
          after(cursor),
        ),
      )
      .orderBy(...NEWEST_FIRST)
      .limit(limit);
    const rows = await db.query.agreements.findMany({
      where: inArray(id, unionAll(owned, invited)),
      with: { ...WITH_STATE, version: { columns: { body: false } } },
      orderBy: NEWEST_FIRST,
      limit,
    });

    const items = rows
      .slice(0, LIMITS.pageSize)
      .map(({ owner, version, participants, signatures, ...agreement }) =>
        // A summary never looks at the text, so it is not fetched.
        agreementSummary(
          {
            state: {
              agreement,
              owner,
              version: version && { ...version, body: '' },
              participants,
              signatures,
            },
            now,
          },
          caller,
        ),
      );
    const last = items.at(-1);
    return {
      items,
      nextCursor: last && rows.length === limit ? `${Date.parse(last.updatedAt)}_${last.id}` : null,
    };
  },
} satisfies Partial<Handlers>;
