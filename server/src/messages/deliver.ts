import { isOwnerParticipant, sentRole } from '@handfast/core/agreement/access';
import { recordDeliveryFailure } from '@handfast/core/agreement/invitations';
import { carriesLink, isOutdated, recipientOf, type Message } from '@handfast/core/agreement/messages';
import type { AgreementState, Participant } from '@handfast/core/agreement/model';
import type { ExportedFile } from '@handfast/core/api/verify-views';
import { refuse } from '@handfast/core/errors';
import { changeAgreement } from '../agreements/save';
import { findAgreement, findVersion } from '../agreements/store';
import type { Context } from '../context';
import { getOrCreateSealedFiles } from '../evidence/completed-files';
import { mintLink } from '../participants/links';
import { composeMessage } from './compose';
import { sendMessage } from './send-message';
import { DeliveryError } from './delivery-error';

/** With the queue's growing waits, about three and a half hours. */
const DELIVERY_ATTEMPTS = 10;

async function getVersionTitle(
  { db }: Context,
  { version }: AgreementState,
  message: Message,
): Promise<string> {
  if (version?.number === message.versionNumber) return version.title;
  return (await findVersion(db, message.agreementId, message.versionNumber))?.title ?? refuse('not_found');
}

/** `row` is the recipient's participant row, or null for an owner who has none. */
async function getCompletionAttachments(
  context: Context,
  state: AgreementState,
  row: Participant | null,
): Promise<ExportedFile[]> {
  const { pdf, evidence } = await getOrCreateSealedFiles(context, state.agreement.id);
  const isOnlyViewer = row !== null && sentRole(state, row) === 'viewer' && !isOwnerParticipant(state, row);
  return isOnlyViewer ? [pdf] : [pdf, evidence];
}

/** Makes one delivery attempt for `message`. Throws if the job should be retried. */
export async function deliverMessage(context: Context, message: Message, attempt: number): Promise<void> {
  const { agreementId, kind } = message;
  const state = (await findAgreement(context.db, agreementId))?.state;
  const recipient = state && recipientOf(state, message);
  const now = context.now();
  if (!state || !recipient || isOutdated(state, message, now)) return;

  const row = recipient.participant;
  const hasAttachments = kind === 'completed' && recipient.channel === 'email';
  const content = composeMessage({
    state,
    now,
    message,
    row,
    title: await getVersionTitle(context, state, message),
    attachments: hasAttachments ? await getCompletionAttachments(context, state, row) : [],
    link: row && carriesLink(kind) ? await mintLink(context, row) : null,
    publicUrl: context.settings.publicUrl,
  });
  const failure = await sendMessage(context, recipient, content);
  if (!failure) return;
  if (failure === 'unreachable' && attempt < DELIVERY_ATTEMPTS)
    throw new DeliveryError(failure, recipient.channel);
  await changeAgreement(context, agreementId, (change) => recordDeliveryFailure(change, message, failure));
}
