import { clipboard } from './clipboard';
import { crypto } from './crypto';
import { files } from './files';
import { haptics } from './haptics';
import { locale } from './locale';
import { network } from './network';
import { passkeys } from './passkeys';
import { print } from './print';
import { secrets } from './secrets';
import { storage } from './storage';
import { unlock } from './unlock';

/** The real services of this phone or browser. Screens reach them through `useServices`. */
export const device = {
  clipboard,
  crypto,
  files,
  haptics,
  locale,
  network,
  passkeys,
  print,
  secrets,
  storage,
  unlock,
};

export type Device = typeof device;
