import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createHttpClient } from '@handfast/core/api/http-client';
import { isRefusal } from '@handfast/core/errors';
import { extractLink } from '@handfast/dev/inbox/mailbox';
import { startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { createPhonePerson } from '../support/fixtures';
import { fetchWithRandomAddress } from '../support/server';

const CLIENT_COUNT = 8;
const TRANSIENT_ERRORS = ['offline', 'timeout', 'server_error', 'unavailable', 'code_not_delivered'] as const;
const INVITATION_TIMEOUT_MS = 4_000;

/** Repeats `sendRequest` after transient errors, as a user who presses Retry does. */
async function retryTransient<T>(sendRequest: () => Promise<T>): Promise<T> {
  for (;;) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!isRefusal(error, ...TRANSIENT_ERRORS)) throw error;
      await sleep(100);
    }
  }
}

async function waitForInvitation({ mailbox }, { contact }) {
  const deadline = Date.now() + INVITATION_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (mailbox.getMessagesTo(contact).some(extractLink)) return true;
    await sleep(20);
  }
  return false;
}

/** Returns null if the invitation is delayed, or if failed attempts used up the contact's three codes. */
async function tryStartCeremony(backend, person) {
  if (!(await waitForInvitation(backend, person))) return null;
  return retryTransient(() => startGuestCeremony(backend, person)).catch((error) => {
    if (isRefusal(error, 'too_many_codes')) return null;
    throw error;
  });
}

async function startCeremonyWithRetries(backend, owner, { agreementId, participantId, person }) {
  const ceremony = await tryStartCeremony(backend, person);
  if (!ceremony) {
    // A new contact avoids waiting for the queue's lock timeout or the code rate limit.
    const corrected = createPerson(person.name);
    await retryTransient(() =>
      owner.api.updateParticipant({
        agreementId,
        participantId,
        channel: 'email',
        contact: corrected.contact,
      }),
    );
    return startCeremonyWithRetries(backend, owner, { agreementId, participantId, person: corrected });
  }
  return ceremony;
}

function submitSignature({ api, signRequest }) {
  return retryTransient(() => api.sign(signRequest)).catch((error) => {
    if (isRefusal(error, 'already_signed')) return error.details.receipt;
    throw error;
  });
}

async function completeAgreement(backend) {
  const owner = await retryTransient(() => signUp(backend, createPerson('Marta')));
  const agreementId = randomUUID();
  const signers = [
    { agreementId, participantId: randomUUID(), channel: 'email' as const, person: createPerson('Ana') },
    { agreementId, participantId: randomUUID(), channel: 'phone' as const, person: createPhonePerson('Ben') },
  ];
  await retryTransient(() => owner.api.createAgreement({ id: agreementId, title: 'Loan' }));
  await retryTransient(() => owner.api.freeze({ agreementId, number: 1, title: 'Loan', body: 'Ten euros.' }));
  for (const { participantId, channel, person } of signers) {
    await retryTransient(() =>
      owner.api.addParticipant({ agreementId, id: participantId, role: 'signer', channel, ...person }),
    );
  }
  await retryTransient(async () => {
    if ((await owner.api.getAgreement({ agreementId })).status === 'draft')
      await owner.api.send({ agreementId });
  });
  const ceremonies = await Promise.all(
    signers.map((signer) => startCeremonyWithRetries(backend, owner, signer)),
  );
  return { owner, agreementId, receipts: await Promise.all(ceremonies.map(submitSignature)) };
}

/** Completes two-signer agreements until `isFinished(signatureCount)`. Each request goes to a random running server. */
export async function runSigningLoad(servers, isFinished: (signatureCount: number) => boolean) {
  const api = createHttpClient('', (path, init) => {
    const runningServers = servers.filter((server) => server.isRunning());
    return fetchWithRandomAddress(runningServers[randomInt(runningServers.length)].url + path, init);
  });
  // The queue is never idle under load, so clients wait for their own messages instead.
  const backend = { ...servers[0], api, waitForJobs: async () => undefined };
  const agreements = [];
  async function runClient() {
    while (!isFinished(agreements.length * 2)) agreements.push(await completeAgreement(backend));
  }
  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
  return agreements;
}
