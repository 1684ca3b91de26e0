import { validateEligibility, type EligibilityAnswers } from '@handfast/core/accounts/validate-eligibility';
import { formatDate } from '@handfast/core/lang/dates';
import { CONFIRMATIONS, eligibility } from '@handfast/core/lang/eligibility';
import { getGuestErrorMessage } from '@handfast/core/lang/errors';
import { glossary } from '@handfast/core/lang/glossary';
import { EARLIEST_BIRTH_DATE, formatLocalIsoDate } from '@handfast/core/people/age';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { guest } from '../lang/guest';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Field } from '../ui/Field';
import { Hero } from '../ui/Heading';
import { useLanguage } from '../ui/language';
import { Notice } from '../ui/Notice';
import { readFormAnswers } from './eligibility-form';
import type { StepProps } from './step-props';

export function Eligibility({ flow, state, errorMessage, signs }: StepProps & { signs: boolean }): VNode {
  const language = useLanguage();
  const t = { ...eligibility[language], ...guest[language] };
  const [errors, setErrors] = useState(new Map<string, unknown>());
  const [minorAnswers, setMinorAnswers] = useState<EligibilityAnswers | null>(null);
  const today = formatLocalIsoDate(new Date());
  const getFieldError = (field: string): string | false =>
    errors.has(field) && getGuestErrorMessage(errors.get(field), language);
  const confirmationError = CONFIRMATIONS.map(getFieldError).find(Boolean);

  function submit(event: Event): void {
    event.preventDefault();
    const answers = readFormAnswers(event.currentTarget as HTMLFormElement);
    const validation = validateEligibility(answers, today);
    const [firstInvalidField] = validation.errors.keys();
    setErrors(validation.errors);
    if (firstInvalidField) document.getElementsByName(firstInvalidField)[0]?.focus();
    else if (validation.isMinor) setMinorAnswers(answers);
    else void flow.declareEligibility(answers);
  }

  return (
    <form
      class="screen"
      noValidate
      onSubmit={submit}
      onInput={(event) =>
        errors.size && setErrors(validateEligibility(readFormAnswers(event.currentTarget), today).errors)
      }
    >
      <Hero icon="person" title={t.title} text={t.intro} />
      <Field
        name="legalName"
        label={t.legalName}
        hint={signs ? t.legalNameHint : undefined}
        fault={getFieldError('legalName')}
      >
        {(control) => <input {...control} required dir="auto" autocomplete="name" autocapitalize="words" />}
      </Field>
      <Field
        name="birthDate"
        label={t.birthDate}
        hint={t.birthDateNotKept}
        fault={getFieldError('birthDate')}
      >
        {(control) => (
          <input
            {...control}
            required
            type="date"
            autocomplete="bday"
            min={EARLIEST_BIRTH_DATE}
            max={today}
          />
        )}
      </Field>
      <fieldset class="stack">
        <legend class="hint">{t.confirmThat}</legend>
        <div class="card rows">
          {CONFIRMATIONS.map((name) => (
            <label class="row">
              <input type="checkbox" name={name} aria-invalid={errors.has(name)} />
              {t.confirmations[name]}
            </label>
          ))}
        </div>
        {confirmationError && (
          <p class="fault" role="alert">
            {confirmationError}
          </p>
        )}
      </fieldset>
      <p class="hint">{glossary[language].disclaimer}</p>
      <div class="actions">
        <Notice text={errorMessage} />
        <Button busy={state.busy}>{t.submit}</Button>
      </div>
      {minorAnswers && (
        <ConfirmSheet
          title={t.underAgeTitle}
          text={t.underAgeText(formatDate(minorAnswers.birthDate, 'day', language, 'UTC'))}
          confirm={t.underAgeConfirm}
          dismiss={t.underAgeCorrect}
          onConfirm={() => flow.declareEligibility(minorAnswers)}
          onClose={() => setMinorAnswers(null)}
        />
      )}
    </form>
  );
}
