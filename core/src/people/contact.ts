import { isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js';
import mobileExamples from 'libphonenumber-js/mobile/examples';
import type { Channel } from '../agreement/model';
import { refuse } from '../errors';
import { parseEmail, splitPastedContact } from './email';

export { isSupportedCountry };

const field = 'contact';

/** Also accepts an unassigned range of the usual mobile length, since it may be newer than the library's metadata. */
function isPlausibleNumber(phone: PhoneNumber): boolean {
  const { nationalNumber } = phone;
  const hasMobileLength = phone
    .getPossibleCountries()
    .some((country) => mobileExamples[country].length === nationalNumber.length);
  return phone.isValid() || (hasMobileLength && !nationalNumber.startsWith('0'));
}

function parsePhone(input: string, region: string): string {
  const typed = splitPastedContact(input)
    .contact.replace(/\s+/g, ' ')
    .replace(/^\(?(?:00|\+)/, '+');
  if (!typed) refuse('required', { field });
  const defaultCountry = isSupportedCountry(region) ? region : undefined;
  if (!defaultCountry && /^[\d(][\d\s()./-]*$/.test(typed)) refuse('phone_needs_country', { field });
  const phone = parsePhoneNumberFromString(typed, { defaultCountry, extract: false });
  if (!phone || phone.ext || !isPlausibleNumber(phone)) refuse('invalid_phone', { field });
  return phone.number;
}

/** The stored form: a lower-case address, or E.164. `region` is the device's, for national numbers. */
export function parseContact(channel: Channel, input: string, region = ''): string {
  return channel === 'email' ? parseEmail(input, field) : parsePhone(input, region.toUpperCase());
}

export function formatContact(channel: Channel, contact: string): string {
  return channel === 'email'
    ? contact
    : (parsePhoneNumberFromString(contact)?.formatInternational() ?? contact);
}

export function maskContact(channel: Channel, contact: string): string {
  if (channel === 'phone') return `•••• ${contact.slice(-4)}`;
  return `${[...contact][0]}•••${contact.slice(contact.lastIndexOf('@'))}`;
}

/** Where countries share a calling code and the number does not tell which it is, all that it could be. */
export function phoneCountries(contact: string): string[] {
  return parsePhoneNumberFromString(contact)?.getPossibleCountries() ?? [];
}
