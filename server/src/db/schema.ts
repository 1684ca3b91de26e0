import { relations } from 'drizzle-orm';
import { users } from './account-tables';
import { agreements, events, participants, signatures, versions } from './agreement-tables';

export * from './account-tables';
export * from './agreement-tables';

export const agreementRelations = relations(agreements, ({ one, many }) => ({
  owner: one(users, { fields: [agreements.ownerId], references: [users.id] }),
  version: one(versions, { fields: [agreements.currentVersionId], references: [versions.id] }),
  participants: many(participants),
  signatures: many(signatures),
  versions: many(versions, { relationName: 'frozen' }),
  events: many(events),
}));

export const participantRelations = relations(participants, ({ one }) => ({
  agreement: one(agreements, { fields: [participants.agreementId], references: [agreements.id] }),
}));

export const signatureRelations = relations(signatures, ({ one }) => ({
  agreement: one(agreements, { fields: [signatures.agreementId], references: [agreements.id] }),
}));

export const versionRelations = relations(versions, ({ one }) => ({
  agreement: one(agreements, {
    fields: [versions.agreementId],
    references: [agreements.id],
    relationName: 'frozen',
  }),
}));

export const eventRelations = relations(events, ({ one }) => ({
  agreement: one(agreements, { fields: [events.agreementId], references: [agreements.id] }),
}));
