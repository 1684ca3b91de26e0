export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Wording in every language. The English sets the shape, so a missing translation is a type error. */
export function catalogue<T>(en: T, fr: NoInfer<T>): Record<Language, T> {
  return { en, fr };
}

/** The first of the reader's language tags that we speak. */
export function pickLanguage(tags: readonly string[]): Language {
  const spoken = tags.flatMap((tag) =>
    LANGUAGES.filter((language) => tag.split('-')[0]?.toLowerCase() === language),
  );
  return spoken[0] ?? 'en';
}

export const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français' };
