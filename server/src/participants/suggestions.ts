import { and, desc, eq, inArray, isNotNull } from 'drizzle-orm';
import { buildSuggestions } from '@handfast/core/views/suggestions';
import { agreements, participants } from '../db/schema';
import type { Handlers } from '../http/handler';

const RECENT_AGREEMENTS = 100;

export const suggestionHandlers = {
  async listSuggestions({ db }, { caller }) {
    const recent = db
      .select({ id: agreements.id })
      .from(agreements)
      .where(and(eq(agreements.ownerId, caller.userId), isNotNull(agreements.firstSentAt)))
      .orderBy(desc(agreements.updatedAt))
      .limit(RECENT_AGREEMENTS);
    return {
      items: buildSuggestions(
        await db.select().from(participants).where(inArray(participants.agreementId, recent)),
        caller,
      ),
    };
  },
} satisfies Partial<Handlers>;
