import { randomBytes, randomUUID } from 'node:crypto';
import { Change, type RuleContext } from '@handfast/core/agreement/change';
import type { Moment } from '@handfast/core/agreement/guards';
import type { AgreementState } from '@handfast/core/agreement/model';
import { refuse } from '@handfast/core/errors';
import { phoneCountries } from '@handfast/core/people/contact';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared, type Db } from '../db/database';
import { agreements } from '../db/schema';
import type { HeadSeal } from '../evidence/seal';
import { sha256 } from '../secrets';

export interface StoredAgreement {
  state: AgreementState;
  seal: HeadSeal;
}

/** An agreement's state in one statement, and so from one snapshot. */
export const WITH_STATE = {
  owner: { columns: { legalName: true, email: true, language: true } },
  version: true,
  participants: true,
  signatures: {
    columns: {
      id: true,
      participantId: true,
      versionNumber: true,
      versionSha256: true,
      role: true,
      factors: true,
      skips: true,
      signedAt: true,
      voidedAt: true,
      headSeq: true,
      headHash: true,
      sealFingerprint: true,
    },
  },
} as const;

const byId = eq(agreements.id, sql.placeholder('id'));
const selectState = prepared((db) =>
  db.query.agreements.findFirst({ where: byId, with: WITH_STATE }).prepare('read_agreement'),
);
const lockRow = prepared((db) =>
  db
    .select({ id: agreements.id })
    .from(agreements)
    .where(byId)
    .for('no key update')
    .prepare('lock_agreement'),
);

export async function findAgreement(db: Db, id: string): Promise<StoredAgreement | null> {
  const row = await selectState(db).execute({ id });
  if (!row) return null;
  const { owner, version, participants, signatures, sealSignature, sealFingerprint, ...agreement } = row;
  return {
    state: { agreement, owner, version, participants, signatures },
    seal: { sealSignature, sealFingerprint },
  };
}

/** Two statements: one that had waited for the lock would still read the rows as they were before. */
export async function lockAgreement(tx: Db, id: string): Promise<StoredAgreement | null> {
  const locked = await lockRow(tx).execute({ id });
  return locked.length > 0 ? findAgreement(tx, id) : null;
}

export async function readMoment(context: Context, id: string): Promise<Moment> {
  const { state } = (await findAgreement(context.db, id)) ?? refuse('not_found');
  return { state, now: context.now() };
}

export function ruleContext({ settings, sms, now }: Context): RuleContext {
  return {
    publicUrl: settings.publicUrl,
    now: now(),
    newId: randomUUID,
    randomHex: (bytes) => randomBytes(bytes).toString('hex'),
    sha256,
    phoneRefusal(phone) {
      if (!sms) return 'sms_unavailable';
      const allowed = settings.smsCountries;
      return !allowed || phoneCountries(phone).some((country) => allowed.includes(country))
        ? null
        : 'sms_country_refused';
    },
  };
}

export function beginChange(context: Context, state: AgreementState): Change {
  return new Change(state, ruleContext(context));
}
