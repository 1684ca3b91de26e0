import type { Input } from '@handfast/core/api/requests';
import { sign } from '@handfast/core/signing/sign';
import { requireCanSign } from '@handfast/core/signing/steps';
import { buildReceipt } from '@handfast/core/views/receipt';
import { eq } from 'drizzle-orm';
import { loadAgreementSnapshot } from '../agreements/store';
import type { Context } from '../context';
import { inviteTokens, signatures } from '../db/schema';
import type { ApiRequest, Handlers } from '../http/handler';
import { hmac, sha256 } from '../secrets';
import { changeAgreementInCeremony } from './ceremonies';
import { decodeSignatureImage } from './image';

const LONGEST_USER_AGENT = 300;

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
      await tx.insert(signatures).values({ ...signature, drawnImagePng: png });
      if (linkId)
        await tx.update(inviteTokens).set({ usedAt: change.now }).where(eq(inviteTokens.id, linkId));
      return buildReceipt(change, signature);
    });
  },
} satisfies Partial<Handlers>;
