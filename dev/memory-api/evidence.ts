import { authorizeAction } from '@handfast/core/agreement/guards';
import { statusOf } from '@handfast/core/agreement/progress';
import { verifyRecord } from '@handfast/core/checker/verify-record';
import { refuse } from '@handfast/core/errors';
import { parseVerificationCode } from '@handfast/core/evidence/verification-code';
import { utf8ToBytes } from '@noble/hashes/utils';
import { requireParty, type Handlers } from './callers';
import { PUBLIC_URL, sha256, type StoredAgreement, type Store } from './store';

export const SEAL_FINGERPRINT = sha256('no seal');

function findByCode(store: Store, typed: string): StoredAgreement {
  const code = parseVerificationCode(typed);
  return (
    [...store.agreements.values()].find(
      ({ state }) => state.version && state.agreement.verificationCode === code,
    ) ?? refuse('no_document')
  );
}

export const evidenceHandlers = {
  getService: () => ({
    publicUrl: PUBLIC_URL,
    smsEnabled: true,
    operator: { name: 'Example Operator', contact: 'help@handfast.test' },
    sealFingerprint: SEAL_FINGERPRINT,
  }),
  /** Hashes and the chain are recomputed. There are no keys here, so seals and assertions are assumed valid. */
  verify(store, { code }) {
    const { state, versions, signatures, events } = findByCode(store, code);
    const drawingSha256 = (signatureId: string): string | null => {
      const png = signatures.find(({ id }) => id === signatureId)?.drawnImagePng;
      return png ? sha256(png) : null;
    };
    const record = {
      ...state,
      versions,
      signatures,
      events,
      drawingSha256,
      seal: { signature: '', fingerprint: SEAL_FINGERPRINT },
    };
    return verifyRecord(record, store.now(), {
      sha256,
      verifySeal: () => true,
      verifyAssertion: async () => true,
    });
  },
  /** The file is the record as JSON: typesetting and sealing need the server. */
  exportFile(store, { agreementId, kind }, token) {
    const { state, now } = authorizeAction(
      store.beginChange(agreementId),
      requireParty(store, token),
      `export_${kind}`,
    );
    const { agreement, version } = state;
    const bytes = utf8ToBytes(JSON.stringify({ kind, version, head: agreement.headHash }));
    store.getAgreement(agreementId).exports.set(sha256(bytes), {
      kind,
      versionNumber: version?.number ?? 0,
      status: statusOf(agreement, now),
      createdAt: now,
    });
    return { name: `${kind}.json`, mediaType: 'application/json', bytes };
  },
  checkCopy: (store, input) => ({ file: findByCode(store, input.code).exports.get(input.sha256) ?? null }),
} satisfies Partial<Handlers>;
