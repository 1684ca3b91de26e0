import { DAY } from '@handfast/core/time';
import { createFrozenDraft, createSentAgreement } from '@handfast/dev/scenarios/agreements';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { DeviceEventEmitter, Dimensions, FlatList, Modal, Platform, ScrollView } from 'react-native';
import {
  advanceTimers,
  createPhoneWithOwner,
  expectText,
  fillField,
  pressButton,
  pressControl,
} from './phone';

const SHEET_ANIMATION_MS = 400;
const jonas = createPerson('Jonas Lindqvist');
const priya = createPerson('Priya Raman');

let backend, owner, launchApp;
beforeEach(async () => {
  ({ backend, owner, launchApp } = await createPhoneWithOwner());
});

async function selectPickerValue(label, value) {
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${label}, `));
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel.startsWith(label));
  fireEvent(picker, 'valueChange', value);
}

async function getParticipants(agreementId) {
  return (await owner.api.getAgreement({ agreementId })).participants;
}

describe('Agreements list', () => {
  test('opens Review for an invitation that is the user’s turn', async () => {
    const sender = await signUp(backend, jonas);
    const { id } = await createSentAgreement(backend, sender, { participants: [owner] });
    const app = await launchApp('/', owner);
    await pressButton(/Your turn/);
    expect(app.getPathname()).toBe(`/agreements/${id}/review`);
  });

  test('warns of a deadline within three days', async () => {
    const expiresAt = new Date(Date.now() + 2.5 * DAY).toISOString();
    await createSentAgreement(backend, owner, { participants: [jonas], expiresAt });
    await launchApp('/', owner);
    await expectText('0 of 1 signed · expires in 3 days');
  });

  test('refetches its cached pages after a restart', async () => {
    await launchApp('/', owner);
    await advanceTimers(1_000);
    const { title } = await createSentAgreement(backend, owner, { participants: [jonas] });
    await launchApp();
    await expectText(title);
  });

  test('does not claim "No agreements yet" if a list failed to load', async () => {
    await createFrozenDraft(owner);
    backend.failNext('listAgreements', 'server_error');
    await launchApp('/', owner);
    await expectText(/^Something went wrong on our side/);
  });

  test('refetches on pull to refresh', async () => {
    await launchApp('/', owner);
    await expectText('No agreements yet');
    const { title } = await createSentAgreement(backend, owner, { participants: [jonas] });
    fireEvent(screen.UNSAFE_getByType(FlatList), 'refresh');
    await expectText(title);
  });

  test('loads the next page at the end of the list', async () => {
    const agreementCount = 51;
    for (let index = 0; index < agreementCount; index++) await createFrozenDraft(owner);
    await launchApp('/', owner);
    await pressControl('tab', 'Drafts');
    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(50);
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    await advanceTimers(100);
    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(agreementCount);
  });
});

describe('Editor', () => {
  beforeEach(async () => {
    await launchApp('/', owner);
    await pressButton('Create');
    await fillField('Title', 'Loan of a ladder');
    await fillField('Text of the agreement', 'The ladder comes back by Friday.');
  });

  test('freezes version 1 and opens Participants', async () => {
    await pressButton('Freeze version');
    await expectText('Version 1 · SHA-256');
  });

  test('replaces its footer with Done while the keyboard is shown', () => {
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 300 } }));
    expect(screen.getByRole('button', { name: 'Done typing' })).toBeOnTheScreen();
    expect(screen.queryByText('Freeze version')).toBeNull();
    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
    expect(screen.getByText('Freeze version')).toBeOnTheScreen();
  });
});

describe('Participants', () => {
  let agreementId;
  beforeEach(async () => {
    const participants = [
      { ...owner, order: 1 },
      { ...jonas, order: 2 },
    ];
    agreementId = (await createFrozenDraft(owner, { participants })).id;
    await launchApp(`/agreements/${agreementId}`, owner);
  });

  test('adds a witness by national phone number, last in the order', async () => {
    await pressButton('Add a participant');
    await fillField('Full name', priya.name);
    await selectPickerValue('Role', 'witness');
    await selectPickerValue('Invite by', 'phone');
    await fillField('Mobile number', '07700 900123');
    await pressButton('Add witness');
    expect((await getParticipants(agreementId)).at(-1)).toMatchObject({
      role: 'witness',
      contact: '+447700900123',
      order: 3,
    });
  });

  test.each(['Full name', 'E-mail address'])('splits "Name <address>" pasted into %s', async (label) => {
    await pressButton('Add a participant');
    await fillField(label, '"Priya Raman" <Priya@Example.org>\u200b');
    await pressButton('Add signer');
    expect((await getParticipants(agreementId)).at(-1)).toMatchObject({
      name: 'Priya Raman',
      contact: 'priya@example.org',
    });
  });

  test('changing a signer to a viewer removes them from the order', async () => {
    await pressButton(/Jonas Lindqvist/);
    await pressButton('Edit');
    await selectPickerValue('Role', 'viewer');
    await pressButton('Save');
    expect((await getParticipants(agreementId)).at(-1)).toMatchObject({ role: 'viewer', order: null });
  });

  test('the system back action asks before discarding input', async () => {
    await pressButton('Add a participant');
    await fillField('Full name', priya.name);
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await expectText('Discard your changes?');
  });

  test('a screen reader gets a picker’s label and value from a visible element', async () => {
    await pressButton('Add a participant');
    await advanceTimers(SHEET_ANIMATION_MS);
    expect(screen.getByLabelText('Role, Signer')).toBeVisible();
  });

  test('the backdrop, which screen readers skip, closes the sheet', async () => {
    await pressButton('Send invitations');
    await advanceTimers(SHEET_ANIMATION_MS);
    expect(screen.queryByTestId('backdrop')).toBeNull();
    fireEvent.press(screen.getByTestId('backdrop', { includeHiddenElements: true }));
    await advanceTimers(SHEET_ANIMATION_MS);
    expect(screen.queryByText('Send now')).toBeNull();
  });

  test('a second tap on a closing sheet does not repeat its action', async () => {
    await pressButton('Send invitations');
    await pressButton('Send now');
    await pressButton(/Jonas Lindqvist/);
    await pressButton('Resend the invitation');
    await pressButton('Resend');
    await pressButton('Resend');
    expect(backend.mailbox.getMessagesTo(jonas.contact)).toHaveLength(2);
  });

  test('in a short window a sheet’s buttons scroll with its content', async () => {
    const originalWindow = Dimensions.get('window');
    await pressButton('Add a participant');
    act(() => Dimensions.set({ window: { ...originalWindow, height: 390, fontScale: 1 } }));
    const [content] = screen.UNSAFE_getByType(Modal).findAllByType(ScrollView);
    const submitButton = within(content).queryByText('Add signer');
    act(() => Dimensions.set({ window: originalWindow }));
    expect(submitButton).not.toBeNull();
  });

  test('sends with the selected deadline', async () => {
    await pressButton('Send invitations');
    await selectPickerValue('Deadline', '7');
    await pressButton('Send now');
    const { expiresAt } = await owner.api.getAgreement({ agreementId });
    expect((Date.parse(expiresAt) - Date.now()) / DAY).toBeCloseTo(7);
  });
});

test('a revision offers to remove a signer who deleted their account', async () => {
  const signer = await signUp(backend, jonas);
  const { id: agreementId } = await createSentAgreement(backend, owner, { participants: [owner, signer] });
  await signer.api.deleteMe();
  await owner.api.revise({ agreementId });
  await launchApp(`/agreements/${agreementId}`, owner);
  await pressButton('Remove this person');
  await pressButton('Remove');
  await expectText('Freeze version 2');
});

describe('Account', () => {
  test('deletion closes the account and returns to Sign-in', async () => {
    await launchApp('/account', owner);
    await pressButton('Request data deletion');
    await pressButton('Delete my data');
    await expectText('Your account is closed and your data deleted.');
  });

  test('sign-out can clear the device while offline', async () => {
    await launchApp('/account', owner);
    backend.network.offline = true;
    await pressButton('Sign out');
    await pressButton('Sign out');
    await pressButton('Clear this device anyway');
    await expectText(/^You are signed out/);
  });
});
