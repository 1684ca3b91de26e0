import { randomInt } from 'node:crypto';
import { createMemoryApi } from '@handfast/dev/memory-api/index';
import {
  createSentAgreement,
  findParticipant,
  type AgreementOptions,
  type Invitee,
} from '@handfast/dev/scenarios/agreements';
import type { Backend } from '@handfast/dev/scenarios/backend';
import { createPerson, signUp, type Person } from '@handfast/dev/scenarios/users';
import type { StackOptions } from '@handfast/dev/stack/start';
import { afterAll } from 'vitest';
import { startTestServer } from './server';

/** Starts a server and stops it after the last test of the calling file. */
export async function startServerForFile(options?: Partial<StackOptions>) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}

/** Returns both `ApiClient` implementations as rows for `describe.each`. */
export async function startContractBackends(): Promise<[string, Backend][]> {
  return [
    ['HTTP client', await startServerForFile()],
    ['in-memory client', createMemoryApi()],
  ];
}

/** Creates a person with a unique phone number. The last digit is 1, because the inbox rejects 0000. */
export function createPhonePerson(name: string): Person {
  return { name, contact: `+4474${randomInt(1_000_000, 10_000_000)}1` };
}

/** Creates a new owner and a pending agreement, with accessors that read as the owner. */
export async function setUpAgreement(backend: Backend, participants: Invitee[], options?: AgreementOptions) {
  const owner = await signUp(backend, createPerson('Marta Okafor'));
  const agreement = await createSentAgreement(backend, owner, { ...options, participants });
  const agreementId = agreement.id;
  const getAgreement = () => owner.api.getAgreement({ agreementId });
  return {
    owner,
    agreementId,
    getAgreement,
    getParticipantKey: (person: Person) => ({
      agreementId,
      participantId: findParticipant(agreement, person).id,
    }),
    getParticipant: async (person: Person) => findParticipant(await getAgreement(), person),
    getEventTypes: async () => (await owner.api.getHistory({ agreementId })).items.map(({ type }) => type),
    getVerification: () => backend.api.verify({ code: agreement.verificationCode! }),
  };
}

/** Parses a whitespace-separated table into one object per row, keyed by the header row. */
export function parseTable(table: string): Record<string, string>[] {
  const [header, ...rows] = table
    .trim()
    .split(/\s*\n\s*/)
    .map((line) => line.split(/\s+/));
  return rows.map((cells) => {
    if (cells.length !== header.length) {
      throw new Error(`Row "${cells.join(' ')}" has ${cells.length} cells, expected ${header.length}.`);
    }
    return Object.fromEntries(header.map((column, index) => [column, cells[index]]));
  });
}
