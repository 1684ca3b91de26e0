import { MINUTE } from '@handfast/core/time';
import { createPerson, signIn } from '@handfast/dev/scenarios/users';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createPhone, createPhoneWithOwner, expectText, fillField, pressButton, pressControl } from './phone';

const CODE_LABEL = 'Six-digit code';
const EMAIL = 'marta@example.org';

async function requestCode(email) {
  await fillField('E-mail address', email);
  await pressButton('Send me a code');
}

/** Emits what the native picker does: an instant in `timeZoneName`, or else in the device's zone, clamped to `minimumDate`. */
async function pickBirthDate(birthDate, deviceUtcOffset) {
  await pressButton('Date of birth');
  const pickerProps =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  const instant = new Date(
    `${birthDate}T13:30:00${pickerProps.timeZoneName === 'UTC' ? 'Z' : deviceUtcOffset}`,
  );
  act(() => pickerProps.onValueChange({}, new Date(Math.max(instant, pickerProps.minimumDate ?? 0))));
}

async function submitEligibility(birthDate, deviceUtcOffset = '+00:00') {
  await fillField('Full legal name', 'Marta Okafor');
  await pickBirthDate(birthDate, deviceUtcOffset);
  for (const name of [/18 or over/, /natural person/, /own behalf/]) await pressControl('checkbox', name);
  await pressButton('Continue');
}

test.each([
  ['autofilled in one event', (code) => code],
  ['pasted with a space', (code) => `${code.slice(0, 3)} ${code.slice(3)}`],
])('a code %s signs in', async (_description, formatCode) => {
  const { backend, launchApp } = createPhone();
  await launchApp();
  await requestCode(' Marta@Example.org ');
  await fillField(CODE_LABEL, formatCode(backend.mailbox.getLastCode(EMAIL)));
  await expectText('About you');
});

test('a restart returns to code entry without sending another code', async () => {
  const { backend, launchApp } = createPhone();
  await launchApp();
  await requestCode(EMAIL);
  await launchApp();
  await expectText(`We sent six digits to ${EMAIL}`);
  expect(backend.mailbox.messages).toHaveLength(1);
});

test('going back from code entry keeps the e-mail address for correction', async () => {
  await createPhone().launchApp();
  await requestCode(EMAIL);
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else await pressButton('Back');
  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
});

test('a new code is not shown as expired on a device whose clock is an hour ahead', async () => {
  const { backend, launchApp } = createPhone();
  await backend.advanceClock(-60 * MINUTE);
  await launchApp();
  await requestCode(EMAIL);
  await expectText(/^Valid for (9:59|10:00)$/);
});

test('the correct code is refused after five wrong codes', async () => {
  const { backend, launchApp } = createPhone();
  await launchApp();
  await requestCode(EMAIL);
  const code = backend.mailbox.getLastCode(EMAIL);
  const wrongCode = code === '012345' ? '012346' : '012345';
  for (let attempt = 0; attempt < 5; attempt++) await fillField(CODE_LABEL, wrongCode);
  await fillField(CODE_LABEL, code);
  await expectText(/too many wrong tries/);
});

test('Eligibility refuses a user under 18', async () => {
  const { backend, launchApp } = createPhone();
  const minor = await signIn(backend, createPerson('Kit'));
  await launchApp('/', minor);
  await submitEligibility(`${new Date().getFullYear() - 17}-06-15`);
  await expectText('You must be 18 or over to use Handfast.');
  expect((await minor.api.getMe()).eligibilityConfirmedAt).toBeNull();
});

test.each(['+14:00', '-11:00'])(
  'a birth date before 1970 picked at UTC%s is stored unchanged',
  async (utcOffset) => {
    const { backend, launchApp } = createPhone();
    const user = await signIn(backend, createPerson('Marta'));
    await launchApp('/', user);
    await submitEligibility('1955-03-02', utcOffset);
    await expectText('No agreements yet');
    expect((await user.api.getMe()).birthDate).toBe('1955-03-02');
  },
);

test('a session left in the keychain is ignored after a reinstall', async () => {
  const { owner, services, launchApp } = await createPhoneWithOwner();
  await launchApp('/', owner);
  services.storage.items.clear();
  expect((await launchApp()).getPathname()).toBe('/sign-in');
});
