import canonicalize from 'canonicalize';
import type { EventOf, EventType } from '../agreement/events';
import type { ChainHead, RosterCommitment, SigningRole, Version } from '../agreement/model';

/** Lower-case hex SHA-256 of the text's UTF-8. */
export type Sha256 = (text: string) => string;

export const GENESIS_HASH = '0'.repeat(64);

/** RFC 8785. */
export function canonicalJson(value: object): string {
  return canonicalize(value) as string;
}

export type VersionContent = Pick<Version, 'agreementId' | 'number' | 'title' | 'body'>;

/** The text whose SHA-256 is the version's hash. Devices hash it with their own, asynchronous, digest. */
export function serializeVersion({ agreementId, number, title, body }: VersionContent): string {
  return canonicalJson({ agreementId, number, title, body });
}

export function hashEvent(sha256: Sha256, event: Omit<EventOf<EventType>, 'eventHash'>): string {
  const { agreementId, seq, type, actorParticipantId, payload, at, prevEventHash } = event;
  return sha256(canonicalJson({ agreementId, seq, type, actorParticipantId, payload, at, prevEventHash }));
}

/** Stands for a personal value in the chain. Without its salt it tells nothing. */
export function computeCommitment(sha256: Sha256, value: string, salt: string): string {
  return sha256(canonicalJson({ salt, value }));
}

export function rosterCommitments(roster: RosterCommitment[]): RosterCommitment[] {
  return roster.map(({ id, role, order, nameCommitment }) => ({ id, role, order, nameCommitment }));
}

export function hashRoster(sha256: Sha256, roster: RosterCommitment[]): string {
  return sha256(canonicalJson(rosterCommitments(roster)));
}

/** What a person signs. Its hash is the passkey's challenge. */
export interface Statement {
  versionSha256: string;
  rosterSha256: string;
  participantId: string;
  role: SigningRole;
  consentSha256: string;
  nonce: string;
}

export type StatementSource = Omit<Statement, 'consentSha256'> & { consent: string };

export function buildSigningStatement(sha256: Sha256, source: StatementSource): Statement {
  const { versionSha256, rosterSha256, participantId, role, consent, nonce } = source;
  return { versionSha256, rosterSha256, participantId, role, consentSha256: sha256(consent), nonce };
}

export function hashStatement(sha256: Sha256, source: StatementSource): string {
  return sha256(canonicalJson(buildSigningStatement(sha256, source)));
}

/** The text that the seal signs. */
export function serializeChainHead(agreementId: string, { seq, hash }: ChainHead): string {
  return canonicalJson({ agreementId, seq, hash });
}
