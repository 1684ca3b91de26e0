import { ACTIONS, type ActionName } from '@handfast/core/agreement/actions';
import { authorizeAction } from '@handfast/core/agreement/guards';
import { createAgreement } from '@handfast/core/agreement/lifecycle';
import type { Caller } from '@handfast/core/agreement/model';
import { findUnopenedInvitationId } from '@handfast/core/agreement/invitee-actions';
import { refuse } from '@handfast/core/errors';
import { agreementView } from '@handfast/core/views/agreement';
import { eq } from 'drizzle-orm';
import { lockAccount } from '../accounts/sessions';
import { agreements } from '../db/schema';
import type { Handler, Handlers } from '../http/handler';
import { beginChange, createRuleContext } from './rule-context';
import { changeAgreement } from './save';
import { findAgreement, loadAgreementSnapshot } from './store';
import { writeChangeRows } from './write-change';

function handlerFor<N extends ActionName>(name: N): Handler<N> {
  return (context, { caller, input }) =>
    changeAgreement(context, input.agreementId, (change) => ACTIONS[name](change, caller as Caller, input));
}

const ruleHandlers = Object.fromEntries(
  (Object.keys(ACTIONS) as ActionName[]).map((name) => [name, handlerFor(name)]),
) as Pick<Handlers, ActionName>;

export const actionHandlers = {
  ...ruleHandlers,

  /** Only the first look by an invited account changes anything, so the others take no lock. */
  async getAgreement(context, call) {
    const { state } = await loadAgreementSnapshot(context, call.input.agreementId);
    if (findUnopenedInvitationId(state, call.caller)) return ruleHandlers.getAgreement(context, call);
    return agreementView(beginChange(context, state), call.caller);
  },

  createAgreement: (context, { caller, input }) =>
    context.transaction(async (tx) => {
      const change = createAgreement(createRuleContext(context), caller.userId, caller.user, input);
      const { agreement } = change.state;
      await lockAccount(tx, caller);
      const { rowCount } = await tx
        .insert(agreements)
        .values({ ...agreement, ...context.seal.sealHead(agreement) })
        .onConflictDoNothing({ target: agreements.id });
      if (rowCount) {
        await writeChangeRows(tx, agreement.id, { events: change.events });
        return agreementView(change, caller);
      }
      // The same request again, as after a time-out.
      const earlier = await findAgreement(tx, input.id);
      if (earlier?.state.agreement.ownerId !== caller.userId) refuse('invalid_input', { field: 'id' });
      return agreementView(beginChange(context, earlier.state), caller);
    }),

  deleteAgreement: (context, { caller, input }) =>
    changeAgreement(context, input.agreementId, async (change, tx) => {
      authorizeAction(change, caller, 'delete');
      await tx.delete(agreements).where(eq(agreements.id, input.agreementId));
      return {};
    }),
} satisfies Partial<Handlers>;
