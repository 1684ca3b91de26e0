import { DAY } from '@handfast/core/time';
import { createMemoryApi } from '@handfast/dev/memory-api/index';
import { addParticipant, createFrozenDraft } from '@handfast/dev/scenarios/agreements';
import { getLinkToken } from '@handfast/dev/scenarios/signing';
import { buildAdultEligibility, createPerson, signUp } from '@handfast/dev/scenarios/users';
import { expect } from 'vitest';
import { getOutcome } from '../support/outcomes';

/** Signs through the in-memory API, which does not decode the image. */
export async function signWithoutImage(backend, user, agreementId) {
  const { ceremonyId } = await user.api.startCeremony({ surface: 'web', agreementId });
  const { token } = await backend.api.passCode({
    ceremonyId,
    code: backend.mailbox.getLastCode(user.contact),
  });
  const { id: versionId, sha256: versionSha256 } = (await user.api.getAgreement({ agreementId }))
    .currentVersion;
  return backend.api
    .as(token)
    .sign({ versionId, versionSha256, factors: ['otp', 'drawn'], drawnImagePng: 'png', strokePoints: 20 });
}

async function declareUnderAge(backend, user) {
  const { ceremonyId } = await backend.api.startCeremony({
    surface: 'web',
    linkToken: getLinkToken(backend, user),
  });
  const { token } = await backend.api.passCode({
    ceremonyId,
    code: backend.mailbox.getLastCode(user.contact),
  });
  const answers = {
    ...buildAdultEligibility(user.name),
    birthDate: `${new Date().getFullYear() - 15}-01-01`,
  };
  expect(await getOutcome(backend.api.as(token).declareEligibility(answers))).toBe('under_age');
}

/**
 * Builds an agreement in `phase` with a participant `subject` who has `role` and `state`.
 * `otherSigner` signs only when `phase` is completed.
 */
export async function buildScenario({ phase, role, state }) {
  const backend = createMemoryApi();
  const [owner, subject, otherSigner, stranger] = await Promise.all(
    ['Owner', 'Subject', 'Other', 'Stranger'].map((name) => signUp(backend, createPerson(name))),
  );
  const { id: agreementId } = await createFrozenDraft(owner, { participants: [otherSigner] });
  const sendAgreement = () =>
    owner.api.send({ agreementId, expiresAt: new Date(Date.now() + DAY).toISOString() });
  const isAddedDuringRevision = state === 'not_sent' && phase !== 'draft';

  if (isAddedDuringRevision) {
    await sendAgreement();
    await owner.api.revise({ agreementId });
  }
  const { id: participantId } = await addParticipant(owner, agreementId, { ...subject, role });
  const ids = { agreementId, participantId };
  if (state !== 'not_sent') await sendAgreement();

  if (state === 'opened') await subject.api.getAgreement(ids);
  if (state === 'signed') await signWithoutImage(backend, subject, agreementId);
  if (state === 'declined') await subject.api.decline(ids);
  if (state === 'revoked') await owner.api.revoke(ids);
  if (state === 'wrong_contact') await subject.api.disown(ids);
  if (state === 'cannot_sign') await declareUnderAge(backend, subject);
  if (state === 'erased') await subject.api.deleteMe();

  if (phase === 'revising' && !isAddedDuringRevision) await owner.api.revise(ids);
  if (phase === 'completed') await signWithoutImage(backend, otherSigner, agreementId);
  if (phase === 'cancelled') await owner.api.cancel(ids);
  if (phase === 'expired') await backend.advanceClock(DAY);

  expect((await owner.api.getAgreement(ids)).phase).toBe(phase);
  return { backend, owner, subject, otherSigner, stranger, ids };
}

/** Returns the outcome of `runAction`. Asserts that a success logs an event and a refusal logs and sends nothing. */
export async function runAndCheckEffects({ backend, owner, ids }, runAction) {
  const countEffects = async () => ({
    eventCount: (await owner.api.getHistory(ids)).items.length,
    messageCount: backend.mailbox.messages.length,
  });
  const countsBefore = await countEffects();
  const outcome = await getOutcome(runAction());
  const countsAfter = await countEffects();
  if (outcome === 'ok') expect(countsAfter.eventCount).toBeGreaterThan(countsBefore.eventCount);
  else expect(countsAfter).toEqual(countsBefore);
  return outcome;
}
