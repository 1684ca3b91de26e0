import type { RosterEntry, Version } from '../agreement/model';
import type { Party, VersionDiff } from '../api/views';
import { diffText } from './diff-text';

function partyIn(roster: RosterEntry[], id: string): Party | null {
  const entry = roster.find((candidate) => candidate.id === id);
  return entry ? { name: entry.name, role: entry.role, order: entry.order } : null;
}

/** A version that was never sent has no roster, so there is nothing to compare. */
function diffParties(from: RosterEntry[] | null, to: RosterEntry[] | null): VersionDiff['parties'] {
  if (!from || !to) return [];
  return [...new Set([...to, ...from].map(({ id }) => id))]
    .map((id) => ({ before: partyIn(from, id), after: partyIn(to, id) }))
    .filter(({ before, after }) => JSON.stringify(before) !== JSON.stringify(after));
}

export function diffVersions(from: Version, to: Version): VersionDiff {
  const title = diffText(from.title, to.title);
  const body = diffText(from.body, to.body);
  const parties = diffParties(from.roster, to.roster);
  return {
    from: from.number,
    to: to.number,
    title: title.spans,
    body: body.spans,
    parties,
    changeCount: title.changeCount + body.changeCount + parties.length,
  };
}
