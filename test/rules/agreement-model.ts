import { addParticipant } from '@handfast/dev/scenarios/agreements';
import { getLinkToken, signAsGuest, startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson } from '@handfast/dev/scenarios/users';
import { expect } from 'vitest';
import { setUpAgreement } from '../support/fixtures';
import { getOutcome } from '../support/outcomes';

/** Relative frequency of each `AgreementModel` action in generated sequences. */
export const ACTION_WEIGHTS = {
  sign: 30,
  decline: 3,
  resend: 6,
  revoke: 3,
  correctContact: 3,
  revise: 5,
  resume: 5,
  freeze: 6,
  addSigner: 3,
  remove: 4,
  cancel: 1,
};

async function isSuccessful(request) {
  return (await getOutcome(request)) === 'ok';
}

/** A reference model of one agreement. It predicts who can sign and when the agreement completes, without core's rules. */
export class AgreementModel {
  phase = 'pending';
  versionNumber = 1;
  /** Signers and witnesses of the last sent version. */
  roster = [];
  /** Ids of those who signed the current version. */
  signedIds = new Set();
  invalidatedLinkTokens = [];

  constructor(
    readonly backend,
    readonly fixture,
    readonly participants,
  ) {
    this.sealRoster();
  }

  static async create(backend, roles, orders) {
    const invitees = roles.map((role, index) => ({
      ...createPerson(`Person ${index}`),
      role,
      order: orders?.[index],
    }));
    const fixture = await setUpAgreement(backend, invitees);
    const participants = invitees.map((invitee) => ({
      ...invitee,
      ...fixture.getParticipantKey(invitee),
      state: 'live',
    }));
    return new AgreementModel(backend, fixture, participants);
  }

  get ownerApi() {
    return this.fixture.owner.api;
  }

  sealRoster() {
    this.roster = this.participants.filter(({ role, state }) => role !== 'viewer' && state !== 'removed');
    this.signedIds.clear();
  }

  canSign(participant) {
    const unsigned = this.roster.filter(({ participantId }) => !this.signedIds.has(participantId));
    const isInTurn =
      unsigned.includes(participant) && !unsigned.some(({ order }) => order < participant.order);
    return this.phase === 'pending' && participant.state === 'live' && isInTurn;
  }

  /** Runs an owner action. On success, records the previous links of `participants` as invalidated. */
  async runInvalidatingAction(participants, runAction) {
    const invited = participants.filter(
      ({ contact }) => this.backend.mailbox.getMessagesTo(contact).length > 0,
    );
    const linkTokens = invited.map((participant) => getLinkToken(this.backend, participant));
    const succeeded = await isSuccessful(runAction());
    if (succeeded) this.invalidatedLinkTokens.push(...linkTokens);
    return succeeded;
  }

  async sign(participant) {
    if (this.backend.mailbox.getMessagesTo(participant.contact).length === 0) return;
    const expected = this.canSign(participant);
    expect(await isSuccessful(signAsGuest(this.backend, participant))).toBe(expected);
    if (!expected) return;
    this.signedIds.add(participant.participantId);
    if (this.signedIds.size === this.roster.length) this.phase = 'completed';
  }

  async decline(participant) {
    if (participant.state !== 'live') return;
    const { api, agreementId } = await startGuestCeremony(this.backend, participant);
    if (await isSuccessful(api.decline({ agreementId }))) participant.state = 'declined';
  }

  async resend(participant) {
    if (await this.runInvalidatingAction([participant], () => this.ownerApi.resend(participant)))
      participant.state = 'live';
  }

  async revoke(participant) {
    if (await this.runInvalidatingAction([participant], () => this.ownerApi.revoke(participant)))
      participant.state = 'revoked';
  }

  async remove(participant) {
    if (await this.runInvalidatingAction([participant], () => this.ownerApi.removeParticipant(participant)))
      participant.state = 'removed';
  }

  async correctContact(participant) {
    const { agreementId, participantId } = participant;
    const { contact } = createPerson(participant.name);
    if (
      await this.runInvalidatingAction([participant], () =>
        this.ownerApi.updateParticipant({ agreementId, participantId, contact }),
      )
    ) {
      Object.assign(participant, { contact, state: this.phase === 'pending' ? 'live' : 'not_sent' });
    }
  }

  async addSigner({ agreementId }) {
    const invitee = {
      ...createPerson(`Person ${this.participants.length}`),
      role: 'signer',
      order: this.participants[0].order,
    };
    const request = addParticipant(this.fixture.owner, agreementId, invitee);
    if (await isSuccessful(request))
      this.participants.push({
        ...invitee,
        agreementId,
        participantId: (await request).id,
        state: 'not_sent',
      });
  }

  async freeze({ agreementId }) {
    const number = this.versionNumber + 1;
    const request = { agreementId, number, title: 'Loan', body: `Version ${number}.` };
    if (!(await this.runInvalidatingAction(this.participants, () => this.ownerApi.freeze(request)))) return;
    this.versionNumber = number;
    this.phase = 'pending';
    this.sealRoster();
    this.markLive('not_sent', 'declined');
  }

  async revise({ agreementId }) {
    if (await isSuccessful(this.ownerApi.revise({ agreementId }))) this.phase = 'revising';
  }

  async resume({ agreementId }) {
    if (!(await isSuccessful(this.ownerApi.resume({ agreementId })))) return;
    this.phase = 'pending';
    this.markLive('not_sent');
  }

  async cancel({ agreementId }) {
    if (await isSuccessful(this.ownerApi.cancel({ agreementId }))) this.phase = 'cancelled';
  }

  markLive(...previousStates) {
    for (const participant of this.participants) {
      if (previousStates.includes(participant.state)) participant.state = 'live';
    }
  }

  async assertInvariants() {
    const verification = await this.fixture.getVerification();
    expect(verification).toMatchObject({
      result: 'match',
      phase: this.phase,
      versionNumber: this.versionNumber,
    });
    expect(verification.signers).toHaveLength(this.roster.length);
    expect(verification.signers.filter(({ signedAt }) => signedAt)).toHaveLength(this.signedIds.size);
    expect(await this.fixture.getAgreement()).toMatchObject((await this.ownerApi.listAgreements()).items[0]);
    for (const linkToken of this.invalidatedLinkTokens) {
      expect(await getOutcome(this.backend.api.startCeremony({ surface: 'web', linkToken }))).toMatch(
        /^link_/,
      );
    }
  }
}
