import { relations } from 'drizzle-orm';
import { users } from './account-tables';
import { agreements, participants, signatures, versions } from './agreement-tables';

export * from './account-tables';
export * from './agreement-tables';

export const agreementRelations = relations(agreements, ({ one, many }) => ({
  owner: one(users, { fields: [agreements.ownerId], references: [users.id] }),
  version: one(versions, { fields: [agreements.currentVersionId], references: [versions.id] }),
  participants: many(participants),
  signatures: many(signatures),
}));

export const participantRelations = relations(participants, ({ one }) => ({
  agreement: one(agreements, { fields: [participants.agreementId], references: [agreements.id] }),
}));

export const signatureRelations = relations(signatures, ({ one }) => ({
  agreement: one(agreements, { fields: [signatures.agreementId], references: [agreements.id] }),
}));
