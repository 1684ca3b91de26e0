import { parseEligibility } from '@handfast/core/accounts/eligibility';
import type { UserView } from '@handfast/core/api/views';
import { refuse } from '@handfast/core/errors';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../db/database';
import { users } from '../db/schema';
import type { Handlers } from '../http/handler';
import { userView } from './sessions';

async function updateUser(db: Db, userId: string, fields: Partial<UserView>): Promise<UserView> {
  const [row] = await db
    .update(users)
    .set(fields)
    .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)))
    .returning();
  return userView(row);
}

export const profileHandlers = {
  getMe: async (_context, { caller }) => caller.user,

  updateMe: ({ db }, { caller, input }) => updateUser(db, caller.userId, input),

  async confirmEligibility({ db, now }, { caller, input }) {
    const eligibility = parseEligibility(input, now()) ?? refuse('under_age', { field: 'birthDate' });
    // The legal name is shown on sent agreements, so a repeated request must not change it.
    if (caller.user.eligibilityConfirmedAt) return caller.user;
    return updateUser(db, caller.userId, { ...eligibility, eligibilityConfirmedAt: now() });
  },
} satisfies Partial<Handlers>;
