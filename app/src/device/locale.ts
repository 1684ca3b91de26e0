import { getCalendars, getLocales } from 'expo-localization';

export const locale = {
  languageTags: (): string[] => getLocales().map(({ languageTag }) => languageTag),
  region: (): string | undefined => getLocales()[0].regionCode ?? undefined,
  timeZone: (): string | undefined => getCalendars()[0].timeZone ?? undefined,
};
