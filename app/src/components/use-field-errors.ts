import { isRefusal } from '@handfast/core/errors';
import { explain } from '@handfast/core/lang/errors';
import { useLanguage } from '@/contexts/preferences';

interface FieldErrors<Name extends string> {
  at: Partial<Record<Name, string>>;
  /** The error, if it is about none of the fields. */
  elsewhere: unknown;
}

/** Puts a refusal beside the field that it names, whether core's readers raised it here or the server did. */
export function useFieldErrors<const Name extends string>(
  error: unknown,
  fields: readonly Name[],
): FieldErrors<Name> {
  const language = useLanguage();
  const field = fields.find((name) => isRefusal(error) && error.details.field === name);
  const at: FieldErrors<Name>['at'] = {};
  if (field) at[field] = explain(error, language);
  return { at, elsewhere: field ? null : error };
}
