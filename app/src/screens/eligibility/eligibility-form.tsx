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
import { RowGroup } from '@/components/rows';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useFieldErrors } from '@/components/use-field-errors';
import { useWords } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';

type Answers = Input<'confirmEligibility'>;

const UNANSWERED: Answers = {
  legalName: '',
  birthDate: '',
  adult: false,
  naturalPerson: false,
  ownBehalf: false,
};

interface EligibilityFormProps {
  /** A refusal is shown, beside its field if it names one. */
  save(answers: Answers): Promise<unknown>;
  leading: ReactNode;
  birthDateHint?: string;
}

export function EligibilityForm({ save, leading, birthDateHint }: EligibilityFormProps): ReactNode {
  const words = useWords(eligibility);
  const { disclaimer } = useWords(terms);
  const { locale } = useServices();
  const [answers, setAnswers] = useState(UNANSWERED);
  const saving = useMutation({ mutationFn: () => save({ ...answers, timeZone: locale.timeZone() }) });
  const errors = useFieldErrors(saving.error, ['legalName', 'birthDate']);
  const answer = (change: Partial<Answers>): void => {
    setAnswers((earlier) => ({ ...earlier, ...change }));
    if (saving.isError) saving.reset();
  };

  const footer = (
    <>
      <Problem error={errors.elsewhere} onRetry={saving.mutate} />
      <Button label={words.submit} busy={saving.isPending} onPress={saving.mutate} />
    </>
  );
  return (
    <Screen title={words.title} leading={leading} footer={footer}>
      <Text color="muted">{words.intro}</Text>
      <Field
        label={words.legalName}
        hint={words.legalNameHint}
        error={errors.at.legalName}
        value={answers.legalName}
        onChangeText={(legalName) => answer({ legalName })}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthDateField
        label={words.birthDate}
        hint={birthDateHint}
        error={errors.at.birthDate}
        value={answers.birthDate}
        onChange={(birthDate) => answer({ birthDate })}
      />
      <RowGroup title={words.confirmThat}>
        {CONFIRMATIONS.map((name) => (
          <ChoiceRow
            key={name}
            role="checkbox"
            label={words.confirmations[name]}
            checked={answers[name]}
            onPress={() => answer({ [name]: !answers[name] })}
          />
        ))}
      </RowGroup>
      <Notice message={disclaimer} />
    </Screen>
  );
}
