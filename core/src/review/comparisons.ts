import type { ApiClient } from '../api/client';
import type { AgreementView, VersionDiff, VersionView } from '../api/views';
import { diffMatchesVersion } from './diff-lines';

export interface ComparisonRequest {
  agreement: Pick<AgreementView, 'actions'>;
  version: VersionView;
  /** The number of an earlier version that the reader signed. */
  signedVersion: number | null;
}

/** Loads the diffs from `signedVersion` and from the previous version. A viewer may read neither. */
export async function loadComparisons(
  api: ApiClient,
  { agreement, version, signedVersion }: ComparisonRequest,
): Promise<VersionDiff[]> {
  const { agreementId, number } = version;
  if (number === 1 || !agreement.actions.includes('read_history')) return [];
  const baseVersions = signedVersion && signedVersion < number - 1 ? [signedVersion, undefined] : [undefined];
  const responses = await Promise.all(baseVersions.map((from) => api.getDiff({ agreementId, number, from })));
  const diffs = responses.flatMap(({ diff }) => (diff && diffMatchesVersion(diff, version) ? diff : []));
  return diffs.filter((diff, index) => diff.from !== diffs[index - 1]?.from);
}
