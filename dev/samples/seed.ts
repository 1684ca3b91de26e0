import { DAY, MINUTE } from '@handfast/core/time';
import { createFrozenDraft, sendNextVersion, createSentAgreement } from '../scenarios/agreements';
import { signUp, type Person } from '../scenarios/users';
import { startGuestCeremony, signAsGuest, signAsUser } from '../scenarios/signing';
import type { Backend } from '../scenarios/backend';
import { CAR_SALE, DOG_SITTING, buildShortBody, FLAT_SHARE, buildLoanBody } from './texts';

export const MARTA: Person = { name: 'Marta Okafor', contact: 'marta@example.org' };
export const JONAS: Person = { name: 'Jonas Lindqvist', contact: 'jonas@example.org' };
const PRIYA: Person = { name: 'Priya Raman', contact: '+447700900123' };
const THEO: Person = { name: 'Théo Bernard', contact: 'theo@example.org' };
const SAM: Person = { name: 'Sam Whitlock', contact: 'sam@example.org' };

/** Seeding starts this long before now, so that timestamps are spread out and rate limits have reset. */
export const SAMPLE_PERIOD_MS = 6 * DAY;

/** Creates one agreement in each state through the public API. */
export async function seedSamples(backend: Backend): Promise<void> {
  let elapsedMs = 0;
  const advanceClock = (milliseconds: number): Promise<void> => {
    elapsedMs += milliseconds;
    return backend.advanceClock(milliseconds);
  };
  const [marta, jonas] = [await signUp(backend, MARTA), await signUp(backend, JONAS)];

  const expiresAt = new Date(Date.now() - SAMPLE_PERIOD_MS + 2 * DAY).toISOString();
  await createSentAgreement(backend, marta, {
    title: 'Parking space for the winter',
    body: buildShortBody('Sam may park in space 12.'),
    participants: [MARTA, SAM],
    expiresAt,
  });
  const lessons = await createSentAgreement(backend, marta, {
    title: 'Piano lessons',
    body: buildShortBody('Théo gives Marta one lesson a week.'),
    participants: [MARTA, THEO],
  });
  await marta.api.cancel({ agreementId: lessons.id });

  const { id: agreementId } = await createSentAgreement(backend, marta, {
    title: 'Loan of €3,000',
    body: buildLoanBody('€250', 'twelve'),
    participants: [
      { ...MARTA, order: 1 },
      { ...JONAS, order: 2 },
      { ...PRIYA, role: 'witness', order: 3 },
      { ...THEO, role: 'viewer' },
    ],
  });
  await signAsUser(backend, marta, agreementId);
  await advanceClock(200 * MINUTE);
  await jonas.api.decline({ agreementId, note: '€250 a month is too much' });
  await advanceClock(DAY);
  await sendNextVersion(backend, marta, agreementId, buildLoanBody('€200', 'fifteen'));
  await signAsUser(backend, marta, agreementId);
  await advanceClock(139 * MINUTE);
  await signAsUser(backend, jonas, agreementId);
  await advanceClock(95 * MINUTE);
  await signAsGuest(backend, PRIYA);

  await advanceClock(2 * DAY);
  await createSentAgreement(backend, marta, {
    title: 'Dog sitting in March',
    body: DOG_SITTING,
    participants: [
      { ...PRIYA, order: 1 },
      { ...MARTA, order: 2 },
    ],
  });
  const sale = await createSentAgreement(backend, marta, {
    title: 'Sale of a 2016 hatchback',
    body: CAR_SALE,
    jurisdiction: 'Governed by the law of Ireland',
    participants: [MARTA, SAM],
  });
  await signAsUser(backend, marta, sale.id);
  await advanceClock(DAY);
  await (
    await startGuestCeremony(backend, SAM)
  ).api.decline({ agreementId: sale.id, note: 'We said €5,000 with the dent.' });

  await createFrozenDraft(marta, {
    title: 'Sharing the allotment',
    body: buildShortBody('Jonas tends the north half of plot 7.'),
    participants: [MARTA],
  });
  const flat = await createSentAgreement(backend, jonas, {
    title: 'Flat share, 14 Mill Road',
    body: FLAT_SHARE,
    participants: [JONAS, MARTA, THEO],
  });
  await signAsUser(backend, jonas, flat.id);
  await advanceClock(SAMPLE_PERIOD_MS - elapsedMs - 20 * MINUTE);
  await signAsGuest(backend, THEO);
  await advanceClock(20 * MINUTE);
}
