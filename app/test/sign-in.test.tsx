import { createPerson, signIn, signUp } from '@handfast/dev/scenarios/users';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { createFrozenDraft } from '@handfast/dev/scenarios/agreements';
import { createPhone, fill, press, see } from './phone';

const CODE = 'Six-digit code';

async function askForCode(email) {
  await fill('E-mail address', email);
  await press('Send me a code');
}

/** Picks a day as the native picker does: the same time of day, in the zone that it was given or else the phone's. */
async function answerEligibility(birthDate, phoneOffset = '+00:00') {
  await fill('Full legal name', 'Marta Okafor');
  await press('Date of birth');
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  const picked = new Date(`${birthDate}T13:30:00${picker.timeZoneName === 'UTC' ? 'Z' : phoneOffset}`);
  act(() => picker.onValueChange({}, new Date(Math.max(picked, picker.minimumDate ?? 0))));
  for (const statement of [/18 or over/, /natural person/, /own behalf/]) await press(statement, 'checkbox');
  await press('Continue');
}

test('a first sign-in outlasts a restart, takes a pasted code and leads to Eligibility', async () => {
  const { backend, launch } = createPhone();
  await launch();
  await askForCode(' Marta@Example.org ');
  await launch();
  await see('We sent six digits to marta@example.org');
  await fill(CODE, backend.mailbox.getLastCode('marta@example.org').replace(/^.../, '$& '));
  await see('About you');
  expect(backend.mailbox.messages).toHaveLength(1);
});

test('five wrong codes need a new one, which returns to the agreement that was asked for', async () => {
  const { backend, launch } = createPhone();
  const marta = await signUp(backend, createPerson('Marta Okafor'));
  const { id, title } = await createFrozenDraft(marta);
  await launch(`/agreements/${id}`);
  await askForCode(marta.contact);
  const code = backend.mailbox.getLastCode(marta.contact);
  for (let miss = 0; miss < 5; miss++) await fill(CODE, code === '012345' ? '012346' : '012345');
  await fill(CODE, code);
  await see(/too many wrong tries/);
  await press('Send a new code');
  await fill(CODE, backend.mailbox.getLastCode(marta.contact));
  expect(await see(title)).toBeOnTheScreen();
});

test('someone of 17 is blocked', async () => {
  const { backend, launch } = createPhone();
  const minor = await signIn(backend, createPerson('Kit'));
  await launch('/', minor);
  await answerEligibility(`${new Date().getFullYear() - 17}-06-15`);
  await see('You must be 18 or over to use Handfast.');
  expect((await minor.api.getMe()).eligibilityConfirmedAt).toBeNull();
});

test.each(['+14:00', '-11:00'])(
  'a birth date before 1970, picked at UTC%s, is stored as that day',
  async (offset) => {
    const { backend, launch } = createPhone();
    const marta = await signIn(backend, createPerson('Marta'));
    await launch('/', marta);
    await answerEligibility('1955-03-02', offset);
    await see('No agreements yet');
    expect((await marta.api.getMe()).birthDate).toBe('1955-03-02');
  },
);

test('a sign-in that the keychain kept does not outlive the app', async () => {
  const { backend, services, launch } = createPhone();
  await launch('/', await signUp(backend, createPerson('Marta Okafor')));
  services.storage.items.clear();
  expect((await launch()).getPathname()).toBe('/sign-in');
});
