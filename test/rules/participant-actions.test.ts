import { describe, expect, test } from 'vitest';
import { parseTable } from '../support/fixtures';
import { buildScenario, runAndCheckEffects, signWithoutImage } from './scenario';

// Each cell is the expected outcome: `ok`, or an error code without its `participant_` or `agreement_` prefix.
// A row with role `party` runs once for a signer and once for a witness.

const OWNER_TABLE = `
  phase     role   state         edit              correct        remove            resend        revoke
  draft     party  not_sent      ok                ok             ok                not_sent_yet  not_invited
  draft     viewer not_sent      ok                ok             ok                not_sent_yet  not_invited

  pending   party  sent          out_for_signature ok             out_for_signature ok            ok
  pending   party  opened        out_for_signature ok             out_for_signature ok            ok
  pending   party  signed        out_for_signature contact_locked out_for_signature signed        signed
  pending   party  declined      out_for_signature ok             out_for_signature ok            ok
  pending   party  revoked       out_for_signature ok             out_for_signature ok            revoked
  pending   party  wrong_contact out_for_signature ok             out_for_signature wrong_contact ok
  pending   party  cannot_sign   out_for_signature ok             out_for_signature cannot_sign   ok
  pending   party  erased        out_for_signature erased         out_for_signature erased        erased
  pending   viewer sent          out_for_signature ok             out_for_signature ok            ok
  pending   viewer opened        out_for_signature ok             out_for_signature ok            ok
  pending   viewer revoked       out_for_signature ok             out_for_signature ok            revoked
  pending   viewer wrong_contact out_for_signature ok             out_for_signature wrong_contact ok
  pending   viewer cannot_sign   out_for_signature ok             out_for_signature cannot_sign   ok
  pending   viewer erased        out_for_signature erased         out_for_signature erased        erased

  revising  party  not_sent      ok                ok             ok                being_revised not_invited
  revising  party  sent          ok                ok             ok                being_revised ok
  revising  party  opened        ok                ok             ok                being_revised ok
  revising  party  signed        ok                contact_locked ok                being_revised signed
  revising  party  declined      ok                ok             ok                being_revised ok
  revising  party  revoked       ok                ok             ok                being_revised revoked
  revising  party  wrong_contact ok                ok             ok                being_revised ok
  revising  party  erased        erased            erased         ok                being_revised erased
  revising  viewer not_sent      ok                ok             ok                being_revised not_invited
  revising  viewer sent          ok                ok             ok                being_revised ok
  revising  viewer opened        ok                ok             ok                being_revised ok
  revising  viewer revoked       ok                ok             ok                being_revised revoked
  revising  viewer wrong_contact ok                ok             ok                being_revised ok

  completed party  signed        completed         completed      completed         completed     completed
  completed viewer sent          completed         completed      completed         completed     ok
  completed viewer opened        completed         completed      completed         completed     ok
  completed viewer revoked       completed         completed      completed         completed     revoked
  completed viewer wrong_contact completed         completed      completed         completed     ok

  cancelled party  not_sent      cancelled         cancelled      cancelled         cancelled     not_invited
  cancelled party  sent          cancelled         cancelled      cancelled         cancelled     cancelled
  cancelled party  opened        cancelled         cancelled      cancelled         cancelled     cancelled
  cancelled party  signed        cancelled         cancelled      cancelled         cancelled     cancelled
  cancelled party  declined      cancelled         cancelled      cancelled         cancelled     cancelled
  cancelled party  revoked       cancelled         cancelled      cancelled         cancelled     cancelled
  cancelled viewer not_sent      cancelled         cancelled      cancelled         cancelled     not_invited
  cancelled viewer sent          cancelled         cancelled      cancelled         cancelled     ok
  cancelled viewer opened        cancelled         cancelled      cancelled         cancelled     ok
  cancelled viewer revoked       cancelled         cancelled      cancelled         cancelled     revoked
  cancelled viewer wrong_contact cancelled         cancelled      cancelled         cancelled     ok

  expired   party  sent          expired           expired        expired           expired       expired
  expired   party  opened        expired           expired        expired           expired       expired
  expired   party  signed        expired           expired        expired           expired       expired
  expired   party  declined      expired           expired        expired           expired       expired
  expired   party  revoked       expired           expired        expired           expired       expired
  expired   viewer sent          expired           expired        expired           expired       ok
  expired   viewer opened        expired           expired        expired           expired       ok
  expired   viewer revoked       expired           expired        expired           expired       revoked
  expired   viewer wrong_contact expired           expired        expired           expired       ok
`;

const INVITEE_TABLE = `
  phase     role   state         sign           decline       disown
  draft     party  not_sent      not_found      not_found     not_found
  draft     viewer not_sent      not_found      not_found     not_found

  pending   party  sent          ok             ok            ok
  pending   party  opened        ok             ok            ok
  pending   party  signed        already_signed signed        signed
  pending   party  declined      declined       declined      declined
  pending   party  revoked       not_found      not_found     not_found
  pending   party  wrong_contact not_found      not_found     not_found
  pending   party  cannot_sign   not_found      not_found     not_found
  pending   party  erased        unauthorized   unauthorized  unauthorized
  pending   viewer sent          role_forbids   role_forbids  ok
  pending   viewer opened        role_forbids   role_forbids  ok
  pending   viewer revoked       not_found      not_found     not_found
  pending   viewer wrong_contact not_found      not_found     not_found

  revising  party  not_sent      not_found      not_found     not_found
  revising  party  sent          being_revised  being_revised ok
  revising  party  opened        being_revised  being_revised ok
  revising  party  signed        already_signed being_revised signed
  revising  party  declined      being_revised  being_revised declined
  revising  party  revoked       not_found      not_found     not_found
  revising  viewer not_sent      not_found      not_found     not_found
  revising  viewer sent          role_forbids   role_forbids  ok
  revising  viewer opened        role_forbids   role_forbids  ok
  revising  viewer revoked       not_found      not_found     not_found

  completed party  signed        already_signed completed     signed
  completed viewer sent          role_forbids   role_forbids  ok
  completed viewer opened        role_forbids   role_forbids  ok
  completed viewer revoked       not_found      not_found     not_found

  cancelled party  not_sent      not_found      not_found     not_found
  cancelled party  sent          cancelled      cancelled     ok
  cancelled party  opened        cancelled      cancelled     ok
  cancelled party  signed        already_signed cancelled     signed
  cancelled party  declined      cancelled      cancelled     declined
  cancelled party  revoked       not_found      not_found     not_found
  cancelled viewer sent          role_forbids   role_forbids  ok
  cancelled viewer opened        role_forbids   role_forbids  ok
  cancelled viewer revoked       not_found      not_found     not_found

  expired   party  sent          expired        expired       ok
  expired   party  opened        expired        expired       ok
  expired   party  signed        already_signed expired       signed
  expired   party  declined      expired        expired       declined
  expired   party  revoked       not_found      not_found     not_found
  expired   viewer sent          role_forbids   role_forbids  ok
  expired   viewer opened        role_forbids   role_forbids  ok
  expired   viewer revoked       not_found      not_found     not_found
`;

const OWNER_ACTIONS = {
  edit: (api, ids) => api.updateParticipant({ ...ids, name: 'New name' }),
  correct: (api, ids) => api.updateParticipant({ ...ids, contact: 'corrected@example.org' }),
  remove: (api, ids) => api.removeParticipant(ids),
  resend: (api, ids) => api.resend(ids),
  revoke: (api, ids) => api.revoke(ids),
};

const INVITEE_ACTIONS = {
  sign: ({ backend, subject, ids }) => signWithoutImage(backend, subject, ids.agreementId),
  decline: ({ subject, ids }) => subject.api.decline(ids),
  disown: ({ subject, ids }) => subject.api.disown(ids),
};

function expandRoles(table: string) {
  return parseTable(table).flatMap((row) =>
    row.role === 'party'
      ? [
          { ...row, role: 'signer' },
          { ...row, role: 'witness' },
        ]
      : [row],
  );
}

function removePrefix(outcome: string) {
  return outcome.replace(/^(participant|agreement)_/, '');
}

describe.each(expandRoles(OWNER_TABLE))('$phase agreement, $role in state $state', (row) => {
  test.each(Object.entries(OWNER_ACTIONS))('%s by the owner', async (actionName, runAction) => {
    const scenario = await buildScenario(row);
    const outcome = await runAndCheckEffects(scenario, () => runAction(scenario.owner.api, scenario.ids));
    expect(removePrefix(outcome)).toBe(row[actionName]);
  });

  test.each([
    ['otherSigner', row.phase === 'draft' ? 'not_found' : 'owner_only'],
    ['stranger', 'not_found'],
  ])('every owner action by %s gives %s', async (actor, expected) => {
    const scenario = await buildScenario(row);
    for (const runAction of Object.values(OWNER_ACTIONS)) {
      expect(await runAndCheckEffects(scenario, () => runAction(scenario[actor].api, scenario.ids))).toBe(
        expected,
      );
    }
  });
});

describe.each(expandRoles(INVITEE_TABLE))('$phase agreement, $role in state $state', (row) => {
  test.each(Object.entries(INVITEE_ACTIONS))('%s by the participant', async (actionName, runAction) => {
    const scenario = await buildScenario(row);
    expect(removePrefix(await runAndCheckEffects(scenario, () => runAction(scenario)))).toBe(row[actionName]);
  });
});
