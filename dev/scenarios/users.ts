import type { ApiClient } from '@handfast/core/api/client';
import type { Input } from '@handfast/core/api/requests';
import type { UserView } from '@handfast/core/api/views';
import { generateHex } from '../memory-api/random';
import type { Backend } from './backend';

export interface Person {
  name: string;
  /** An e-mail address, or a phone number in E.164. */
  contact: string;
}

export interface SignedInUser extends Person {
  token: string;
  user: UserView;
  api: ApiClient;
}

/** Creates a person with a unique e-mail address, so that tests share no per-contact rate limit. */
export function createPerson(name: string): Person {
  const localPart = /[a-z]+/i.exec(name)?.[0].toLowerCase() ?? 'person';
  return { name, contact: `${localPart}.${generateHex(4)}@example.org` };
}

export function buildAdultEligibility(legalName: string): Input<'confirmEligibility'> {
  return { legalName, birthDate: '1988-04-12', adult: true, naturalPerson: true, ownBehalf: true };
}

export async function signIn({ api, mailbox }: Backend, person: Person): Promise<SignedInUser> {
  const email = person.contact;
  await api.requestSignInCode({ email });
  const { token, user } = await api.signIn({ email, code: mailbox.getLastCode(email) });
  return { name: person.name, contact: email, token, user, api: api.as(token) };
}

/** Signs in and confirms eligibility. */
export async function signUp(backend: Backend, person: Person): Promise<SignedInUser> {
  const signedInUser = await signIn(backend, person);
  const user = await signedInUser.api.confirmEligibility(buildAdultEligibility(person.name));
  return { ...signedInUser, user };
}
