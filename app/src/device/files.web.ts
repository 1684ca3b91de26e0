import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from './files';

const downloads: string[] = [];

export const files: Files = {
  async share({ name, mediaType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mediaType }));
    downloads.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  async pick(maxBytes) {
    const file = (await getDocumentAsync({ type: ['.pdf', '.zip'], base64: false })).assets?.[0]?.file;
    if (!file) return 'cancelled';
    return file.size > maxBytes ? 'too_large' : new Uint8Array(await file.arrayBuffer());
  },
  async clear() {
    for (const href of downloads.splice(0)) URL.revokeObjectURL(href);
  },
};
