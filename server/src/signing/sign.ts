import type { Input } from '@handfast/core/api/requests';
import { sign } from '@handfast/core/signing/sign';
import { requireCanSign } from '@handfast/core/signing/steps';
import { buildReceipt } from '@handfast/core/views/receipt';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { loadAgreementSnapshot } from '../agreements/store';
import type { Context } from '../context';
import { cachePerConnection } from '../db/database';
import { buildInputTable } from '../db/json-rows';
import { inviteTokens, signatures } from '../db/schema';
import type { ApiRequest, Handlers } from '../http/handler';
import { hmac, sha256 } from '../secrets';
import { changeAgreementInCeremony } from './ceremonies';
import { decodeSignatureImage } from './image';

const LONGEST_USER_AGENT = 300;

const { drawnImagePng, ...jsonColumns } = getTableColumns(signatures);

/** Inserts a signature and marks its link, if it has one, as used. */
const getInsertStatement = cachePerConnection((db) => {
  const markLinkUsed = db
    .update(inviteTokens)
    .set({ usedAt: sql`${sql.placeholder('now')}` })
    .where(eq(inviteTokens.id, sql.placeholder('linkId')));
  const values = Object.entries(getTableColumns(signatures)).map(([key, column]) =>
    column === drawnImagePng ? sql.placeholder('png') : sql.identifier(key),
  );
  return db
    .with(db.$with('used_link').as(markLinkUsed))
    .insert(signatures)
    .select(sql`select ${sql.join(values, sql`, `)} from ${buildInputTable(jsonColumns, 'rows')}`)
    .prepare('insert_signature');
});

/** Done before the lock is taken. Someone who has signed, or may not, is told that before any fault in the request. */
async function readRequest(
  context: Context,
  call: ApiRequest<'sign'>,
): Promise<{ claim: Input<'sign'>; png: Buffer }> {
  try {
    const claim = call.input;
    return { claim, png: await decodeSignatureImage(claim.drawnImagePng) };
  } catch (fault) {
    requireCanSign(await loadAgreementSnapshot(context, call.caller.agreementId), call.caller);
    throw fault;
  }
}

export const signHandlers = {
  async sign(context, call) {
    const { claim, png } = await readRequest(context, call);
    const { agreementId, linkId } = call.caller;
    const observed = {
      imageSha256: sha256(png),
      ipHash: hmac(context.settings, 'ip', agreementId, call.ip),
      userAgent: call.userAgent.slice(0, LONGEST_USER_AGENT),
      sealFingerprint: context.seal.certificate.fingerprint,
    };
    return changeAgreementInCeremony(context, call.caller, async (change, attempt, tx) => {
      const signature = sign(change, attempt, claim, observed);
      await getInsertStatement(tx).execute({
        rows: JSON.stringify([signature]),
        png,
        linkId,
        now: change.now,
      });
      return buildReceipt(change, signature);
    });
  },
} satisfies Partial<Handlers>;
