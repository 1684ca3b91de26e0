import { authorizeAction, requireGuardContext, type AgreementSnapshot } from '../agreement/guards';
import type { Caller, Version } from '../agreement/model';
import type { VersionListing, VersionView } from '../api/views';
import { refuse } from '../errors';

type Listed = Pick<Version, keyof VersionListing>;

export function versionView({ createdBy, roster, ...view }: Version): VersionView {
  return view;
}

/** The text of a version that was never sent is the owner's alone. */
export function listVersions(
  snapshot: AgreementSnapshot,
  caller: Caller,
  versions: Listed[],
): VersionListing[] {
  const { isOwner } = authorizeAction(snapshot, caller, 'read_history');
  return versions.map(({ number, sha256, title, frozenAt, sentAt }) => ({
    number,
    sha256,
    title: isOwner || sentAt ? title : null,
    frozenAt,
    sentAt,
  }));
}

/** Everyone with access reads the current version; earlier ones are history. */
export function requireReadableVersion(
  snapshot: AgreementSnapshot,
  caller: Caller,
  version: Version | undefined,
): Version {
  const isCurrent = version?.id === snapshot.state.agreement.currentVersionId;
  const { isOwner } = isCurrent
    ? requireGuardContext(snapshot, caller)
    : authorizeAction(snapshot, caller, 'read_history');
  return version && (isOwner || version.sentAt) ? version : refuse('not_found');
}

/** The version that a diff of version `number` starts from unless another is asked for. */
export function findPreviousReadableNumber(listings: VersionListing[], number: number): number | undefined {
  return listings.filter((listing) => listing.number < number && listing.title !== null).at(-1)?.number;
}
