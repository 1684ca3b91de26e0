import type { Input } from '@handfast/core/api/requests';
import { CONFIRMATIONS, eligibility } from '@handfast/core/lang/eligibility';
import { terms } from '@handfast/core/lang/terms';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { BirthDateField } from '@/components/birth-date-field';
import { Button } from '@/components/button';
import { ChoiceRow } from '@/components/choice-row';
import { Field } from '@/components/field';
import { Notice, Problem } from '@/components/notice';
import { RoundButton } from '@/components/round-button';
import { RowGroup } from '@/components/rows';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useFieldErrors } from '@/components/use-field-errors';
import { useWords } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { accountWords } from '@/lang/account';

type FormValues = Input<'confirmEligibility'>;

const INITIAL_VALUES: FormValues = {
  legalName: '',
  birthDate: '',
  adult: false,
  naturalPerson: false,
  ownBehalf: false,
};

export function EligibilityScreen(): ReactNode {
  const messages = useWords(eligibility);
  const { disclaimer } = useWords(terms);
  const signOutLabel = useWords(accountWords).signOut.title;
  const { locale } = useServices();
  const { api, updateUser, end: endSession } = useSession();
  const [values, setValues] = useState(INITIAL_VALUES);
  const saveMutation = useMutation({
    mutationFn: async () =>
      updateUser(await api.confirmEligibility({ ...values, timeZone: locale.timeZone() })),
  });
  const errors = useFieldErrors(saveMutation.error, ['legalName', 'birthDate']);
  const updateValues = (changes: Partial<FormValues>): void => {
    setValues((previous) => ({ ...previous, ...changes }));
    if (saveMutation.isError) saveMutation.reset();
  };
  // The local session ends even if the request fails, so that the user can leave this screen offline.
  const signOut = (): void => void Promise.allSettled([api.signOut(), endSession('signed_out')]);

  const footer = (
    <>
      <Problem error={errors.elsewhere} onRetry={saveMutation.mutate} />
      <Button label={messages.submit} busy={saveMutation.isPending} onPress={saveMutation.mutate} />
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
        error={errors.at.legalName}
        value={values.legalName}
        onChangeText={(legalName) => updateValues({ legalName })}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthDateField
        label={messages.birthDate}
        error={errors.at.birthDate}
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
