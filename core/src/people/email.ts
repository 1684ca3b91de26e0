import { refuse } from '../errors';

const ATOM = "[\\p{L}\\p{M}\\p{N}!#$%&'*+/=?^_`{|}~-]+";
const LABEL = '[\\p{L}\\p{N}](?:[\\p{L}\\p{M}\\p{N}-]*[\\p{L}\\p{M}\\p{N}])?';
const ADDRESS = new RegExp(`^${ATOM}(?:\\.${ATOM})*@(?:${LABEL}\\.)+(?=\\p{L}.)${LABEL}$`, 'u');
const LONGEST_ADDRESS = 254;

/** Splits what was pasted, `Name <contact>` included, and drops the invisible marks that ride along. */
export function splitPastedContact(input: string): { name: string | null; contact: string } {
  const text = input
    .replace(/\p{Cf}|[\uFE00-\uFE0F]/gu, '')
    .normalize('NFKC')
    .trim();
  const [, name, contact] = /^([^<>]*)<([^<>]*)>[,;]?$/.exec(text) ?? [];
  return {
    name: name?.trim().replace(/^"(.*)"$/, '$1') || null,
    contact: (contact ?? text).trim().replace(/^(?:mailto|tel): *| ?[,;]$/gi, ''),
  };
}

export function parseEmail(input: string, field: string): string {
  const { contact } = splitPastedContact(input);
  if (!contact) refuse('required', { field });
  if (contact.length > LONGEST_ADDRESS) refuse('invalid_email', { field });
  // A phone keyboard types a typographic apostrophe, which no mailbox name contains.
  const address = contact
    .replace(/\s*@\s*/, '@')
    .replace(/’/g, "'")
    .toLowerCase();
  if (!ADDRESS.test(address)) refuse('invalid_email', { field });
  return address;
}
