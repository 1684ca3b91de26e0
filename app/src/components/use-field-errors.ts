import { isRefusal } from '@handfast/core/errors';
import { getErrorMessage } from '@handfast/core/lang/errors';
import { useLanguage } from '@/contexts/preferences';

interface FieldErrors<Name extends string> {
  byField: Partial<Record<Name, string>>;
  /** The error, if it is about none of the fields. */
  formError: unknown;
}

/** Puts a refusal beside the field that it names, whether core's readers raised it here or the server did. */
export function useFieldErrors<const Name extends string>(
  error: unknown,
  fields: readonly Name[],
): FieldErrors<Name> {
  const language = useLanguage();
  const field = fields.find((name) => isRefusal(error) && error.details.field === name);
  const byField: FieldErrors<Name>['byField'] = {};
  if (field) byField[field] = getErrorMessage(error, language);
  return { byField, formError: field ? null : error };
}
