import { validateEligibility, type EligibilityAnswers } from '@handfast/core/accounts/validate-eligibility';
import { CONFIRMATIONS, eligibility } from '@handfast/core/lang/eligibility';
import { getErrorMessage } from '@handfast/core/lang/errors';
import { glossary } from '@handfast/core/lang/glossary';
import { formatLocalIsoDate } from '@handfast/core/people/age';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { BirthDateField } from '@/components/birth-date-field';
import { Button } from '@/components/button';
import { ChoiceRow } from '@/components/choice-row';
import { Field } from '@/components/field';
import { Notice, ErrorNotice } from '@/components/notice';
import { RoundButton } from '@/components/round-button';
import { RowGroup } from '@/components/rows';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useFieldErrors } from '@/components/use-field-errors';
import { useLanguage, useWords } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { accountWords } from '@/lang/account';

const INITIAL_VALUES: EligibilityAnswers = {
  legalName: '',
  birthDate: '',
  adult: false,
  naturalPerson: false,
  ownBehalf: false,
};

export function EligibilityScreen(): ReactNode {
  const language = useLanguage();
  const messages = useWords(eligibility);
  const { disclaimer } = useWords(glossary);
  const signOutLabel = useWords(accountWords).signOut.title;
  const { locale } = useServices();
  const { api, updateUser, endSession } = useSession();
  const [values, setValues] = useState(INITIAL_VALUES);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const saveMutation = useMutation({
    mutationFn: async () =>
      updateUser(await api.confirmEligibility({ ...values, timeZone: locale.timeZone() })),
  });
  const serverErrors = useFieldErrors(saveMutation.error, ['legalName', 'birthDate']);
  const { errors } = validateEligibility(values, formatLocalIsoDate(new Date()));
  const getFieldError = (field: string): string | undefined =>
    wasSubmitted && errors.has(field) ? getErrorMessage(errors.get(field), language) : undefined;
  const confirmationError = CONFIRMATIONS.map(getFieldError).find(Boolean);
  const submitForm = (): void => {
    setWasSubmitted(true);
    if (errors.size === 0) saveMutation.mutate();
  };
  const updateValues = (changes: Partial<EligibilityAnswers>): void => {
    setValues((previous) => ({ ...previous, ...changes }));
    if (saveMutation.isError) saveMutation.reset();
  };
  // The local session ends even if the request fails, so that the user can leave this screen offline.
  const signOut = (): void => void Promise.allSettled([api.signOut(), endSession('signed_out')]);

  const footer = (
    <>
      {confirmationError && <Notice alert tone="danger" icon="alert-circle" message={confirmationError} />}
      <ErrorNotice error={serverErrors.formError} onRetry={saveMutation.mutate} />
      <Button label={messages.submit} busy={saveMutation.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen
      title={messages.title}
      leading={<RoundButton icon="close" label={signOutLabel} onPress={signOut} />}
      footer={footer}
    >
      <Text color="muted">{messages.intro}</Text>
      <Field
        label={messages.legalName}
        hint={messages.legalNameHint}
        error={getFieldError('legalName') ?? serverErrors.byField.legalName}
        value={values.legalName}
        onChangeText={(legalName) => updateValues({ legalName })}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthDateField
        label={messages.birthDate}
        error={getFieldError('birthDate') ?? serverErrors.byField.birthDate}
        value={values.birthDate}
        onChange={(birthDate) => updateValues({ birthDate })}
      />
      <RowGroup title={messages.confirmThat}>
        {CONFIRMATIONS.map((name) => (
          <ChoiceRow
            key={name}
            role="checkbox"
            label={messages.confirmations[name]}
            checked={values[name]}
            onPress={() => updateValues({ [name]: !values[name] })}
          />
        ))}
      </RowGroup>
      <Notice message={disclaimer} />
    </Screen>
  );
}
