import { DAY } from '@handfast/core/time';
import { extractCode } from '@handfast/dev/inbox/mailbox';
import { createSentAgreement } from '@handfast/dev/scenarios/agreements';
import { getLinkToken, signAsGuest, startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { afterEach, describe, expect, test } from 'vitest';
import { createPhonePerson, setUpAgreement, startServerForFile } from '../support/fixtures';

const server = await startServerForFile();
const { mailbox } = server;

/** Returns the subjects of the messages to `person`, without one-time codes. */
function getSubjects(person) {
  return mailbox
    .getMessagesTo(person.contact)
    .filter((message) => !extractCode(message))
    .map(({ subject }) => subject);
}

function findMessages(person, subjectPattern: RegExp) {
  return mailbox.getMessagesTo(person.contact).filter(({ subject }) => subjectPattern.test(subject));
}

async function declineAsGuest(person, note?) {
  const { api, agreementId } = await startGuestCeremony(server, person);
  await api.decline({ agreementId, note });
  await server.waitForJobs();
}

afterEach(() => {
  mailbox.isUnavailable = false;
});

test.each([
  ['signer', 'sign'],
  ['witness', 'witness'],
  ['viewer', 'read'],
] as const)('a %s is invited to %s', async (role, verb) => {
  const invitee = { ...createPerson('Ana'), role };
  await setUpAgreement(server, [invitee, createPerson('Ben')], { title: 'Loan' });
  expect(getSubjects(invitee)).toEqual([`Marta Okafor invites you to ${verb} "Loan"`]);
});

test.each([createPerson('Ana'), createPhonePerson('Ben')])(
  'the invitation to $name links to the privacy notice',
  async (invitee) => {
    await setUpAgreement(server, [invitee]);
    expect(mailbox.getMessagesTo(invitee.contact)[0].text).toContain(`${server.url}/privacy`);
  },
);

test("an invitation is in the owner's language", async () => {
  const [owner, ana] = [await signUp(server, createPerson('Marta')), createPerson('Ana')];
  await owner.api.updateMe({ language: 'fr' });
  await createSentAgreement(server, owner, { participants: [ana] });
  expect(getSubjects(ana)[0]).toContain('Marta vous invite à signer');
});

test('an SMS code ends with the origin-bound autofill line', async () => {
  const priya = createPhonePerson('Priya');
  await setUpAgreement(server, [priya]);
  await startGuestCeremony(server, priya);
  const lastLine = mailbox.getMessagesTo(priya.contact).at(-1)!.text.split('\n').at(-1);
  expect(lastLine).toBe(`@localhost #${mailbox.getLastCode(priya.contact)}`);
});

test.each([createPerson('Ana'), createPhonePerson('Ben')])(
  'the receipt to $name holds the version hash, chain head and seal fingerprint',
  async (signer) => {
    await setUpAgreement(server, [signer, createPerson('Cleo')]);
    const receipt = await signAsGuest(server, signer);
    await server.waitForJobs();
    const [{ text }] = findMessages(signer, /Receipt/);
    for (const value of [receipt.versionSha256, receipt.chainHead.hash, receipt.sealFingerprint])
      expect(text).toContain(value);
  },
);

test('on completion parties and the owner get both files, and a viewer gets the PDF', async () => {
  const [ana, theo] = [createPerson('Ana'), { ...createPerson('Theo'), role: 'viewer' as const }];
  const { owner } = await setUpAgreement(server, [ana, theo]);
  await signAsGuest(server, ana);
  await server.waitForJobs();
  const mediaTypes = [ana, owner, theo].map((person) =>
    findMessages(person, /Everyone has signed/)[0].attachments.map(({ mediaType }) => mediaType),
  );
  expect(mediaTypes).toEqual([
    ['application/pdf', 'application/zip'],
    ['application/pdf', 'application/zip'],
    ['application/pdf'],
  ]);
});

test('a waiting party is notified once, when the earlier step is finished', async () => {
  const [ana, ben, cleo] = ['Ana', 'Ben', 'Cleo'].map(createPerson);
  await setUpAgreement(server, [
    { ...ana, order: 1 },
    { ...ben, order: 1 },
    { ...cleo, order: 2 },
  ]);
  await signAsGuest(server, ana);
  await server.waitForJobs();
  expect(findMessages(cleo, /your turn/)).toHaveLength(0);
  await signAsGuest(server, ben);
  await server.waitForJobs();
  expect(findMessages(cleo, /your turn/)).toHaveLength(1);
});

test('a decline notifies the owner and those who signed', async () => {
  const [ana, ben, cleo] = ['Ana', 'Ben', 'Cleo'].map(createPerson);
  const { owner } = await setUpAgreement(server, [ana, ben, cleo]);
  await signAsGuest(server, ana);
  await declineAsGuest(ben);
  expect([owner, ana, cleo].map((person) => findMessages(person, /Ben declined/).length)).toEqual([1, 1, 0]);
});

test('one reminder goes only to a live party whose turn it is', async () => {
  const people = ['Signed', 'Declined', 'Revoked', 'Due', 'Waiting'].map(createPerson);
  const [signed, declined, revoked, , waiting] = people;
  const { owner, getParticipantKey } = await setUpAgreement(
    server,
    people.map((person) => ({ ...person, order: person === waiting ? 2 : 1 })),
  );
  await signAsGuest(server, signed);
  await declineAsGuest(declined);
  await owner.api.revoke(getParticipantKey(revoked));
  await server.advanceClock(27 * DAY);
  await server.advanceClock(DAY);
  expect(people.map((person) => findMessages(person, /Reminder/).length)).toEqual([0, 0, 0, 1, 0]);
});

test('expiry notifies an owner who is not a participant', async () => {
  const { owner } = await setUpAgreement(server, [createPerson('Ana')]);
  await server.advanceClock(30 * DAY);
  expect(findMessages(owner, /has expired/)).toHaveLength(1);
});

test('expiry notifies every invited participant', async () => {
  const people = ['Ana', 'Ben'].map(createPerson);
  await setUpAgreement(server, people);
  await server.advanceClock(30 * DAY);
  expect(people.map((person) => findMessages(person, /has expired/).length)).toEqual([1, 1]);
});

describe.each([
  ['mail server', createPerson],
  ['SMS gateway', createPhonePerson],
])('while the %s is unavailable', (_name, createInvitee) => {
  async function setUpUndelivered() {
    const [owner, invitee] = [await signUp(server, createPerson('Marta')), createInvitee('Ana')];
    mailbox.isUnavailable = true;
    const { id: agreementId, participants } = await createSentAgreement(server, owner, {
      participants: [invitee],
    });
    return { owner, invitee, ids: { agreementId, participantId: participants[0].id } };
  }

  test('an invitation is retried until it is delivered', async () => {
    const { invitee } = await setUpUndelivered();
    mailbox.isUnavailable = false;
    await server.retryJobs();
    expect((await server.api.readLink({ linkToken: getLinkToken(server, invitee) })).name).toBe('Ana');
  });

  test('a queued invitation is dropped when the contact is corrected', async () => {
    const { owner, invitee, ids } = await setUpUndelivered();
    const corrected = createInvitee('Ana');
    await owner.api.updateParticipant({ ...ids, contact: corrected.contact });
    mailbox.isUnavailable = false;
    await server.retryJobs();
    expect([getSubjects(invitee).length, getSubjects(corrected).length]).toEqual([0, 1]);
  });

  test('the tenth failed attempt labels the participant not_delivered', async () => {
    const { owner, ids } = await setUpUndelivered();
    for (let attempt = 2; attempt <= 10; attempt++) await server.retryJobs();
    expect((await owner.api.getAgreement(ids)).participants).toMatchObject([
      { label: 'not_delivered', deliveryFailure: 'unreachable' },
    ]);
  });
});

describe('markup and line breaks in user input', () => {
  const INPUT = '<b>"Bold" & \'more\'</b>\r\nBcc: other@example.org';
  const ONE_LINE = '<b>"Bold" & \'more\'</b> Bcc: other@example.org';

  test.each([createPerson('Ana'), createPhonePerson('Ben')])(
    'stay text in the subject for $name',
    async (invitee) => {
      await setUpAgreement(server, [invitee], { title: INPUT });
      expect(getSubjects(invitee)[0]).toContain(ONE_LINE);
      expect(mailbox.getMessagesTo('other@example.org')).toEqual([]);
    },
  );

  test('are escaped in the HTML body', async () => {
    const invitee = { ...createPerson('Ana'), name: INPUT };
    const { owner } = await setUpAgreement(server, [invitee], { title: INPUT });
    await declineAsGuest(invitee, INPUT);
    const [{ html }] = findMessages(owner, /declined/);
    expect(html).not.toContain('<b>');
    expect(html).toContain('&lt;b&gt;&quot;Bold&quot; &amp;');
  });
});

test('a delayed message to a removed signer does not contain the title of a later version', async () => {
  const ana = createPerson('Ana');
  const { owner, agreementId, getParticipantKey } = await setUpAgreement(server, [ana, createPerson('Ben')], {
    title: 'Loan',
  });
  mailbox.isUnavailable = true;
  await owner.api.revise({ agreementId });
  await owner.api.removeParticipant(getParticipantKey(ana));
  await owner.api.freeze({ agreementId, number: 2, title: 'Later title', body: 'Text.' });
  await server.waitForJobs();
  mailbox.isUnavailable = false;
  await server.retryJobs();
  expect(getSubjects(ana).at(-1)).toBe('Marta Okafor removed you from "Loan"');
});

test('the owner is asked to forward a final copy that was rejected', async () => {
  const [ana, ben] = ['Ana', 'Ben'].map(createPerson);
  const { owner } = await setUpAgreement(server, [ana, ben]);
  await signAsGuest(server, ana);
  await server.waitForJobs();
  mailbox.rejectedContacts.add(ana.contact);
  await signAsGuest(server, ben);
  await server.waitForJobs();
  expect(findMessages(owner, /not delivered/)[0].text).toContain('pass on your copy');
});
