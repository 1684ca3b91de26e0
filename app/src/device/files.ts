import type { ExportedFile } from '@handfast/core/api/verify-views';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface Files {
  /** The share sheet on a phone, a download in a browser. */
  share(file: ExportedFile): Promise<void>;
  /** Removes the copies that sharing left on this device. */
  clear(): Promise<void>;
}

const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

export const files: Files = {
  async share({ name, mediaType, bytes }) {
    const file = new File(exportsFolder(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: mediaType });
  },
  async clear() {
    const folder = exportsFolder();
    if (folder.exists) folder.delete();
  },
};
