import { describe, expect, test } from 'vitest';
import { parseTable } from '../support/fixtures';
import { getOutcome } from '../support/outcomes';
import { buildScenario, runAndCheckEffects } from './scenario';

const PHASES = ['draft', 'pending', 'revising', 'completed', 'cancelled', 'expired'];

// Each cell is the expected outcome for the owner.
const OWNER_TABLE = `
  action     draft        pending           revising      completed           cancelled           expired
  addSigner  ok           out_for_signature ok            agreement_completed agreement_cancelled agreement_expired
  addWitness ok           out_for_signature ok            agreement_completed agreement_cancelled agreement_expired
  addViewer  ok           ok                ok            agreement_completed agreement_cancelled agreement_expired
  setOrder   ok           out_for_signature ok            agreement_completed agreement_cancelled agreement_expired
  freeze     ok           out_for_signature ok            agreement_completed agreement_cancelled agreement_expired
  send       ok           out_for_signature being_revised agreement_completed agreement_cancelled agreement_expired
  revise     not_sent_yet ok                being_revised agreement_completed agreement_cancelled agreement_expired
  resume     not_sent_yet out_for_signature ok            agreement_completed agreement_cancelled agreement_expired
  cancel     not_sent_yet ok                ok            agreement_completed agreement_cancelled agreement_expired
`;

const NEW_PERSON = { name: 'Cleo', channel: 'email', contact: 'cleo@example.org' };

const ACTIONS = {
  addSigner: (api, { ids }) => api.addParticipant({ ...ids, ...NEW_PERSON, role: 'signer' }),
  addWitness: (api, { ids }) => api.addParticipant({ ...ids, ...NEW_PERSON, role: 'witness' }),
  addViewer: (api, { ids }) => api.addParticipant({ ...ids, ...NEW_PERSON, role: 'viewer' }),
  async setOrder(api, { ids, owner }) {
    const { participants } = await owner.api.getAgreement(ids);
    return api.setOrder({
      ...ids,
      steps: participants.filter(({ role }) => role !== 'viewer').map(({ id }) => [id]),
    });
  },
  freeze: (api, { ids }) => api.freeze({ ...ids, number: 2, title: 'Loan', body: 'Other text.' }),
  send: (api, { ids }) => api.send(ids),
  revise: (api, { ids }) => api.revise(ids),
  resume: (api, { ids }) => api.resume(ids),
  cancel: (api, { ids }) => api.cancel(ids),
};

function buildPhase(phase: string, role = 'signer') {
  if (phase === 'draft') return buildScenario({ phase, role, state: 'not_sent' });
  return buildScenario({ phase, role, state: role === 'viewer' ? 'opened' : 'signed' });
}

describe.each(PHASES)('%s agreement', (phase) => {
  test.each(parseTable(OWNER_TABLE))('$action by the owner', async (row) => {
    const scenario = await buildPhase(phase);
    const outcome = await runAndCheckEffects(scenario, () =>
      ACTIONS[row.action](scenario.owner.api, scenario),
    );
    expect(outcome).toBe(row[phase]);
  });

  test.each(['signer', 'witness', 'viewer'])('every action by a %s is refused', async (role) => {
    const scenario = await buildPhase(phase, role);
    for (const runAction of Object.values(ACTIONS)) {
      const outcome = await runAndCheckEffects(scenario, () => runAction(scenario.subject.api, scenario));
      expect(outcome).toBe(phase === 'draft' ? 'not_found' : 'owner_only');
    }
  });
});

test.each([
  ['draft', 'ok'],
  ['pending', 'out_for_signature'],
  ['revising', 'being_revised'],
  ['completed', 'agreement_completed'],
  ['cancelled', 'agreement_cancelled'],
  ['expired', 'agreement_expired'],
])('deleting a %s agreement gives %s', async (phase, expected) => {
  const { owner, ids } = await buildPhase(phase);
  expect(await getOutcome(owner.api.deleteAgreement(ids))).toBe(expected);
});
