import type { Input } from '@handfast/core/api/requests';
import { sign } from '@handfast/core/signing/sign';
import { requireCanSign } from '@handfast/core/signing/steps';
import { receiptFor } from '@handfast/core/views/receipt';
import { eq } from 'drizzle-orm';
import { readMoment } from '../agreements/store';
import type { Context } from '../context';
import { inviteTokens, signatures } from '../db/schema';
import type { Call, Handlers } from '../http/handler';
import { hmac, sha256 } from '../secrets';
import { duringCeremony } from './ceremonies';
import { readSignatureImage } from './image';

const LONGEST_USER_AGENT = 300;

/** Done before the lock is taken. Someone who has signed, or may not, is told that before any fault in the request. */
async function readRequest(
  context: Context,
  call: Call<'sign'>,
): Promise<{ claim: Input<'sign'>; png: Buffer }> {
  try {
    const claim = call.input;
    return { claim, png: await readSignatureImage(claim.drawnImagePng) };
  } catch (fault) {
    requireCanSign(await readMoment(context, call.caller.agreementId), call.caller);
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
    return duringCeremony(context, call.caller, async (change, attempt, tx) => {
      const signature = sign(change, attempt, claim, observed);
      await tx.insert(signatures).values({ ...signature, drawnImagePng: png });
      if (linkId)
        await tx.update(inviteTokens).set({ usedAt: change.now }).where(eq(inviteTokens.id, linkId));
      return receiptFor(change, signature);
    });
  },
} satisfies Partial<Handlers>;
