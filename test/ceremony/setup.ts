import { createHash } from 'node:crypto';
import { deflateSync } from 'node:zlib';
import { createCeremony } from '@handfast/core/ceremony/flow';
import { stageOf } from '@handfast/core/ceremony/state';
import { extractCode } from '@handfast/dev/inbox/mailbox';
import { createMemoryApi } from '@handfast/dev/memory-api/index';
import { createSentAgreement, findParticipant } from '@handfast/dev/scenarios/agreements';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { vi } from 'vitest';
import { registerPasskey } from '../support/authenticator';

export const buildStroke = (pointCount = 20) =>
  Array.from({ length: pointCount }, (_, index) => [50 + index * 10, 100 + (index % 2) * 40] as const);

export const getStage = (flow) => stageOf(flow.getState());

/** Creates an app ceremony on the in-memory API for a user with a passkey, and advances it to `targetStage`. */
export async function setUpCeremony(targetStage: string, serviceOverrides = {}) {
  const backend = createMemoryApi();
  const owner = await signUp(backend, createPerson('Marta Okafor'));
  const user = await signUp(backend, createPerson('Jonas Lindqvist'));
  const authenticator = await registerPasskey(user);
  const agreement = await createSentAgreement(backend, owner, { participants: [user, owner] });
  const agreementId = agreement.id;
  const version = agreement.currentVersion!;
  const storedSlots = new Map();
  const services = {
    api: user.api,
    entry: { agreementId },
    storage: {
      read: async (slot) => storedSlots.get(slot) ?? null,
      write: async (slot, value) => void storedSlots.set(slot, value),
    },
    language: () => 'en' as const,
    now: vi.fn(Date.now),
    sha256: async (text) => createHash('sha256').update(text).digest('hex'),
    deflate: deflateSync,
    getPasskey: vi.fn(async (options) => authenticator.get(options)),
    unlock: vi.fn().mockResolvedValue('passed'),
    ...serviceOverrides,
  };

  /** Creates a flow on the same storage, as a page reload or an app restart does. */
  async function reloadFlow() {
    const newFlow = createCeremony(services);
    await newFlow.resume();
    return newFlow;
  }

  const flow = await reloadFlow();
  const getLastCode = () => backend.mailbox.getLastCode(user.contact);
  const stageActions = {
    start: () => flow.beginSigning(version),
    otp: () => flow.enterCode(getLastCode()),
    passkey: flow.presentPasskey,
    device_auth: flow.unlock,
    drawn() {
      if (flow.getState().drawing.length === 0) flow.addStroke(buildStroke());
      return flow.finishDrawing();
    },
    confirm: flow.sign,
  };
  const submitStage = (): Promise<boolean> => stageActions[getStage(flow)]();

  async function advanceTo(stage: string) {
    while (getStage(flow) !== stage) {
      if (!(await submitStage())) throw flow.getState().problem;
    }
  }

  await advanceTo(targetStage);
  return {
    backend,
    owner,
    user,
    agreementId,
    participantId: findParticipant(agreement, user).id,
    version,
    services,
    storedSlots,
    flow,
    reloadFlow,
    submitStage,
    advanceTo,
    getLastCode,
    countCodes: () => backend.mailbox.getMessagesTo(user.contact).filter(extractCode).length,
    listEvents: async () => (await owner.api.getHistory({ agreementId })).items,
    listSignatures: async () => (await owner.api.listSignatures({ agreementId })).items,
  };
}
