/**
 * The bearer that a route needs. `account` is any sign-in, `eligible` one that has passed Eligibility,
 * `ceremony` the token from a passed signing code, and `party` either of the last two.
 */
export type AuthRequirement = 'none' | 'account' | 'eligible' | 'ceremony' | 'party';
export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export const ROUTES = {
  getService: ['GET', '/service', 'none'],

  requestSignInCode: ['POST', '/auth/code', 'none'],
  signIn: ['POST', '/auth/verify', 'none'],
  confirmSignIn: ['POST', '/auth/confirm', 'account'],
  signOut: ['POST', '/auth/sign-out', 'account'],
  getMe: ['GET', '/me', 'account'],
  updateMe: ['PATCH', '/me', 'account'],
  deleteMe: ['DELETE', '/me', 'account'],
  confirmEligibility: ['PUT', '/me/eligibility', 'account'],
  listPasskeys: ['GET', '/me/passkeys', 'account'],
  beginPasskey: ['POST', '/me/passkeys/challenge', 'eligible'],
  addPasskey: ['POST', '/me/passkeys', 'eligible'],
  removePasskey: ['DELETE', '/me/passkeys/:passkeyId', 'account'],
  listSuggestions: ['GET', '/me/suggestions', 'eligible'],

  createAgreement: ['POST', '/agreements', 'eligible'],
  listAgreements: ['GET', '/agreements', 'eligible'],
  getAgreement: ['GET', '/agreements/:agreementId', 'party'],
  deleteAgreement: ['DELETE', '/agreements/:agreementId', 'party'],
  freeze: ['POST', '/agreements/:agreementId/versions', 'party'],
  listVersions: ['GET', '/agreements/:agreementId/versions', 'party'],
  getVersion: ['GET', '/agreements/:agreementId/versions/:number', 'party'],
  getDiff: ['GET', '/agreements/:agreementId/versions/:number/diff', 'party'],
  send: ['POST', '/agreements/:agreementId/send', 'party'],
  revise: ['POST', '/agreements/:agreementId/revise', 'party'],
  resume: ['POST', '/agreements/:agreementId/resume', 'party'],
  cancel: ['POST', '/agreements/:agreementId/cancel', 'party'],
  decline: ['POST', '/agreements/:agreementId/decline', 'party'],
  disown: ['POST', '/agreements/:agreementId/not-me', 'party'],
  getHistory: ['GET', '/agreements/:agreementId/events', 'party'],
  listSignatures: ['GET', '/agreements/:agreementId/signatures', 'party'],
  exportFile: ['POST', '/agreements/:agreementId/exports', 'party'],

  addParticipant: ['POST', '/agreements/:agreementId/participants', 'party'],
  updateParticipant: ['PATCH', '/agreements/:agreementId/participants/:participantId', 'party'],
  removeParticipant: ['DELETE', '/agreements/:agreementId/participants/:participantId', 'party'],
  resend: ['POST', '/agreements/:agreementId/participants/:participantId/resend', 'party'],
  revoke: ['POST', '/agreements/:agreementId/participants/:participantId/revoke', 'party'],
  setOrder: ['PUT', '/agreements/:agreementId/order', 'party'],

  readLink: ['POST', '/links/read', 'none'],
  renewLink: ['POST', '/links/renew', 'none'],
  disownLink: ['POST', '/links/not-me', 'none'],

  startCeremony: ['POST', '/signing/otp', 'none'],
  passCode: ['POST', '/signing/otp/verify', 'none'],
  abandon: ['POST', '/signing/abandon', 'none'],
  claimInvitation: ['POST', '/signing/claim', 'eligible'],
  getCeremony: ['GET', '/signing', 'ceremony'],
  declareEligibility: ['PUT', '/signing/eligibility', 'ceremony'],
  challengePasskey: ['POST', '/signing/passkey/challenge', 'ceremony'],
  assertPasskey: ['POST', '/signing/passkey/assertion', 'ceremony'],
  skipPasskey: ['POST', '/signing/skip', 'ceremony'],
  reportDeviceAuth: ['POST', '/signing/device-auth', 'ceremony'],
  sign: ['POST', '/signatures', 'ceremony'],

  verify: ['GET', '/verify/:code', 'none'],
  checkCopy: ['GET', '/verify/:code/files/:sha256', 'none'],
} as const satisfies Record<string, readonly [Method, string, AuthRequirement]>;

export type Operation = keyof typeof ROUTES;

export const OPERATIONS = Object.keys(ROUTES) as Operation[];
