import type { Outputs } from '../api/client';
import type { Input } from '../api/requests';
import type { Operation } from '../api/routes';
import type { AgreementView } from '../api/views';
import { refuse } from '../errors';
import { agreementView } from '../views/agreement';
import { participantView } from '../views/participants';
import { versionView } from '../views/versions';
import type { Change } from './change';
import { freeze } from './freeze';
import { cancel, resume, revise, send } from './lifecycle';
import type { Caller } from './model';
import { addParticipant, removeParticipant, setOrder, updateParticipant } from './participants';
import { resend, revoke } from './invitations';
import { decline, reportWrongContact, findUnopenedInvitationId, markOpened } from './invitee-actions';

type Rule<I, O> = (change: Change, caller: Caller, input: I) => O;
type Actions<Names extends Operation> = { [N in Names]: Rule<Input<N>, Outputs[N]> };

function withAgreementView<I>(rule: Rule<I, void>): Rule<I, AgreementView> {
  return (change, caller, input) => {
    rule(change, caller, input);
    return agreementView(change, caller);
  };
}

const actions = {
  getAgreement: withAgreementView((change, caller) => {
    const opened = findUnopenedInvitationId(change.state, caller);
    if (opened) markOpened(change, opened);
  }),
  send: withAgreementView(send),
  revise: withAgreementView(revise),
  resume: withAgreementView(resume),
  cancel: withAgreementView(cancel),
  decline: withAgreementView(decline),
  setOrder: withAgreementView(setOrder),
  freeze(change, caller, input) {
    freeze(change, caller, input);
    return versionView(change.state.version ?? refuse('no_version'));
  },
  disown(change, caller) {
    reportWrongContact(change, caller);
    return {};
  },
  addParticipant: (change, caller, input) =>
    participantView(change, caller, addParticipant(change, caller, input)),
  updateParticipant(change, caller, input) {
    updateParticipant(change, caller, input);
    return participantView(change, caller, input.participantId);
  },
  removeParticipant(change, caller, { participantId }) {
    removeParticipant(change, caller, participantId);
    return {};
  },
  resend(change, caller, { participantId }) {
    resend(change, caller, participantId);
    return participantView(change, caller, participantId);
  },
  revoke(change, caller, { participantId }) {
    revoke(change, caller, participantId);
    return participantView(change, caller, participantId);
  },
} satisfies Partial<Actions<Operation>>;

export type ActionName = keyof typeof actions;

/** The routes that are one rule applied to one agreement, each with its answer. */
export const ACTIONS: Actions<ActionName> = actions;
