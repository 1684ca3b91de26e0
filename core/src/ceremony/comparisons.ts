import type { ApiClient } from '../api/client';
import type { VersionDiff, VersionView } from '../api/views';
import { spellsVersion } from './diff-lines';

/** The diffs worth offering: since the version that the reader signed, then since the previous one. */
export async function loadComparisons(
  api: ApiClient,
  version: VersionView,
  signedVersion: number | null,
): Promise<VersionDiff[]> {
  const { agreementId, number } = version;
  if (number === 1) return [];
  const starts = signedVersion && signedVersion < number - 1 ? [signedVersion, undefined] : [undefined];
  const answers = await Promise.all(starts.map((from) => api.getDiff({ agreementId, number, from })));
  const diffs = answers.flatMap(({ diff }) => (diff && spellsVersion(diff, version) ? diff : []));
  return diffs.filter((diff, index) => diff.from !== diffs[index - 1]?.from);
}
