import { formatCodePoint } from '@handfast/core/text/hex';
import type { Face } from './fonts';
import { insertBreaksAtSpaces, joinWithBreakOpportunities, LONGEST_WORD } from './line-breaks';

/** Joiners, direction marks and variation selectors: they shape their neighbours and need no glyph. */
const SHAPING =
  /[\u00AD\u061C\u200B-\u200F\u202A-\u202C\u2060\u2066-\u2069]|[\uFE00-\uFE0F]|[\u{E0100}-\u{E01EF}]/gu;
/** PDF/A refuses these, or they would leave no trace on the page. */
const UNPRINTABLE = /[\p{Cc}\p{Co}\p{Cn}\p{Default_Ignorable_Code_Point}]/u;
/** What the shaper keeps together, and so takes from one font: a character with its marks, or a whole emoji. */
const CLUSTER =
  /\p{RI}{2}|[^](?:\u200D\p{Extended_Pictographic}|\p{M}|\p{Grapheme_Extend}|\p{Emoji_Modifier}|\u200D)*/gu;
/** A mark with no base is shaped in the wrong font. Seven or more are drawn over the adjacent lines. */
const INVALID_MARKS = /^[\p{M}\p{Emoji_Modifier}]|\p{M}{7}/u;
// Typst panics when one line exceeds 65,535 bytes. Zero-width characters and spaces never wrap by themselves.
const LONG_INVISIBLE_RUN = /\p{Default_Ignorable_Code_Point}{9,}/gu;
const LONG_SPACE_RUN = /[\p{Zs}\p{Default_Ignorable_Code_Point}]{200}/gu;
const MAX_CLUSTER_LENGTH = 32;
/** Each adds up to two bidi levels, and Typst panics at Unicode's maximum level of 125. */
const BIDI_INITIATOR = /[\u202A\u202B\u2066-\u2068]/g;
const MAX_BIDI_INITIATORS = 60;
const PLAIN = /^[ -~\n]+$/;

function formatBreakableCodePoint(character: string): string {
  return `${formatCodePoint(character)}\u200B`;
}

function replaceInvisibleCharacters(text: string): string {
  let initiatorCount = 0;
  return text
    .replace(BIDI_INITIATOR, (initiator) =>
      ++initiatorCount > MAX_BIDI_INITIATORS ? formatBreakableCodePoint(initiator) : initiator,
    )
    .replaceAll('\t', '    ')
    .replace(/[\u2028\u2029]/g, '\n')
    .replace(LONG_INVISIBLE_RUN, (run) => [...run].map(formatBreakableCodePoint).join(' '))
    .replace(LONG_SPACE_RUN, '$&\n');
}

interface TextSanitizer {
  /** The text as it can be set: what no font draws is spelt out as its code point, and long runs can break. */
  sanitizeText(text: string): string;
  /** The families that the texts so far need, in the order in which to try them. */
  getUsedFamilies(): string[];
}

export function createTextSanitizer(faces: Face[]): TextSanitizer {
  const used = new Set(faces.slice(0, 1));

  function canRender(cluster: string): boolean {
    if (cluster.length > MAX_CLUSTER_LENGTH) return false;
    const visible = cluster.replace(SHAPING, '');
    if (!visible || PLAIN.test(visible)) return true;
    if (UNPRINTABLE.test(visible) || INVALID_MARKS.test(visible)) return false;
    const face = faces.find((candidate) => candidate.hasGlyphsFor(visible));
    if (face) used.add(face);
    return Boolean(face);
  }

  function printCluster(cluster: string): string {
    if (canRender(cluster)) return cluster;
    return [...cluster]
      .map((part, index) => (index === 0 && canRender(part) ? part : formatBreakableCodePoint(part)))
      .join('');
  }

  function printRun(run: string): string {
    if (run.length <= LONGEST_WORD && PLAIN.test(run)) return run;
    return joinWithBreakOpportunities((run.match(CLUSTER) ?? []).map(printCluster));
  }

  return {
    sanitizeText: (text) =>
      insertBreaksAtSpaces(replaceInvisibleCharacters(text)).replace(/[^ \n]+/g, printRun),
    getUsedFamilies: () => faces.filter((face) => used.has(face)).map(({ family }) => family),
  };
}
