import { randomUUID } from 'node:crypto';
import { disownLink, buildLandingView, newLink, renewLink } from '@handfast/core/agreement/links';
import type { Link, Participant } from '@handfast/core/agreement/model';
import { refuse } from '@handfast/core/errors';
import { eq, sql } from 'drizzle-orm';
import { changeAgreement } from '../agreements/save';
import { loadAgreementSnapshot } from '../agreements/store';
import type { Context } from '../context';
import { cachePerConnection } from '../db/database';
import { prepareInsert } from '../db/json-rows';
import { inviteTokens } from '../db/schema';
import { findAccountByToken } from '../http/authentication';
import type { Handlers } from '../http/handler';
import { mintToken, sha256 } from '../secrets';

const selectLink = cachePerConnection((db) =>
  db
    .select()
    .from(inviteTokens)
    .where(eq(inviteTokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_link'),
);

const insertLink = prepareInsert(inviteTokens);

export async function findLink({ db }: Context, linkToken: string): Promise<Link> {
  const [link] = await selectLink(db).execute({ tokenHash: sha256(linkToken.trim()) });
  return link ?? refuse('not_found');
}

/** The token travels in the fragment, which browsers send to no server. */
export async function mintLink({ db, now, settings }: Context, row: Participant): Promise<string> {
  const { token, tokenHash } = mintToken();
  await insertLink(db, { ...newLink(randomUUID(), row, now()), tokenHash });
  return `${settings.publicUrl}/s#${token}`;
}

export const linkHandlers = {
  async readLink(context, { caller, input }) {
    const link = await findLink(context, input.linkToken);
    return buildLandingView(
      await loadAgreementSnapshot(context, link.agreementId),
      link,
      await findAccountByToken(context, caller),
    );
  },

  async renewLink(context, { input }) {
    const link = await findLink(context, input.linkToken);
    return changeAgreement(context, link.agreementId, (change) => renewLink(change, link));
  },

  async disownLink(context, { input }) {
    const link = await findLink(context, input.linkToken);
    await changeAgreement(context, link.agreementId, (change) => disownLink(change, link));
    return {};
  },
} satisfies Partial<Handlers>;
