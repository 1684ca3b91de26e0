type Direction = 'ltr' | 'rtl';

/** One line of an agreement's text. Level 0 is an ordinary line, which may be empty. */
export interface Block {
  level: 0 | 1 | 2 | 3;
  text: string;
  direction: Direction;
}

const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** A paragraph runs the way its first letter does. */
export function directionOf(text: string): Direction {
  return RIGHT_TO_LEFT.test(/\p{L}/u.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}

/** A line that starts with one to three `#` and a space is a heading. Nothing else is markup. */
export function toBlock(line: string): Block {
  const level = (/^#{1,3}(?= )/.exec(line)?.[0].length ?? 0) as Block['level'];
  const text = level ? line.slice(level + 1) : line;
  return { level, text, direction: directionOf(text) };
}

export function toBlocks(body: string): Block[] {
  return body.split('\n').map(toBlock);
}
