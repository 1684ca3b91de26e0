import * as z from 'zod';
import { CEREMONY_STEPS } from '../agreement/events';
import { CHANNELS, FACTORS, ROLES, STATUSES } from '../agreement/model';
import { refuse } from '../errors';
import { LANGUAGES, pickLanguage } from '../lang/language';
import { LIMITS } from '../limits';
import { ROUTES, type Operation } from './routes';

// These check a request's shape. What people type is read by the functions that the forms use too.

const id = z.guid().toLowerCase();
const typed = z.string();
const short = z.string().max(1_000);
const base64url = z
  .string()
  .max(16_000)
  .regex(/^[\w-]*$/);
const sha256 = z
  .string()
  .regex(/^[\da-fA-F]{64}$/)
  .toLowerCase();
const language = short
  .transform((tag) => pickLanguage([tag]))
  .optional()
  .describe('A language tag, such as en or fr-CA');
const expiresAt = z.iso.datetime({ offset: true }).nullish();
const versionNumber = z.coerce.number<number>().int().min(1).max(LIMITS.versions);

const nothing = z.object({});
const agreement = z.object({ agreementId: id });
const participant = agreement.extend({ participantId: id });
const link = z.object({ linkToken: short });

const eligibility = z.object({
  legalName: typed,
  birthDate: short.describe('YYYY-MM-DD'),
  adult: z.boolean(),
  naturalPerson: z.boolean(),
  ownBehalf: z.boolean(),
  timeZone: short.optional().describe('IANA name; UTC unless given'),
});

const person = z.object({
  name: typed,
  role: z.enum(ROLES),
  channel: z.enum(CHANNELS),
  contact: short,
  order: z.int().min(0).max(1_000).nullish(),
  region: z.string().max(3).optional().describe('Country in which to read a national phone number'),
});

const credential = z.object({ id: base64url, rawId: base64url, type: z.literal('public-key') });

export const REQUESTS = {
  getService: nothing,

  requestSignInCode: z.object({ email: short, language }),
  signIn: z.object({ email: short, code: short, language }),
  confirmSignIn: z.object({ code: short }),
  signOut: nothing,
  getMe: nothing,
  updateMe: z.object({ language: z.enum(LANGUAGES) }),
  deleteMe: nothing,
  confirmEligibility: eligibility,
  listPasskeys: nothing,
  beginPasskey: nothing,
  addPasskey: z.object({
    label: typed,
    credential: credential.extend({
      response: z.object({ clientDataJSON: base64url, attestationObject: base64url }),
    }),
  }),
  removePasskey: z.object({ passkeyId: id }),
  listSuggestions: nothing,

  createAgreement: z.object({ id, title: typed }),
  listAgreements: z.object({
    status: z.enum(STATUSES).optional().describe('`cancelled` includes expired agreements'),
    cursor: short.optional(),
  }),
  getAgreement: agreement,
  deleteAgreement: agreement,
  freeze: agreement.extend({
    number: z.int().min(1),
    title: typed,
    body: typed,
    jurisdiction: typed.nullish(),
    language,
    expiresAt,
  }),
  listVersions: agreement,
  getVersion: agreement.extend({ number: versionNumber }),
  getDiff: agreement.extend({
    number: versionNumber,
    from: versionNumber
      .optional()
      .describe('The last earlier version that the caller may read, unless given'),
  }),
  send: agreement.extend({ expiresAt }),
  revise: agreement,
  resume: agreement.extend({ expiresAt }),
  cancel: agreement,
  decline: agreement.extend({ note: typed.nullish() }),
  disown: agreement,
  getHistory: agreement,
  listSignatures: agreement,
  exportFile: agreement.extend({ kind: z.enum(['pdf', 'evidence']) }),

  addParticipant: agreement.extend({ ...person.shape, id: id.optional().describe('Makes a retry safe') }),
  updateParticipant: participant.extend(person.partial().shape),
  removeParticipant: participant,
  resend: participant,
  revoke: participant,
  setOrder: agreement.extend({
    steps: z
      .array(z.array(id).min(1).max(LIMITS.participants))
      .max(LIMITS.participants)
      .nullable()
      .describe('Participant ids by signing step; null turns order off'),
  }),

  readLink: link,
  renewLink: link,
  disownLink: link,

  startCeremony: z.object({
    surface: z.enum(['app', 'web']),
    language,
    linkToken: short.optional(),
    agreementId: id.optional(),
  }),
  passCode: z.object({ ceremonyId: id, code: short }),
  abandon: z.object({
    ceremonyId: id.optional().describe('In place of the bearer, until the code has passed'),
    step: z.enum(CEREMONY_STEPS).optional(),
  }),
  claimInvitation: z.object({ ceremonyToken: short }),
  getCeremony: nothing,
  declareEligibility: eligibility,
  challengePasskey: nothing,
  assertPasskey: z.object({
    credential: credential.extend({
      response: z.object({ clientDataJSON: base64url, authenticatorData: base64url, signature: base64url }),
    }),
  }),
  skipPasskey: nothing,
  reportDeviceAuth: nothing,
  sign: z.object({
    versionId: id,
    versionSha256: sha256,
    factors: z.array(z.enum(FACTORS)).max(FACTORS.length),
    drawnImagePng: z.string().describe('Base64'),
    strokePoints: z.int().min(0),
  }),

  verify: z.object({ code: short }),
  checkCopy: z.object({ code: short, sha256 }),
} satisfies Record<Operation, z.ZodObject>;

export type Input<N extends Operation> = z.output<(typeof REQUESTS)[N]>;

/** Checks a request's shape, and names the first field that is wrong. */
export function parseInput<N extends Operation>(operation: N, raw: unknown): Input<N> {
  const parsed = REQUESTS[operation].safeParse(raw, { reportInput: true });
  if (parsed.success) return parsed.data as Input<N>;
  const [issue] = parsed.error.issues;
  const field = issue?.path.join('.') ?? '';
  // A malformed id in the path identifies no resource.
  if (field.endsWith('Id') && ROUTES[operation][1].includes(`:${field}`)) refuse('not_found');
  return refuse(issue?.input === undefined ? 'required' : 'invalid_input', { field });
}
