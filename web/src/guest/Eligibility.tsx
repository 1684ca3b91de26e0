import { showDate } from '@handfast/core/lang/dates';
import { CONFIRMATIONS, eligibility } from '@handfast/core/lang/eligibility';
import { explainGuestError } from '@handfast/core/lang/errors';
import { terms } from '@handfast/core/lang/terms';
import { EARLIEST_BIRTH_DATE, localDay } from '@handfast/core/people/age';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { guest } from '../lang/guest';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Field } from '../ui/Field';
import { Hero } from '../ui/Heading';
import { useLanguage } from '../ui/language';
import { Notice } from '../ui/Notice';
import { answersIn, examine, type Answers } from './eligibility-form';
import type { StepProps } from './step-props';

export function Eligibility({ flow, state, errorMessage, signs }: StepProps & { signs: boolean }): VNode {
  const language = useLanguage();
  const t = { ...eligibility[language], ...guest[language] };
  const [faults, setFaults] = useState(new Map<string, unknown>());
  const [ofMinor, setOfMinor] = useState<Answers | null>(null);
  const faultAt = (field: string): string | false =>
    faults.has(field) && explainGuestError(faults.get(field), language);
  const unconfirmed = CONFIRMATIONS.map(faultAt).find(Boolean);

  function submit(event: Event): void {
    event.preventDefault();
    const answers = answersIn(event.currentTarget as HTMLFormElement);
    const found = examine(answers);
    const [firstFault] = found.faults.keys();
    setFaults(found.faults);
    if (firstFault) document.getElementsByName(firstFault)[0]?.focus();
    else if (found.minor) setOfMinor(answers);
    else void flow.declare(answers);
  }

  return (
    <form
      class="screen"
      noValidate
      onSubmit={submit}
      onInput={(event) => faults.size && setFaults(examine(answersIn(event.currentTarget)).faults)}
    >
      <Hero icon="person" title={t.title} text={t.intro} />
      <Field
        name="legalName"
        label={t.legalName}
        hint={signs ? t.legalNameHint : undefined}
        fault={faultAt('legalName')}
      >
        {(control) => <input {...control} required dir="auto" autocomplete="name" autocapitalize="words" />}
      </Field>
      <Field name="birthDate" label={t.birthDate} hint={t.birthDateNotKept} fault={faultAt('birthDate')}>
        {(control) => (
          <input
            {...control}
            required
            type="date"
            autocomplete="bday"
            min={EARLIEST_BIRTH_DATE}
            max={localDay(new Date())}
          />
        )}
      </Field>
      <fieldset class="stack">
        <legend class="hint">{t.confirmThat}</legend>
        <div class="card rows">
          {CONFIRMATIONS.map((name) => (
            <label class="row">
              <input type="checkbox" name={name} aria-invalid={faults.has(name)} />
              {t.confirmations[name]}
            </label>
          ))}
        </div>
        {unconfirmed && (
          <p class="fault" role="alert">
            {unconfirmed}
          </p>
        )}
      </fieldset>
      <p class="hint">{terms[language].disclaimer}</p>
      <div class="actions">
        <Notice text={errorMessage} />
        <Button busy={state.busy}>{t.submit}</Button>
      </div>
      {ofMinor && (
        <ConfirmSheet
          title={t.underAgeTitle}
          text={t.underAgeText(showDate(ofMinor.birthDate, 'day', language, 'UTC'))}
          confirm={t.underAgeConfirm}
          dismiss={t.underAgeCorrect}
          onConfirm={() => flow.declare(ofMinor)}
          onClose={() => setOfMinor(null)}
        />
      )}
    </form>
  );
}
