import { randomInt } from 'node:crypto';
import { newCode, parseOneTimeCode, checkCodeAttempt, type CodePurpose } from '@handfast/core/accounts/codes';
import type { Channel } from '@handfast/core/agreement/model';
import { refuse, type Refusal } from '@handfast/core/errors';
import type { Language } from '@handfast/core/lang/language';
import { CODE_LENGTH } from '@handfast/core/people/one-time-code';
import type { QuotaUse } from '@handfast/core/quotas';
import type { Instant } from '@handfast/core/time';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { composeCodeMessage } from '../messages/compose-code';
import { sendMessage } from '../messages/send-message';
import { getNetworkPrefix, refundQuota, requireQuota, spendQuotas } from '../quotas';
import { hmac } from '../secrets';
import { deleteCode, lockCode, saveCode, setAttemptsLeft } from './code-store';

export interface CodeRecipient {
  purpose: CodePurpose;
  /** A new code replaces this holder's last one. */
  holder: string;
  ceremonyId: string | null;
  channel: Channel;
  contact: string;
}

const getCodeKey = ({ settings }: Context, { purpose, holder }: CodeRecipient): string =>
  hmac(settings, 'code', purpose, holder);

function hashCode(
  { settings }: Context,
  { purpose, holder, ceremonyId }: CodeRecipient,
  code: string,
): string {
  return hmac(settings, 'code', purpose, holder, ceremonyId, code);
}

/** Counted for each purpose apart, so that a stranger asking for sign-in codes cannot block someone's signing. */
function quotaUse(quota: 'codeSends' | 'codeMisses', { purpose, contact }: CodeRecipient): QuotaUse {
  return { quota, subject: `${purpose} ${contact}` };
}

/** Sends within the request. A code that was not delivered does not count, and leaves the last one valid. */
export async function sendCode(
  context: Context,
  to: CodeRecipient,
  language: Language,
  ip: string,
): Promise<Instant> {
  const send = quotaUse('codeSends', to);
  await context.transaction((tx) =>
    spendQuotas(context, tx, [send, { quota: 'networkCodes', subject: getNetworkPrefix(ip) }]),
  );
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  if (
    await sendMessage(context, to, composeCodeMessage(context.settings.publicUrl, to.purpose, code, language))
  ) {
    await refundQuota(context, send);
    refuse('code_not_delivered');
  }
  const stored = newCode(hashCode(context, to, code), to.ceremonyId, context.now());
  await saveCode(context.db, getCodeKey(context, to), stored);
  return stored.expiresAt;
}

/** Uses up a right code. For a wrong one it gives the refusal to throw once the transaction has stored the miss. */
export async function consumeCode(
  context: Context,
  tx: Db,
  to: CodeRecipient,
  typed: string,
): Promise<Refusal | null> {
  const guess = { digest: hashCode(context, to, parseOneTimeCode(typed)), ceremonyId: to.ceremonyId };
  const key = getCodeKey(context, to);
  const miss = checkCodeAttempt(await lockCode(tx, key), guess, context.now());
  if (miss) {
    await spendQuotas(context, tx, [quotaUse('codeMisses', to)]);
    await setAttemptsLeft(tx, key, miss.attemptsLeft);
    return miss.refusal;
  }
  await requireQuota(context, tx, quotaUse('codeMisses', to));
  await deleteCode(tx, key);
  return null;
}
