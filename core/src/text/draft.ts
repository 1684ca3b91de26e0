import { refuse } from '../errors';
import { LANGUAGES, type Language } from '../lang/language';
import { glossary } from '../lang/glossary';
import { LIMITS } from '../limits';
import { collapseWhitespace, isBlank, normalizeText, parseSingleLine, parseMultilineText } from './normalize';

export interface DraftText {
  title: string;
  body: string;
  jurisdiction: string;
}

export const EMPTY_DRAFT_TEXT: DraftText = { title: '', body: '', jurisdiction: '' };

function jurisdictionHeading(language: Language): string {
  return `\n\n# ${glossary[language].jurisdiction}\n`;
}

/** The body as it will be frozen: the jurisdiction note is its last section, so that the hash covers it. */
export function joinJurisdiction(
  { body, jurisdiction }: Omit<DraftText, 'title'>,
  language: Language,
): string {
  const note = jurisdiction.trim();
  return note ? body + jurisdictionHeading(language) + note : body;
}

/** Gives a frozen version back to the Editor. Joining the parts again, in the same language, gives the same text. */
export function splitJurisdiction({ title, body }: { title: string; body: string }): DraftText {
  for (const heading of LANGUAGES.map(jurisdictionHeading)) {
    const start = body.lastIndexOf(heading);
    const note = body.slice(start + heading.length);
    if (start > 0 && note && note === note.trim() && !note.includes('\n')) {
      return { title, body: body.slice(0, start), jurisdiction: note };
    }
  }
  return { title, body, jurisdiction: '' };
}

/** The exact title and body that a freeze stores, or a refusal that names the field. */
export function parseDraft(draft: DraftText, language: Language): { title: string; body: string } {
  const title = parseSingleLine(draft.title, 'title', LIMITS.title);
  if (isBlank(draft.body)) refuse('required', { field: 'body' });
  const body = parseMultilineText(draft.body, 'body', LIMITS.body);
  const jurisdiction = parseMultilineText(draft.jurisdiction, 'jurisdiction', LIMITS.body);
  return {
    title,
    body: parseMultilineText(joinJurisdiction({ body, jurisdiction }, language), 'body', LIMITS.body),
  };
}

export function isDraftEmpty({ title, body, jurisdiction }: DraftText): boolean {
  return [title, body, jurisdiction].every(isBlank);
}

/** Whether freezing `draft`, in either language, would give the text of `version`. */
export function matchesVersionText(
  draft: DraftText,
  version: { title: string; body: string } | null,
): boolean {
  return (
    normalizeText(collapseWhitespace(draft.title)) === version?.title &&
    LANGUAGES.some((language) => normalizeText(joinJurisdiction(draft, language)) === version.body)
  );
}
