import { canonicalJson } from '../evidence/hashes';

export type FaultCode =
  | 'unreadable'
  | 'file_altered'
  | 'file_missing'
  | 'file_unlisted'
  | 'list_unsealed'
  | 'other_certificate'
  | 'version_altered'
  | 'version_unmatched'
  | 'event_altered'
  | 'event_misplaced'
  | 'head_differs'
  | 'seal_invalid'
  | 'roster_altered'
  | 'name_altered'
  | 'participant_altered'
  | 'signature_unmatched'
  | 'signature_altered'
  | 'signer_altered'
  | 'drawing_altered'
  | 'assertion_invalid'
  | 'agreement_altered'
  | 'event_not_permitted';

export interface Fault {
  code: FaultCode;
  /** The file name, number or id of what is at fault. */
  subject: string;
}

export interface Check<Name extends string> {
  name: Name;
  /** None means that it passed. */
  faults: Fault[];
}

export function createFaultUnless(holds: boolean, code: FaultCode, subject: string | number = ''): Fault[] {
  return holds ? [] : [{ code, subject: String(subject) }];
}

/** Whether each field of `expected` has the same value in `found`. */
export function hasExpectedFields<T extends object>(found: T, expected: Partial<T>): boolean {
  const fields = Object.keys(expected) as (keyof T)[];
  return fields.every(
    (field) =>
      found[field] === expected[field] ||
      canonicalJson({ value: found[field] }) === canonicalJson({ value: expected[field] }),
  );
}

/** Faults for the keys that are not in both lists exactly once. */
export function findUnmatchedKeyFaults<K extends string | number>(
  found: K[],
  recorded: Iterable<K>,
  code: FaultCode,
): Fault[] {
  const left = new Set(recorded);
  const extra = found.filter((key) => !left.delete(key));
  return [...extra, ...left].flatMap((key) => createFaultUnless(false, code, key));
}

/** Altered records may have any shape. One that a step cannot even read fails that step. */
export async function runCheck<Name extends string>(
  name: Name,
  step: () => Fault[] | Promise<Fault[]>,
): Promise<Check<Name>> {
  try {
    return { name, faults: await step() };
  } catch {
    return { name, faults: createFaultUnless(false, 'unreadable') };
  }
}

export function allPassed(checks: Check<string>[]): boolean {
  return checks.every(({ faults }) => faults.length === 0);
}
