import { toBlock } from '@handfast/core/text/blocks';

/** Makes the caret's line a heading, or an ordinary line again, and keeps the caret at its word. */
export function toggleHeading(body: string, caret: number): { body: string; caret: number } {
  const start = body.slice(0, caret).lastIndexOf('\n') + 1;
  const rest = body.slice(start);
  const { level, text } = toBlock(rest);
  const changed = level ? text : `# ${rest}`;
  return {
    body: body.slice(0, start) + changed,
    caret: Math.max(start, caret + changed.length - rest.length),
  };
}
