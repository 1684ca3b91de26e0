import { buildLoanBody } from '@handfast/dev/samples/texts';
import {
  createSentAgreement,
  findParticipant,
  type AgreementOptions,
} from '@handfast/dev/scenarios/agreements';
import type { Backend } from '@handfast/dev/scenarios/backend';
import { createPerson, signUp, type Person } from '@handfast/dev/scenarios/users';
import type { Page } from '@playwright/test';
import { randomInt } from 'node:crypto';
import type { BrowserTestServer } from './fixtures';

/** Drives a page through several states and calls `inspect` in each, for axe or for screenshots. */
export type Walkthrough = (
  page: Page,
  backend: BrowserTestServer,
  inspect: (stateName: string) => Promise<void>,
) => Promise<void>;

export const RIGHT_TO_LEFT_BODY = `# الإيجار
يدفع محمد علي 500 يورو في اليوم الأول من كل شهر (بالتحويل البنكي).

# פיקדון
הפיקדון יוחזר תוך 14 ימים.

# Language
The Arabic text prevails.`;

export const LONG_BODY = Array.from(
  { length: 120 },
  (_, index) =>
    `# Clause ${index + 1}\n${'The borrower keeps the ladder dry and stores it indoors. '.repeat(7)}`,
).join('\n\n');

export function createPhonePerson(name: string): Person {
  return { name, contact: `+447400${randomInt(100, 999)}${randomInt(111, 999)}` };
}

/** Sends a loan from a new owner to a new guest signer, followed by `options.participants`. */
export async function createLoan(backend: Backend, options: AgreementOptions & { guest?: Person } = {}) {
  const { guest = createPerson('Jonas Lindqvist'), participants = [] } = options;
  const owner = await signUp(backend, createPerson('Marta Okafor'));
  const order = participants.some((participant) => participant.order) ? 1 : undefined;
  const agreement = await createSentAgreement(backend, owner, {
    title: 'Loan of €3,000',
    body: buildLoanBody('€250', 'twelve'),
    ...options,
    participants: [{ ...guest, order }, ...participants],
  });
  const agreementId = agreement.id;
  return {
    owner,
    guest,
    agreementId,
    guestIds: { agreementId, participantId: findParticipant(agreement, guest).id },
    getGuestParticipant: async () => findParticipant(await owner.api.getAgreement({ agreementId }), guest),
    listSignatures: async () => (await owner.api.listSignatures({ agreementId })).items,
    listEventTypes: async () => (await owner.api.getHistory({ agreementId })).items.map(({ type }) => type),
  };
}

export type Loan = Awaited<ReturnType<typeof createLoan>>;

/** Restores the clock after `callback`, because all tests of a worker share one backend. */
export async function runWithClockOffset(backend: Backend, offsetMs: number, callback: () => Promise<void>) {
  await backend.advanceClock(offsetMs);
  try {
    await callback();
  } finally {
    await backend.advanceClock(-offsetMs);
  }
}

export function replaceInResponses(page: Page, url: string, searchText: string, replacement: string) {
  return page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: JSON.parse((await response.text()).replace(searchText, replacement)) });
  });
}
