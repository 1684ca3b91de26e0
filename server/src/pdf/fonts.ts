import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PDF, type EmbeddedFont } from '@libpdf/core';

export interface Face {
  family: string;
  /** Regular first. Every weight that the template asks for is here, so no font of the host is ever nearer. */
  files: string[];
  hasGlyphsFor(text: string): boolean;
}

const { resolve } = createRequire(import.meta.url);

function face(family: string, bolder = ['600SemiBold']): Face {
  const folder = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;
  const file = (weight: string): string =>
    resolve(`${folder}/${weight}/${family.replaceAll(' ', '')}_${weight}.ttf`);
  const regular = file('400Regular');
  let font: EmbeddedFont | undefined;
  return {
    family,
    files: [regular, ...bolder.map(file)],
    hasGlyphsFor: (text) => (font ??= PDF.create().embedFont(readFileSync(regular))).canEncode(text),
  };
}

const SCRIPTS =
  'Hebrew Armenian Georgian Thai Lao Khmer Devanagari Bengali Gurmukhi Gujarati Oriya Tamil Telugu Kannada Malayalam Sinhala Ethiopic';

const SERIF = face('Noto Serif');
export const SANS = face('Montserrat');
export const MONO = face('JetBrains Mono');

const small = [
  SERIF,
  face('Noto Naskh Arabic'),
  ...SCRIPTS.split(' ').map((script) => face(`Noto Sans ${script}`)),
  face('Noto Emoji'),
  face('Noto Sans Symbols'),
  face('Noto Sans Symbols 2', []),
  face('Noto Sans Math', []),
];
const [chinese, japanese, korean] = [face('Noto Sans SC'), face('Noto Sans JP'), face('Noto Sans KR')];

export const FONT_FILES = [SANS, MONO, ...small, chinese, japanese, korean].flatMap(({ files }) => files);

/**
 * The faces to try, in order. Each is read only when the ones before it lack a character, so the large ones come
 * last. Chinese and Japanese draw some shared characters differently, and kana tell which is meant.
 */
export function facesFor(text: string): Face[] {
  const hasKana = /[\p{Script=Hiragana}\p{Script=Katakana}]/u.test(text);
  return [...small, ...(hasKana ? [japanese, chinese] : [chinese, japanese]), korean];
}
