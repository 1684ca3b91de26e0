import { CHANNELS, type Channel } from '@handfast/core/agreement/model';
import { Refusal, isRefusal } from '@handfast/core/errors';
import { getErrorMessage } from '@handfast/core/lang/errors';
import { glossary } from '@handfast/core/lang/glossary';
import { parseContact, formatContact } from '@handfast/core/people/contact';
import { splitPastedContact } from '@handfast/core/people/email';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Field } from '@/components/field';
import { PickerField } from '@/components/picker-field';
import { useLanguage, useWords } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { personWords } from '@/lang/person';
import { useService } from '@/queries/service';
import { CHANNEL_ICONS } from './icons';
import type { PersonValues } from './use-save-person';

/** The contact as the server will read it, once it is whole. */
function previewContact(channel: Channel, typed: string, region?: string): string | null {
  try {
    return formatContact(channel, parseContact(channel, typed, region));
  } catch (error) {
    if (isRefusal(error)) return null;
    throw error;
  }
}

interface ContactFieldsProps {
  values: PersonValues;
  error?: string;
  locked: boolean;
  onChange(changes: Partial<PersonValues>): void;
  onSubmit(): void;
}

export function ContactFields({
  values: { name, channel, contact },
  error,
  locked,
  onChange,
  onSubmit,
}: ContactFieldsProps): ReactNode {
  const language = useLanguage();
  const words = useWords(personWords);
  const { locale } = useServices();
  const noSms = useService().data?.smsEnabled === false;
  if (locked)
    return (
      <Field
        readOnly
        label={words.contact[channel]}
        value={contact}
        hint={getErrorMessage(new Refusal('contact_locked'), language)}
      />
    );

  const channels = CHANNELS.filter((value) => value === 'email' || value === channel || !noSms);
  const shownBack = previewContact(channel, contact, locale.region());
  return (
    <>
      <PickerField
        label={words.channel}
        hint={noSms ? getErrorMessage(new Refusal('sms_unavailable'), language) : undefined}
        options={channels.map((value) => ({
          value,
          label: glossary[language].channel[value],
          icon: CHANNEL_ICONS[value],
        }))}
        value={channel}
        onChange={(chosen) => onChange({ channel: chosen })}
      />
      <Field
        label={words.contact[channel]}
        hint={shownBack ? words.shownBack(shownBack) : undefined}
        error={error}
        value={contact}
        onChangeText={(typed) =>
          onChange({ contact: typed, name: name || (splitPastedContact(typed).name ?? '') })
        }
        // On a phone, Return only closes the keyboard, which covers the rest of the form.
        onSubmitEditing={Platform.select({ web: onSubmit })}
        inputMode={channel === 'email' ? 'email' : 'tel'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}
