import type { Role } from '@handfast/core/agreement/model';

interface OrderedParticipant {
  id: string;
  role: Role;
  order: number | null;
}

/** The signers and witnesses who have a place, by step. Empty while the order is off. */
export function groupBySigningStep<P extends OrderedParticipant>(people: P[]): P[][] {
  const orders = [...new Set(people.flatMap(({ order }) => order ?? []))].sort((a, b) => a - b);
  return orders.map((order) => people.filter((person) => person.order === order));
}

export function removeFromSteps<P extends OrderedParticipant>(steps: P[][], id: string): P[][] {
  return steps.map((step) => step.filter((person) => person.id !== id)).filter((step) => step.length > 0);
}

// A slot is a place among the other people's steps: 0 is alone before the first, 1 beside it, 2 alone after it…

export function findSlotIndex(steps: OrderedParticipant[][], id: string): number | null {
  const index = steps.findIndex((step) => step.some((person) => person.id === id));
  if (index < 0) return null;
  return 2 * index + (steps[index]?.length === 1 ? 0 : 1);
}

export function insertAtSlot<P>(others: P[][], person: P, slot: number): P[][] {
  const index = Math.floor(slot / 2);
  const beside = slot % 2 ? (others[index] ?? []) : [];
  return [...others.slice(0, index), [...beside, person], ...others.slice(Math.ceil(slot / 2))];
}

/** A witness goes last, and a signer after the last signer. */
export function getDefaultSlot(others: OrderedParticipant[][], role: Role): number {
  const hasSigner = others.map((step) => step.some((person) => person.role === 'signer'));
  return 2 * (role === 'signer' ? hasSigner.lastIndexOf(true) + 1 : others.length);
}

/** The steps, with a usual place for each signer and witness who has none yet. */
export function assignMissingSteps<P extends OrderedParticipant>(people: P[]): P[][] {
  return people
    .filter(({ role, order }) => role !== 'viewer' && order === null)
    .reduce(
      (steps, person) => insertAtSlot(steps, person, getDefaultSlot(steps, person.role)),
      groupBySigningStep(people),
    );
}

/** One slot earlier or later. Null where there is no further to go. */
export function moveParticipant<P extends OrderedParticipant>(
  steps: P[][],
  person: P,
  by: -1 | 1,
): P[][] | null {
  const others = removeFromSteps(steps, person.id);
  const slot = (findSlotIndex(steps, person.id) ?? 0) + by;
  return slot < 0 || slot > 2 * others.length ? null : insertAtSlot(others, person, slot);
}

export function toStepIds(steps: { id: string }[][]): string[][] {
  return steps.map((step) => step.map(({ id }) => id));
}
