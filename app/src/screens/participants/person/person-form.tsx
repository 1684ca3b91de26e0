import { ROLES } from '@handfast/core/agreement/model';
import type { ParticipantView } from '@handfast/core/api/views';
import { terms } from '@handfast/core/lang/terms';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Notice, Problem } from '@/components/notice';
import { PickerField } from '@/components/picker-field';
import { SheetPage } from '@/components/sheet';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { useFieldErrors } from '@/components/use-field-errors';
import { useWords } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { personWords } from '@/lang/person';
import { contactOf } from '../contact-of';
import { PlaceField } from '../order/place-field';
import { slotOf, stepsOf, usualSlot } from '../order/steps';
import type { PageProps } from '../pages';
import { ContactFields } from './contact-fields';
import { Suggestions } from './suggestions';
import { stepsAround, useSavePerson, type PersonValues } from './use-save-person';

const ROLE_ICONS = { signer: 'create-outline', witness: 'glasses-outline', viewer: 'eye-outline' } as const;

/** Adds someone, or changes as much of `person` as may be changed now. */
export function PersonForm({ agreement, person, show }: PageProps & { person?: ParticipantView }): ReactNode {
  const words = useWords(personWords);
  const { role: roleNames, roleExplained } = useWords(terms);
  const { crypto } = useServices();
  const toast = useToast();
  const rosterOpen = agreement.actions.includes('add_participant');
  const [initial] = useState((): PersonValues => ({
    id: person?.id ?? crypto.randomId(),
    name: person?.name ?? '',
    role: person?.role ?? (rosterOpen ? 'signer' : 'viewer'),
    channel: person?.channel ?? 'email',
    contact: person ? contactOf(person, agreement) : '',
    slot: person ? slotOf(stepsOf(agreement.participants), person.id) : null,
  }));
  const [values, setValues] = useState(initial);
  const saving = useSavePerson(agreement, values, ({ name, contact }) => {
    const invited = !rosterOpen && contact !== person?.contact;
    toast({ message: invited ? words.invited(name ?? '') : person ? words.saved : words.added(name ?? '') });
    show(null);
  });
  const errors = useFieldErrors(saving.error, ['name', 'contact']);
  const change = (some: Partial<PersonValues>): void => {
    setValues((earlier) => ({ ...earlier, ...some }));
    if (saving.isError) saving.reset();
  };

  const others = stepsAround(agreement, values);
  const [submit, submitAndInvite] = person
    ? [words.save, words.saveAndInvite]
    : [words.add[values.role], words.addAndInvite];
  const footer = (
    <>
      <Problem error={errors.elsewhere} onRetry={saving.mutate} />
      <Button label={rosterOpen ? submit : submitAndInvite} busy={saving.isPending} onPress={saving.mutate} />
    </>
  );
  return (
    <SheetPage
      title={initial.name || (rosterOpen ? words.addParticipant : words.addViewer)}
      footer={footer}
      dirty={values.name !== initial.name || values.contact !== initial.contact}
    >
      {!person && !rosterOpen && (
        <Text variant="label" color="muted">{`${roleExplained.viewer} ${words.onlyViewers}`}</Text>
      )}
      {(!person || rosterOpen) && (
        <Field
          label={words.name}
          error={errors.at.name}
          value={values.name}
          onChangeText={(name) => change({ name })}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      {!person && !values.contact && (
        <Suggestions agreement={agreement} typed={values.name} onChoose={change} />
      )}
      {rosterOpen && (
        <PickerField
          label={words.role}
          hint={roleExplained[values.role]}
          options={ROLES.map((value) => ({ value, label: roleNames[value], icon: ROLE_ICONS[value] }))}
          value={values.role}
          onChange={(role) => change({ role })}
        />
      )}
      <ContactFields
        values={values}
        error={errors.at.contact}
        locked={person?.actions.includes('correct_contact') === false}
        onChange={change}
      />
      {person && person.inviteState !== 'not_sent' && person.actions.includes('correct_contact') && (
        <Notice message={words.oldLinkDies} />
      )}
      {rosterOpen && others.length > 0 && (
        <PlaceField
          others={others}
          slot={values.slot ?? usualSlot(others, values.role)}
          onChange={(slot) => change({ slot })}
        />
      )}
    </SheetPage>
  );
}
