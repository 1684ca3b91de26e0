import { catalogue } from './language';
import { help } from './notices-help';
import { privacy } from './notices-privacy';
import { termsOfUse } from './notices-terms';

export const NOTICES = ['help', 'terms', 'privacy'] as const;
export type NoticeName = (typeof NOTICES)[number];

export const notices = catalogue(
  { help: help.en, terms: termsOfUse.en, privacy: privacy.en },
  { help: help.fr, terms: termsOfUse.fr, privacy: privacy.fr },
);
