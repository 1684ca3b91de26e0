import { buildLoanBody } from '@handfast/dev/samples/texts';
import {
  createFrozenDraft,
  createSentAgreement,
  sendNextVersion,
  type AgreementOptions,
} from '@handfast/dev/scenarios/agreements';
import type { Backend } from '@handfast/dev/scenarios/backend';
import { signAsGuest, startAppCeremony, startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp, type SignedInUser } from '@handfast/dev/scenarios/users';
import { registerPasskey } from '../support/authenticator';

const LOAN_TITLE = 'Loan of €3,000';
export const UNSENT_BODY = 'Private first draft with an interest rate of nine percent.';
export const DECLINE_NOTE = '€250 a month is too much';

export async function signUpWithPasskey(backend: Backend, name: string) {
  const user = await signUp(backend, createPerson(name));
  return { ...user, authenticator: await registerPasskey(user) };
}

/** Signs with all four factors. */
export async function signWithPasskey(
  backend: Backend,
  user: Awaited<ReturnType<typeof signUpWithPasskey>>,
  agreementId: string,
) {
  const { api, signRequest } = await startAppCeremony(backend, user, agreementId);
  await api.assertPasskey({ credential: user.authenticator.get(await api.challengePasskey()) });
  const { factors } = await api.reportDeviceAuth();
  return api.sign({ ...signRequest, factors: [...factors, 'drawn'] });
}

export async function exportBytes(
  caller: Pick<SignedInUser, 'api'>,
  agreementId: string,
  kind: 'pdf' | 'evidence',
) {
  return (await caller.api.exportFile({ agreementId, kind })).bytes;
}

/** Sends an agreement from a new owner. Without `options.participants`, it has one new guest signer. */
export async function createPendingAgreement(backend: Backend, options: AgreementOptions = {}) {
  const owner = await signUp(backend, createPerson('Marta Okafor'));
  const { participants = [createPerson('Jonas Lindqvist')] } = options;
  const agreement = await createSentAgreement(backend, owner, { ...options, participants });
  return { owner, participants, agreementId: agreement.id, code: agreement.verificationCode! };
}

export async function createCompletedAgreement(backend: Backend, options?: AgreementOptions) {
  const fixture = await createPendingAgreement(backend, options);
  for (const participant of fixture.participants) {
    if (participant.role !== 'viewer') await signAsGuest(backend, participant);
  }
  await backend.waitForJobs();
  return fixture;
}

/**
 * Completes a loan on its third version. Version 1 is never sent. The owner signs version 2, which the borrower
 * declines. The owner signs with a passkey; the borrower and the witness sign as guests.
 */
export async function createRevisedLoan(backend: Backend) {
  const owner = await signUpWithPasskey(backend, 'Marta Okafor');
  const borrower = createPerson('Jonas Lindqvist');
  const witness = createPerson('Priya Raman');
  const viewer = createPerson('Tom Weller');
  const { id: agreementId } = await createFrozenDraft(owner, {
    title: LOAN_TITLE,
    body: UNSENT_BODY,
    participants: [owner, borrower, { ...witness, role: 'witness' }, { ...viewer, role: 'viewer' }],
  });
  await owner.api.freeze({
    agreementId,
    number: 2,
    title: LOAN_TITLE,
    body: buildLoanBody('€250', 'twelve'),
  });
  await owner.api.send({ agreementId });
  await signWithPasskey(backend, owner, agreementId);
  await (await startGuestCeremony(backend, borrower)).api.decline({ agreementId, note: DECLINE_NOTE });
  await sendNextVersion(backend, owner, agreementId, buildLoanBody('€200', 'fifteen'));
  await signWithPasskey(backend, owner, agreementId);
  await signAsGuest(backend, borrower);
  await signAsGuest(backend, witness);
  await backend.waitForJobs();
  const agreement = await owner.api.getAgreement({ agreementId });
  return { owner, borrower, witness, viewer, agreement, agreementId, code: agreement.verificationCode! };
}
