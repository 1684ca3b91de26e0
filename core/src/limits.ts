import { DAY, MINUTE } from './time';

/** Lengths count code points. */
export const LIMITS = {
  title: 120,
  body: 50_000,
  name: 200,
  note: 1_000,
  passkeyLabel: 60,
  participants: 50,
  versions: 100,
  passkeys: 20,
  imageBytes: 256_000,
  imageSide: 2_048,
  requestBytes: 1_000_000,
  minStrokePoints: 20,
  pageSize: 50,
  codeAttempts: 5,
} as const;

/** In milliseconds. */
export const LIFETIME = {
  code: 10 * MINUTE,
  freshSignIn: 10 * MINUTE,
  idleCeremony: 60 * MINUTE,
  idleSignIn: 30 * DAY,
  link: 14 * DAY,
  defaultDeadline: 30 * DAY,
  longestDeadline: 366 * DAY,
  reminderLead: 3 * DAY,
  /** Longer than all delivery attempts of a message take. */
  queuedMessage: 240 * MINUTE,
  call: 15_000,
  /** For the body of an exported file, once the response headers have arrived. */
  download: 3 * MINUTE,
} as const;
