import { pickLanguage, type Language } from '@handfast/core/lang/language';
import { createContext } from 'preact';
import { useContext } from 'preact/hooks';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useWords<T>(catalogue: Record<Language, T>): T {
  return catalogue[useLanguage()];
}

// The choice is kept in the address, which outlives a reload even where a browser forbids storage.

export function getSelectedLanguage(): Language {
  return pickLanguage([new URLSearchParams(location.search).get('lang') ?? '', ...navigator.languages]);
}

export function storeLanguageInUrl(language: Language): void {
  history.replaceState(null, '', `?lang=${language}${location.hash}`);
}

/** The address of another of our pages, in the language that was chosen here. */
export function buildPageUrl(path: string): string {
  return path + location.search;
}
