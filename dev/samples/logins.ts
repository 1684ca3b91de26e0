import { openSession } from '@handfast/server/accounts/sessions';
import type { Context } from '@handfast/server/context';
import cors from 'cors';
import { json, Router } from 'express';
import { JONAS, MARTA } from './seed';

const LOGINS = [
  { name: MARTA.name, email: MARTA.contact, about: 'Has an agreement in every state' },
  { name: JONAS.name, email: JONAS.contact, about: 'Signed a loan, and waits for Marta' },
];

/** One-press sign-ins for the sample people. */
export function createLoginRouter(context: Context): Router {
  return Router()
    .use(cors({ origin: context.appOrigins }))
    .get('/', (_request, response) => void response.json(LOGINS))
    .post('/', json(), async ({ body }, response) => {
      const login = LOGINS.find(({ email }) => email === (body as { email?: string } | undefined)?.email);
      if (login) response.json(await openSession(context, login.email));
      else response.sendStatus(404);
    });
}
