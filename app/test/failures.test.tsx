import { createFrozenDraft, createSentAgreement } from '@handfast/dev/scenarios/agreements';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { screen } from 'expo-router/testing-library';
import * as nextStep from '@/screens/participants/next-step';
import { advanceTimers, createPhoneWithOwner, expectText, fillField, pressButton } from './phone';

const TITLE = 'Loan of a ladder';
const jonas = createPerson('Jonas Lindqvist');

let backend, owner, services, launchApp;
beforeEach(async () => {
  ({ backend, owner, services, launchApp } = await createPhoneWithOwner());
});

async function writeDraft() {
  await launchApp('/', owner);
  await pressButton('Create');
  await fillField('Title', TITLE);
  await fillField('Text of the agreement', 'The ladder comes back by Friday.');
}

test('a slow request shows a spinner, then Retry after 15 seconds', async () => {
  backend.network.delay = 60_000;
  await launchApp('/', owner);
  await advanceTimers(14_000);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();

  await advanceTimers(1_100);

  expect(screen.queryByLabelText('Loading')).toBeNull();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a 401 returns to Sign-in, and the draft is restored afterwards', async () => {
  await writeDraft();
  await owner.api.signOut();
  await pressButton('Freeze version');
  await expectText(/^Your sign-in has ended/);

  await fillField('E-mail address', owner.contact);
  await pressButton('Send me a code');
  await fillField('Six-digit code', backend.mailbox.getLastCode(owner.contact));

  expect(await screen.findByDisplayValue('The ladder comes back by Friday.')).toBeOnTheScreen();
});

test('a 401 for a deleted account erases its drafts from the device', async () => {
  const getStoredText = () => [...services.storage.items.values()].join();
  await writeDraft();
  await advanceTimers(1_000);
  expect(getStoredText()).toContain(TITLE);
  await owner.api.deleteMe();

  await pressButton('Freeze version');

  await expectText(/^Your account is closed/);
  expect(getStoredText()).not.toContain(TITLE);
});

test('a 409 shows its reason and refetches the agreement', async () => {
  const { id: agreementId } = await createSentAgreement(backend, owner, { participants: [jonas] });
  await launchApp(`/agreements/${agreementId}`, owner);
  await pressButton('Resend to Jonas');
  await owner.api.cancel({ agreementId });

  await pressButton('Resend');

  await expectText('This agreement was cancelled.');
  expect(screen.queryByText('Retry')).toBeNull();
  await expectText('Copy to a new draft');
});

test('a 5xx during a freeze keeps the draft through a restart', async () => {
  await writeDraft();
  backend.failNext('freeze', 'server_error');
  await pressButton('Freeze version');
  await expectText(/^Something went wrong on our side/);

  await launchApp();
  await pressButton(new RegExp(TITLE));

  expect(await screen.findByDisplayValue('The ladder comes back by Friday.')).toBeOnTheScreen();
});

describe('Retry after a lost response', () => {
  test.each(['createAgreement', 'freeze'])(
    'of %s leaves one agreement with one version',
    async (operation) => {
      await writeDraft();
      backend.failNext(operation, 'timeout', 'after');
      await pressButton('Freeze version');
      await pressButton('Retry');
      await expectText('Version 1 · SHA-256');
      expect((await owner.api.listAgreements({})).items).toMatchObject([{ versionNumber: 1 }]);
    },
  );

  test('of a revision’s freeze leaves version 2 current', async () => {
    const { id: agreementId } = await createSentAgreement(backend, owner, { participants: [jonas] });
    await owner.api.revise({ agreementId });
    await launchApp(`/agreements/${agreementId}/edit`, owner);
    await fillField('Text of the agreement', 'The ladder comes back by Monday.');
    await pressButton('Freeze version');
    backend.failNext('freeze', 'timeout', 'after');
    await pressButton('Freeze and send');
    await pressButton('Retry');
    await expectText('0 of 1 signed · Version 2');
  });

  test('of addParticipant leaves one participant', async () => {
    const { id: agreementId } = await createFrozenDraft(owner);
    await launchApp(`/agreements/${agreementId}`, owner);
    await pressButton('Add a signer');
    await fillField('Full name', jonas.name);
    await fillField('E-mail address', jonas.contact);
    backend.failNext('addParticipant', 'timeout', 'after');
    await pressButton('Add signer');
    await pressButton('Retry');
    await expectText('Jonas Lindqvist is added.');
    expect((await owner.api.getAgreement({ agreementId })).participants).toHaveLength(1);
  });

  test('of send delivers one invitation', async () => {
    const { id } = await createFrozenDraft(owner, { participants: [jonas] });
    await launchApp(`/agreements/${id}`, owner);
    await pressButton('Send invitations');
    backend.failNext('send', 'timeout', 'after');
    await pressButton('Send now');
    await pressButton('Retry');
    await expectText('The invitations are on their way.');
    expect(backend.mailbox.getMessagesTo(jonas.contact)).toHaveLength(1);
  });
});

test('an agreement whose access was revoked is not restored from the cache', async () => {
  const invitee = await signUp(backend, jonas);
  const { id: agreementId, participants } = await createSentAgreement(backend, owner, {
    participants: [jonas],
  });
  await launchApp(`/agreements/${agreementId}`, invitee);
  await expectText(TITLE);
  await owner.api.revoke({ agreementId, participantId: participants[0].id });
  await advanceTimers(6_000);
  backend.network.offline = true;
  await launchApp(`/agreements/${agreementId}`);
  await expectText('Connection needed');
});

test('a failed autosave is reported', async () => {
  await writeDraft();
  services.storage.setItem = () => Promise.reject(new Error('No space left on device'));
  await advanceTimers(1_000);
  await expectText(/^The draft could not be saved on this device/);
});

test('a screen that throws while rendering links back to the list', async () => {
  const { title } = await createFrozenDraft(owner);
  const app = await launchApp('/', owner);
  const consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
  const nextStepSpy = jest.spyOn(nextStep, 'getNextStep').mockImplementation(() => {
    throw new Error('Render error');
  });
  await pressButton(new RegExp(title));
  await expectText('This screen stopped working');

  await pressButton('Back to the start');

  expect(app.getPathname()).toBe('/');
  expect(screen.queryByText('This screen stopped working')).toBeNull();
  nextStepSpy.mockRestore();
  consoleErrorSpy.mockRestore();
});
