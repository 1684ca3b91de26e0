import type { Language } from '@handfast/core/lang/language';
import { bigint, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** A deleted account keeps its row, with nothing personal in it, because its agreements may outlive it. */
export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().unique(),
  legalName: text(),
  birthDate: date(),
  language: text().$type<Language>().notNull(),
  eligibilityConfirmedAt: instant(),
  createdAt: instant().notNull(),
  deletionRequestedAt: instant(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** When a sign-in code was last passed. */
    confirmedAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
    passkeyChallenge: text(),
  },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)],
);

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    credentialId: text().notNull().unique(),
    /** COSE, in base64url. */
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    label: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** One live code for each sign-in address or participant. Key and digest are HMACs. */
export const codes = pgTable('codes', {
  key: text().primaryKey(),
  digest: text().notNull(),
  ceremonyId: uuid(),
  attemptsLeft: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** The key is an HMAC, so that no contact or network address is stored. */
export const quotas = pgTable('quotas', {
  key: text().primaryKey(),
  uses: jsonb().$type<number[]>().notNull(),
  lastUsedAt: instant().notNull(),
});
