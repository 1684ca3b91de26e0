import { pickLanguage, type Language } from '@handfast/core/lang/language';
import { palette, type Colors } from '@handfast/core/palette';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { readJson } from '@/device/store';
import { useRequired } from './required';
import { useServices } from './services';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

interface StoredPreferences {
  appearance: (typeof APPEARANCES)[number];
  language: Language;
}

export interface Preferences extends StoredPreferences {
  scheme: 'light' | 'dark';
  updatePreferences(change: Partial<StoredPreferences>): void;
}

const KEY = 'preferences';
const PreferencesContext = createContext<Preferences | null>(null);

export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { storage, locale } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [chosen, setChosen] = useState<Partial<StoredPreferences> | null>(null);

  useEffect(() => {
    readJson<Partial<StoredPreferences>>(storage, KEY).then(
      (stored) => setChosen(stored ?? {}),
      () => setChosen({}),
    );
  }, [storage]);

  const preferences = useMemo((): Preferences => {
    const { appearance = 'system', language = pickLanguage(locale.languageTags()) } = chosen ?? {};
    return {
      appearance,
      language,
      scheme: appearance === 'system' ? systemScheme : appearance,
      updatePreferences(change) {
        const next = { ...chosen, ...change };
        setChosen(next);
        void storage.setItem(KEY, JSON.stringify(next));
      },
    };
  }, [chosen, locale, storage, systemScheme]);

  return chosen && <PreferencesContext value={preferences}>{children}</PreferencesContext>;
}

export function usePreferences(): Preferences {
  return useRequired(PreferencesContext);
}

/** Renders `children` in the dark scheme, whatever the appearance setting is. */
export function DarkScheme({ children }: { children: ReactNode }): ReactNode {
  const preferences = usePreferences();
  const darkPreferences = useMemo((): Preferences => ({ ...preferences, scheme: 'dark' }), [preferences]);
  return <PreferencesContext value={darkPreferences}>{children}</PreferencesContext>;
}

export function useColors(): Colors {
  return palette[usePreferences().scheme];
}

export function useLanguage(): Language {
  return usePreferences().language;
}

/** A catalogue's wording in the reader's language. */
export function useWords<T>(catalogue: Record<Language, T>): T {
  return catalogue[useLanguage()];
}
