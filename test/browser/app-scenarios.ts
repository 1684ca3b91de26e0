import { buildLoanBody } from '@handfast/dev/samples/texts';
import { createSentAgreement, type Invitee } from '@handfast/dev/scenarios/agreements';
import type { Backend } from '@handfast/dev/scenarios/backend';
import { signAsUser, startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp, type SignedInUser } from '@handfast/dev/scenarios/users';

/** The test SMS gateway rejects numbers that end in 0000. */
export const REJECTED_PHONE_NUMBER = '+447700900000';

/** Creates a pending loan in three steps: `owner` has signed, Jonas has opened it, and Priya's SMS was rejected. */
export async function createLoanInProgress(backend: Backend, owner: SignedInUser) {
  const jonas = await signUp(backend, createPerson('Jonas Lindqvist'));
  const agreement = await createSentAgreement(backend, owner, {
    title: 'Loan of €3,000',
    body: buildLoanBody('€250', 'twelve'),
    participants: [
      { ...owner, order: 1 },
      { ...jonas, order: 2 },
      { name: 'Priya Raman', contact: REJECTED_PHONE_NUMBER, role: 'witness', order: 3 },
      { ...createPerson('Theo Bernard'), role: 'viewer' },
    ],
  });
  await signAsUser(backend, owner, agreement.id);
  await startGuestCeremony(backend, jonas);
  return { agreement, jonas };
}

/** Creates `count` signers with long names and addresses, five to a signing step. */
export function createLongNamedSigners(count: number): Invitee[] {
  const names = [
    'María de los Ángeles Fernández de Córdoba y Montemayor',
    'Wolfgang-Alexander Schmidt-Hohenzollern',
    'محمد علي عبد الرحمن الهاشمي',
    '山田太郎',
    'Venkatanarasimharajuvaripeta Subrahmanyam',
  ];
  return Array.from({ length: count }, (_, index) => {
    const { name, contact } = createPerson(names[index % names.length]);
    return { name, contact: `residents.association.${contact}`, order: Math.floor(index / 5) };
  });
}
