import { newCode, parseOneTimeCode, checkCodeAttempt, type StoredCode } from '@handfast/core/accounts/codes';
import { Change, type RuleContext } from '@handfast/core/agreement/change';
import { erasedSignatureFields, redactRosterEntry } from '@handfast/core/agreement/erasure';
import type { AgreementEvent } from '@handfast/core/agreement/events';
import { recordDeliveryFailure } from '@handfast/core/agreement/invitations';
import { newLink } from '@handfast/core/agreement/links';
import { carriesLink, recipientOf, type Message } from '@handfast/core/agreement/messages';
import type { AgreementState, Ceremony, Link, Signature, Version } from '@handfast/core/agreement/model';
import type { CopyCheck } from '@handfast/core/api/verify-views';
import type { PasskeyView, UserView } from '@handfast/core/api/views';
import { refuse } from '@handfast/core/errors';
import { consumeQuota, type QuotaUse } from '@handfast/core/quotas';
import type { Instant } from '@handfast/core/time';
import { sha256 as digest } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { Mailbox } from '../inbox/mailbox';
import { generateDigits, generateHex, generateId } from './random';

export const PUBLIC_URL = 'https://handfast.test';

export const sha256 = (data: string | Uint8Array): string => bytesToHex(digest(data));

export interface StoredAgreement {
  state: AgreementState;
  versions: Version[];
  events: AgreementEvent[];
  signatures: (Signature & { drawnImagePng: string | null })[];
  exports: Map<string, CopyCheck['file']>;
}

/** In-memory equivalent of the database. Messages are delivered synchronously. */
export class Store {
  readonly mailbox = new Mailbox();
  readonly users = new Map<string, UserView>();
  readonly sessions = new Map<string, { userId: string; confirmedAt: Instant }>();
  readonly agreements = new Map<string, StoredAgreement>();
  readonly links = new Map<string, Link>();
  readonly ceremonies = new Map<string, Ceremony>();
  readonly ceremonyTokens = new Map<string, string>();
  passkeys: (PasskeyView & { userId: string; credentialId: string })[] = [];
  clockOffset = 0;
  private readonly codes = new Map<string, StoredCode>();
  private readonly quotas = new Map<string, number[]>();

  now(): Instant {
    return new Date(Date.now() + this.clockOffset).toISOString();
  }

  createRuleContext(): RuleContext {
    return {
      publicUrl: PUBLIC_URL,
      now: this.now(),
      newId: generateId,
      randomHex: generateHex,
      sha256,
      findPhoneError: () => null,
    };
  }

  getAgreement(id: string): StoredAgreement {
    return this.agreements.get(id) ?? refuse('not_found');
  }

  /** Read-only handlers also call this, and do not commit the result. */
  beginChange(id: string): Change {
    const { state } = this.getAgreement(id);
    return new Change(
      { ...state, owner: this.users.get(state.agreement.ownerId) ?? state.owner },
      this.createRuleContext(),
    );
  }

  applyChange<T>(id: string, apply: (change: Change) => T): T {
    const change = this.beginChange(id);
    const result = apply(change);
    this.commit(change);
    return result;
  }

  commit({ state, events, messages, quotaUses }: Change): void {
    for (const use of quotaUses) this.spend(use);
    const { agreement, version } = state;
    const stored: StoredAgreement = {
      versions: [],
      events: [],
      signatures: [],
      exports: new Map(),
      ...this.agreements.get(agreement.id),
      state,
    };
    this.agreements.set(agreement.id, stored);
    if (version) stored.versions[version.number - 1] = version;
    stored.events.push(...events);
    for (const event of events) this.apply(stored, event);
    for (const message of messages) this.deliver(message);
  }

  sendCode(holder: string, contact: string, ceremonyId: string | null): Instant {
    if (this.mailbox.isRejected(contact)) refuse('code_not_delivered');
    this.spend({ quota: 'codeSends', subject: `${ceremonyId ? 'signing' : 'sign_in'} ${contact}` });
    const code = newCode(generateDigits(6, 10), ceremonyId, this.now());
    this.codes.set(holder, code);
    this.storeMessage(contact, `${code.digest} is your code`, '');
    return code.expiresAt;
  }

  useCode(holder: string, ceremonyId: string | null, typed: string): void {
    const code = this.codes.get(holder);
    const miss = checkCodeAttempt(code, { digest: parseOneTimeCode(typed), ceremonyId }, this.now());
    if (!code || !miss) return void this.codes.delete(holder);
    code.attemptsLeft = miss.attemptsLeft;
    throw miss.refusal;
  }

  private spend(use: QuotaUse): void {
    const key = `${use.quota} ${use.subject}`;
    this.quotas.set(key, consumeQuota(use, this.quotas.get(key) ?? [], this.now()));
  }

  private apply(stored: StoredAgreement, { type, payload, at }: AgreementEvent): void {
    if (type === 'signature_voided') {
      stored.signatures = stored.signatures.map((signature) =>
        signature.id === payload.signatureId ? { ...signature, voidedAt: at } : signature,
      );
    }
    if (type !== 'person_erased') return;
    const { participantId, parts } = payload;
    stored.signatures = stored.signatures.map((signature) =>
      signature.participantId === participantId
        ? { ...signature, ...erasedSignatureFields(parts) }
        : signature,
    );
    stored.versions = stored.versions.map((version) => ({
      ...version,
      roster: version.roster && redactRosterEntry(version.roster, payload),
    }));
  }

  private deliver(message: Message): void {
    const recipient = recipientOf(this.beginChange(message.agreementId).state, message);
    if (!recipient) return;
    if (this.mailbox.isRejected(recipient.contact)) {
      return this.applyChange(message.agreementId, (change) =>
        recordDeliveryFailure(change, message, 'refused'),
      );
    }
    const token = generateHex(32);
    const row = carriesLink(message.kind) && recipient.participant;
    if (row) this.links.set(token, newLink(generateId(), row, this.now()));
    this.storeMessage(recipient.contact, message.kind, row ? `${PUBLIC_URL}/s#${token}` : '');
  }

  private storeMessage(to: string, subject: string, text: string): void {
    this.mailbox.messages.push({
      channel: to.includes('@') ? 'email' : 'phone',
      to,
      subject,
      text,
      html: null,
      attachments: [],
      at: this.now(),
    });
  }
}
