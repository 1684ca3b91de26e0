import { catalogue } from '@handfast/core/lang/language';

/** Verify's app-only strings. Those shared with the public page are in core. */
export const appVerifyWords = catalogue(
  { openSettings: 'Allow the camera in Settings', shareLink: 'Share the link to this result' },
  { openSettings: 'Autoriser la caméra dans les réglages', shareLink: 'Partager le lien vers ce résultat' },
);
