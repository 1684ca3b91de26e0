import type { EventType } from '@handfast/core/agreement/events';
import type * as model from '@handfast/core/agreement/model';
import type { ExportKind } from '@handfast/core/api/verify-views';
import type { Language } from '@handfast/core/lang/language';
import { sql, type NotNull } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { users } from './account-tables';
import { bytes, instant } from './columns';

// The fields are explained in core's agreement/model.ts.

export const agreements = pgTable(
  'agreements',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    status: text().$type<model.Status>().notNull(),
    currentVersionId: uuid(),
    verificationCode: text().notNull().unique(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    firstSentAt: instant(),
    expiresAt: instant(),
    remindAt: instant(),
    closedAt: instant(),
    round: integer().notNull(),
    headSeq: integer().notNull(),
    headHash: text().notNull(),
    /** DER in base64, over the head. */
    sealSignature: text().notNull(),
    sealFingerprint: text().notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.updatedAt, table.id),
    index('agreements_due_index')
      .on(sql`coalesce(remind_at, expires_at)`)
      .where(sql`status = 'pending'`),
    index().on(table.sealFingerprint),
  ],
);

const createAgreementIdColumn = (): NotNull<PgUUIDBuilderInitial<''>> =>
  uuid()
    .notNull()
    .references(() => agreements.id, { onDelete: 'cascade' });

export const versions = pgTable(
  'versions',
  {
    id: uuid().primaryKey(),
    agreementId: createAgreementIdColumn(),
    number: integer().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    sha256: text().notNull(),
    frozenAt: instant().notNull(),
    createdBy: uuid().notNull(),
    sentAt: instant(),
    roster: jsonb().$type<model.RosterEntry[]>(),
    rosterSha256: text(),
  },
  (table) => [uniqueIndex().on(table.agreementId, table.number)],
);

export const participants = pgTable(
  'participants',
  {
    id: uuid().notNull(),
    agreementId: createAgreementIdColumn(),
    userId: uuid(),
    addedSeq: integer().notNull(),
    name: text(),
    nameSalt: text(),
    role: text().$type<model.Role>().notNull(),
    channel: text().$type<model.Channel>().notNull(),
    contact: text(),
    contactSalt: text(),
    order: integer(),
    inviteState: text().$type<model.InviteState>().notNull(),
    bar: text().$type<model.Participant['bar']>(),
    declaredName: text(),
    language: text().$type<Language>(),
    declineNotes: jsonb().$type<model.DeclineNote[]>().notNull(),
    deliveryFailure: text().$type<model.DeliveryFailure>(),
    linkEpoch: integer().notNull(),
    accessEpoch: integer().notNull(),
    linkSentAt: instant(),
    codePassedAt: instant(),
    removedAt: instant(),
    erasedAt: instant(),
  },
  // A client may choose the id, so it need be unique only within its agreement.
  (table) => [
    primaryKey({ columns: [table.agreementId, table.id] }),
    index().on(table.contact),
    index()
      .on(table.userId)
      .where(sql`user_id is not null`),
  ],
);

export const inviteTokens = pgTable(
  'invite_tokens',
  {
    id: uuid().primaryKey(),
    agreementId: createAgreementIdColumn(),
    participantId: uuid().notNull(),
    tokenHash: text().notNull().unique(),
    linkEpoch: integer().notNull(),
    accessEpoch: integer().notNull(),
    expiresAt: instant().notNull(),
    usedAt: instant(),
  },
  (table) => [index().on(table.agreementId)],
);

export const ceremonies = pgTable(
  'ceremonies',
  {
    id: uuid().primaryKey(),
    agreementId: createAgreementIdColumn(),
    participantId: uuid().notNull(),
    versionId: uuid().notNull(),
    linkId: uuid(),
    /** Set when the code is passed. */
    tokenHash: text().unique(),
    round: integer().notNull(),
    accessEpoch: integer().notNull(),
    surface: text().$type<model.Surface>().notNull(),
    language: text().$type<Language>().notNull(),
    nonce: text().notNull(),
    factors: jsonb().$type<model.Factor[]>().notNull(),
    skips: jsonb().$type<model.Skip[]>().notNull(),
    assertion: jsonb().$type<model.Assertion>(),
    lastActiveAt: instant().notNull(),
    abandonedAt: instant(),
  },
  (table) => [index().on(table.agreementId)],
);

export const signatures = pgTable(
  'signatures',
  {
    id: uuid().primaryKey(),
    agreementId: createAgreementIdColumn(),
    participantId: uuid().notNull(),
    versionId: uuid().notNull(),
    versionNumber: integer().notNull(),
    versionSha256: text().notNull(),
    rosterSha256: text().notNull(),
    role: text().$type<model.SigningRole>().notNull(),
    factors: jsonb().$type<model.Factor[]>().notNull(),
    skips: jsonb().$type<model.Skip[]>().notNull(),
    surface: text().$type<model.Surface>().notNull(),
    consent: text().notNull(),
    nonce: text().notNull(),
    assertion: jsonb().$type<model.Assertion>(),
    drawnImagePng: bytes(),
    imageSha256: text().notNull(),
    channel: text().$type<model.Channel>().notNull(),
    contact: text(),
    contactSalt: text(),
    declaredName: text(),
    declaredNameSalt: text(),
    userAgent: text(),
    userAgentSalt: text(),
    ipHash: text().notNull(),
    signedAt: instant().notNull(),
    voidedAt: instant(),
    headSeq: integer().notNull(),
    headHash: text().notNull(),
    sealFingerprint: text().notNull(),
  },
  (table) => [uniqueIndex().on(table.agreementId, table.participantId, table.versionId)],
);

export const events = pgTable(
  'events',
  {
    id: uuid().notNull().defaultRandom(),
    agreementId: createAgreementIdColumn(),
    seq: integer().notNull(),
    type: text().$type<EventType>().notNull(),
    actorParticipantId: uuid(),
    payload: jsonb().notNull(),
    at: instant().notNull(),
    prevEventHash: text().notNull(),
    eventHash: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.agreementId, table.seq] })],
);

export const exportRecords = pgTable(
  'export_records',
  {
    id: uuid().primaryKey().defaultRandom(),
    agreementId: createAgreementIdColumn(),
    kind: text().$type<ExportKind>().notNull(),
    fileSha256: text().notNull(),
    /** Signs the other columns, so that a row inserted without the seal key does not validate a file. */
    sealSignature: text().notNull(),
    versionNumber: integer().notNull(),
    status: text().$type<model.Status>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.agreementId, table.fileSha256)],
);

/** A completed agreement's files, made once so that everyone holds the same bytes. */
export const sealedFiles = pgTable('sealed_files', {
  agreementId: createAgreementIdColumn().primaryKey(),
  pdf: bytes().notNull(),
  evidence: bytes().notNull(),
});
