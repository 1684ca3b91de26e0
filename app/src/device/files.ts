import type { ExportedFile } from '@handfast/core/api/verify-views';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

type PickResult = Uint8Array<ArrayBuffer> | 'cancelled' | 'too_large';

export interface Files {
  /** Opens the share sheet on a phone, and starts a download in a browser. */
  share(file: ExportedFile): Promise<void>;
  /** Opens the document picker and reads the selected file, unless its size exceeds `maxBytes`. */
  pick(maxBytes: number): Promise<PickResult>;
  /** Deletes the files that `share` wrote. */
  clear(): Promise<void>;
}

const getExportDirectory = (): Directory => new Directory(Paths.cache, 'exports');

export const files: Files = {
  async share({ name, mediaType, bytes }) {
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: mediaType });
  },
  async pick(maxBytes) {
    // No MIME filter: Android mail clients often save attachments as application/octet-stream.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return 'cancelled';
    const cachedCopy = new File(asset.uri);
    try {
      return cachedCopy.size > maxBytes ? 'too_large' : await cachedCopy.bytes();
    } finally {
      cachedCopy.delete();
    }
  },
  async clear() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
