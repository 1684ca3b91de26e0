import type { ApiClient } from '@handfast/core/api/client';
import type { Input } from '@handfast/core/api/requests';
import type { Receipt } from '@handfast/core/api/views';
import type { Point } from '@handfast/core/ceremony/drawing';
import { signaturePng } from '@handfast/core/ceremony/signature-image';
import { refuse } from '@handfast/core/errors';
import { zlibSync } from 'fflate';
import type { Backend } from './backend';
import { buildAdultEligibility, type Person, type SignedInUser } from './users';

/** A ceremony whose one-time code has been verified. */
interface VerifiedCeremony {
  token: string;
  api: ApiClient;
  agreementId: string;
  /** A valid `sign` request for the version that was current when the ceremony started. */
  signRequest: Input<'sign'>;
}

export const STROKE_POINT_COUNT = 140;

const signaturePngCache = new Map<string, Promise<string>>();

function generateStroke(name: string): Point[] {
  return Array.from({ length: STROKE_POINT_COUNT }, (_, index): Point => {
    const angle = index / 3;
    const amplitude = 18 + (name.charCodeAt(Math.floor(angle / Math.PI) % name.length) % 7) * 8;
    return [70 + index * 2.4 + Math.cos(angle) * 20, 160 - index / 5 - Math.sin(angle) * amplitude];
  });
}

/** Returns a base64 PNG of one stroke whose shape is derived from `name`. */
export function drawSignaturePng(name: string): Promise<string> {
  const png = signaturePngCache.get(name) ?? signaturePng([generateStroke(name)], zlibSync);
  signaturePngCache.set(name, png);
  return png;
}

/** Returns the token of the last link that `person` received. */
export function getLinkToken({ mailbox }: Backend, person: Person): string {
  return mailbox.getLastLink(person.contact).replace(/^.*#/, '');
}

async function verifyCeremony(
  backend: Backend,
  person: Person,
  ceremonyId: string,
): Promise<VerifiedCeremony> {
  const code = backend.mailbox.getLastCode(person.contact);
  const { token, agreementId, ceremony } = await backend.api.passCode({ ceremonyId, code });
  const api = backend.api.as(token);
  if (ceremony.step === 'eligibility') await api.declareEligibility(buildAdultEligibility(person.name));
  const version = (await api.getAgreement({ agreementId })).currentVersion ?? refuse('no_version');
  const signRequest: Input<'sign'> = {
    versionId: version.id,
    versionSha256: version.sha256,
    factors: ['otp', 'drawn'],
    drawnImagePng: await drawSignaturePng(person.name),
    strokePoints: STROKE_POINT_COUNT,
  };
  return { token, api, agreementId, signRequest };
}

/** Opens the last link that `person` received, verifies the code and declares eligibility. */
export async function startGuestCeremony(backend: Backend, person: Person): Promise<VerifiedCeremony> {
  await backend.waitForJobs();
  const linkToken = getLinkToken(backend, person);
  const { ceremonyId } = await backend.api.startCeremony({ surface: 'web', linkToken });
  return verifyCeremony(backend, person, ceremonyId);
}

/** Starts a ceremony with surface `app` and verifies the code. */
export async function startAppCeremony(
  backend: Backend,
  user: SignedInUser,
  agreementId: string,
): Promise<VerifiedCeremony> {
  const { ceremonyId } = await user.api.startCeremony({ surface: 'app', agreementId });
  return verifyCeremony(backend, user, ceremonyId);
}

export async function signAsGuest(backend: Backend, person: Person): Promise<Receipt> {
  const { api, signRequest } = await startGuestCeremony(backend, person);
  return api.sign(signRequest);
}

/** Signs with the factors `otp`, `device_auth` and `drawn`. `user` must have no passkey. */
export async function signAsUser(
  backend: Backend,
  user: SignedInUser,
  agreementId: string,
): Promise<Receipt> {
  const { api, signRequest } = await startAppCeremony(backend, user, agreementId);
  const { factors } = await api.reportDeviceAuth();
  return api.sign({ ...signRequest, factors: [...factors, 'drawn'] });
}
