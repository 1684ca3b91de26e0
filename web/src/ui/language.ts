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

export function chosenLanguage(): Language {
  return pickLanguage([new URLSearchParams(location.search).get('lang') ?? '', ...navigator.languages]);
}

export function rememberLanguage(language: Language): void {
  history.replaceState(null, '', `?lang=${language}${location.hash}`);
}

/** The address of another of our pages, in the language that was chosen here. */
export function pageAddress(path: string): string {
  return path + location.search;
}
