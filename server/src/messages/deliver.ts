import { sentRole } from '@handfast/core/agreement/access';
import { recordDeliveryFailure } from '@handfast/core/agreement/invitations';
import { carriesLink, isOutdated, recipientOf, type Message } from '@handfast/core/agreement/messages';
import { changeAgreement } from '../agreements/save';
import { findAgreement } from '../agreements/store';
import type { Context } from '../context';
import { completedFiles } from '../evidence/completed-files';
import { mintLink } from '../participants/links';
import { messageLetter } from './compose';
import { post } from './post';
import { Undelivered } from './undelivered';

/** With the queue's growing waits, about three and a half hours. */
const DELIVERY_ATTEMPTS = 10;

/** One attempt at one queued message. It throws to be tried again. */
export async function deliver(context: Context, message: Message, attempt: number): Promise<void> {
  const { agreementId, kind } = message;
  const state = (await findAgreement(context.db, agreementId))?.state;
  const recipient = state && recipientOf(state, message);
  const now = context.now();
  if (!state || !recipient || isOutdated(state, message, now)) return;

  const row = recipient.participant;
  const getsFiles = kind === 'completed' && recipient.channel === 'email';
  const files = getsFiles ? await completedFiles(context, agreementId) : null;
  const isViewer = row !== null && sentRole(state, row) === 'viewer';
  const attachments = files ? [files.pdf, ...(isViewer ? [] : [files.evidence])] : [];
  const link = row && carriesLink(kind) ? await mintLink(context, row) : null;

  const letter = messageLetter({
    state,
    now,
    message,
    row,
    link,
    attachments,
    publicUrl: context.settings.publicUrl,
  });
  const failure = await post(context, recipient, letter);
  if (!failure) return;
  if (failure === 'unreachable' && attempt < DELIVERY_ATTEMPTS)
    throw new Undelivered(failure, recipient.channel);
  await changeAgreement(context, agreementId, (change) => recordDeliveryFailure(change, message, failure));
}
