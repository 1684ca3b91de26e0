import { ROLES } from '@handfast/core/agreement/model';
import type { ParticipantView } from '@handfast/core/api/views';
import { glossary } from '@handfast/core/lang/glossary';
import { splitPastedContact } from '@handfast/core/people/email';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Notice, ErrorNotice } from '@/components/notice';
import { PickerField } from '@/components/picker-field';
import { SheetPage } from '@/components/sheet';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { useFieldErrors } from '@/components/use-field-errors';
import { useWords } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { personWords } from '@/lang/person';
import { formatParticipantContact } from '../format-contact';
import { SigningPositionField } from '../order/signing-position-field';
import { findSlotIndex, groupBySigningStep, getDefaultSlot } from '../order/steps';
import type { PageProps } from '../sheet-page-types';
import { ContactFields } from './contact-fields';
import { ROLE_ICONS } from './icons';
import { Suggestions } from './suggestions';
import { getOtherSigningSteps, useSavePerson, type PersonValues } from './use-save-person';

/** Splits `Name <contact>` pasted into the name field. Any other text is only a name. */
function parseNameInput(text: string): Partial<PersonValues> {
  const { name, contact } = splitPastedContact(text);
  return name ? { name, contact, channel: contact.includes('@') ? 'email' : 'phone' } : { name: text };
}

/** Adds a participant, or edits the fields of `person` that the agreement's phase allows. */
export function PersonForm({
  agreement,
  person,
  showPage,
}: PageProps & { person?: ParticipantView }): ReactNode {
  const messages = useWords(personWords);
  const { role: roleNames, roleExplained } = useWords(glossary);
  const { crypto } = useServices();
  const toast = useToast();
  const isRosterEditable = agreement.actions.includes('add_participant');
  const [initialValues] = useState((): PersonValues => ({
    id: person?.id ?? crypto.randomId(),
    name: person?.name ?? '',
    role: person?.role ?? (isRosterEditable ? 'signer' : 'viewer'),
    channel: person?.channel ?? 'email',
    contact: person ? formatParticipantContact(person, agreement) : '',
    slot: person ? findSlotIndex(groupBySigningStep(agreement.participants), person.id) : null,
  }));
  const [values, setValues] = useState(initialValues);
  const saveMutation = useSavePerson(agreement, values, ({ name }) => {
    const savedMessage = person ? messages.saved : messages.added(name ?? '');
    toast({ message: isRosterEditable ? savedMessage : messages.invited(name ?? '') });
    showPage(null);
  });
  const errors = useFieldErrors(saveMutation.error, ['name', 'contact']);
  const updateValues = (changes: Partial<PersonValues>): void => {
    setValues((previous) => ({ ...previous, ...changes }));
    if (saveMutation.isError) saveMutation.reset();
  };

  const others = getOtherSigningSteps(agreement, values);
  const [submitLabel, inviteLabel] = person
    ? [messages.save, messages.saveAndInvite]
    : [messages.add[values.role], messages.addAndInvite];
  const footer = (
    <>
      <ErrorNotice error={errors.formError} onRetry={saveMutation.mutate} />
      <Button
        label={isRosterEditable ? submitLabel : inviteLabel}
        busy={saveMutation.isPending}
        onPress={saveMutation.mutate}
      />
    </>
  );
  return (
    <SheetPage
      title={initialValues.name || (isRosterEditable ? messages.addParticipant : messages.addViewer)}
      footer={footer}
      dirty={values.name !== initialValues.name || values.contact !== initialValues.contact}
    >
      {!person && !isRosterEditable && (
        <Text variant="label" color="muted">{`${roleExplained.viewer} ${messages.onlyViewers}`}</Text>
      )}
      {(!person || isRosterEditable) && (
        <Field
          label={messages.name}
          error={errors.byField.name}
          value={values.name}
          onChangeText={(name) => updateValues(person ? { name } : parseNameInput(name))}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      {!person && !values.contact && (
        <Suggestions agreement={agreement} typed={values.name} onChoose={updateValues} />
      )}
      {isRosterEditable && (
        <PickerField
          label={messages.role}
          hint={roleExplained[values.role]}
          options={ROLES.map((value) => ({ value, label: roleNames[value], icon: ROLE_ICONS[value] }))}
          value={values.role}
          onChange={(role) => updateValues({ role })}
        />
      )}
      <ContactFields
        values={values}
        error={errors.byField.contact}
        locked={person?.actions.includes('correct_contact') === false}
        onChange={updateValues}
        onSubmit={() => saveMutation.isPending || saveMutation.mutate()}
      />
      {person && person.inviteState !== 'not_sent' && person.actions.includes('correct_contact') && (
        <Notice message={messages.oldLinkDies} />
      )}
      {isRosterEditable && others.length > 0 && (
        <SigningPositionField
          others={others}
          slot={values.slot ?? getDefaultSlot(others, values.role)}
          onChange={(slot) => updateValues({ slot })}
        />
      )}
    </SheetPage>
  );
}
