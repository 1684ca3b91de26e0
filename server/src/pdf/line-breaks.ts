// Typst lets what it cannot break run off the page. A zero-width space is a place to break that shows nothing.
const BREAK = '\u200B';

export const LONGEST_WORD = 30;
const FORCED_BREAK_INTERVAL = 6;

const IDEOGRAPH = /\p{Ideographic}/u;
/** Written without spaces, but Typst knows where their words end. */
const SELF_BREAKING = /[\p{sc=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}]/u;
/** Single characters as wide as a word. */
const WIDE = /[\u2E3A\u2E3B\uFDFD]/;

/** Unicode forbids a break at the spaces of ". . . ." or "( ( (". The one before a French "?" stays unbroken. */
export function insertBreaksAtSpaces(text: string): string {
  return text
    .replace(/(?!(?<=[\p{L}\p{N}]) \S(?:\s|$)) (?=[^\s\p{L}\p{N}\p{Ps}\p{Pi}\p{Sc}"])/gu, ` ${BREAK}`)
    .replace(/[\p{Ps}¡¿] +/gu, `$&${BREAK}`);
}

/** Joins the clusters of one unspaced run, with places to break if it is longer than any word. */
export function joinWithBreakOpportunities(clusters: string[]): string {
  const breaksItself =
    clusters.length <= LONGEST_WORD || clusters.some((cluster) => SELF_BREAKING.test(cluster));
  const longest = breaksItself ? LONGEST_WORD : FORCED_BREAK_INTERVAL;
  let unbroken = 0;
  return clusters
    .map((cluster, index) => {
      unbroken = IDEOGRAPH.test(cluster) && IDEOGRAPH.test(clusters[index + 1] ?? '') ? 0 : unbroken + 1;
      if (unbroken < longest && !WIDE.test(cluster)) return cluster;
      unbroken = 0;
      return cluster + BREAK;
    })
    .join('');
}
