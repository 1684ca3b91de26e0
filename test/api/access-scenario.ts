import { getLinkToken, startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { buildAdultEligibility, createPerson, signIn, signUp } from '@handfast/dev/scenarios/users';
import { registerPasskey } from '../support/authenticator';
import { setUpAgreement } from '../support/fixtures';
import { getOutcome } from '../support/outcomes';
import type { TestServer } from '../support/server';

const INVALID_CREDENTIAL = {
  id: 'AA',
  rawId: 'AA',
  type: 'public-key',
  response: { clientDataJSON: 'AA', attestationObject: 'AA', authenticatorData: 'AA', signature: 'AA' },
};

async function startUnrelatedCeremony(server: TestServer) {
  const person = createPerson('Other');
  await setUpAgreement(server, [person]);
  return startGuestCeremony(server, person);
}

/** Builds a pending agreement, a bearer token for each kind of caller, and one input that is well-formed for every route. */
export async function buildAccessScenario(server: TestServer) {
  const [unrelatedCeremony, ineligible, stranger, signer, witness, viewer, revoked, deleted] =
    await Promise.all([
      startUnrelatedCeremony(server),
      signIn(server, createPerson('Ineligible')),
      ...['Stranger', 'Signer', 'Witness', 'Viewer', 'Revoked', 'Deleted'].map((name) =>
        signUp(server, createPerson(name)),
      ),
    ]);
  const [linkHolder, guest] = [createPerson('Link'), createPerson('Guest')];
  const { owner, getParticipantKey, getAgreement } = await setUpAgreement(server, [
    signer,
    { ...witness, role: 'witness' },
    { ...viewer, role: 'viewer' },
    ineligible,
    revoked,
    deleted,
    linkHolder,
    guest,
  ]);
  await Promise.all([
    registerPasskey(owner),
    owner.api.revoke(getParticipantKey(revoked)),
    deleted.api.deleteMe(),
  ]);
  const ceremony = await startGuestCeremony(server, guest);
  const { verificationCode } = await getAgreement();

  const tokenHolders = {
    nobody: { token: '' },
    stranger,
    ineligible,
    owner,
    signer,
    witness,
    viewer,
    revoked,
    deleted,
    link: { token: getLinkToken(server, linkHolder) },
    guest: ceremony,
    other: unrelatedCeremony,
  };
  const sharedInput = {
    ...getParticipantKey(linkHolder),
    ...buildAdultEligibility('Sam'),
    ...ceremony.signRequest,
    id: ceremony.agreementId,
    passkeyId: (await owner.api.listPasskeys()).items[0].id,
    ceremonyId: (await ceremony.api.getCeremony()).ceremonyId,
    ceremonyToken: ceremony.token,
    credential: INVALID_CREDENTIAL,
    sha256: ceremony.signRequest.versionSha256,
    number: 1,
    title: 'Loan',
    body: 'Other text.',
    kind: 'evidence',
    steps: null,
    name: 'Link',
    channel: 'email',
    label: 'Phone',
    language: 'en',
    surface: 'web',
  };

  function buildInput(caller: string, operation: string) {
    return {
      ...sharedInput,
      email: createPerson('Sam').contact,
      contact: createPerson('Sam').contact,
      code: ['verify', 'checkCopy'].includes(operation) ? verificationCode : '000000',
      role: operation === 'addParticipant' ? 'viewer' : undefined,
      linkToken: operation === 'startCeremony' ? undefined : tokenHolders[caller].token,
      // Too long for the query string of a GET request.
      drawnImagePng: operation === 'sign' ? sharedInput.drawnImagePng : undefined,
    };
  }

  return {
    /** Returns the outcome of `operation` for `caller`, with `overrides` applied to the well-formed input. */
    sendRequest(caller: string, operation: string, overrides = {}) {
      const api = server.api.as(tokenHolders[caller].token);
      return getOutcome(api[operation]({ ...buildInput(caller, operation), ...overrides }));
    },
  };
}
