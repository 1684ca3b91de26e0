import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { MAX_PACKAGE_BYTES, UncheckablePackageError, type PackageFiles } from './package-files';

const MAX_FILE_COUNT = 10_000;
const CHUNK_BYTES = 16_384;
/** Directory entries, and the metadata that macOS adds to an archive. */
const IGNORED_ENTRY = /\/$|^__MACOSX\/(.+\/)?\._[^/]+$|(^|\/)\.DS_Store$/;

/** Reads only the zip's directory. Two files of one name would let other tools show the one that was not checked. */
function getDeclaredSize(zip: Uint8Array): number {
  const names = new Set<string>();
  let total = 0;
  unzipSync(zip, {
    filter({ name, size, originalSize, compression }) {
      if (names.has(name)) throw new UncheckablePackageError('not_a_package');
      names.add(name);
      total += compression ? originalSize : size;
      if (total > MAX_PACKAGE_BYTES || names.size > MAX_FILE_COUNT)
        throw new UncheckablePackageError('too_large');
      return false;
    },
  });
  return total;
}

/** A directory can understate. This inflates a little at a time, keeps nothing, and stops at the first excess. */
function requireSize(zip: Uint8Array, stated: number): void {
  let total = 0;
  const stream = new Unzip((file) => {
    file.ondata = (error, chunk) => {
      if (error || (total += chunk.length) > stated) throw new UncheckablePackageError('not_a_package');
    };
    file.start();
  });
  stream.register(UnzipInflate);
  for (let at = 0; at < zip.length; at += CHUNK_BYTES) {
    stream.push(zip.subarray(at, at + CHUNK_BYTES), at + CHUNK_BYTES >= zip.length);
  }
}

/** Zipping an extracted package again usually puts its files under one top-level directory. */
function stripRootDirectory(entries: [string, Uint8Array][]): PackageFiles {
  const rootPrefix = entries[0]?.[0].match(/^[^/]+\//)?.[0];
  if (!rootPrefix || !entries.every(([name]) => name.startsWith(rootPrefix))) return new Map(entries);
  return new Map(entries.map(([name, bytes]) => [name.slice(rootPrefix.length), bytes]));
}

/** Throws `UncheckablePackageError` if `zip` is malformed or its content exceeds `MAX_PACKAGE_BYTES`. */
export function extractFiles(zip: Uint8Array): PackageFiles {
  try {
    requireSize(zip, getDeclaredSize(zip));
    const files = unzipSync(zip, { filter: ({ name }) => !IGNORED_ENTRY.test(name) });
    return stripRootDirectory(Object.entries(files));
  } catch (error) {
    throw error instanceof UncheckablePackageError ? error : new UncheckablePackageError('not_a_package');
  }
}
