import { randomUUID } from 'node:crypto';
import { MINUTE } from '@handfast/core/time';
import { buildAdultEligibility, createPerson, signIn, signUp } from '@handfast/dev/scenarios/users';
import { describe, expect, test } from 'vitest';
import { startContractBackends } from '../../support/fixtures';
import { getOutcome, getWrongCode } from '../../support/outcomes';

describe.each(await startContractBackends())('%s', (_name, backend) => {
  const { api, mailbox } = backend;

  async function requestCode(email = createPerson('Sam').contact) {
    await api.requestSignInCode({ email });
    return { email, code: mailbox.getLastCode(email) };
  }

  test('the first sign-in creates an account without eligibility', async () => {
    const credentials = await requestCode();
    const { user } = await api.signIn(credentials);
    expect(user).toMatchObject({ email: credentials.email, eligibilityConfirmedAt: null });
  });

  test('sign-in normalizes case and whitespace in the address and the code', async () => {
    const { email, code } = await requestCode();
    const { user } = await api.signIn({
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });
    expect(user.email).toBe(email);
  });

  test('a wrong code reports the remaining attempts', async () => {
    const { email, code } = await requestCode();
    for (const attemptsLeft of [4, 3, 2, 1, 0]) {
      await expect(api.signIn({ email, code: getWrongCode(code) })).rejects.toMatchObject({
        code: 'wrong_code',
        details: { attemptsLeft },
      });
    }
  });

  test('five wrong codes invalidate the correct code', async () => {
    const { email, code } = await requestCode();
    for (let attempt = 0; attempt < 5; attempt++)
      await getOutcome(api.signIn({ email, code: getWrongCode(code) }));
    expect(await getOutcome(api.signIn({ email, code }))).toBe('code_exhausted');
  });

  test('a code is single-use', async () => {
    const credentials = await requestCode();
    await api.signIn(credentials);
    expect(await getOutcome(api.signIn(credentials))).toBe('code_expired');
  });

  test.each([
    [9, 'ok'],
    [10, 'code_expired'],
  ])('a code used after %i minutes gives %s', async (minutes, expected) => {
    const credentials = await requestCode();
    await backend.advanceClock(minutes * MINUTE);
    expect(await getOutcome(api.signIn(credentials))).toBe(expected);
  });

  describe('after three codes in 15 minutes', () => {
    async function requestThreeCodes() {
      const { email } = await requestCode();
      await requestCode(email);
      return requestCode(email);
    }

    test('a fourth request is refused and the third code stays valid', async () => {
      const credentials = await requestThreeCodes();
      expect(await getOutcome(requestCode(credentials.email))).toBe('too_many_codes');
      expect(await getOutcome(api.signIn(credentials))).toBe('ok');
    });

    test('a request succeeds once the window has passed', async () => {
      const { email } = await requestThreeCodes();
      await backend.advanceClock(15 * MINUTE);
      expect(await getOutcome(requestCode(email))).toBe('ok');
    });
  });

  test('an undelivered code does not count towards the send limit', async () => {
    const email = createPerson('Sam').contact;
    mailbox.rejectedContacts.add(email);
    for (let attempt = 0; attempt < 3; attempt++)
      expect(await getOutcome(requestCode(email))).toBe('code_not_delivered');
    mailbox.rejectedContacts.delete(email);
    expect(await getOutcome(requestCode(email))).toBe('ok');
  });

  test('a 17-year-old cannot create an agreement', async () => {
    const minor = await signIn(backend, createPerson('Kit'));
    const birthDate = `${new Date().getFullYear() - 17}-06-15`;
    expect(
      await getOutcome(minor.api.confirmEligibility({ ...buildAdultEligibility('Kit'), birthDate })),
    ).toBe('under_age');
    expect(await getOutcome(minor.api.createAgreement({ id: randomUUID(), title: 'Loan' }))).toBe(
      'eligibility_needed',
    );
  });

  test.each(['adult', 'naturalPerson', 'ownBehalf'])('eligibility requires %s to be true', async (field) => {
    const user = await signIn(backend, createPerson('Sam'));
    await expect(
      user.api.confirmEligibility({ ...buildAdultEligibility('Sam'), [field]: false }),
    ).rejects.toMatchObject({ code: 'confirmation_needed', details: { field } });
  });

  test('sign-out invalidates the token', async () => {
    const user = await signUp(backend, createPerson('Sam'));
    await user.api.signOut();
    expect(await getOutcome(user.api.getMe())).toBe('unauthorized');
  });

  test.each(['beginPasskey', 'deleteMe'] as const)(
    '%s requires a code verified in the last 10 minutes',
    async (operation) => {
      const user = await signUp(backend, createPerson('Sam'));
      await backend.advanceClock(10 * MINUTE);
      expect(await getOutcome(user.api[operation]())).toBe('fresh_code_needed');
      await user.api.confirmSignIn(await requestCode(user.contact));
      expect(await getOutcome(user.api[operation]())).toBe('ok');
    },
  );
});
