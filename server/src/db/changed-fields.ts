/** Returns the fields of `after` that are not identical to those of `before`, or null if there are none. */
export function getChangedFields<T extends object>(before: T, after: T): Partial<T> | null {
  const changed = Object.entries(after).filter(([field, value]) => before[field as keyof T] !== value);
  return changed.length > 0 ? (Object.fromEntries(changed) as Partial<T>) : null;
}
