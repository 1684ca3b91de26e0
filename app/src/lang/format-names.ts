import { catalogue, type Language } from '@handfast/core/lang/language';
import { getDisplayName } from '@handfast/core/lang/glossary';
import { firstName } from '@handfast/core/people/names';

const joining = catalogue(
  { and: 'and', others: (count: number) => `${count} others` },
  { and: 'et', others: (count) => `${count} autres` },
);

/** "Marta, Jonas and Priya". Hermes has no `Intl.ListFormat`. */
export function joinNames(names: string[], language: Language): string {
  const last = names.at(-1) ?? '';
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} ${joining[language].and} ${last}` : last;
}

/** "Jonas", "Jonas and Priya" or "Jonas and 4 others": short enough for one line. */
export function shortNames(names: (string | null)[], language: Language): string {
  const all = names.map((name) => getDisplayName(name && firstName(name), language));
  return joinNames(
    all.length > 2 ? [...all.slice(0, 1), joining[language].others(all.length - 1)] : all,
    language,
  );
}
