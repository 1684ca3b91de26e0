import { catalogue, type Language } from '@handfast/core/lang/language';
import type { LabelledLink } from './message-content';
import { wordingEn } from './wording.en';
import { wordingFr } from './wording.fr';

export const wording = catalogue(wordingEn, wordingFr);

export function buildPrivacyLink(publicUrl: string, language: Language): LabelledLink {
  return { label: wording[language].privacy, url: `${publicUrl}/privacy` };
}
